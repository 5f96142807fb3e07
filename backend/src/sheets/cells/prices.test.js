import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RANK } from '../headers/wordings.js';
import { Unreadable } from './cell.js';
import { priceReader } from './prices.js';

const REJECTED = 'rejected';

function read(cells, { header = 'Price', rank, notes = [], ...options } = {}) {
  const reader = priceReader({ header, cells, rank }, { ...options, note: (text) => notes.push(text) });
  return cells.map(reader).map((price) => (price instanceof Unreadable ? REJECTED : price));
}

test('separators, Arabic digits and a currency word are read', () => {
  const cells = ['1250', '1,250', '١٬٢٥٠', '1 250', "1'250", 'YER 1,250.00', '1250 ريال', '\u200f١٢٥٠ ر.ي.', '1250﷼'];
  assert.deepEqual(new Set(read(cells)), new Set([125000]));
});

test('a blank, a dash and 0 are unknown, never a price of 0', () => {
  assert.deepEqual(new Set(read(['', ' ', '-', '0', '0.00', '٠', 'N/A', 'غير متوفر', '0 YER'])), new Set([null]));
});

test('what is no single positive amount is rejected', () => {
  const cells = ['-5', '(5)', '5-10', '12 5', '1.2.3', 'call', '5%', '1e3', '0.001', '9'.repeat(14), '1,2,3'];
  assert.deepEqual(new Set(read(cells)), new Set([REJECTED]));
});

test('the column decides what a comma or a point means', () => {
  assert.deepEqual(read(['1.250', '12,5']), [125000, 1250]);
  assert.deepEqual(read(['1.250', '12.5']), [125, 1250]);
  assert.deepEqual(read(['1.250', '1.250.000']), [125000, 125000000]);
  assert.deepEqual(read(['1.5', '2.5', '3,5']), [150, 250, REJECTED]);
});

test('a column that could be read both ways stops the import, unless the mark is given', () => {
  assert.throws(() => read(['1.250', '900']), /"Price", "1.250".*--decimal-mark/);
  assert.deepEqual(read(['1.250', '900'], { decimalMark: ',' }), [125000, 90000]);
});

test('one slip of the hand does not divide a column of thousands by a thousand', () => {
  assert.throws(() => read(['1,250', '2,400', '3,100', '12,5']), /--decimal-mark/);
});

test("a workbook's numbers are rounded to the fils and have no say in the mark", () => {
  assert.deepEqual(read([{ text: '176973.72', number: 176973.72000000003 }, '12,5']), [17697372, 1250]);
});

test('a price in another currency than the rest is rejected, and a foreign column is pointed out', () => {
  assert.deepEqual(read(['1200', '1300 YER', '$5', '20 ريال سعودي']), [120000, 130000, REJECTED, REJECTED]);
  const notes = [];
  assert.deepEqual(read(['5'], { header: 'price_egp', notes }), [500]);
  assert.match(notes[0], /EGP/);
});

test('any prices, as any of these places writes them, are read right', () => {
  const style = fc.record({
    locale: fc.constantFrom('en', 'de', 'fr', 'de-CH', 'ar-YE', 'en-IN'),
    useGrouping: fc.boolean(),
    word: fc.constantFrom('', ' YER', ' ريال'),
  });
  const prices = fc.array(fc.integer({ min: 1, max: 1e12 }), { minLength: 1 });
  const readsBack = fc.property(prices, style, (amounts, { locale, useGrouping, word }) => {
    const format = new Intl.NumberFormat(locale, { useGrouping, minimumFractionDigits: 2 });
    assert.deepEqual(read(amounts.map((amount) => format.format(amount / 100) + word)), amounts);
  });
  fc.assert(readsBack, { seed: 1, numRuns: 300 });
});

test('any text is a price, unknown or rejected', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0159.,- ٫٬٣e$') });
  const staysInRange = fc.property(text, fc.constantFrom('.', ','), (cell, decimalMark) => {
    const [price] = read([cell], { decimalMark, rank: RANK.chosen });
    assert.ok(price === null || price === REJECTED || (Number.isSafeInteger(price) && price > 0), cell);
  });
  fc.assert(staysInRange, { seed: 1, numRuns: 2000 });
});
