/**
 * A cell is a string, or what only a workbook knows: `{ text, number }`, `{ text, isDate }` with the day as text, or
 * `{ text, spansColumns }`. `{ text, fault }` is one that its file does not hold properly. A short row has no cells at its end.
 */
export const textOf = (cell = '') => (typeof cell === 'string' ? cell : cell.text);

export const isBlank = (cell) =>
  cell === '' || !/[^\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/.test(textOf(cell));

const QUOTED_LENGTH = 60;

/** A cell as a message shows it. */
export function quoted(cell) {
  const text = textOf(cell).trim();
  return JSON.stringify(text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text);
}

/** What people type for "unknown", folded. */
export const NO_VALUE =
  /^(?:[-–—_?؟./]*|n\/?a|n\.a\.?|null|nan|nil|none|unknown|tb[ad]|لا ?يوجد|غير (?:متوفر|محدد|معروف))$/;

/** What a reader returns in place of a value. It rejects one row, and the others go on. */
export class Unreadable {
  constructor(reason) {
    this.reason = reason;
  }
}

/** A row's values without those of its blank cells. */
export function withoutBlanks(values) {
  const filled = {};
  for (const field in values) if (values[field] !== null) filled[field] = values[field];
  return filled;
}
