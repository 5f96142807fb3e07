import { readFile, stat } from 'node:fs/promises';
import { InputError } from '../../inputError.js';
import { MAX_FILE_BYTES, overByteLimit } from '../limits.js';
import { readCsv } from './csv.js';

const SIGNATURES = { xlsx: '504b0304', xls: 'd0cf11e0' };

async function bytesOf(path) {
  try {
    if ((await stat(path)).size <= MAX_FILE_BYTES) return await readFile(path);
  } catch (error) {
    const cause = { ENOENT: 'there is no such file', EISDIR: 'it is a folder' }[error.code] ?? error.message;
    throw new InputError(`Cannot read ${path}: ${cause}.`);
  }
  throw overByteLimit('on disk', MAX_FILE_BYTES);
}

/** A file's sheets, each `{ name, hidden, rows }`. A row is an array of cells, as cells/cell.js describes them. */
export async function readSheets(path, options) {
  const bytes = await bytesOf(path);
  const signature = bytes.toString('hex', 0, 4);
  if (!Object.values(SIGNATURES).includes(signature)) return [{ rows: readCsv(bytes, options) }];
  // The workbook library takes longer to load than most text files take to import.
  const { readWorkbook } = await import('./workbook.js');
  return readWorkbook(bytes, { zipped: signature === SIGNATURES.xlsx });
}
