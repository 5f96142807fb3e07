import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatRials, MAX_PRICE, parseRials } from './index.js';

test('a typed price is read in either kind of digits', () => {
  assert.deepEqual(['١٬٢٥٠', '1,250', '1250', ' ١٢٥٠٫٥ '].map(parseRials), [125000, 125000, 125000, 125050]);
});

test('text that could be two prices is no price', () => {
  assert.deepEqual(['1,25', '1.250', '', '-5', 'abc'].map(parseRials), [null, null, null, null, null]);
});

test('decimals show only where there are some', () => {
  assert.deepEqual([125000, 390, 5].map(formatRials), ['1,250', '3.90', '0.05']);
});

test('a shown price reads back unchanged', () => {
  const roundTrip = fc.property(fc.integer({ min: 1, max: MAX_PRICE }), (price) => {
    assert.equal(parseRials(formatRials(price)), price);
  });
  fc.assert(roundTrip, { seed: 1, numRuns: 500 });
});
