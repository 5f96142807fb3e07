import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { nameOf } from '../catalogue/index.js';
import { hasArabic } from '../text/index.js';
import { indexByLetter, leadingFirst, sortByName, sortProducts } from './index.js';

const recordsOf = (names) =>
  names.map((name, index) => ({ id: String(index), [hasArabic(name) ? 'nameAr' : 'nameEn']: name }));

function listed(names, order, language) {
  const { letters, all } = indexByLetter(recordsOf(names), order, language);
  return { names: all().map((record) => nameOf(record, language)), letters: [...letters] };
}

test('every alif files under one letter', () => {
  assert.deepEqual(listed(['إيبوبروفين', 'اسبرين', 'أوجمنتين', '\u0672يزول'], 'name', 'ar'), {
    names: ['اسبرين', 'أوجمنتين', 'إيبوبروفين', '\u0672يزول'],
    letters: [[0, 'أ']],
  });
});

test('a company files under the word after "company"', () => {
  assert.deepEqual(listed(['شركة النور', 'مؤسسة بلقيس'], 'company', 'ar'), {
    names: ['مؤسسة بلقيس', 'شركة النور'],
    letters: [
      [0, 'ب'],
      [1, 'ن'],
    ],
  });
});

test("the chosen language's script comes first, and numbers last", () => {
  const names = ['5-Fluorouracil', 'zinc', 'زنك', 'Aspirin'];
  assert.deepEqual(listed(names, 'name', 'en').names, ['Aspirin', 'zinc', 'زنك', '5-Fluorouracil']);
  assert.deepEqual(listed(names, 'name', 'ar').letters, [
    [0, 'ز'],
    [1, 'A'],
    [2, 'Z'],
    [3, '#'],
  ]);
});

test('names that start with the query come before those that only hold it, in either script', () => {
  const heparan = { id: '1', nameEn: 'Heparan', nameAr: 'هيباران' };
  const paracetamol = { id: '2', nameEn: 'Paracetamol', nameAr: 'باراسيتامول' };
  for (const query of ['PARA', 'بارا']) {
    assert.deepEqual(leadingFirst([heparan, paracetamol], query, 'name'), [paracetamol, heparan]);
  }
});

test('a synonym that starts with the query leads too', () => {
  const natural = { id: '1', nameEn: 'Natural vitamin C', synonyms: [] };
  const ascorbic = { id: '2', nameEn: 'Ascorbic acid', synonyms: ['Vitamin C'] };
  assert.deepEqual(leadingFirst([natural, ascorbic], 'vitamin c', 'name'), [ascorbic, natural]);
});

test('reading letter by letter gives the order of one whole sort', () => {
  const piece = fc.constantFrom(...'aAbZéÆ19٣ (-أاإبةپﻻ\u064e\u200f😀', 'The ', 'شركة ال');
  const name = fc.string({ unit: piece, minLength: 1, maxLength: 4 });
  const product = fc.record({ name, other: fc.option(name), active: fc.boolean() });
  const orders = fc.constantFrom('name', 'company', 'tradeName');
  const property = fc.property(fc.array(product), orders, fc.constantFrom('en', 'ar'), (products, order, language) => {
    const records = products.map(({ name, other, active }, index) => ({
      id: String(index),
      ...(order === 'tradeName' ? { tradeNameEn: name, tradeNameAr: other, active } : { nameEn: other, nameAr: name }),
    }));
    const sorted =
      order === 'tradeName' ? sortProducts(records, { by: 'name', language }) : sortByName(records, order, language);
    assert.deepEqual(indexByLetter(records, order, language).all(), sorted);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
