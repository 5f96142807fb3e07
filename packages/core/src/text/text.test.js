import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { companySortKey, compareKeys, fold, indexLetter, nameKey, sortKey } from './index.js';

const sorted = (names) => [...names].sort((a, b) => compareKeys(sortKey(a), sortKey(b)));

test('spellings that read alike fold alike', () => {
  const pairs = [
    ['بـــروفـــين', 'بروفين'],
    ['أَمُوكْسِيل', 'اموكسيل'],
    ['کالمو', 'كالمو'],
    ['أدوية الأمل', 'ادويه الامل'],
    ['\u200f١٢٫٥ ٪', '12.5 %'],
    ['Mérieux', 'MERIEUX'],
  ];
  for (const [written, typed] of pairs) assert.equal(fold(written), fold(typed));
});

test('text that needs no normalizing folds as it would beside a letter that does', () => {
  const codes = fc.oneof(fc.integer({ min: 0x20, max: 0x7e }), fc.integer({ min: 0x621, max: 0x64a }));
  const foldsAlike = fc.property(fc.array(codes, { maxLength: 4 }), (each) => {
    const text = String.fromCharCode(...each);
    assert.equal(`${fold(text)} e`, fold(`${text} é`));
  });
  fc.assert(foldsAlike, { seed: 1, numRuns: 2000 });
});

test('names that differ in case, punctuation or spacing share a key', () => {
  assert.equal(nameKey('Saba-Pharma Co.'), nameKey('SABA PHARMA  CO'));
  assert.notEqual(nameKey('Saba Pharma'), nameKey('Saba Pharm'));
});

test('strengths sort by value', () => {
  assert.deepEqual(sorted(['Concor 10 mg', 'CONCOR 2.5MG', 'Concor5 mg']), [
    'CONCOR 2.5MG',
    'Concor5 mg',
    'Concor 10 mg',
  ]);
});

test('any two numbers sort by value', () => {
  const amount = fc.integer({ min: 0, max: 99_999_999 }).map((hundredths) => hundredths / 100);
  const keepsOrder = fc.property(amount, amount, (a, b) => {
    assert.equal(compareKeys(sortKey(`x ${a} mg`), sortKey(`x ${b} mg`)), Math.sign(a - b));
  });
  fc.assert(keepsOrder, { seed: 1, numRuns: 500 });
});

test('every form of alef files under one letter', () => {
  const names = sorted(['إيبوبروفين', 'اسبرين', 'أوجمنتين']);
  assert.deepEqual(names, ['اسبرين', 'أوجمنتين', 'إيبوبروفين']);
  assert.deepEqual(new Set(names.map((name) => indexLetter(sortKey(name)))), new Set(['ا']));
});

test('companies file under their own name', () => {
  const letters = ['شركة النور', 'مؤسسة بلقيس', 'The Aden Company', '3M'].map((name) =>
    indexLetter(companySortKey(name)),
  );
  assert.deepEqual(letters, ['ن', 'ب', 'A', '#']);
});
