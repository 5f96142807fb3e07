import { InputError } from '../inputError.js';
import { isBlank, quoted } from './cells/cell.js';
import { readSheets } from './files/readSheets.js';
import { checkChoices, findHeader } from './headers/findHeader.js';
import { HEADER_WITHIN_ROWS } from './limits.js';
import { readTable } from './readTable.js';

const HEADERS_SHOWN = 12;

function whyUnknown({ rows }, header) {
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

/** The tables in a file, each as readTable gives it, and a note for each sheet that holds something else. */
export async function readTables(path, options) {
  const { columns: choices = [] } = options;
  const sheets = (await readSheets(path, options)).filter(({ rows }) => !rows.every((row) => row.every(isBlank)));
  if (sheets.length === 0) throw new InputError('The file is empty.');

  const notes = [];
  const faults = [];
  const tables = [];
  const headers = sheets.map((sheet) => findHeader(sheet.rows, choices));
  checkChoices(choices, headers);
  sheets.forEach((sheet, index) => {
    const header = headers[index];
    if (sheet.hidden) faults.push([sheet.name, 'it is hidden']);
    else if (!header?.complete) faults.push([sheet.name, whyUnknown(sheet, header)]);
    else tables.push(readTable(sheet, header, { ...options, note: (text) => notes.push(text) }));
  });
  if (tables.length === 0) {
    const why = faults.map(([name, fault]) => (name === undefined ? fault : `in the sheet "${name}", ${fault}`));
    throw new InputError(
      `The file has no list to import: ${why.join('; ')}. Name a column with --column "Header=tradeName".`,
    );
  }
  if (tables.every(({ rows }) => rows.length === 0)) throw new InputError('The file has a header and no rows.');
  return { tables, notes: [...notes, ...faults.map(([name, fault]) => `The sheet "${name}" is left out: ${fault}.`)] };
}
