import { cleanText } from '@drug-directory/core/text';
import { isBlank, textOf, Unreadable } from './cells/cell.js';
import { CELL_READERS } from './cells/index.js';
import { chooseColumns } from './headers/chooseColumns.js';
import { MAX_COLUMNS, overLimit } from './limits.js';

const widthOf = (cells) => cells.findLastIndex((cell) => !isBlank(cell)) + 1;

/** The rows under the header that hold data, and their numbers as a spreadsheet shows them. */
function bodyOf(rows, { index, headers, matches }) {
  const named = matches.flatMap((match, column) => (match ? [column] : []));
  const lowered = headers.map((header) => header.toLowerCase());
  const repeatsHeader = (row) => named.every((at) => cleanText(textOf(row[at])).toLowerCase() === lowered[at]);
  const body = { rows: [], numbers: [] };
  for (let at = index + 1; at < rows.length; at++) {
    if (rows[at].every(isBlank) || repeatsHeader(rows[at])) continue;
    body.rows.push(rows[at]);
    body.numbers.push(at + 1);
  }
  return body;
}

/**
 * A sheet's rows, each `{ sheet, row, values, problem }`. `values` has a field only if the sheet has its column, and
 * null for a blank cell. A field of `many` columns is a list of `{ header, value }`. A row with a `problem` is to be
 * rejected; its other values are still there, so that it can be told which record it meant.
 */
export function readTable(sheet, header, options) {
  const { kind, headers } = header;
  if (widthOf(sheet.rows[header.index]) > MAX_COLUMNS) throw overLimit('columns', MAX_COLUMNS);
  const body = bodyOf(sheet.rows, header);
  const columns = chooseColumns(header, body.rows).map((column) => {
    const { type = 'text', many } = kind.fields[column.field];
    return { ...column, many, read: CELL_READERS[type](column, options) };
  });
  // Only text files can slip: there, a separator inside a cell pushes the cells after it to the right.
  const width = sheet.name === undefined ? headers.length : Infinity;

  const rows = body.rows.map((cells, at) => {
    const values = {};
    let problem;
    if (cells.length > width && widthOf(cells) > width) {
      problem = `It has ${widthOf(cells)} cells and the header has ${width}. Put quotes around a cell that holds the separator.`;
    }
    for (const { field, header: name, index, many, read } of columns) {
      let value = read(cells[index] ?? '');
      if (value instanceof Unreadable) {
        problem ??= `${name}: ${value.reason}.`;
        value = null;
      }
      if (many) (values[field] ??= []).push({ header: name, value });
      else values[field] = value;
    }
    return { sheet: sheet.name, row: body.numbers[at], values, problem };
  });

  return {
    sheet: sheet.name,
    kind,
    rows,
    columns: columns.map(({ header: name, field }) => ({ header: name, field })),
    ignored: headers.filter((name, index) => name !== '' && !columns.some((column) => column.index === index)),
  };
}
