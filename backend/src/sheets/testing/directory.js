import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as XLSX from '@e965/xlsx';
import Papa from 'papaparse';
import { readHead } from '../../catalogue/tables.js';
import { openDatabase } from '../../database/index.js';
import { runCommand } from '../../testing/command.js';
import { createDataPlace } from '../../testing/database.js';
import { exportCsv, importFile } from '../index.js';

const COUNTS = ['added', 'changed', 'priceChanged', 'confirmed', 'unchanged', 'deactivated'];

export const fixture = (name) => path.join(import.meta.dirname, name);

/** A report's counts that are not 0, and its rejected rows' numbers. */
export function countsOf(report) {
  const counts = Object.fromEntries(COUNTS.filter((name) => report[name]).map((name) => [name, report[name]]));
  return report.rejected.length > 0 ? { ...counts, rejected: report.rejected.map(({ row }) => row) } : counts;
}

/** Each of `sheets` is its rows, or `{ rows, merges, hidden }`. A cell may be one of the library's cell objects. */
export function workbook(sheets, bookType = 'xlsx') {
  const book = XLSX.utils.book_new();
  Object.entries(sheets).forEach(([name, content], index) => {
    const { rows = content, merges = [], hidden } = content;
    const sheet = { ...XLSX.utils.aoa_to_sheet(rows), '!merges': merges.map(XLSX.utils.decode_range) };
    XLSX.utils.book_append_sheet(book, sheet, name);
    XLSX.utils.book_set_sheet_visibility(book, index, hidden ? 1 : 0);
  });
  return XLSX.write(book, { type: 'buffer', bookType, compression: true });
}

/** Ways to put files into a database and look at it. A file's content is its lines, its text or its bytes. */
export function importerFor(db, settings) {
  let files = 0;

  async function file(content, extension = 'csv') {
    const name = path.join(settings.DATA_DIR, `list-${++files}.${extension}`);
    await writeFile(name, Array.isArray(content) ? `${content.join('\n')}\n` : content);
    return name;
  }
  const report = async (content, options) => importFile(db, await file(content), options);
  const exported = async (sheet) => Papa.parse(await exportCsv(db, sheet), { header: true, skipEmptyLines: true }).data;

  return {
    db,
    settings,
    file,
    report,
    exported,
    load: async (content, options) => countsOf(await report(content, options)),
    /** For each product, these columns of its export with `|` between. */
    shown: async (...headers) => (await exported()).map((row) => headers.map((header) => row[header]).join('|')),
    version: async () => (await readHead(db)).version,
    run: (...args) => runCommand(settings, args),
  };
}

export async function emptyDirectory(t) {
  const { settings, remove } = await createDataPlace();
  const db = await openDatabase(settings);
  t.after(async () => {
    await db.destroy();
    await remove();
  });
  return importerFor(db, settings);
}
