import { InputError } from '../inputError.js';
import { isBlank, quoted } from './cells/cell.js';
import { readSheets } from './files/readSheets.js';
import { findHeader } from './headers/findHeader.js';
import { checkChosenFields, checkChosenHeaders } from './headers/readHeader.js';
import { splitAtHeaders } from './headers/splitAtHeaders.js';
import { HEADER_WITHIN_ROWS } from './limits.js';
import { readTable } from './readTable.js';

const HEADERS_SHOWN = 12;

function whyLeftOut({ hidden, rows, header }) {
  if (hidden) return 'it is hidden';
  const cells = header?.headers ?? rows.find((row) => !row.every(isBlank));
  const shown = cells
    .filter((cell) => !isBlank(cell))
    .slice(0, HEADERS_SHOWN)
    .map(quoted)
    .join(', ');
  if (!header) return `none of its first ${HEADER_WITHIN_ROWS} rows is a known header (the first has ${shown})`;
  const needed = header.kind.needs[0].map((field) => `"${header.kind.fields[field].header}"`).join(' and ');
  return `a sheet of ${header.kind.name} needs ${needed}, and row ${header.index + 1} has only ${shown}`;
}

function noList(sheets) {
  const why = sheets.map((sheet) => (sheet.name ? `in the sheet "${sheet.name}", ` : '') + whyLeftOut(sheet));
  return new InputError(`The file has no list: ${why.join('; ')}. Name a column with --column "Header=tradeName".`);
}

/**
 * The tables in a file, each as readTable gives it, and notes on what was left out or assumed. `onFound` gets them as
 * splitAtHeaders gives them, before their cells are read.
 */
export async function readTables(path, { columns: choices = [], onFound, ...options }) {
  checkChosenFields(choices);
  const sheets = (await readSheets(path, { ...options, choices }))
    .filter(({ rows }) => !rows.every((row) => row.every(isBlank)))
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, choices) }));
  if (sheets.length === 0) throw new InputError('The file is empty.');
  const lists = sheets.filter(({ hidden, header }) => !hidden && header?.complete);
  if (lists.length === 0) throw noList(sheets);

  const found = lists.flatMap((sheet) =>
    splitAtHeaders(sheet.rows, sheet.header, choices).map((table) => ({ sheet, table })),
  );
  if (found.length === 0) throw new InputError('The file has a header and no rows.');
  checkChosenHeaders(
    choices,
    found.flatMap(({ table }) => table.header.headers),
  );

  await onFound(found.map(({ table }) => table));

  const leftOut = sheets.filter((sheet) => !lists.includes(sheet));
  const notes = leftOut.map((sheet) => `The sheet "${sheet.name}" is left out: ${whyLeftOut(sheet)}.`);
  const note = (text) => notes.push(text);
  return { tables: found.map(({ sheet, table }) => readTable(sheet, table, { ...options, note })), notes };
}
