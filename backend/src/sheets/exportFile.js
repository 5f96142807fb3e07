import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { inSnapshot } from '../database/index.js';
import { InputError } from '../inputError.js';
import { writeCsv } from './files/csv.js';
import { KINDS } from './kinds/index.js';

// Without it, Excel reads UTF-8 as the local code page and garbles the Arabic.
const BYTE_ORDER_MARK = '\ufeff';

function kindNamed(name) {
  const kind = KINDS.find((candidate) => candidate.name === name);
  if (!kind) throw new InputError(`--sheet takes one of: ${KINDS.map((candidate) => candidate.name).join(', ')}.`);
  return kind;
}

async function sheetOf(db, { name, fields, records }) {
  const written = Object.keys(fields).filter((field) => fields[field].header);
  const rows = (await records(db)).map((record) => written.map((field) => record[field] ?? null));
  return { name, rows: [written.map((field) => fields[field].header), ...rows] };
}

/** One kind of sheet as CSV text. */
export async function exportCsv(db, sheet = 'products') {
  const kind = kindNamed(sheet);
  return writeCsv((await inSnapshot(db, (snapshot) => sheetOf(snapshot, kind))).rows);
}

async function exportWorkbook(db, sheet) {
  const kinds = new Set(sheet ? [kindNamed(sheet)] : [kindNamed('products'), ...KINDS]);
  const sheets = await inSnapshot(db, (snapshot) => Promise.all([...kinds].map((kind) => sheetOf(snapshot, kind))));
  const { writeWorkbook } = await import('./files/workbook.js');
  return writeWorkbook(sheets.filter(({ rows }, index) => index === 0 || rows.length > 1));
}

/** Writes a `.csv` of one kind of sheet, or a `.xlsx` of all kinds. An earlier file is replaced only by a whole new one. */
export async function exportFile(db, path, { sheet } = {}) {
  const format = extname(path).toLowerCase();
  if (format !== '.csv' && format !== '.xlsx') throw new InputError('The file name must end in .csv or .xlsx.');
  const content = format === '.csv' ? BYTE_ORDER_MARK + (await exportCsv(db, sheet)) : await exportWorkbook(db, sheet);
  const unfinished = `${path}.${randomUUID()}.part`;
  try {
    await writeFile(unfinished, content, { flush: true });
    await rename(unfinished, path);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw new InputError(`Cannot write ${path}: ${error.message.split(',')[0]}.`);
  }
}
