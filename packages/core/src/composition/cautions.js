import { FORMS } from './forms.js';

const SLOW = ['sustained', 'extended'];
const DAYS_WITHOUT_PLACEBO = [21, 63];

const isCalled = (record, pattern) => [record?.nameEn, ...(record?.synonyms ?? [])].some((name) => pattern.test(name));

/** Medicines whose brands differ in a way that lists leave out, though only in some forms: a mark would be too wide. */
const BRAND_SPECIFIC = [
  // One label covers releases over twelve hours and over twenty-four, or in other parts of the gut.
  [
    /^(?:diltiazem|nifedipine|theophylline|aminophylline|mesalazine|methylphenidate|lithium .+)$/i,
    ({ release }) => SLOW.includes(release),
  ],
  // An extra-fine aerosol is about twice as potent.
  [/^beclometasone$/i, ({ traits }) => traits?.includes('aerosol')],
  // An "augmented" base puts the same strength into a higher class of potency.
  [
    /^betamethasone$/i,
    ({ form, salts }) => FORMS[form]?.family === 'topical' && salts?.length === 1 && salts[0] === 'dipropionate',
  ],
  // A longer pack has placebos or phases, and does not say how many.
  [/^ethinylestradiol$/i, ({ form, count }) => form === 'tablet' && !DAYS_WITHOUT_PLACEBO.includes(count)],
];

/** Salts whose amount is quoted as the salt's by some and as the base's by others, or that are used beside the base. */
const DOSED_APART = [
  [/^caffeine$/i, /citrate/],
  [/^levocarnitine$/i, /tartrate|fumarate/],
  [/^(?:chloroquine|quinine)$/i, /./],
  [/^(?:estradiol|hydrocortisone)$/i, /valerate|acetate|butyrate/],
];
const DEPOT_ESTER = /decanoate|enanthate|cypionate|caproate|palmitate|pamoate/;
const STEROID = /(?:[sl]one|thasone)$/i;

export const isBrandSpecific = (record, composition) =>
  BRAND_SPECIFIC.some(([name, applies]) => applies(composition) && isCalled(record, name));

/** Whether a row without a salt may mean another medicine than `salt`, even if that is the only salt listed. */
export function mustBeStated(record, salt, { form }) {
  if (form === 'injection' && DEPOT_ESTER.test(salt)) return true;
  if (form === 'injection' && /acet/.test(salt) && isCalled(record, STEROID)) return true;
  return DOSED_APART.some(([name, salts]) => salts.test(salt) && isCalled(record, name));
}
