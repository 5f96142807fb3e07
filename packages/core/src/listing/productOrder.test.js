import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyChanges, emptyCatalogue } from '../catalogue/index.js';
import { likeKey, unitPriceOf } from '../composition/index.js';
import { PAID_SORTS, sectionsOf, sortProducts, sortScientificNames, updateDateOf } from './index.js';
import { anyProducts, holds, priceOf, productsOf } from './testing/products.js';

const anySort = fc.record({
  by: fc.constantFrom(...PAID_SORTS),
  descending: fc.boolean(),
  language: fc.constantFrom('en', 'ar'),
  priceOf: fc.constant(priceOf),
});
const idsOf = (products) => products.map(({ id }) => id);
const sorted = (rows, by) => sortProducts(productsOf(rows), { by, language: 'en', priceOf });
const tablet = (tradeNameEn, fields) => ({ tradeNameEn, scientificName: 'Paracetamol', form: 'Tablet', ...fields });

function assertOrdered(values, descending) {
  const known = values.filter((value) => value !== null);
  assert.deepEqual(values.slice(0, known.length), known, 'unknown values go last');
  assert.ok(known.every((value, at) => at === 0 || (descending ? known[at - 1] >= value : known[at - 1] <= value)));
}

test('strengths stand in the order of their values, whether in the name or only in the column', () => {
  const strengths = ['10 mg', '2.5 mg', '5 mg'];
  for (const nameOf of [(strength) => `Bisocard ${strength}`, () => 'Bisocard']) {
    const rows = strengths.map((strength) => tablet(nameOf(strength), { strength }));
    assert.deepEqual(
      sorted(rows, 'name').map(({ strength }) => strength),
      ['2.5 mg', '5 mg', '10 mg'],
    );
  }
});

test('the small pack is cheaper by the pack, and the large one by the tablet or the ml', () => {
  const tablets = [tablet('Feverol', { pack: '24', price: 390 }), tablet('Feverol', { pack: '48', price: 680 })];
  const syrups = [
    tablet('Feverol', { form: 'Syrup', pack: '1', size: '60 ml', price: 280 }),
    tablet('Feverol', { form: 'Syrup', pack: '1', size: '100 ml', price: 430 }),
  ];
  for (const rows of [tablets, syrups]) {
    assert.deepEqual(idsOf(sorted(rows, 'price')), ['1', '2']);
    assert.deepEqual(idsOf(sorted(rows, 'unitPrice')), ['2', '1']);
  }
});

test('a sort keeps every product, and does not depend on the order that it is given', () => {
  holds(anyProducts, anySort, (products, sort) => {
    const ids = idsOf(sortProducts(products, sort));
    assert.deepEqual([...ids].sort(), idsOf(products).sort());
    assert.deepEqual(idsOf(sortProducts([...products].reverse(), sort)), ids);
  });
});

test('discontinued products and unknown values go last, either way', () => {
  const valuesOf = { date: updateDateOf, price: priceOf };
  holds(anyProducts, anySort, (products, sort) => {
    const result = sortProducts(products, sort);
    assertOrdered(
      result.map(({ active }) => Number(active)),
      true,
    );
    if (valuesOf[sort.by]) assertOrdered(result.filter(({ active }) => active).map(valuesOf[sort.by]), sort.descending);
  });
});

test('sections hold each product once, alone apart from in combination', () => {
  holds(anyProducts, anySort, (products, sort) => {
    const sections = sectionsOf(products, { ...sort, apart: true });
    const membersOf = ({ groups }) => groups.flatMap((group) => group.products);
    assert.deepEqual(idsOf(sections.flatMap(membersOf)).sort(), idsOf(products).sort());
    for (const section of sections) {
      assert.equal(membersOf(section).length, section.count);
      assert.ok(
        membersOf(section).every((one) => one.scientificNameIds.length > 1 === (section.kind === 'combination')),
      );
    }
  });
});

test('price per unit ranks only like with like', () => {
  let ranked = 0;
  holds(anyProducts, anySort, (products, sort) => {
    const groups = sectionsOf(products, { ...sort, by: 'unitPrice' }).flatMap((section) => section.groups);
    for (const group of groups.filter(({ kind }) => kind === 'like')) {
      const units = group.products.map((product) => unitPriceOf(product, product.price));
      assert.equal(new Set(group.products.map((product, at) => `${likeKey(product)} ${units[at].per}`)).size, 1);
      assert.notEqual(likeKey(group.products[0]), null);
      assertOrdered(
        units.map(({ price }) => price),
        sort.descending,
      );
      ranked += group.products.length - 1;
    }
  });
  assert.ok(ranked > 50, 'the generator makes products that can be ranked');
});

test("scientific names sort by their newest product's date, with those that have none last", () => {
  const products = productsOf([
    tablet('Old', { priceUpdatedAt: '2020-01-01' }),
    tablet('New', { priceUpdatedAt: '2026-01-01' }),
    tablet('Middle', { scientificName: 'Ibuprofen', priceUpdatedAt: '2023-01-01' }),
  ]);
  const [paracetamol, ibuprofen] = [products[0], products[2]].map(({ scientificNameIds: [id] }) => id);
  const names = [paracetamol, ibuprofen, 'aspirin'].map((id) => ({ id, nameEn: id }));
  const catalogue = applyChanges(emptyCatalogue, [{ records: { products }, removed: {} }]);
  const order = (by, descending) => idsOf(sortScientificNames(catalogue, names, { by, descending, language: 'en' }));
  assert.deepEqual(order('date', true), [paracetamol, ibuprofen, 'aspirin']);
  assert.deepEqual(order('date', false), [ibuprofen, paracetamol, 'aspirin']);
  assert.deepEqual(order('name', false), ['aspirin', ibuprofen, paracetamol]);
});
