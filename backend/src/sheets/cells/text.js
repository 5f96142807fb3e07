import {
  cleanLongText,
  cleanText,
  latinDigits,
  MAX_LONG_TEXT_LENGTH,
  MAX_TEXT_LENGTH,
} from '@drug-directory/core/text';
import { quoted, textOf, Unreadable } from './cell.js';

// None of the patterns below is longer.
const SHORT = 20;
const PLACEHOLDER = /^(?:[-–—_]+|n\/a|null|nan)$/i;
const FORMULA_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;
// What a spreadsheet makes of a strength such as 5/10, once it is saved as text again.
const MADE_A_DATE = /^\d\d?-(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)$/;
// Programs that keep a column as decimals write 20 so.
const WHOLE_WITH_POINT = /^\d+\.0$/;
const ROUNDED_BY_SPREADSHEET = /^\d(?:[.,]\d+)?e\+\d+$/i;

const textReader = (clean, maxLength) => (cell) => {
  if (textOf(cell).length > maxLength) return new Unreadable(`over the limit of ${maxLength} characters`);
  const text = clean(textOf(cell));
  if (text.length > SHORT) return text;
  if (cell?.isDate || MADE_A_DATE.test(text)) {
    return new Unreadable(`a spreadsheet has made it a date, ${text}; format the column as text`);
  }
  if (WHOLE_WITH_POINT.test(text)) return text.slice(0, -2);
  if (FORMULA_ERROR.test(text)) return new Unreadable(`${quoted(cell)} is a formula's error`);
  return text === '' || PLACEHOLDER.test(text) ? null : text;
};

export const readText = textReader(cleanText, MAX_TEXT_LENGTH);

/** Keeps the lines of a leaflet or a description. */
export const readLongText = textReader(cleanLongText, MAX_LONG_TEXT_LENGTH);

/** A code or a phone number. `="007"` and `'007` are how programs and people keep its leading zeros. */
export function readCode(cell) {
  const text = readText(cell);
  if (typeof text !== 'string') return text;
  if (ROUNDED_BY_SPREADSHEET.test(text)) {
    return new Unreadable(`a spreadsheet has rounded it to ${quoted(text)}; format the column as text`);
  }
  return latinDigits(text.replace(/^="(.+)"$|^'(\d+)$/, '$1$2'));
}
