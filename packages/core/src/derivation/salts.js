import { SALT_NAMES } from '../composition/index.js';
import { fold } from '../text/index.js';
import { lookUp, wordSet, wordTable } from './tables.js';

const OTHER_SPELLINGS = {
  hydrochloride:
    'hcl hydrochlorid hydrocloride hydrochoride hydrochlorde dihydrochloride monohydrochloride 2hcl هيدروكلورايد',
  hydrobromide: 'hbr',
  sodium: 'sod na disodium monosodium',
  potassium: 'pot dipotassium',
  calcium: 'hemicalcium',
  sulfate: 'sulphate sulph سلفات',
  bisulfate: 'bisulphate',
  besylate: 'besilate بيسيلات',
  mesylate: 'mesilate dimesylate methanesulfonate',
  tosylate: 'tosilate ditosylate',
  fumarate: 'hemifumarate',
  tartrate: 'tartarate hemitartrate',
  enanthate: 'enantate oenanthate',
  pamoate: 'embonate',
  erbumine: 'tertbutylamine',
  trometamol: 'tromethamine',
  diethylamine: 'diethylammonium',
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
const NO_SALT =
  /^(?:(?:mono|di|tri|tetra|penta|hexa|hepta|hemi|sesqui|hemipenta|de)?hydrated?|anhydrous|\d*h2o|as|base|salt|bp|usp)$/;

/** With one of these before it, the salt is the substance: ferrous sulfate, dimethyl fumarate. */
const HEADS = wordSet(`aluminium aluminum ammonium barium bismuth chromium cobalt copper cupric ferric ferrous gallium
  iron lanthanum lithium manganese mercuric nickel selenium silver stannous strontium tin zinc hydrogen methyl dimethyl
  ethyl benzyl glyceryl amyl isopropyl cetyl choline chloral حديد الحديد زنك الزنك`);

export const saltOf = (word) => lookUp(SALTS, fold(word));

/** A hydrate is no salt. */
export const isFiller = (word) => NO_SALT.test(word.toLowerCase());

const namesSubstance = (word) => !saltOf(word) && !HEADS.has(fold(word)) && !/^\(?i+\)?$/i.test(word);

/** Takes the salt off the end of a name's words, unless what stays would be no substance. */
export function withoutSalt(allWords) {
  let end = allWords.length;
  while (end > 0 && saltOf(allWords[end - 1])) end--;
  const words = allWords.slice(0, end);
  if (!words.some(namesSubstance)) return { words: allWords, salts: [] };
  return { words, salts: allWords.slice(end).map(saltOf) };
}
