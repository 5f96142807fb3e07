import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

const GENERATED = new Set(['node_modules', 'dist', '.expo']);

function filesUnder(place) {
  if (!statSync(place).isDirectory()) return [place];
  const names = readdirSync(place).filter((name) => !GENERATED.has(name));
  return names.flatMap((name) => filesUnder(path.join(place, name)));
}

/** Runs `work` unless the `stamp` file shows that it has run on these very `inputs` and `settings`. */
export async function whenChanged({ stamp, inputs, settings = '' }, work) {
  const hash = createHash('sha256').update(settings);
  for (const file of inputs.flatMap((input) => filesUnder(path.join(ROOT, input)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  const [digest, stampFile] = [hash.digest('hex'), path.join(ROOT, stamp)];
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  await work();
  writeFileSync(stampFile, digest);
}
