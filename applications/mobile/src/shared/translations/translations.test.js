import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const SOURCE = path.resolve('src');
const PLURAL_FORMS = { en: ['one', 'other'], ar: ['zero', 'one', 'two', 'few', 'many', 'other'] };
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const folders = readdirSync(SOURCE, { recursive: true }).filter((entry) =>
  existsSync(path.join(SOURCE, entry, 'en.js')),
);

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const entriesOf = (folder, language) => flatten(require(path.join(SOURCE, folder, language)).default);

/** For each key, the values that its wordings take. `count` may be spelt out, as in "a year ago". */
function placeholdersByKey(entries) {
  const byKey = {};
  for (const [key, text] of entries) {
    const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name).filter((name) => name !== 'count');
    const stem = key.replace(PLURAL_SUFFIX, '_');
    byKey[stem] = [...new Set([...(byKey[stem] ?? []), ...names])].sort();
  }
  return byKey;
}

test('the strings of the frame and of the features are found', () => {
  expect(folders).toEqual(
    expect.arrayContaining([path.join('shared', 'translations'), path.join('features', 'home', 'translations')]),
  );
});

describe.each(folders)('%s', (folder) => {
  test('Arabic and English have the same keys and placeholders', () => {
    expect(placeholdersByKey(entriesOf(folder, 'ar'))).toEqual(placeholdersByKey(entriesOf(folder, 'en')));
  });

  test.each(['en', 'ar'])('every plural has all the forms of %s', (language) => {
    const keys = entriesOf(folder, language).map(([key]) => key);
    const stems = keys.filter((key) => PLURAL_SUFFIX.test(key)).map((key) => key.replace(PLURAL_SUFFIX, ''));
    const needed = stems.flatMap((stem) => PLURAL_FORMS[language].map((form) => `${stem}_${form}`));
    expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
  });
});
