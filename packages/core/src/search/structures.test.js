import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Lexicon } from './lexicon.js';
import { NumberLists } from './numberLists.js';
import { soundsOf } from './sounds.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 200 });
const consonants = (minLength, maxLength) =>
  fc
    .array(fc.constantFrom(...'bdlmr'), { minLength, maxLength })
    .map((letters) => letters.filter((letter, at) => letter !== letters[at - 1]))
    .filter((letters) => letters.length >= minLength);
const spelt = (letters) => letters.map((letter) => `${letter}a`).join('');

function near(lexicon, text, wide) {
  const found = [];
  lexicon.skeletons.visitNear(soundsOf(text), wide, (id) => found.push(id));
  return found;
}

test('chained lists hold what arrays would, through additions and removals', () => {
  const step = fc.tuple(fc.boolean(), fc.nat(40), fc.nat(5));
  check(fc.array(step, { size: 'large' }), (steps) => {
    const lists = new NumberLists();
    const arrays = Array.from({ length: 50 }, () => []);
    for (const [adding, list, item] of steps) {
      const differs = (other) => other !== item;
      if (adding) lists.add(list, item);
      else lists.keep(list, differs);
      arrays[list] = adding ? [item, ...arrays[list]] : arrays[list].filter(differs);
    }
    arrays.forEach((array, list) => {
      const held = [];
      lists.forEach(list, (item) => held.push(item));
      assert.deepEqual(held, array);
    });
  });
});

test('words and pairs with one hash stay apart', () => {
  const lexicon = new Lexicon();
  const texts = ['abc', 'abd', 'abcd'];
  const ids = texts.map((text) => lexicon.add(text, 7));
  assert.deepEqual(
    texts.map((text) => lexicon.table.find(`${text}d`, 7, 0, text.length, 0)),
    ids,
  );
  const pairs = ids.flatMap((first) => ids.map((second) => lexicon.pairFor(first, second)));
  assert.equal(new Set([...ids, ...pairs]).size, 12);
  assert.equal(lexicon.pairFor(ids[1], ids[2]), pairs[5]);
  assert.equal(lexicon.word(pairs[5]).text, 'abdabcd');
});

test('a pair sounds like its two words run together', () => {
  check(consonants(1, 7), consonants(1, 7), (first, second) => {
    const lexicon = new Lexicon();
    const pair = lexicon.pairFor(lexicon.idFor(spelt(first)), lexicon.idFor(spelt(second)));
    assert.ok(near(lexicon, spelt([...first, ...second]), false).includes(pair));
  });
});

test('a wide search finds a word once, after a wrong or extra consonant or from its first two', () => {
  check(consonants(2, 9), fc.nat(), fc.nat(1), (letters, place, replaced) => {
    const lexicon = new Lexicon();
    const id = lexicon.idFor(spelt(letters));
    lexicon.idFor('fafa');
    const slipped = letters.toSpliced(place % letters.length, replaced, 'n');
    for (const typed of [slipped, letters.slice(0, 2)]) assert.deepEqual(near(lexicon, spelt(typed), true), [id]);
  });
});
