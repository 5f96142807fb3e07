import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { emptyCatalogue } from '../catalogue/index.js';
import { fold } from '../text/index.js';
import { createSearch, isMatch, markedParts, SEARCH_MODES } from './index.js';
import { Lexicon } from './lexicon.js';
import { catalogueOf, changed, productOf } from './testing/catalogue.js';
import { readWords } from './wordReader.js';
import { canonical, wordsOf } from './words.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 200 });
const from = (letters, minLength, maxLength) => fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
const word = fc.oneof(from('abdknosp', 3, 7), from('ابدكنوس', 3, 7));
const name = fc
  .array(fc.oneof(word, word, fc.constantFrom('5', '2.5', 'mg', 'tab')), { minLength: 1, maxLength: 4 })
  .map((words) => words.join(' '));
const anyText = fc.oneof(fc.string({ unit: 'grapheme' }), from('ab 010.,*?؟أَ٥ـ(\\', 0, 30));

test('the quick reader finds the same words as the plain one', () => {
  const lexicon = new Lexicon();
  const ids = [];
  check(anyText, (text) => {
    const count = readWords(lexicon, fold(text), ids);
    const found = ids.slice(0, count);
    const words = wordsOf(text).map(canonical);
    assert.deepEqual(
      found.map((id) => lexicon.word(id).text),
      words,
    );
    assert.deepEqual(
      found,
      words.map((each) => lexicon.idOf(each)),
    );
  });
});

test('a part is found in every word that holds it, however many words there are', () => {
  const texts = [...new Set(fc.sample(word, { seed: 1, numRuns: 3000 }))];
  const lexicon = new Lexicon();
  readWords(lexicon, texts.join(' '), []);
  check(from('abdknosp', 1, 4), fc.boolean(), (part, atStart) =>
    assert.deepEqual(
      lexicon.blocks.holding(part, atStart).map((id) => lexicon.word(id).text),
      texts.filter((text) => (atStart ? text.startsWith(part) : text.includes(part))),
    ),
  );
});

test('an index that followed changes, a slice at a time, answers like a new one', () => {
  const change = fc.tuple(fc.nat(12), fc.option(name));
  check(fc.array(fc.array(change), { maxLength: 5 }), fc.array(name), (rounds, queries) => {
    const followed = createSearch();
    let catalogue = emptyCatalogue;
    for (const changes of rounds) {
      const products = changes.filter(([, text]) => text).map(([id, text]) => productOf(id, text));
      const removed = changes.filter(([, text]) => !text).map(([id]) => String(id));
      catalogue = changed(catalogue, { products }, { products: removed });
      followed.prepare(catalogue, 0);
    }
    const reversed = changed(emptyCatalogue, { products: [...catalogue.products.values()].reverse() });
    const fresh = createSearch();
    for (const query of [...queries, ...rounds.flat().flatMap(([, text]) => text ?? [])]) {
      assert.deepEqual(followed.find(catalogue, query, { limit: 3 }), fresh.find(reversed, query, { limit: 3 }));
    }
  });
});

test('the matches of one word are just the names that hold it', () => {
  check(fc.array(word, { maxLength: 80 }), word, (names, typed) => {
    const query = typed.slice(0, 3);
    const { products } = createSearch().find(catalogueOf(names), query, { limit: 100 });
    const found = products.filter(isMatch).map(({ record }) => record.tradeNameEn);
    assert.deepEqual(found.sort(), names.filter((each) => each.includes(query)).sort());
  });
});

test('any text can be listed, searched for and marked', () => {
  check(fc.array(anyText, { maxLength: 8 }), anyText, fc.constantFrom(...SEARCH_MODES), (names, query, mode) => {
    const scientificNames = names.map((nameEn, at) => ({ id: String(at), nameEn, nameAr: null }));
    const catalogue = catalogueOf(
      names.map((each, at) => [each, { scientificNameIds: [String(at)] }]),
      { scientificNames },
    );
    assert.ok(createSearch().find(catalogue, query, { mode, limit: 2 }).products.length <= 2);
    for (const each of names)
      assert.equal(
        markedParts(each, query)
          .map((part) => part.text)
          .join(''),
        each,
      );
  });
});

test('a pattern with many stars ends on a word that nearly fits', () => {
  const { products } = createSearch().find(catalogueOf(['a'.repeat(150)]), `${'a*'.repeat(60)}b`);
  assert.deepEqual(products.filter(isMatch), []);
});

test('a large index is built in many slices', () => {
  const catalogue = catalogueOf(Array.from({ length: 2000 }, (_, at) => `Sabamol ${at}`));
  const search = createSearch();
  let slices = 1;
  while (!search.prepare(catalogue, 0)) slices++;
  assert.ok(slices >= 20);
  assert.equal(search.find(catalogue, 'sabamol 1234').products[0].record.tradeNameEn, 'Sabamol 1234');
});
