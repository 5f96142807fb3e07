import { isBlank } from './cells/cell.js';

const HEADING_FROM_COLUMNS = 3;

const widthOf = (cells) => cells.findLastIndex((cell) => !isBlank(cell)) + 1;
const HEADING = 'It is one cell across the table, like a heading or a note.';

function commonestLength(rows) {
  const counts = new Map();
  for (const { length } of rows) counts.set(length, (counts.get(length) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0][0];
}

function inWorkbook(cells) {
  const filled = cells.some((cell) => cell.spansColumns) ? cells.filter((cell) => !isBlank(cell)) : [];
  return filled.length === 1 && filled[0].spansColumns ? HEADING : undefined;
}

/** Gives the function that says what is wrong with the shape of a table's row, if anything is. */
export function shapeFaults(sheet, { header, rows }) {
  if (sheet.name !== undefined) return inWorkbook;
  const width = header.headers.length;
  const usual = commonestLength(rows);
  // A file that ends in a line break has a blank last row, which is in no table.
  const unended = sheet.rows.at(-1);
  return (cells) => {
    if (cells.hasStrayQuote) return 'It has a quotation mark that does not close its cell.';
    // A separator inside a cell, as in 1,250 without quotes, pushes the cells after it into the wrong columns.
    if (cells.length > width && (cells.length > usual || widthOf(cells) > width)) {
      return `It has ${cells.length} cells and the header has ${width}. Put quotes around a cell that holds the separator.`;
    }
    if (cells.length === 1 && width >= HEADING_FROM_COLUMNS) return HEADING;
    const isCutOff =
      cells === unended &&
      cells.length < width &&
      rows.length > 1 &&
      rows.every((row) => row === cells || row.length === 1 || row.length >= width);
    return isCutOff ? 'The file ends in the middle of it, as if cut off.' : undefined;
  };
}
