import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as composition from './index.js';
import { catalogueOf, productOf } from './testing/catalogueOf.js';

const { countryKey, countryLabel, formKindOf, ingredientsOf, likeKey, unitPriceOf } = composition;
const LABELLERS = { ...composition };
const inBoth = (label, row) => ['en', 'ar'].map((language) => LABELLERS[label](productOf(row), language));

// prettier-ignore
const LABELS = [
  ['strengthLabel', 'A | Paracetamol | 1000 mg | Tab', '1 g', '1 جم'],
  ['strengthLabel', 'A | Paracetamol | 24 mg/ml | Syrup', '120 mg/5 ml', '120 ملجم/5 مل'],
  ['strengthLabel', 'A | Levothyroxine | 0.05 mg | Tab', '50 mcg', '50 مكجم'],
  ['strengthLabel', 'A | Timolol | 5 mg/ml | Eye drops', '0.5%', '0.5%'],
  ['strengthLabel', 'A 100MG/3ML AMP | Tramadol', '100 mg/3 ml', '100 ملجم/3 مل'],
  ['strengthLabel', 'A 10 ML VIAL | Insulin | 100 IU/ml', '100 IU/ml', '100 وحدة/مل'],
  ['strengthLabel', 'A | Nicotine | 21 mg/24 hrs | Patch', '21 mg/24 h', '21 ملجم/24 ساعة'],
  ['strengthLabel', 'A | Amoxicillin, Clavulanate | 80, 11.4 mg/ml | Susp | Oral', '(400 mg + 57 mg)/5 ml', '(400 ملجم + 57 ملجم)/5 مل'],
  ['strengthLabel', 'A 5-50MG | Amiloride, HCTZ | 50,5 mg | Tab', '50,5 mg', '50,5 mg'],
  ['strengthLabel', 'A', null, null],
  ['formLabel', 'A | | | TABLET, CHEWABLE', 'Chewable tablet', 'أقراص للمضغ'],
  ['formLabel', 'A | | | قطرة عين', 'Eye drops', 'قطرة للعين'],
  ['formLabel', 'A | | | Wafer', 'Wafer', 'Wafer'],
  ['routeLabel', 'A I.V./I.M. VIAL', 'Intramuscular / intravenous', 'في العضل / في الوريد'],
  ['routeLabel', 'A ear drops | | | | Ophthalmic', 'Ophthalmic', 'Ophthalmic'],
  ['releaseLabel', 'A XR', 'Extended release', 'ممتد المفعول'],
  ['releaseLabel', 'A', null, null],
  ['packLabel', 'A | | | Tab | | 3 x 10', '30 tablets', '30 قرص'],
  ['packLabel', 'A | | | Supp | | 5', '5 suppositories', '5 تحاميل'],
  ['packLabel', 'A | | | Injection | | 5 | 2 ml', '5 × 2 ml', '5 × 2 مل'],
  ['packLabel', 'A | | | Tab | | 2 strips | 0', '2 strips', '2 strips'],
  ['unitLabel', 'A | | | | | | | Blister', 'Strip', 'شريط'],
  ['unitLabel', 'A | | | | | | | Can', 'Can', 'Can'],
];

test('labels come in both languages, and fall back to the text as written', () => {
  for (const [label, row, ...expected] of LABELS) assert.deepEqual(inBoth(label, row), expected, row);
});

test('ingredients show the substance, its salt and its amount', () => {
  const { catalogue, products } = catalogueOf(['A | AMLODIPINE BESILATE, RAMIPRIL | 5,10 mg | Cap']);
  const shown = (language) => ingredientsOf(catalogue, products[0], language).map(({ id, ...rest }) => rest);
  assert.deepEqual(shown('en'), [
    { name: 'Amlodipine', salt: 'besylate', amount: '5 mg' },
    { name: 'Ramipril', salt: null, amount: '10 mg' },
  ]);
  assert.deepEqual(shown('ar')[0], { name: 'أملوديبين', salt: 'بيزيلات', amount: '5 ملجم' });
});

test('a price per unit is per tablet, ml, g, dose or container, and unknown without a count', () => {
  const priced = (row, price = 1200) => unitPriceOf(productOf(row), price);
  assert.deepEqual(priced('A | | | Tab | | 24'), { price: 50, per: 'tablet' });
  assert.deepEqual(priced('A | | | Syrup | | 1 | 60 ml'), { price: 20, per: 'ml' });
  assert.deepEqual(priced('A 1% CREAM 15 GM'), { price: 80, per: 'g' });
  assert.deepEqual(priced('A INHALER 200 DOSES'), { price: 6, per: 'dose' });
  assert.deepEqual(priced('A 75MG/3ML 6 AMP.'), { price: 200, per: 'unit' });
  assert.equal(priced('A | | | Syrup | | 1'), null);
  assert.equal(priced('A 75MG/3ML AMP.'), null);
  assert.equal(priced('A | | | Tab | | 24', null), null);
});

test('only one strength and kind of form rank together, whatever the pack', () => {
  const keyOf = (row) => likeKey(productOf(row));
  const tablets = keyOf('A | Paracetamol | 500 mg | Tab | | 24');
  assert.equal(keyOf('B | Paracetamol | 0.5 g | Caplet | | 48'), tablets);
  assert.notEqual(keyOf('A | Paracetamol | 500 mg | Soluble tablet'), tablets);
  assert.equal(keyOf('A | Paracetamol | | Tab'), null);
  assert.equal(formKindOf(productOf('A | | | أقراص فوارة')), formKindOf(productOf('A EFF. TABS')));
});

test("a country's names are one, and an unknown one stays as written", () => {
  const keys = ['UK', 'United Kingdom', 'england', 'بريطانيا', 'المملكه المتحده'].map(countryKey);
  assert.deepEqual(new Set(keys), new Set(['GB']));
  assert.deepEqual([countryLabel('U.S.A.', 'en'), countryLabel('Yemen', 'ar')], ['United States', 'اليمن']);
  assert.deepEqual([countryLabel('NA', 'ar'), countryLabel(null, 'ar')], ['NA', null]);
});

test('a spray is priced by the dose or by the ml, whichever its strength is given in', () => {
  const perOf = (strength, size) =>
    unitPriceOf(productOf(`A | X | ${strength} | Nasal spray | | 1 | ${size}`), 600)?.per;
  assert.deepEqual([perOf('50 mcg', '120 doses'), perOf('50 mcg', '15 ml')], ['dose', undefined]);
  assert.deepEqual([perOf('0.05%', '120 doses'), perOf('0.05%', '15 ml')], [undefined, 'ml']);
});
