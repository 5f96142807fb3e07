import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writtenOf } from '../composition/testing/catalogueOf.js';
import { createSubstanceReader, readProduct, splitIngredients, substanceKey } from './index.js';
import { STARTING_NAMES } from './startingNames.js';

const read = createSubstanceReader([]);

const READINGS = [
  ['AMLODIPIN BESILATE', 'Amlodipine', 'besylate'],
  ['Atorvastatin calcium trihydrate', 'Atorvastatin', 'calcium'],
  ['timolol (as maleate)', 'Timolol', 'maleate'],
  ['Clopidogrel hydrogen sulphate', 'Clopidogrel', 'bisulfate'],
  ['SODIUM VALPROATE', 'Valproic acid', 'sodium'],
  ['ديكلوفيناك البوتاسيوم', 'Diclofenac', 'potassium'],
  ['SOD. CHLORIDE', 'Sodium chloride', null],
  ['كلوريد صوديوم', 'Sodium chloride', null],
  ['Ferrous sulphate', 'Ferrous sulfate', null],
  ['CALCIUM CHLORIDE 2H2O', 'Calcium chloride', null],
  ['dimethyl fumarate', 'Dimethyl fumarate', null],
  ['Chloral hydrate', 'Chloral hydrate', null],
  ['PARACETAMOL(ACETAMINOPHEN)', 'Paracetamol', null],
  ['Vitamin B12 (cyanocobalamin) 1000 mcg', 'Cyanocobalamin', null],
  ['IRON (III) HYDROXIDE DEXTRAN', 'Iron (III) hydroxide dextran', null],
  ['Hyoscine (scopolamine) butylbromide', 'Hyoscine butylbromide', null],
  ['Leucovorin calcium', 'Calcium folinate', null],
  ['Cholecalciferol vit D3', 'Colecalciferol', null],
  ['Amlodipine besilate eq. to amlodipine', 'Amlodipine', 'besylate'],
  ['Betamethasone 17-valerate', 'Betamethasone', 'valerate'],
  ['Sabaline L-tartrate', 'Sabaline', 'tartrate'],
  ['Thiamine mononitrate', 'Thiamine', 'mononitrate'],
  ['Isosorbide-5-mononitrate', 'Isosorbide mononitrate', null],
  ['Diclofenac K', 'Diclofenac', 'potassium'],
  ['Vit K', 'Vitamin K', null],
  ['VITB6', 'Pyridoxine', null],
  ['Dextrose mono', 'Glucose', null],
  ['أموكسيسيلين ثلاثي الهيدرات', 'Amoxicillin', null],
  ['Diclofenac (topical)', 'Diclofenac', null, 'topical'],
  ['Liposomal doxorubicin HCl', 'Doxorubicin', 'hydrochloride', 'liposomal'],
];

test('a name is its substance, and the salt and qualifier stand apart', () => {
  for (const [text, nameEn, salt, qualifier = null] of READINGS) {
    const substance = read(text);
    assert.deepEqual([substance.nameEn, substance.salt, substance.qualifier], [nameEn, salt, qualifier], text);
    assert.equal(read(nameEn).key, substance.key, text);
  }
});

test('similar names never merge', () => {
  const names = `Hydroxyzine Hydralazine Prednisone Prednisolone Quinine Quinidine Cystine Cysteine Omeprazole
    Esomeprazole سيتالوبرام إسيتالوبرام Metformin Metformn`.split(/\s+/);
  assert.equal(new Set(names.map((name) => read(name).key)).size, names.length);
});

test('no spelling in the starting table belongs to two substances', () => {
  for (const { nameEn, nameAr, synonyms } of STARTING_NAMES) {
    for (const name of [nameEn, nameAr, ...synonyms]) assert.equal(read(name).key, substanceKey(nameEn), name);
  }
});

test("the operator's synonyms merge whole names with their marks, and can strike a starting one", () => {
  const stated = createSubstanceReader([
    { nameEn: 'Sabaline', nameAr: 'سبالين', synonyms: ['Adenine X', 'Heparin'] },
    { nameEn: 'Paracetamol', notSynonyms: ['Acetaminophen'] },
  ]);
  for (const name of ['سبالين', 'ADENINE X HCL', 'هيبارين']) assert.equal(stated(name).nameEn, 'Sabaline');
  assert.equal(stated('Sabaline').interchangeable, false);
  assert.notEqual(stated('Acetaminophen').key, stated('Paracetamol').key);
});

test('ingredients split at their joints, never inside brackets or numbers', () => {
  assert.deepEqual(splitIngredients('A (b, c) + D، E, and Fff 1,000 IU'), ['A (b, c)', 'D', 'E', 'Fff 1,000 IU']);
  assert.deepEqual(splitIngredients('Amoxicillin/Clavulanate 5 mg/ml'), ['Amoxicillin', 'Clavulanate 5 mg/ml']);
  assert.deepEqual(splitIngredients('باراسيتامول وكافيين'), ['باراسيتامول', 'كافيين']);
  assert.deepEqual(splitIngredients('صوديوم وارفارين'), ['صوديوم وارفارين']);
  assert.deepEqual(splitIngredients('Interferon alfa - 2a - Ribavirin'), ['Interferon alfa - 2a', 'Ribavirin']);
});

test('"vitamin" is said once for a run of them', () => {
  const namesIn = (text) => readProduct(writtenOf(`A | ${text}`), read).substances.map(({ nameEn }) => nameEn);
  assert.deepEqual(namesIn('Vit. B1 + B6 + 12 + C'), ['Thiamine', 'Pyridoxine', 'Vitamin B12', 'Ascorbic acid']);
  assert.deepEqual(namesIn('Serogroup A, C'), ['Serogroup A', 'C']);
  assert.deepEqual(namesIn('Zinc + B6 25 mg + VitB1 4 mg + D3'), ['Zinc', 'Pyridoxine', 'Thiamine', 'Colecalciferol']);
  assert.deepEqual(namesIn('Sabamyxin B1 + B2'), ['Sabamyxin B1', 'B2']);
});

test("a list's Arabic name is taken only where the substance stands alone", () => {
  const listed = (scientificName, scientificNameAr) =>
    readProduct({ ...writtenOf('A'), scientificName, scientificNameAr }, read).substances.map((s) => s.listedNameAr);
  assert.deepEqual(listed('Sabaline, Adenol', 'عدنول، سبالين'), [undefined, undefined]);
  assert.deepEqual(listed('Sabaline', 'سبالين'), ['سبالين']);
  assert.deepEqual(listed('Sabaline sodium', 'سبالين الصوديوم'), ['سبالين']);
  assert.deepEqual(listed('Sabaline', 'بروميد سبالین مونوهيدرات'), ['سبالين']);
  assert.deepEqual(listed('Barium sulfate', 'كبريتات الباريوم'), ['كبريتات الباريوم']);
  assert.deepEqual(listed('Sabaline maleate', 'سبالين مالييت'), [undefined]);
});
