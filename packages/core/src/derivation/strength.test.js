import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formLabel, likeKey, packLabel, routeLabel, strengthLabel } from '../composition/index.js';
import { productOf, writtenOf } from '../composition/testing/catalogueOf.js';
import { createSubstanceReader, readProduct } from './index.js';

const read = createSubstanceReader([]);
const compositionOf = (line, fields) => readProduct({ ...writtenOf(line), ...fields }, read).composition;
const check = (...args) => fc.assert(fc.property(...args), { seed: 3, numRuns: 300 });

// prettier-ignore
const AMOUNTS = [
  ['A 1 G TAB | Amoxicillin, Clavulanate | 875,125 mg', [875, 125]],
  ['A 156 SUSP | Amoxicillin, Clavulanate | 25, 6.25 mg/ml', [25, 6.25]],
  ['A | Amoxicillin + Clavulanate | 400mg/5ml + 57mg/5ml | Susp', [80, 11.4]],
  ['A 2,5 MG TAB | Bisoprolol', [2.5]],
  ['A 1,000 MG TAB | Metformin', [1000]],
  ['A D3 50.000 I.U. 8 CAPS | Vitamin D3', [50000]],
  ['A 1 200 000 IU VIAL | Benzathine penicillin', [1200000]],
  ['A 1.5 M.I.U. TAB | Spiramycin', [1500000]],
  ['A B12-500MCG TAB | Mecobalamin', [0.5]],
  ['A 125MG-5ML SUSP | Cefalexin | 125 mg', [25]],
  ['A 500 MG | Paracetamol | 500 | Tab', [500]],
  ['A 35X F-9 | Sodium chloride | 210 g/l | Solution', [210]],
  ['A | باراسيتامول ٥٠٠ مجم | | أقراص', [500]],
  ['A PD4 | Glucose | 1.5% | Solution', [1.5]],
  ['A 10.0000 I.U. TAB | Vitamin D3', null],
  ['A 2 TO 10 MG 14 TABS | Sabaline', null],
  ['A STARTER PACK | Sabaline | 10 mg | Tab', null],
  ['A | Sabaline | 1% | Powder for solution | Oral', null],
  ['A 2% SUNBLOCK CREAM | Hydroquinone', null],
  ['A MENTHOL 0.1% DROPS | Xylometazoline', null],
  ['A 1,250 MG TAB | Calcium carbonate', null],
  ['A | Paracetamol | 500 | Tab', null],
  ['A | Amoxicillin | 250 mg | Susp', null],
  ['A 250 MG | Amoxicillin | 250 mg/ml | Susp', null],
  ['A 1000 MG | Gemcitabine | 1000 mg/ml | Infusion | | 1 | 25 ml', null],
  ['A 850 | Metformin | 500 mg | Tab', null],
  ['A 50 TAB | Losartan | 100 mg | Tab | | 30', null],
  ['A | Metformin 850 mg | 500 mg | Tab', null],
  ['A 625 MG TAB | Amoxicillin, Clavulanate', null],
  ['A | Amoxicillin, Clavulanate | 625 mg | Tab', null],
  ['A 50/12.5 MG TAB | Losartan', null],
  ['A | Betamethasone acetate + Betamethasone sodium phosphate | 3, 3 mg | Amp', null],
  ['A 5 GM 12 SACHETS | Magnesium citrate', null],
];

test('amounts are read where they are certain, and only there', () => {
  for (const [line, amounts] of AMOUNTS) assert.deepEqual(compositionOf(line).amounts, amounts, line);
});

// prettier-ignore
const PACKS = [
  ['A 500 MG 20 F.C.TABS.', 20, null],
  ['A 0.5% EYE DROPS 10*0.5 ML', 10, 0.5],
  ['A 2% CREAM 15 GM', 1, 15],
  ['A 1 GM VIAL', 1, null],
  ['A | | | أقراص | | 2 شريط × 10', 20, null],
  ['A | | | أقراص | | 3 أشرطة 10 أقراص', 30, null],
  ['A | | | 14 tablets', 14, null],
  ['A | | | Tab | | 2 شريط', null, null],
  ['A | | | أقراص | | شريطين × 7', 14, null],
  ['A | | | أقراص | | ثلاث شرائط × 10', 30, null],
  ['A | | | Tab | | two strips of 10', 20, null],
  ['A 10 MG 30 H.G. CAPS', 30, null],
  ['A 5X10 CM 12 PATCHES', 12, null],
  ['A 2X 0.3% EYE DROPS 5 ML', 1, 5],
  ['A 5MG/ML VIAL (3 ML) + 14 SYRINGES', 1, 3],
  ['A SHAMPOO 2*1 200 ML', null, 200],
  ['A 20 SACHETS SYRUP 300 ML', null, 300],
  ['A | | | Infusion | | 100 | 100 ml', null, 100],
  ['A 500 TABLETS', null, null],
  ['A 50 TAB | | 50 mg', null, null],
  ['A 5 MG 20 TAB | | | | | 30', null, null],
  ['A SYRUP 100 ML | | | | | 100', null, 100],
];

test('a pack has a count and a size', () => {
  for (const [line, ...expected] of PACKS) {
    const { count, size } = compositionOf(line);
    assert.deepEqual([count, size], expected, line);
  }
});

const micrograms = fc.integer({ min: 1, max: 9999 }).map((number) => number * 100);
const arabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).replace('.', '٫');
const spelling = fc.constantFrom(
  (mcg) => `${mcg} mcg`,
  (mcg) => `${mcg}µg`,
  (mcg) => `${mcg / 1000}MG`,
  (mcg) => `${mcg / 1000} mg`.replace('.', ','),
  (mcg) => `${mcg / 1e6} gm`,
  (mcg) => `${arabicDigits(String(mcg / 1000))} ملجم`,
);

test('every spelling of an amount reads the same, in the column or in the name', () => {
  check(micrograms, spelling, spelling, (mcg, inName, inColumn) => {
    for (const line of [
      `A | X | ${inColumn(mcg)}`,
      `A ${inName(mcg)} | X |`,
      `A ${inName(mcg)} | X | ${inColumn(mcg)}`,
    ]) {
      assert.deepEqual(compositionOf(`${line} | Tab`).amounts, [mcg / 1000], line);
    }
  });
});

test('a name that contradicts the column in value or order leaves the strength unknown', () => {
  const milligrams = fc.integer({ min: 1, max: 900 });
  check(milligrams, milligrams, (a, b) => {
    fc.pre(a !== b);
    assert.equal(compositionOf(`A ${a} mg | X | ${b} mg | Tab`).amounts, null);
    assert.equal(compositionOf(`A ${b}/${a} mg | X + Y | ${a},${b} mg | Tab`).amounts, null);
    assert.deepEqual(compositionOf(`A ${a}/${b} mg | X + Y | ${a},${b} mg | Tab`).amounts, [a, b]);
  });
});

test('a concentration is the same in any volume', () => {
  check(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 2, max: 20 }), (perMl, ml) => {
    const keyOf = (strength) => likeKey(productOf(`A | X | ${strength} | Syrup`));
    assert.notEqual(keyOf(`${perMl} mg/ml`), null);
    assert.equal(keyOf(`${perMl * ml} mg/${ml} ml`), keyOf(`${perMl} mg/ml`));
    assert.equal(keyOf(`${perMl / 10}%`), keyOf(`${perMl} mg/ml`));
  });
});

test('any text gives a composition of one shape, with sound numbers and labels', () => {
  const pieces = '0 1 2.5 1,000 .5 500 mg g ml % IU h dose / - + , x ( ) tab amp syrup patch cream iv xr أقراص مل zinc';
  const cell = fc.oneof(
    fc.string(),
    fc.array(fc.constantFrom(...pieces.split(' ')), { maxLength: 7 }).map((words) => words.join(' ')),
  );
  const written = fc.record(
    Object.fromEntries(Object.keys(writtenOf('A')).map((field) => [field, fc.option(cell, { freq: 2 })])),
  );
  check(written, (fields) => {
    const { substances, composition } = readProduct(fields, read);
    assert.deepEqual(Object.keys(composition), Object.keys(compositionOf('A')));
    assert.deepEqual(JSON.parse(JSON.stringify(composition)), composition);
    if (composition.amounts) assert.equal(composition.amounts.length, Math.max(substances.length, 1));
    for (const label of [strengthLabel, formLabel, routeLabel, packLabel]) {
      assert.doesNotMatch(label({ composition }, 'ar') ?? '', /NaN|undefined|Infinity|null/);
    }
  });
});
