import { wordsOf } from './words.js';

/** Words that describe a product rather than name it. The words of a line mean the same to a search. */
const LINES = {
  form: [
    'tab tabs tablet tablets caplet caplets قرص أقراص ق حبوب حبة',
    'cap caps capsule capsules كبسول كبسولة كبسولات كبسوول كابسول ك',
    'syrup syr syp susp suspension elixir شراب شرب معلق',
    'solution sol soln محلول',
    'inj injection amp amps ampoule ampoules ampule vial vials حقن حقنة أمبول أمبولة أمبولات فيال',
    'syringe syringes سرنجة سرنجات',
    'cream crm كريم',
    'oint ointment مرهم',
    'gel jel emulgel جل جيل',
    'drop drops قطرة قطرات نقط نقطة',
    'supp supps suppository suppositories لبوس لبوسة تحاميل تحميلة أقماع قمع',
    'spray inhaler بخاخ بخاخة سبراي اسبراي',
    'sachet sachets كيس أكياس',
    'eff effervescent فوار',
    'powder بودرة مسحوق',
    'lotion لوشن لوسيون',
    'wash cleanser غسول',
    'shampoo شامبو',
  ],
  unit: [
    'mg مجم مج ملجم ملغ ملغم مغ م',
    'mcg ميكروجرام مكجم ميكرو',
    'g gm gram جم جرام غرام غم',
    'ml مل ملي مللي',
    'iu units وحدة',
  ],
  pack: ['strip strips blister شريط شرايط شريطين أشرطة', 'box pack علبة باكت عبوة'],
  salt: ['hcl hydrochloride هيدروكلوريد'],
  price: ['price سعر بسعر', 'ريال جنيه ج'],
};

const DESCRIPTORS = new Map();
for (const [kind, lines] of Object.entries(LINES)) {
  for (const spellings of lines.map(wordsOf)) {
    const descriptor = { kind, spellings: spellings.filter((word) => word.length > 1), akin: [] };
    for (const spelling of spellings) DESCRIPTORS.set(spelling, descriptor);
  }
}

const solids = ['tab', 'cap'].flatMap((word) => DESCRIPTORS.get(word).spellings);
for (const word of ['tab', 'cap', 'strip']) DESCRIPTORS.get(word).akin = solids;

/** Words that sellers add to a name. One that no name holds is passed over. */
const CHATTER = new Set(wordsOf('new old the and for of with جديد جديدة قديم قديمة عادي عادة مستورد س'));

export const isChatter = (word) => CHATTER.has(word);

/** `{ kind, spellings, akin }`, or null for a word that may be part of a name. */
export const descriptorOf = (word) => DESCRIPTORS.get(word) ?? null;

const FORMS = LINES.form.map((line) => descriptorOf(wordsOf(line)[0]).spellings);

/** Every spelling of the forms that `text` may be on its way to: `sy` gives susp too, which is a syrup's. */
export const formsStarting = (text) =>
  FORMS.filter((spellings) => spellings.some((word) => word.startsWith(text))).flat();
