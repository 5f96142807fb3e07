import Papa from 'papaparse';
import { InputError } from '../../inputError.js';
import { findHeader } from '../headers/findHeader.js';
import { HEADER_WITHIN_ROWS, MAX_CELLS, MAX_COLUMNS, MAX_ROWS, overLimit } from '../limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARACTERS = 65_536;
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
  let count = 0;
  for (let at = text.indexOf(delimiter); at >= 0; at = text.indexOf(delimiter, at + 1)) {
    if (++count > MAX_CELLS) throw overLimit('cells', MAX_CELLS);
  }
}

export function readCsv(bytes, { encoding, choices }) {
  const text = decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  const limit = MAX_ROWS + HEADER_WITHIN_ROWS;
  const delimiter = delimiterOf(text, choices);
  checkCellCount(text, delimiter);
  // The fast mode splits all of the text into lines first, however many it has.
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n', preview: limit + 1, fastMode: false });
  if (data.length > limit) throw overLimit('rows', MAX_ROWS);
  if (errors.length > 0) {
    throw new InputError(
      `Row ${errors[0].row + 1} has a quotation mark that does not close its cell, so the rows after it cannot be ` +
        'told apart. Remove the mark, or save the file again from a spreadsheet.',
    );
  }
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
