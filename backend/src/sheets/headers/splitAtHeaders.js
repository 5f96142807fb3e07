import { memoised } from '@drug-directory/core/derivation';
import { tidy } from '@drug-directory/core/text';
import { isBlank, textOf } from '../cells/cell.js';
import { isMostlyWordings } from './findHeader.js';
import { matchesOf, readHeader } from './readHeader.js';
import { RANK } from './wordings.js';

const DIGIT = /[\d\u0660-\u0669]/;

const layoutOf = ({ kind, matches }) => [kind.name, ...matches.map((match) => match?.field)].join().replace(/,+$/, '');

/** Reading every row as a header would be slow, so it is done only for rows without digits that hold two wordings. */
function headerSpotter(choices) {
  const isWording = memoised((text) => matchesOf(tidy(text), choices).some((match) => match?.rank > RANK.contains));
  return (row) => {
    if (row.some((cell) => DIGIT.test(textOf(cell))) || row.map(textOf).filter(isWording).length < 2) return undefined;
    const header = readHeader(row, choices);
    return header.complete && isMostlyWordings(header) ? header : undefined;
  };
}

/**
 * The rows under a sheet's first header, as `{ header, rows, numbers }`, numbered as a spreadsheet shows them. Blank rows
 * and repeats of the header, in any wording, are left out. A header with other columns starts another table.
 */
export function splitAtHeaders(rows, first, choices) {
  const spotHeader = headerSpotter(choices);
  const tables = [{ header: first, rows: [], numbers: [] }];
  const firstRow = rows[first.index].map(textOf);
  for (let at = first.index + 1; at < rows.length; at++) {
    const row = rows[at];
    if (row.every(isBlank)) continue;
    const header = firstRow.every((text, column) => text === textOf(row[column])) ? first : spotHeader(row);
    const table = tables.at(-1);
    if (!header) {
      table.rows.push(row);
      table.numbers.push(at + 1);
    } else if (layoutOf(header) !== layoutOf(table.header))
      tables.push({ header: { ...header, index: at }, rows: [], numbers: [] });
  }
  return tables.filter((table) => table.rows.length > 0);
}
