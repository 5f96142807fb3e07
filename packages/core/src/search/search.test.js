import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSearch, isMatch, markedParts } from './index.js';
import { catalogueOf } from './testing/catalogue.js';

const named = (id, nameEn, nameAr = null, more = {}) => ({ id, nameEn, nameAr, ...more });
const CATALOGUE = catalogueOf(
  [
    'Augmentin 62.5 mg/ml drops',
    'Augmentin 1 g 14 tab',
    'Augmentin 625 mg 14 tab',
    'Augmentin 156 mg syrup',
    'Panadol Extra 24 tab',
    ['Panadol', { strength: '500 mg', form: 'Tablet', scientificNameIds: ['p'], agencyId: 'hope' }],
    'Pentadol 50',
    'Concor 10 mg tablets',
    'CONCOR 2.50MG F.C. TAB',
    'Concor 5 mg 10 tab',
    ['Concor 5 mg 10 tab', { active: false }],
    ['Hydroxyzine', { manufacturerId: 'saba' }],
    ['Brufen', { tradeNameAr: 'بروفين' }],
    [null, { tradeNameAr: 'أَمُوكْسِيل' }],
    [null, { tradeNameAr: 'کالمو' }],
    ['Adenmet', { scientificNameIds: ['m', 's'] }],
    ['Sanaform', { scientificNameIds: ['m'], strength: '500 mg' }],
    ['Taizform', { scientificNameIds: ['m'], strength: '850 mg', composition: { salts: ['embonate'] } }],
    'Poly Tears eye drops',
    'Dailyvit 50,000 IU caps',
    'Daktagel',
    'New Glow tablets',
  ],
  {
    scientificNames: [
      named('m', 'Metformin', 'ميتفورمين'),
      named('s', 'Sitagliptin'),
      named('p', 'Paracetamol', null, { synonyms: ['Acetaminophen'] }),
      named('w', 'Warfarin'),
    ],
    agencies: [named('hope', null, 'شركة أدوية الأمل')],
    manufacturers: [named('saba', 'Saba Pharmaceuticals')],
    terms: [named('f', 'Fever', 'حمى', { kind: 'indication' }), named('n', 'Nausea', null, { kind: 'sideEffect' })],
    clinicalLinks: [{ id: 'p', termIds: ['f', 'n'] }],
  },
);
const search = createSearch();
const titleOf = (record) => record.tradeNameEn ?? record.tradeNameAr ?? record.nameEn;
const results = (query, mode) => search.find(CATALOGUE, query, { mode }).products;
const matches = (...request) =>
  results(...request)
    .filter(isMatch)
    .map(({ record }) => titleOf(record));
const first = (...request) => results(...request).map(({ record, match }) => [titleOf(record), match])[0];

test('a similar spelling is never a match', () => {
  for (const query of ['hydralazine', 'hydralazine tablets', 'hydralazine 10 mg']) assert.deepEqual(matches(query), []);
  assert.deepEqual(first('hydroxizine'), ['Hydroxyzine', 'similar']);
});

test("a letter that names a substance is not found in another's abbreviations or initials", () => {
  const vitamins = catalogueOf(
    [
      ['Sabak 10 mg 30 chewable F.C. tabs', { scientificNameIds: ['k'] }],
      ['Adendee 20 tabs', { scientificNameIds: ['d'], form: 'F.C. tablet' }],
      ['Vitamin B12 1 mg 30 F.C. tabs', { scientificNameIds: ['b'] }],
      ['Taizcee 500 mg', { scientificNameIds: ['c'] }],
    ],
    {
      scientificNames: [
        named('k', 'Phytomenadione', null, { synonyms: ['Vitamin K'] }),
        named('d', 'Colecalciferol', null, { synonyms: ['Vitamin D'] }),
        named('c', 'Ascorbic acid', null, { synonyms: ['Vitamin C'] }),
        named('x', 'Vitamin B1 B12'),
        named('b', 'Vitamin B12'),
      ],
    },
  );
  const find = (query) => createSearch().find(vitamins, query);
  const titles = (found) => found.filter(isMatch).map(({ record }) => titleOf(record));
  assert.deepEqual(titles(find('vitamin c').products), ['Taizcee 500 mg']);
  assert.deepEqual(titles(find('sabak 10 mg f.c. tabs').products), ['Sabak 10 mg 30 chewable F.C. tabs']);
  assert.equal(titles(find('vitamin b12').scientificNames)[0], 'Vitamin B12');
});

test('a form that is half typed already narrows, in any of its spellings', () => {
  assert.deepEqual(matches('augmentin sus'), ['Augmentin 156 mg syrup']);
});

test('spellings that fold alike are exact', () => {
  assert.deepEqual(first('بـــروفـــين'), ['Brufen', 'exact']);
  assert.deepEqual(first('اموكسيل'), ['أَمُوكْسِيل', 'exact']);
  assert.deepEqual(first('كالمو'), ['کالمو', 'exact']);
});

test('a name is found by its sound in the other script, also while it is unfinished', () => {
  for (const query of ['بندول', 'بنادول', 'بانادو']) assert.deepEqual(first(query), ['Panadol', 'similar']);
  assert.deepEqual(first('amoxil'), ['أَمُوكْسِيل', 'similar']);
});

test('spellings by ear are offered first, and only as guesses', () => {
  const cases = [
    ['سانا', 'Sanadolex', 'Suhul'], // an unfinished name with two consonants
    ['قلوكوتاب', 'Glucotab', 'Flucotab'],
    ['ممتازول', 'Mumtazol', 'Matazol'],
    ['ساباكف', 'Sabacough', 'Sabacin'],
    ['نايتول', 'Nightol', 'Notal'],
    ['اكسبان', 'X-Ban', 'Kasban'],
    ['فيتامين دي', 'Vitamin D', 'Vitamin A'],
  ];
  for (const [query, wanted, rival] of cases) {
    const [{ record, match }] = createSearch().find(catalogueOf([rival, wanted]), query).products;
    assert.deepEqual([record.tradeNameEn, match], [wanted, 'similar']);
  }
});

test('three letters that start many brands bring a scientific name, and a fourth its products', () => {
  const brands = Array.from({ length: 25 }, (_, at) => `Metrozed ${at}`);
  const catalogue = catalogueOf([...brands, ['Adenform', { scientificNameIds: ['m'] }]], {
    scientificNames: [named('m', 'Metformin')],
  });
  const find = (query) => createSearch().find(catalogue, query);
  assert.equal(find('met').products.length, brands.length);
  assert.equal(find('met').scientificNames[0].record.id, 'm');
  assert.equal(find('metf').products[0].record.tradeNameEn, 'Adenform');
});

test('a part of a name matches, the start of a name before its inside', () => {
  assert.deepEqual(first('pan'), ['Panadol', 'partial']);
  assert.deepEqual(first('extra'), ['Panadol Extra 24 tab', 'partial']);
  assert.deepEqual(matches('ade', 'trade'), ['Adenmet']);
  assert.deepEqual(matches('dai'), ['Dailyvit 50,000 IU caps']);
  assert.deepEqual(matches('adol'), ['Panadol', 'Pentadol 50', 'Panadol Extra 24 tab']);
});

test('a number matches only itself', () => {
  assert.equal(first('اوجمنتين ٦٢٥')[0], 'Augmentin 625 mg 14 tab');
  assert.deepEqual(matches('augmentin625'), ['Augmentin 625 mg 14 tab']);
  assert.equal(results('augmentin625').length, 1);
  assert.deepEqual(matches('augmentin ٦٢٫٥'), ['Augmentin 62.5 mg/ml drops']);
  assert.deepEqual(matches('augmentin 62'), []);
  assert.deepEqual(matches('concor 25'), []);
  assert.deepEqual(matches('dailyvit 50'), []);
});

test('a number may be written in another way', () => {
  assert.deepEqual(matches('concor 2.5'), ['CONCOR 2.50MG F.C. TAB']);
  assert.deepEqual(matches('augmentin 1000'), ['Augmentin 1 g 14 tab']);
  assert.deepEqual(matches('dailyvit 50000'), ['Dailyvit 50,000 IU caps']);
});

test('a pack size does not pass for a strength', () => {
  assert.deepEqual(matches('concor 10'), ['Concor 10 mg tablets']);
  assert.deepEqual(matches('concor 10 mg'), ['Concor 10 mg tablets']);
  assert.deepEqual(matches('panadol 24'), ['Panadol Extra 24 tab']);
  assert.deepEqual(matches('panadol 24 mg'), []);
});

test('strengths stand in order of value, and a discontinued product after its equals', () => {
  const found = results('concor').map(({ record }) => record.id);
  assert.deepEqual(found, ['9', '10', '8', '11']);
});

test('forms narrow in either language, from the name or its own column', () => {
  assert.deepEqual(matches('augmentin شراب'), ['Augmentin 156 mg syrup']);
  assert.deepEqual(matches('اقراص panadol 500'), ['Panadol']);
  assert.deepEqual(matches('panadol syrup'), []);
});

test('words come in any order, glued or split, and strays do not empty the result', () => {
  for (const query of ['extra panadol', 'panadolextra', 'pana dol extra', 'panadol extra سعر جديد', 'panadol e']) {
    assert.deepEqual(matches(query), ['Panadol Extra 24 tab'], query);
  }
  assert.deepEqual(first('polytears'), ['Poly Tears eye drops', 'exact']);
  assert.deepEqual(first('daktagel'), ['Daktagel', 'exact']);
  assert.deepEqual(matches('augmentinsyrup'), ['Augmentin 156 mg syrup']);
});

test('a word that the name lacks makes it a guess, which is still offered', () => {
  assert.deepEqual(first('concor plus'), ['CONCOR 2.50MG F.C. TAB', 'similar']);
  assert.deepEqual(results('wuxlotyq new tablets'), []);
  assert.deepEqual(first('hydroxyzine r'), ['Hydroxyzine', 'similar']);
  assert.deepEqual(first('new hydroxyzine'), ['Hydroxyzine', 'exact']);
});

test('a match is not crowded out by names that start like the query', () => {
  const crowd = Array.from({ length: 100 }, (_, at) => `Eyebright ${at}`);
  const { products } = createSearch().find(catalogueOf([...crowd, 'Sabatears eye drops']), 'eye drops');
  assert.deepEqual(
    products.map(({ record }) => record.tradeNameEn),
    ['Sabatears eye drops'],
  );
});

test('a salt narrows a scientific name, and a strength does not hide the name', () => {
  assert.deepEqual(matches('metformin embonate', 'scientific'), ['Taizform']);
  assert.deepEqual(matches('embonate', 'trade'), []);
  assert.equal(search.find(CATALOGUE, 'metformin 850 tab').scientificNames[0].match, 'exact');
});

test('patterns stand for letters that cannot be read', () => {
  for (const query of ['au*tin', '*mentin', 'a?gmentin', 'a؟gmentin', '*g*e*']) {
    assert.deepEqual(first(`${query} 625`), ['Augmentin 625 mg 14 tab', 'pattern'], query);
  }
  assert.deepEqual(matches('pan*tra'), ['Panadol Extra 24 tab']);
  assert.deepEqual(matches('au?tin'), []);
});

test('text typed with the wrong keyboard layout is offered as a guess', () => {
  assert.deepEqual(first('حشىشيخم'), ['Panadol', 'similar']);
  assert.deepEqual(first('fv,tdk'), ['Brufen', 'similar']);
});

test('a substance alone stands above its combinations', () => {
  for (const query of ['metformn', 'metformin', 'ميتفورمين']) {
    const { products, scientificNames } = search.find(CATALOGUE, query);
    assert.deepEqual(
      products.map(({ record }) => titleOf(record)),
      ['Sanaform', 'Taizform', 'Adenmet'],
    );
    assert.equal(scientificNames[0].record.id, 'm');
  }
  assert.deepEqual(matches('metformin 850'), ['Taizform']);
  assert.deepEqual(matches('sitagliptin metformin'), ['Adenmet']);
});

test('each mode searches its own names', () => {
  assert.deepEqual(matches('acetaminophen', 'scientific'), ['Panadol']);
  assert.deepEqual(matches('paracetamol', 'trade'), []);
  assert.deepEqual(matches('panadol', 'scientific'), []);
  assert.deepEqual(matches('ادويه الامل', 'agency'), ['Panadol']);
  assert.deepEqual(matches('saba', 'manufacturer'), ['Hydroxyzine']);
  assert.deepEqual(matches('الحمى', 'indication'), ['Panadol']);
  assert.deepEqual(matches('nausea', 'indication'), []);
});

test('a word with several slips is still offered from a short list', () => {
  assert.deepEqual(first('pharnaceuticks', 'manufacturer'), ['Hydroxyzine', 'similar']);
});

test('a scientific name without products can be found', () => {
  assert.deepEqual(search.scientificNames(CATALOGUE, 'warf', 5), [
    { record: CATALOGUE.scientificNames.get('w'), match: 'partial' },
  ]);
});

test('the typed part of a name is marked as it is written', () => {
  const shown = (name, query) =>
    markedParts(name, query)
      .map(({ text, marked }) => (marked ? `[${text}]` : text))
      .join('');
  assert.equal(shown('AUGMENTIN 62.5 or 625MG', 'ment ٦٢٥'), 'AUG[MENT]IN 62.5 or [625]MG');
  assert.equal(shown('أَمُوكْسِيل', 'امو'), '[أَمُو]كْسِيل');
  assert.equal(shown('Poly-Tears', 'polyte'), '[Poly-Te]ars');
  assert.equal(shown('Augmentin Duo', 'au*tin'), '[Augmentin] Duo');
  assert.equal(shown('Hydroxyzine', 'hydralazine'), 'Hydroxyzine');
});
