// Lets ESLint's import rules follow the app's aliases and packages' export maps.
const { createRequire } = require('node:module');
const path = require('node:path');

const APP_SOURCE = path.join(__dirname, '../applications/mobile/src');
const ALIAS = /^@(shared|features)\//;

exports.interfaceVersion = 2;

exports.resolve = (source, file) => {
  const aliased = path.join(APP_SOURCE, source.slice(1));
  for (const candidate of ALIAS.test(source) ? [aliased, `${aliased}.jsx`] : [source]) {
    try {
      const resolved = createRequire(file).resolve(candidate);
      return { found: true, path: path.isAbsolute(resolved) ? resolved : null };
    } catch {
      continue;
    }
  }
  return { found: false };
};
