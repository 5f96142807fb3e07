import { fold, MAX_LONG_TEXT_LENGTH } from '@drug-directory/core/text';
import { bothNames } from '../../cells/scripts.js';
import { hasEndMark } from '../../cells/statuses.js';

const AS_WRITTEN = ['form', 'route', 'unit', 'pack', 'country'];
const ENDS_IN_A_NUMBER = /\p{Nd}$/u;
const MEASURE = /^(?:mg|mcg|μg|iu|%|مل?[جغ]م?)(?:\/.+)?$/;
const ZERO = /^[0٠](?:[.,٫][0٠]+)?$/;
const TOTAL = /^(?:(?:grand |sub ?)?totals?|(?:ال)?(?:مجموع|اجمالي)(?: ال(?:كلي|عام))?) ?:?$/;
const MAX_TOTAL_LENGTH = 20;
// In a narrower sheet, a product of which only the name is known is as likely as a heading.
const HEADING_FROM_COLUMNS = 5;

function withUnit(amount, unit) {
  if (!amount || ZERO.test(amount)) return null;
  return unit && ENDS_IN_A_NUMBER.test(amount) ? `${amount} ${unit}` : amount;
}

function leafletOf({ leaflet, leafletSection, storage = [] }) {
  if (!leafletSection) return leaflet;
  const sections = [...leafletSection, ...storage].filter(({ value }) => value);
  return sections.map(({ header, value }) => `${header}:\n${value}`).join('\n\n') || null;
}

/** False if anything says that it is off the market, true if a column says that it is on it, else undefined. */
function statusOf({ active = [], discontinued }, { en, ar }) {
  if (discontinued || active.some(({ value }) => value === false) || hasEndMark(en) || hasEndMark(ar)) return false;
  return discontinued === false || active.some(({ value }) => value) ? true : undefined;
}

/** The product's text fields that the row gives: none for a column that the sheet lacks, and null for a blank. */
function textFieldsOf(values, name) {
  const text = {};
  // A list in one language says nothing of the name in the other.
  if (name.en) text.tradeNameEn = name.en;
  if (name.ar) text.tradeNameAr = name.ar;
  const scientific = bothNames(values.scientificName, values.scientificNameAr);
  if (scientific.en || values.scientificName === null) text.scientificName = scientific.en;
  if (scientific.ar || values.scientificNameAr === null) text.scientificNameAr = scientific.ar;
  if (values.strength !== undefined) text.strength = withUnit(values.strength, values.strengthUnit);
  if (values.size !== undefined) text.size = withUnit(values.size, values.sizeUnit);
  for (const field of AS_WRITTEN) if (values[field] !== undefined) text[field] = values[field];
  // `Strength, Unit` may well hold `500, mg`, and no container is called that.
  if (text.unit && ENDS_IN_A_NUMBER.test(text.strength ?? '') && MEASURE.test(fold(text.unit))) {
    text.strength = withUnit(text.strength, text.unit);
    delete text.unit;
  }
  const leaflet = leafletOf(values);
  if (leaflet !== undefined) text.leafletText = leaflet;
  return text;
}

/** What one row says about a product. `scope` is the agency that issued its code. */
export function listingOf(row, scope, makerKey) {
  const name = bothNames(row.values.tradeName ?? row.values.description, row.values.tradeNameAr);
  return {
    row,
    text: textFieldsOf(row.values, name),
    active: statusOf(row.values, name),
    code: row.values.code,
    scope,
    makerKey,
    stored: undefined,
    reading: undefined,
  };
}

/** Why a row is no product, whatever is stored. */
export function faultOf({ row: { values }, text }) {
  if (text.leafletText?.length > MAX_LONG_TEXT_LENGTH) return `Its leaflet is over ${MAX_LONG_TEXT_LENGTH} characters.`;
  if (values.code) return undefined;
  const name = text.tradeNameEn ?? text.tradeNameAr;
  if (!name) return 'It has no trade name.';
  if (name.length <= MAX_TOTAL_LENGTH && TOTAL.test(fold(name))) return 'It is a total, not a product.';
  if (values.price || values.manufacturer) return undefined;
  const cells = Object.values(values).flatMap((value) =>
    Array.isArray(value) ? value.map((part) => part.value) : [value],
  );
  const isHeading = cells.length >= HEADING_FROM_COLUMNS && cells.filter((value) => value !== null).length === 1;
  return isHeading ? 'It has a name and nothing else, like a heading or a note.' : undefined;
}
