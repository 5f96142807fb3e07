import Papa from 'papaparse';
import { InputError } from '../../inputError.js';
import { findHeader } from '../headers/findHeader.js';
import { HEADER_WITHIN_ROWS, MAX_CELLS, MAX_COLUMNS, MAX_ROWS, overLimit } from '../limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARACTERS = 65_536;
// Each costs another reading of the rest of the file.
const MAX_STRAY_QUOTES = 20;
// Text that already starts with apostrophes gets one more, so that taking one off always gives the text back.
const FORMULA_START = /^'*[=+\-@＝＋－＠\t\r\n]/;

function decode(bytes, encoding = 'utf-8') {
  try {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch (error) {
    if (error.code === 'ERR_ENCODING_NOT_SUPPORTED') throw new InputError(`"${encoding}" is not a known encoding.`);
  }
  throw new InputError(
    `The file is neither a workbook nor ${encoding.toUpperCase()} text. Save it as "CSV UTF-8", or name its ` +
      'encoding: --encoding windows-1256 for Arabic Windows, --encoding utf-16le for "Unicode Text".',
  );
}

// Title rows and decimal commas mislead a count of separators, so the one that gives the best header wins.
function delimiterOf(text, choices) {
  const start = text.slice(0, HEADER_WITHIN_CHARACTERS);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(start, { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS });
    return findHeader(data, choices)?.score ?? 0;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function checkCellCount(text, delimiter) {
  if (text.length <= MAX_CELLS) return;
  let count = 0;
  for (let at = text.indexOf(delimiter); at >= 0; at = text.indexOf(delimiter, at + 1)) {
    if (++count > MAX_CELLS) throw overLimit('cells', MAX_CELLS);
  }
}

const strayQuote = (row) =>
  new InputError(
    `Row ${row} has a quotation mark that does not close its cell, so the rows after it cannot be told apart. ` +
      'Remove the mark, or save the file again from a spreadsheet.',
  );

/**
 * At most `limit` + 1 rows. A stray quotation mark swallows the lines after it, so reading starts again below its line.
 * That is safe only if the line is a whole row: the later lines of a leaflet must not pass for products.
 */
function parseRows(text, delimiter, { limit, choices }) {
  // The fast mode splits all of the text into lines first, however many it has.
  const parse = (part, preview) => Papa.parse(part, { delimiter, newline: '\n', preview, fastMode: false });
  let rows = [];
  for (let rest = text, strays = 0; ; strays++) {
    const { data, errors } = parse(rest, limit + 1);
    if (errors.length === 0) return rows.concat(data);
    const [{ row }] = errors;
    rows = rows.concat(data.slice(0, row));
    const start = row === 0 ? 0 : parse(rest, row).meta.cursor;
    const [line] = rest.slice(start).split('\n', 1);
    const cells = line.split(delimiter);
    const opensLastCell = /^"[^"]*$/.test(cells.at(-1));
    const isWhole = cells.length === findHeader(rows, choices)?.headers.length && !opensLastCell;
    if (!isWhole || strays === MAX_STRAY_QUOTES) throw strayQuote(rows.length + 1);
    rows.push(
      Object.assign(
        cells.map((cell) => cell.replaceAll('"', '')),
        { hasStrayQuote: true },
      ),
    );
    rest = rest.slice(start + line.length + 1);
  }
}

export function readCsv(bytes, { encoding, choices }) {
  const text = decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  const limit = MAX_ROWS + HEADER_WITHIN_ROWS;
  const delimiter = delimiterOf(text, choices);
  checkCellCount(text, delimiter);
  const data = parseRows(text, delimiter, { limit, choices });
  if (data.length > limit) throw overLimit('rows', MAX_ROWS);
  for (const row of data) {
    if (row.length > MAX_COLUMNS && row.slice(MAX_COLUMNS).some(Boolean)) throw overLimit('columns', MAX_COLUMNS);
    for (let column = 0; column < row.length; column++) {
      if (row[column][0] === "'" && FORMULA_START.test(row[column])) row[column] = row[column].slice(1);
    }
  }
  return data;
}

/** Text that starts like a formula gets an apostrophe, which reading takes off again. */
export function writeCsv(rows) {
  // A spreadsheet set to semicolons or tabs would otherwise start a new cell, and perhaps a formula, at one.
  const quotes = (value) => /[;\t]/.test(value);
  return `${Papa.unparse(rows, { newline: '\n', escapeFormulae: FORMULA_START, quotes })}\n`;
}
