import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyChanges, decodeChanges, emptyCatalogue, encodeChanges, productsOfAgency, tradeNameOf } from './index.js';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

test('any records come back from their columns unchanged', () => {
  const record = fc.record({
    id: fc.nat().map(String),
    version: fc.nat(),
    name: fc.option(fc.string({ unit: 'grapheme' })),
    form: fc.constantFrom('Tablet', 'شراب', null),
    ids: fc.array(fc.nat(3).map(String), { maxLength: 2 }),
    composition: fc.record({
      amounts: fc.array(fc.nat(2), { maxLength: 2 }),
      size: fc.option(fc.record({ ml: fc.nat(3) })),
    }),
  });
  const roundTrip = fc.property(fc.array(record, { maxLength: 40 }), (products) => {
    const changes = overTheWire({ records: { products }, removed: { agencies: ['7'] } });
    assert.deepEqual(decodeChanges(overTheWire(encodeChanges(changes))), changes);
  });
  fc.assert(roundTrip, { seed: 1 });
});

test('changes make a new catalogue and leave the old one whole', () => {
  const before = applyChanges(emptyCatalogue, [
    { records: { products: [{ id: '3', agencyId: '1' }], agencies: [{ id: '1' }, { id: '2' }] }, removed: {} },
  ]);
  const after = applyChanges(before, [
    { records: { products: [{ id: '3', agencyId: '2' }] }, removed: { agencies: ['1'] } },
  ]);

  assert.deepEqual([productsOfAgency(before, '1').length, productsOfAgency(after, '1').length], [1, 0]);
  assert.deepEqual([before.agencies.size, after.agencies.size], [2, 1]);
  assert.equal(after.terms, before.terms);
});

test('a name that is missing in one language shows in the other', () => {
  assert.equal(tradeNameOf({ tradeNameEn: 'Sabamol', tradeNameAr: null }, 'ar'), 'Sabamol');
  assert.equal(tradeNameOf({ tradeNameEn: null, tradeNameAr: 'سبامول' }, 'en'), 'سبامول');
});
