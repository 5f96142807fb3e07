import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatRials, MAX_PRICE } from '../money/index.js';
import { groupLines, lineChangeSchema, MAX_QTY, totalsOf, withLine } from './index.js';

const SEEDED = { seed: 8 };
const idsOf = (lines) => lines.map((line) => line.id);

test('a quantity is 1 to 9999, in either kind of digits', () => {
  const read = (qty) => lineChangeSchema.safeParse({ qty }).data?.qty;
  assert.deepEqual(['١٢', '۱۲', ' 12 ', 1, '9999', '١٬٢٥٠'].map(read), [12, 12, 12, 1, 9999, 1250]);
  for (const qty of [0, -1, 10_000, 1.5, '', '٠', '1.5', '1,5', '1e3', '0x10', '1 2', null, true]) {
    assert.equal(read(qty), undefined, String(qty));
  }
});

test('lines sort by agent, then priority, then position', () => {
  const agencies = new Map([
    ['1', { nameEn: 'Al Noor', nameAr: 'شركة النور' }],
    ['2', { nameEn: 'Bilqis', nameAr: 'مؤسسة بلقيس' }],
  ]);
  const lines = [
    ['no agent', null, 'urgent'],
    ['low', '1', 'low'],
    ['first', '1', 'normal'],
    ['other', '2', 'normal'],
    ['second', '1', 'normal'],
    ['urgent', '1', 'urgent'],
  ].map(([id, agencyId, priority], position) => ({ id, agencyId, priority, position }));
  const sorted = (language) => groupLines(lines, agencies, language).map((group) => idsOf(group.lines));
  assert.deepEqual(sorted('en'), [['urgent', 'first', 'second', 'low'], ['other'], ['no agent']]);
  assert.deepEqual(sorted('ar'), [['other'], ['urgent', 'first', 'second', 'low'], ['no agent']]);
});

test("a moved line takes another's place, and the rest keep their order", () => {
  const positions = fc.uniqueArray(fc.nat(30), { minLength: 1 });
  fc.assert(
    fc.property(positions, fc.nat(), fc.nat(), (taken, pick, place) => {
      const lines = taken.sort((a, b) => a - b).map((position, id) => ({ id, position }));
      const [from, to] = [pick % lines.length, place % lines.length];
      const moved = withLine(lines, { ...lines[from], position: lines[to].position });
      const expected = idsOf(lines);
      expected.splice(to, 0, ...expected.splice(from, 1));
      assert.deepEqual(idsOf(moved.sort((a, b) => a.position - b.position)), expected);
      assert.equal(new Set(moved.map((line) => line.position)).size, lines.length);
    }),
    SEEDED,
  );
});

test('a total counts the lines that it leaves out, and the old prices in it', () => {
  const lines = [
    { price: 10, qty: 3, stale: true },
    { price: 125_050, qty: 2, stale: false },
    { price: null, qty: 5, stale: true },
  ];
  assert.deepEqual(totalsOf(lines), { total: 250_130, unpricedLines: 1, staleLines: 1 });
});

test('a total is exact to the last digit shown, however large', () => {
  const line = fc.record({ price: fc.integer({ min: 1, max: MAX_PRICE }), qty: fc.integer({ min: 1, max: MAX_QTY }) });
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const sum = lines.reduce((total, { price, qty }) => total + BigInt(price) * BigInt(qty), 0n);
      const [whole, decimals = 0] = formatRials(totalsOf(lines).total).replaceAll(',', '').split('.');
      assert.equal(BigInt(whole) * 100n + BigInt(decimals), sum);
    }),
    SEEDED,
  );
});
