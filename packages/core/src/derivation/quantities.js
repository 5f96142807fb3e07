import { rounded } from '../composition/measures.js';
import { wordSet, wordTable } from './tables.js';

const UNIT_WORDS = wordTable({
  mg: 'mg mgs milligram ملجم ملغ ملغم مجم مغ مج ملج مليجرام ملليجرام مليغرام',
  mcg: 'mcg ug μg microgram micrograms مكجم مكغ ميكروجرام ميكروغرام مايكروجرام',
  g: 'g gm gms gr gram grams جم غم غ جرام غرام',
  kg: 'kg',
  IU: 'iu ui u unit units وحدة وحدات',
  MIU: 'miu mu million مليون',
  mEq: 'meq',
  mmol: 'mmol',
  '%': '%',
  ml: 'ml mls cc مل ملل مللي',
  l: 'l lt litre litres liter لتر',
  dose: 'dose doses df actuation actuations act puff puffs metered جرعة جرعات بخة',
  length: 'cm mm',
  h: 'h hr hrs hour hours ساعة',
});
const SCALES = new Map(
  Object.entries({ mcg: ['mg', 0.001], g: ['mg', 1000], kg: ['mg', 1e6], MIU: ['IU', 1e6], l: ['ml', 1000] }),
);
const BASES = { ml: ['ml', 1], l: ['ml', 1000], g: ['g', 1], dose: ['dose', 1], h: ['h', 1] };
const LIST_SIGNS = wordSet('/ \\ - + , & ; :');
const TIMES = wordSet('x * ×');
const PER_SIGNS = wordSet('/ \\ - per in لكل في');

export const isNumber = (token) => token !== undefined && (token[0] === '.' || (token[0] >= '0' && token[0] <= '9'));

/** NaN where the marks could be read two ways: `1,250` mg is 1.25 or 1250. Units come only in whole numbers. */
function numberOf(text, unit) {
  if (text.length < 4 && !text.includes(',')) return Number(text);
  const grouped = /^[1-9]\d{0,2}([.,]\d{3})+$/.test(text);
  if (grouped && (unit === 'IU' || /,000$/.test(text))) return Number(text.replace(/[.,]/g, ''));
  if ((grouped && /,|\.000$/.test(text)) || /[1-9]\d*\.0{4,}$/.test(text)) return NaN;
  return Number(text.replace(',', '.'));
}

/** A unit may be spelt with dots, as in "I.U." and "M.I.U.". */
function unitAt(tokens, at) {
  let end = at + 1;
  if (tokens[at] === 'm' && tokens[end] === 'i') end++;
  if (tokens[end - 1] === 'i' && tokens[end] === 'u') return { unit: end > at + 1 ? 'MIU' : 'IU', end: end + 1 };
  // "H.G." is hard gelatin, not hours.
  const unit = tokens[at] === 'h' && tokens[end] === 'g' ? null : (UNIT_WORDS.get(tokens[at]) ?? null);
  return { unit, end: unit ? at + 1 : at };
}

/** The `/5 ml` after an amount. Grams after grams are a second amount, as in `4 g/0.5 g`. */
function basisAt(tokens, at, amountUnit) {
  if (!PER_SIGNS.has(tokens[at]) || amountUnit === '%' || amountUnit === 'ml') return null;
  const counted = isNumber(tokens[at + 1]);
  const { unit, end } = unitAt(tokens, at + (counted ? 2 : 1));
  const secondAmount = unit === 'g' && counted && tokens[at + 1] !== '100' && (amountUnit ?? 'g') === 'g';
  if (!BASES[unit] || secondAmount) return null;
  const [per, scale] = BASES[unit];
  return { per, basis: (counted ? numberOf(tokens[at + 1]) : 1) * scale, counted, end };
}

/**
 * Reads the numbers that start at `tokens[start]`, such as `5/160 mg` or `250 mg/5 ml`. `numbers` and `written` are
 * the values and units as written; `amounts` and `units` are the same in mg, IU or ml, in `basis` of `per`.
 * `volume` is the 3 of `75 mg/3 ml`, which for an injection is also its size.
 */
export function quantityAt(tokens, start) {
  const numbers = [];
  const written = [];
  let end = start - 1;
  let basis;
  do {
    const { unit, end: next } = unitAt(tokens, end + 2);
    // In "100 mg - 20 tablets" and "0.9% - 500 ml" the second number is no part of the strength.
    const continues = unit ? unit !== 'ml' : LIST_SIGNS.has(tokens[next]) || next === tokens.length;
    if (!continues && written.length > 0 && written.at(-1)) break;
    numbers.push(tokens[end + 1]);
    written.push(unit);
    basis = basisAt(tokens, (end = next), unit);
  } while (!basis && LIST_SIGNS.has(tokens[end]) && isNumber(tokens[end + 1]));

  const amounts = numbers.slice();
  const units = written.slice();
  // In "5/160 mg" the last unit serves both.
  for (let at = numbers.length - 1, unit = null; at >= 0; at--) {
    unit = written[at] ??= unit;
    const scale = SCALES.get(unit);
    numbers[at] = numberOf(numbers[at], unit);
    amounts[at] = scale ? rounded(numbers[at] * scale[1]) : numbers[at];
    units[at] = scale ? scale[0] : unit;
  }
  return {
    numbers,
    written,
    amounts,
    units,
    per: basis?.per ?? null,
    basis: basis?.basis ?? 1,
    volume: basis?.counted && basis.per === 'ml' && basis.basis !== 1 ? basis.basis : null,
    end: basis?.end ?? end,
    multiplied: TIMES.has(tokens[start - 1]),
    counts: null,
  };
}
