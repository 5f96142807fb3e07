import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { joinScripts, splitScripts } from './scripts.js';

test('a cell with a name in each script gives both', () => {
  const cells = [
    'Sabamol سبامول',
    'سبامول Sabamol',
    'Sabamol - سبامول',
    'Sabamol/سبامول',
    'Sabamol (سبامول)',
    'سبامول | Sabamol',
    'Sabamolسبامول',
  ];
  for (const cell of cells) assert.deepEqual(splitScripts(cell), { en: 'Sabamol', ar: 'سبامول' }, cell);
});

test('each name keeps its strength, and one that is written once goes to both', () => {
  assert.deepEqual(splitScripts('Sabamol 500 mg سبامول ٥٠٠ ملجم'), { en: 'Sabamol 500 mg', ar: 'سبامول ٥٠٠ ملجم' });
  assert.deepEqual(splitScripts('Sabamol سبامول 500 mg'), { en: 'Sabamol 500 mg', ar: 'سبامول 500 mg' });
  assert.deepEqual(splitScripts('Sabamol 500 أقراص سبامول'), { en: 'Sabamol 500', ar: 'أقراص سبامول' });
  assert.deepEqual(splitScripts('سبامول Sabamol XR'), { en: 'Sabamol XR', ar: 'سبامول' });
});

test('a letter, unit or describing word in the other script is no second name', () => {
  for (const ar of ['فيتامين C', 'سبامول 500 mg', 'سبامول Extra', 'سبامول XR']) {
    assert.deepEqual(splitScripts(ar), { en: null, ar });
  }
  for (const en of ['Sabamol 500 مجم', 'Sabamol أقراص', 'Sabamol سبامول Extra', 'Sabamol سبامول D']) {
    assert.deepEqual(splitScripts(en), { en, ar: null });
  }
});

test('ingredients may each have both names', () => {
  const both = { en: 'Paracetamol + Caffeine', ar: 'باراسيتامول + كافيين' };
  assert.deepEqual(splitScripts('Paracetamol باراسيتامول + Caffeine كافيين'), both);
  assert.deepEqual(splitScripts('Paracetamol + Caffeine باراسيتامول + كافيين'), both);
});

test('any two names come back from one cell', () => {
  const name = (letters) => fc.stringMatching(new RegExp(`^[${letters}][${letters}0-9 ,+()/.-]*[${letters}.)]$`));
  const readsBack = fc.property(name('A-Za-z'), name('سبأمول'), (nameEn, nameAr) => {
    assert.deepEqual(splitScripts(joinScripts({ nameEn, nameAr })), { en: nameEn, ar: nameAr });
  });
  fc.assert(readsBack, { seed: 1, numRuns: 500 });
});
