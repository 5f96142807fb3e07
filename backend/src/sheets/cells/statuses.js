import { fold, tidy } from '@drug-directory/core/text';
import { NO_VALUE, quoted, textOf, Unreadable } from './cell.js';

const ENDED = String.raw`suspended|suspension of \w+|withdrawn|withdrawal|cancell?ed|cancell?ation|discontinued|revoked|recalled|banned|(?:موقوف|موقف|متوقف|معلق|مسحوب|ملغي|ملغا|محظور)ه?|تم (?:ايقاف|سحب|الغاء|الغاو)ه?`;
const ON_SALE = 'active|valid|marketed|registered|approved|authori[sz]ed|(?:نشط|فعال|مفعل|ساري|مسجل|مسوق)ه?';
const word = (pattern) => new RegExp(`(?<!\\p{L})(?:${pattern})(?!\\p{L})`, 'u');

const NEGATION = '(?:not|non|غير)';
const SAYS_INACTIVE = word(
  `(?<!${NEGATION}[ -])(?:${ENDED}|inactive|invalid|expired|stopped)|${NEGATION}[ -](?:${ON_SALE})`,
);
const SAYS_ACTIVE = word(`${ON_SALE}|available|on sale|متوفره?|متاحه?`);
const BRACKETED_END = new RegExp(`[(\\[] ?(?:${ENDED})(?!\\p{L})[^()[\\]]*(?:[)\\]]|$)`, 'u');
const YES = /^(?:y|yes|true|1|x|✓|✔|نعم|صواب)$/;
const NO = /^(?:n|no|false|0|لا|كلا|خطا)$/;

const foldCell = (cell) => fold(tidy(textOf(cell)));

/** True, false, or null for a blank. */
export function readYesNo(cell) {
  const text = foldCell(cell);
  if (NO_VALUE.test(text)) return null;
  return YES.test(text) || (NO.test(text) ? false : new Unreadable(`${quoted(cell)} is neither yes nor no`));
}

function statusOf(text) {
  if (NO.test(text) || SAYS_INACTIVE.test(text)) return false;
  return YES.test(text) || (SAYS_ACTIVE.test(text) && !word(NEGATION).test(text)) ? true : null;
}

/** Makes the reader of one column's statuses: whether the product is on sale, or null where the cell does not say. */
export function statusReader({ header, cells }, { note }) {
  const statuses = new Map([...new Set(cells.map(textOf))].map((text) => [text, statusOf(foldCell(text))]));
  const unknown = [...statuses.keys()].filter((text) => statuses.get(text) === null && !NO_VALUE.test(foldCell(text)));
  if (unknown.length > 0) {
    note(`The column "${header}" has statuses that change nothing, such as ${unknown.slice(0, 3).map(quoted)}.`);
  }
  return (cell) => statuses.get(textOf(cell));
}

/** A folded trade name without a mark such as `(cancelled)`. `(susp.)` is a suspension, and stays. */
export const withoutEndMark = (folded) => (/[([]/.test(folded) ? folded.replace(BRACKETED_END, '') : folded);

export const hasEndMark = (name) => Boolean(name) && /[([]/.test(name) && BRACKETED_END.test(fold(name));
