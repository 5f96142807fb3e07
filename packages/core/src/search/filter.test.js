import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterByName } from './index.js';

const namesOf = (names) => names;
const RECORDS = [
  ['Hope Drugs', 'شركة أدوية الأمل'],
  ['Sabacor 2.5 mg', null],
  ['Sabacor 5 mg', 'ساباكور'],
  ['Poly-Tears', null],
  [null, 'مؤسسة بلقيس'],
];
const found = (query) => filterByName(RECORDS, query, namesOf).map((record) => RECORDS.indexOf(record));

test('words match in either script and any order, and the list keeps its order', () => {
  assert.deepEqual(found('ادويه الامل'), [0]);
  assert.deepEqual(found('DRUGS hop'), [0]);
  assert.deepEqual(found('bacor'), [1, 2]);
  assert.deepEqual(found('polytears'), [3]);
  assert.deepEqual(found('البلقيس'), [4]);
});

test('a number does not match the inside of another', () => {
  assert.deepEqual(found('sabacor ٥'), [2]);
  assert.deepEqual(found('sabacor2.5'), [1]);
  assert.deepEqual(found('25'), []);
});

test('a similar spelling is no match, and no text filters nothing', () => {
  assert.deepEqual(found('sabakor'), []);
  assert.equal(filterByName(RECORDS, ' ', namesOf), RECORDS);
});
