import { SALT_NAMES } from '../composition/saltNames.js';
import { fold } from '../text/index.js';
import { wordsOf } from './spelling.js';
import { lookUp, wordSet, wordTable } from './tables.js';

const OTHER_SPELLINGS = {
  hydrochloride:
    'hcl hydrochlorid hydrocloride hydrochoride hydrochlorde dihydrochloride monohydrochloride 2hcl هيدروكلورايد',
  hydrobromide: 'hbr',
  sodium: 'na disodium monosodium trisodium',
  potassium: 'dipotassium',
  calcium: 'hemicalcium',
  sulfate: 'sulf hemisulfate سلفات',
  besylate: 'besilate بيسيلات',
  mesylate: 'mesilate dimesylate methanesulfonate',
  tosylate: 'tosilate ditosylate',
  fumarate: 'hemifumarate',
  tartrate: 'tartarate hemitartrate ditartrate',
  enanthate: 'enantate oenanthate',
  pamoate: 'embonate',
  erbumine: 'tert-butylamine butylamine',
  trometamol: 'tromethamine',
  diethylamine: 'diethylammonium',
  methylsulfate: 'metilsulfate',
  hyclate: 'hyclat',
};
const SALTS = wordTable(
  Object.fromEntries(
    Object.entries(SALT_NAMES).map(([salt, arabic]) => [
      salt,
      `${salt} ${arabic} ${OTHER_SPELLINGS[salt] ?? ''}`.trim(),
    ]),
  ),
);
const HYDRATE =
  /-?\b(?:(?:mono?|di|tri|tetra|penta|hexa|hepta|hemi|sesqui|hemipenta|de)-?)?(?<!chloral )hydrated?\b|\.?\s*\d*\s*h2o\b|\banhydrous\b|\bmono\s*$|(?:(?:[اأ]حادي|ثنائي|ثلاثي|مونو|تراي)\s*)(?:ال)?هيدرا?ت/gi;
/** Where an ester sits, or which isomer a salt is: "17-valerate", "L-tartrate". */
const LOCANT = /(?<=[a-z][ -])(?:17|21|l)[ -](?=valerate|butyrate|acetate|propionate|tartrate)/gi;
const MAY_HAVE_WATER_OR_LOCANT = /hydr[ao]|h2o|mono|هيدر|[ -](?:17|21|l)[ -]/i;
const FILLERS = wordSet('as base salt bp usp');
const ACID_SALTS = { sulfate: 'bisulfate', tartrate: 'bitartrate' };

/** With only these before it, the salt is the substance: ferrous sulfate, dimethyl fumarate. */
const HEADS = wordSet(`aluminium aluminum ammonium barium bismuth chromic chromium cobalt copper cupric ferric ferrous
  gallium iron lanthanum lithium manganese mercuric nickel selenium silver stannous strontium tin zinc hydrogen dihydrogen
  acid methyl dimethyl ethyl benzyl glyceryl amyl isopropyl cetyl
  retinyl ascorbyl lauryl laureth menthyl thallous boron dicalcium mono tri choline dried compound dibasic monobasic حديد الحديد زنك الزنك`);

export const saltOf = (word) => lookUp(SALTS, fold(word));

/** A name's words without its water, since a hydrate is no salt. */
export function withoutHydrate(text) {
  const dry = MAY_HAVE_WATER_OR_LOCANT.test(text) ? text.replace(HYDRATE, ' ').replace(LOCANT, ' ') : text;
  return wordsOf(dry).filter((word) => !FILLERS.has(word));
}

const namesSubstance = (word) => word.length > 2 && !saltOf(word) && !HEADS.has(fold(word)) && !/^\(?i+\)?$/.test(word);

/** Takes the salt off the end of a name's words, unless what stays would be no substance. */
export function withoutSalt(allWords) {
  const words = [...allWords];
  const salts = [];
  while (words.length > 0 && saltOf(words.at(-1))) {
    const salt = saltOf(words.pop());
    const acid = words.at(-1) === 'hydrogen' || (words.at(-1) === 'acid' && salt === 'tartrate');
    if (acid) words.pop();
    salts.unshift((acid && ACID_SALTS[salt]) || salt);
  }
  return salts.length > 0 && words.some(namesSubstance) ? { words, salts } : { words: allWords, salts: [] };
}
