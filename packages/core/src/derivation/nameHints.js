import { saltOf } from './salts.js';
import { wordSet } from './tables.js';

const MORE_INGREDIENTS = wordSet('plus extra co comp compound hct sunblock sunscreen spf بلس بلاس اكسترا');
/** After a brand these may mean dispersible, long-acting or a decongestant, or only name a vitamin. */
const UNCLEAR_LETTERS = wordSet('d l');
const SHORTEST_SUBSTANCE = 7;
const NO_STRENGTH = { amounts: null, units: null, per: null };

/** What a trade name's other words say about its ingredients, or null. */
export function readNameHints(words, readSubstance) {
  let hints = null;
  const note = () => (hints ??= { salts: [], keys: [], more: false, twice: false, letter: null });
  for (const word of words) {
    if (MORE_INGREDIENTS.has(word)) note().more = true;
    else if (word === 'twice') note().twice = true;
    else if (word.length > 2 && saltOf(word)) note().salts.push(saltOf(word));
    else if (word.length >= SHORTEST_SUBSTANCE && readSubstance(word).known) note().keys.push(readSubstance(word).key);
  }
  const first = words.find((word) => word !== '-');
  if (UNCLEAR_LETTERS.has(first)) note().letter = first;
  return hints;
}

function isUnexplained(letter, { nameEn, synonyms }, { form, traits, release }) {
  if (!letter || traits || release !== 'ordinary' || (form !== 'tablet' && form !== 'capsule')) return false;
  return ![nameEn, ...synonyms].some((name) => name?.toLowerCase().startsWith(`vitamin ${letter}`));
}

/**
 * A name that shows an ingredient which the list lacks ("Plus", "with lidocaine") or another salt leaves the amounts
 * without an owner, so the strength is unknown. A salt that only the name gives is taken.
 */
export function checkedByName(composition, substances, { salts, keys, more, twice, letter }) {
  if (substances.length === 0) return composition;
  if (!keys.every((named) => substances.some(({ key }) => key.includes(named))))
    return { ...composition, ...NO_STRENGTH };
  if (substances.length > 1) return composition;

  const [substance] = substances;
  const listed = `${substance.nameEn} ${substance.nameAr} ${substance.salt}`.toLowerCase().split(/[ -]/).map(saltOf);
  const otherSalts = salts.filter((named) => !listed.includes(named));
  if (more || (otherSalts.length > 0 && listed.some(Boolean))) return { ...composition, ...NO_STRENGTH };
  if (twice || isUnexplained(letter, substance, composition)) return { ...composition, release: null };
  return otherSalts.length > 0 ? { ...composition, salts: [otherSalts.join(' ')] } : composition;
}
