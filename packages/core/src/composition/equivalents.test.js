import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { equivalentsOf, variantsOf, whyNoEquivalents } from './index.js';
import { catalogueOf } from './testing/catalogueOf.js';

const TABLET = 'Sanamet 500 mg | Metformin HCl | 500 mg | Tablet | Oral';

// prettier-ignore
const EQUIVALENT = {
  'plain and film-coated': [TABLET, 'ADENFOR 500 | METFORMIN HYDROCHLORIDE | 500 mg | TABLET, FILM COATED'],
  'a caplet, read from the name alone': [TABLET, 'TAIZMET 0.5 GM 20 CAPLETS | METFORMIN'],
  'an Arabic row': [TABLET, 'مأربمين | ميتفورمين هيدروكلوريد | ٥٠٠ ملجم | أقراص مغلفة'],
  synonyms: ['A | Paracetamol | 1 g | Tab', 'B | ACETAMINOPHEN | 1000 mg | Tab'],
  'a hydrate': ['A | Amoxicillin trihydrate | 500 mg | Cap', 'B | Amoxycillin | 500 mg | Hard capsule'],
  'a spoonful and a millilitre': ['A | Cefalexin | 250 mg/5 ml | Susp', 'B 250MG-5ML | Cefalexin | 50 mg/ml | Powder for suspension'],
  'per cent and mg per g': ['A | Clotrimazole | 1% | Cream | Topical', 'B | Clotrimazole | 10 mg/g | Cream | Cutaneous'],
  'ingredients in another order': ['A 1 G | Amoxicillin, Clavulanic acid | 875,125 mg | Tab', 'B | Potassium clavulanate + Amoxicillin | 125 mg + 875 mg | Tab'],
  'amounts beside their substances': ['A | Losartan 50 mg + HCTZ 12.5 mg | | Tab', 'B | Losartan, Hydrochlorothiazide | 50/12.5 mg | Tab'],
  'a qualifier in the name and in the column': ['A XR | Metformin | 500 mg | Tab', 'B | Metformin | 500 mg | Prolonged-release tablet'],
  'one ampoule, written two ways': ['A 75MG/3ML 5 I.M. AMP. | Diclofenac sodium', 'B | Diclofenac Na | 25 mg/ml | Solution | Intramuscular | 10 | 3 ml'],
  'two pressurised inhalers': ['A Evohaler | Salbutamol | 100 mcg | Inhaler', 'B | Salbutamol | 100 mcg/dose | Metered-dose inhaler'],
  'a powder with its solvent': ['A | Ceftriaxone | 1 g | Vial IV | | 1 vial + 10 ml WFI', 'B | Ceftriaxone | 1 g | IV injection'],
  'a dry syrup': ['A | Amoxicillin | 250 mg/5 ml | شراب جاف', 'B | Amoxicillin | 250 mg/5 ml | Susp'],
  'a cream that is only made for the skin': ['A | Fusidic acid | 2% | كريم', 'B | Fusidic acid | 2% | Cream | Topical'],
  'a gel in a large tube': ['A | Diclofenac | 1% | جل | | 30 جم', 'B | Diclofenac | 1% | Gel | Topical'],
  "a painkiller's suppository": ['A | Paracetamol | 125 mg | تحاميل', 'B | Paracetamol | 125 mg | Supp | Rectal'],
  'dental cartridges': ['A | Mepivacaine | 3% | Solution | Dental | 50 | 1.8 ml | Cartridge', 'B CARTRIDGE | Mepivacaine | 30 mg/ml | Injection | Dental | 1 | 1.8 ml'],
  'pills of 21 days': ['A | Desogestrel, Ethinylestradiol | 150, 30 mcg | Tab | | 21', 'B | Desogestrel, Ethinylestradiol | 150, 30 mcg | Tab | | 3 x 21'],
  'a powder, whatever its solvent': ['A 1 GM I.V. VIAL | Ceftriaxone', 'B | Ceftriaxone | 1000 mg | Powder for injection | Intravenous | 1 | 10 ml'],
};

// prettier-ignore
const DIFFERENT = {
  strength: [TABLET, 'B | Metformin | 850 mg | Tablet'],
  'a further substance': [TABLET, 'B | Metformin + Glibenclamide | 500, 5 mg | Tablet'],
  'swapped amounts': ['A | Amlodipine, Ramipril | 5, 10 mg | Cap', 'B | Ramipril, Amlodipine | 5, 10 mg | Cap'],
  capsule: [TABLET, 'B | Metformin | 500 mg | Capsule'],
  suppository: [TABLET, 'B | Metformin | 500 mg | Suppository | Rectal'],
  'cream and ointment': ['A | Fusidic acid | 2% | Cream | Topical', 'B | Fusidic acid | 2% | Ointment | Topical'],
  'eye and ear': ['A eye drops | Ofloxacin | 0.3%', 'B ear drops | Ofloxacin | 0.3%'],
  'a vaginal tablet': ['A | Metronidazole | 500 mg | Tab', 'Gyno-B | Metronidazole | 500 mg | Tab'],
  salts: ['A | Diclofenac sodium | 50 mg | Tab', 'B | Diclofenac potassium | 50 mg | Tab'],
  'an acid that is dosed apart from its salt': ['A | Valproic acid | 250 mg/5 ml | Syrup', 'B | Sodium valproate | 250 mg/5 ml | Syrup'],
  'dialysis bags': ['A | Glucose | 1.5% | Solution | Intraperitoneal | 1 | 2 l', 'A | Glucose | 1.5% | Solution | Intraperitoneal | 1 | 5 l'],
  'a salt in the name': ['A | Diclofenac sodium | 50 mg | Tab', 'B potassium | Diclofenac sodium | 50 mg | Tab'],
  'salts that are substances': ['A | Ferrous sulfate | 200 mg | Tab', 'B | Ferrous fumarate | 200 mg | Tab'],
  'a bracketed qualifier': ['A 50 mg vial | Irinotecan', 'B 50 mg vial | Irinotecan (liposome)'],
  'twelve and twenty-four hours': ['A SR | Bupropion | 150 mg | Extended-release tablet', 'B XL | Bupropion | 150 mg | Extended-release tablet'],
  'the amount in a syringe': ['A | Methotrexate | 50 mg/ml | Injection | Subcutaneous | 1 | 0.2 ml', 'A | Methotrexate | 50 mg/ml | Injection | Subcutaneous | 1 | 0.6 ml'],
  'the volume that holds it': ['A 80MG/2ML AMP | Gentamicin', 'B 80MG/80ML VIAL | Gentamicin'],
  'muscle and vein': ['A 1 GM I.M. VIAL | Ceftriaxone', 'B 1 GM I.V. VIAL | Ceftriaxone'],
  'a solvent with an anaesthetic': ['A 1 GM I.M. VIAL | Ceftriaxone', 'B 1 GM I.M. VIAL + LIDOCAINE | Ceftriaxone'],
  'an anaesthetic in the pack': ['A 1 GM I.M. VIAL | Ceftriaxone', 'B 1 GM I.M. | Ceftriaxone | | | | Vial + lidocaine'],
  'a coating named in Arabic': [TABLET, 'B | Metformin | 500 mg | أقراص مقاومة لعصارة المعدة'],
  'a depot': ['Depo-A 40 MG VIAL | Methylprednisolone', 'Solu-A 40 MG VIAL | Methylprednisolone'],
  'a solution and a powder that makes it': ['A | Gemcitabine | 40 mg/ml | Solution | IV | 1 | 25 ml', 'B lyophilisate | Gemcitabine | 40 mg/ml | Solution | IV | 1 | 25 ml'],
  'a concentrate and a powder': ['A 100 MG VIAL CONCENTRATE | Remdesivir', 'B 100 MG VIAL POWDER | Remdesivir'],
  'a fatty ointment': ['A | Diflucortolone | 0.1% | Ointment | Topical', 'B fatty | Diflucortolone | 0.1% | Ointment | Topical'],
  'mixed micelles': ['A 10 MG AMP | Vitamin K1', 'A MM 10 MG AMP | Vitamin K1'],
  'a twice-daily version': ['A 0.3% EYE DROPS | Tobramycin', 'A 2X 0.3% EYE DROPS | Tobramycin'],
  'in the mouth and in water': ['A 4 MG ORALLY DIS. TABS | Ondansetron', 'B 4 MG DISPERSIBLE TABS | Ondansetron'],
  'a salt that halves the dose': ['A | Caffeine | 20 mg/ml | Oral solution', 'B | Caffeine citrate | 20 mg/ml | Oral solution'],
  'a depot ester and no salt': ['A 50 MG AMP | Zuclopenthixol', 'B 50 MG AMP | Zuclopenthixol decanoate'],
  "a steroid's suspension and no salt": ['A 40 MG VIAL | Methylprednisolone', 'B 40 MG VIAL | Methylprednisolone acetate'],
  'pills of 21 and 28 days': ['A | Desogestrel, Ethinylestradiol | 150, 30 mcg | Tab | | 21', 'B | Desogestrel, Ethinylestradiol | 150, 30 mcg | Tab | | 28'],
  inhalers: ['A Diskus | Salbutamol | 100 mcg | Inhaler', 'B Evohaler | Salbutamol | 100 mcg | Inhaler'],
  'a qualifier in the Arabic name alone': [TABLET, ['B | Metformin | 500 mg | Tab', { tradeNameAr: 'بلقيس ريتارد' }]],
  ...Object.fromEntries(
    ['XR', 'S.R.', 'retard', 'L.P', 'OD', 'D', 'EN-TAB', 'E.C.', 'entric', 'dual release', 'soluble', 'chewable', 'eff.', 'orodespersible', 'sublingual', 'Plus']
      .map((word) => [`"${word}" in the name`, [TABLET, `Adenfor ${word} | Metformin | 500 mg | Tablet | Oral`]]),
  ),
};

// prettier-ignore
const UNKNOWN = [
  ['ingredients', 'A 500 mg tab'],
  ['strength', 'A 5/160 MG 30 TABS. | Amlodipine + Valsartan'],
  ['strength', 'A 5-50MG | Amiloride, Hydrochlorothiazide | 50, 5 mg | Tablet'],
  ['form', 'A caps | Amlodipine | 5 mg | Tablet'],
  ['form', 'A suspension | Amlodipine | 5 mg | Tablet'],
  ['route', 'A ear drops | Chloramphenicol | 5% | Drops | Ophthalmic'],
  ['route', 'A | Aciclovir | 3% | Ointment'],
  ['route', 'A | Gentamicin | 0.3% | Ointment | | 5 g'],
  ['route', 'A | Clotrimazole | 1% | Cream | | 20 g'],
  ['route', 'A | Metronidazole | 500 mg | Suppository'],
  ['route', 'A vaginal | Ketoconazole | 2% | Cream | Topical'],
  ['release', 'A prolonged release | Mesalazine | 500 mg | Gastro-resistant tablet'],
  ['volume', 'A | Ketamine | 50 mg/ml | Injection'],
  ['volume', 'A 200MG/100ML | Ciprofloxacin | 2 mg/ml | Infusion | | 1 | 200 ml'],
  ['device', 'A | Salbutamol | 100 mcg | Inhaler'],
];

const idsOf = (products) => products.map(({ id }) => id);
const equivalentIds = (rows, stated) => {
  const { catalogue, products } = catalogueOf(rows, stated);
  return products.map((product) => idsOf(equivalentsOf(catalogue, product)));
};
const whyOfFirst = (rows) => {
  const { catalogue, products } = catalogueOf(rows);
  return whyNoEquivalents(catalogue, products[0]);
};

describe('equivalent', () => {
  for (const [kind, rows] of Object.entries(EQUIVALENT)) {
    test(kind, () => assert.deepEqual(equivalentIds(rows), [['1'], ['0']]));
  }
});

describe('not equivalent', () => {
  for (const [kind, rows] of Object.entries(DIFFERENT)) {
    test(kind, () => assert.deepEqual(equivalentIds(rows), [[], []]));
  }
});

test('unknown equals nothing, not even the same row', () => {
  for (const [field, row] of UNKNOWN) {
    assert.deepEqual(equivalentIds([row, row]), [[], []], row);
    assert.deepEqual(whyOfFirst([row, row]), { reason: 'unknown', field }, row);
  }
  assert.deepEqual(whyOfFirst([TABLET]), { reason: 'noneListed', field: null });
});

test('an unstated salt matches only while the catalogue has one salt for that route', () => {
  const rows = ['A | Diclofenac | 50 mg | Tab', 'B | Diclofenac sodium | 50 mg | Tab'];
  assert.deepEqual(equivalentIds([...rows, 'C | Diclofenac diethylamine | 1% | Gel | Topical']), [['1'], ['0'], []]);
  const twoSalts = [...rows, rows[0], 'C | Diclofenac potassium | 25 mg | Tab'];
  assert.deepEqual(equivalentIds(twoSalts), [[], [], [], []]);
  assert.deepEqual(whyOfFirst(twoSalts), { reason: 'unknown', field: 'salt' });
});

test('biologicals and marked substances have none, until the operator says otherwise', () => {
  const twice = (substance) => [1, 2].map(() => `A | ${substance} | 100 IU/ml | Injection | Subcutaneous | 1 | 3 ml`);
  const marked = ['Insulin human', 'إنسولين بشري', 'Rabies vaccine', 'Albumin', 'Adalimumab', 'Enoxaparin sodium'];
  for (const substance of [...marked, 'Doxorubicin HCl', 'Amphotericin B']) {
    assert.deepEqual(equivalentIds(twice(substance)), [[], []], substance);
    assert.equal(whyOfFirst(twice(substance)).reason, 'notInterchangeable');
  }
  assert.deepEqual(equivalentIds(twice('Heparin'), [{ nameEn: 'Heparin', interchangeable: true }]), [['1'], ['0']]);
  assert.deepEqual(equivalentIds([TABLET, TABLET], [{ nameEn: 'Metformin', interchangeable: false }]), [[], []]);
});

test('some substances have none in the forms whose brands differ, and keep them in others', () => {
  for (const [substance, differing, alike] of [
    ['Diltiazem', '120 mg | SR capsule', '60 mg | Tablet'],
    ['Lithium carbonate', '400 mg | CR tablet', '300 mg | Tablet'],
    ['Beclometasone', '100 mcg | Metered-dose inhaler', '50 mcg | Nasal spray'],
    ['Betamethasone dipropionate', '0.05% | Ointment | Topical', '5 mg | Ampoule'],
  ]) {
    const twice = (cells) => [1, 2].map(() => `A | ${substance} | ${cells}`);
    assert.deepEqual(equivalentIds(twice(differing)), [[], []], substance);
    assert.equal(whyOfFirst(twice(differing)).reason, 'notInterchangeable', substance);
    assert.deepEqual(equivalentIds(twice(alike)), [['1'], ['0']], substance);
  }
});

test('a discontinued product has equivalents and is none', () => {
  assert.deepEqual(equivalentIds([TABLET, [TABLET, { active: false }]]), [[], ['0']]);
});

test('nothing is equivalent while its scientific name, and so its mark, has not arrived', () => {
  const { catalogue, products } = catalogueOf([TABLET, TABLET]);
  assert.deepEqual(equivalentsOf({ ...catalogue, scientificNames: new Map() }, products[0]), []);
});

test("variants are a brand's other strengths and forms, by value", () => {
  const { catalogue, products } = catalogueOf([
    'Sabacor 5 mg | Bisoprolol | | Tab | | 30',
    'Sabacor 10 mg | Bisoprolol | | Tab',
    'SABACOR 2.5MG | Bisoprolol | | Tab',
    'Sabacor 5 mg | Bisoprolol | | Tab | | 10',
    'Sabacor Plus | Bisoprolol + HCTZ | 5/12.5 mg | Tab',
    'Adencor 10 mg | Bisoprolol | | Tab',
    ['Bisoprolol 5 mg | Bisoprolol | | Tab', { manufacturerId: 'one' }],
    ['Bisoprolol 10 mg | Bisoprolol | | Tab', { manufacturerId: 'one' }],
    ['Bisoprolol 10 mg | Bisoprolol | | Tab', { manufacturerId: 'another' }],
  ]);
  assert.deepEqual(idsOf(variantsOf(catalogue, products[0])), ['2', '1']);
  assert.deepEqual(idsOf(variantsOf(catalogue, products[6])), ['7']);
});
