import { saltOf } from './salts.js';
import { wordSet } from './tables.js';

const MORE_INGREDIENTS = wordSet('plus extra co comp compound hct بلس بلاس اكسترا');
const SHORTEST_SUBSTANCE = 7;

/** What a trade name's other words say about its ingredients, or null. */
export function readNameHints(words, readSubstance) {
  const salts = words.filter((word) => word.length > 2 && saltOf(word)).map(saltOf);
  const isKnown = (word) => word.length >= SHORTEST_SUBSTANCE && readSubstance(word).known;
  const keys = words.filter(isKnown).map((word) => readSubstance(word).key);
  const more = words.some((word) => MORE_INGREDIENTS.has(word));
  return more || salts.length > 0 || keys.length > 0 ? { salts, keys, more } : null;
}

/**
 * A name that shows an ingredient which the list lacks ("Plus", "with lidocaine") or another salt leaves the amount
 * without an owner, so the strength is unknown. A salt that only the name gives is taken.
 */
export function checkedByName(composition, substances, { salts, keys, more }) {
  if (substances.length !== 1) return composition;
  const [{ key, nameEn, nameAr, salt }] = substances;
  const listed = `${nameEn} ${nameAr} ${salt}`.toLowerCase().split(' ').map(saltOf);
  const otherSalts = salts.filter((named) => !listed.includes(named));
  if (more || keys.some((named) => !key.includes(named)) || (otherSalts.length > 0 && listed.some(Boolean))) {
    return { ...composition, amounts: null, units: null, per: null };
  }
  return otherSalts.length > 0 ? { ...composition, salts: [otherSalts.join(' ')] } : composition;
}
