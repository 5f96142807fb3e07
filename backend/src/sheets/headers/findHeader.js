import { isBlank, textOf } from '../cells/cell.js';
import { HEADER_WITHIN_ROWS } from '../limits.js';
import { readHeader } from './readHeader.js';

// A sentence that only contains one wording is a title.
const LEAST_SCORE = 2;
const PLAIN_FROM_COLUMNS = 3;

const matchCount = ({ matches }) => matches.filter(Boolean).length;

/** A title block has labels too, as in `Agent | Saba | Phone | …`, but never in most of its cells. */
export const isMostlyWordings = (header) => matchCount(header) * 2 > header.headers.filter(Boolean).length;

const isPlain = (header) => header.complete && (header.sure || isMostlyWordings(header));

/** `Price` over `Wholesale` and `Public` is two headers. Read alone, it would make the first of them the price. */
function withLowerRow(header, lowerRow = [], choices) {
  const lower = lowerRow.map((cell) => textOf(cell).trim());
  const upper = header.headers;
  if (!lower.some((text, at) => text && !upper[at]) || lower.some((text) => /^\P{L}+$/u.test(text))) return header;
  const joined = Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    if (isBlank(lower[at]) || lower[at] === upper[at]) return upper[at] ?? '';
    return `${upper.slice(0, at + 1).findLast(Boolean) ?? ''} ${lower[at]}`;
  });
  const both = readHeader(joined, choices);
  return both.score >= header.score && matchCount(both) > matchCount(header)
    ? { ...both, index: header.index + 1 }
    : header;
}

/** The header among a sheet's first rows, with the `index` of its last row, or undefined. */
export function findHeader(rows, choices) {
  let best;
  for (const [index, row] of rows.slice(0, HEADER_WITHIN_ROWS).entries()) {
    const header = { ...readHeader(row, choices), index };
    if (header.score < LEAST_SCORE) continue;
    if (!best || (isPlain(header) - isPlain(best) || header.score - best.score) > 0) best = header;
    if (isPlain(best) && matchCount(best) >= PLAIN_FROM_COLUMNS) break;
  }
  return best && withLowerRow(best, rows[best.index + 1], choices);
}
