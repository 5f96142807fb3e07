import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { choicesOf, FACETS, narrow } from './index.js';
import { anyProducts, holds, productsOf } from './testing/products.js';

const countsOf = (rows, facet) => {
  const products = productsOf(rows.map((row) => ({ tradeNameEn: 'Feverol', scientificName: 'Paracetamol', ...row })));
  return choicesOf(products, facet, {}).map(({ key, count }) => [key, count]);
};

test('two spellings of one country, form or strength are one choice, and unknown goes last', () => {
  const countries = [null, null, null, 'UK', 'Yemen', 'United Kingdom'].map((country) => ({ country }));
  assert.deepEqual(countsOf(countries, 'country'), [
    ['GB', 2],
    ['YE', 1],
    [null, 3],
  ]);
  assert.deepEqual(countsOf([{ form: 'Caplet' }, { form: 'Film-coated tablet' }], 'form'), [['tablet', 2]]);
  const strengths = ['1000 mg', '500 mg', '1 g', '80 mg'].map((strength) => ({ strength, form: 'Tablet' }));
  assert.deepEqual(countsOf(strengths, 'strength'), [
    ['80 mg', 1],
    ['500 mg', 1],
    ['1 g', 2],
  ]);
});

test("a choice's count is what choosing it leaves, whatever else is chosen", () => {
  const anyFacet = fc.constantFrom(...FACETS);
  holds(anyProducts, anyFacet, anyFacet, fc.nat(), (products, first, second, pick) => {
    const firstChoices = choicesOf(products, first, {});
    const chosen = { [first]: firstChoices[pick % firstChoices.length]?.key };
    const choices = choicesOf(products, second, chosen);
    for (const { key, count } of choices) assert.equal(narrow(products, { ...chosen, [second]: key }).length, count);
    const total = choices.reduce((sum, { count }) => sum + count, 0);
    assert.equal(total, narrow(products, { ...chosen, [second]: undefined }).length);
  });
});
