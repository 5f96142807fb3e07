import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import * as XLSX from '@e965/xlsx';
import yauzl from 'yauzl';
import { InputError } from '../../inputError.js';
import { isBlank } from '../cells/cell.js';
import { HEADER_WITHIN_ROWS, MAX_COLUMNS, MAX_ROWS, MAX_UNPACKED_BYTES, overByteLimit, overLimit } from '../limits.js';

const SIGNIFICANT_DIGITS = 15;
const NOT_CALCULATED = 'the formula was saved without its result; open the workbook in a spreadsheet and save it again';

async function checkUnpackedSize(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await new Promise((resolve, reject) => {
    zip.on('entry', (entry) => entries.push(entry));
    zip.on('end', resolve).on('error', reject);
  });
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MAX_UNPACKED_BYTES) {
    throw overByteLimit('unpacked', MAX_UNPACKED_BYTES);
  }
  // The stream fails as soon as a part grows past the size that it declares.
  const open = promisify(zip.openReadStream).bind(zip);
  for (const entry of entries) await finished((await open(entry)).resume());
}

const plain = (number) => String(Number(number.toPrecision(SIGNIFICANT_DIGITS)));

/** A format's zeros, percent sign and unit are part of what the sender wrote. Its rounding is not. */
function textOfNumber(number, format) {
  if (/^0{2,}$/.test(format) && Number.isInteger(number)) return plain(number).padStart(format.length, '0');
  if (/^[#0.,]+%$/.test(format)) return `${plain(number * 100)}%`;
  const unit = /^[#0.,]+((?:\\.|"[^"]*"| )+)$/.exec(format)?.[1] ?? '';
  return plain(number) + unit.replace(/["\\]/g, '');
}

function cellOf(cell, date1904) {
  if (cell?.t === 'z') return cell.f ? { text: `=${cell.f}`, fault: NOT_CALCULATED } : '';
  if (cell?.t === 'e') return XLSX.utils.format_cell(cell) || '#N/A';
  if (cell?.t !== 'n') return String(cell?.v ?? '');
  const { v: number, z: format = 'General' } = cell;
  if (format === 'General') return { text: plain(number), number };
  const date = XLSX.SSF.is_date(format) && XLSX.SSF.parse_date_code(number, { date1904 });
  if (!date) return { text: textOfNumber(number, format), number };
  return { text: new Date(Date.UTC(date.y, date.m - 1, date.d)).toISOString().slice(0, 10), isDate: true };
}

// Borders and colours often run far past a table's last cell.
const holdsSomething = (cell) => Boolean(cell) && (cell.t !== 'z' || Boolean(cell.f));

function readRow(cells = [], date1904) {
  const width = cells.findLastIndex(holdsSomething) + 1;
  if (width > MAX_COLUMNS) throw overLimit('columns', MAX_COLUMNS);
  return Array.from(cells.slice(0, width), (cell) => cellOf(cell, date1904));
}

function rowsOf(sheet, date1904) {
  const rows = Array.from(sheet['!data'] ?? [], (cells) => readRow(cells, date1904));
  rows.length = rows.findLastIndex((row) => row.length > 0) + 1;
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const cell = rows[start.r]?.[start.c];
    if (!cell) continue;
    if (end.c > start.c && typeof cell === 'string') rows[start.r][start.c] = { text: cell, spansColumns: true };
    // A cell merged down a column, such as one maker beside many products, belongs to each of its rows.
    for (const row of rows.slice(start.r + 1, end.r + 1).filter((cells) => !cells.every(isBlank))) {
      while (row.length < start.c) row.push('');
      row[start.c] = cell;
    }
  }
  return rows;
}

async function parse(bytes, zipped, sheetRows) {
  try {
    if (zipped) await checkUnpackedSize(bytes);
    // Only xlsx can hold a formula without its result, which the library gives as an empty cell with a formula.
    const wanted = { cellNF: true, cellText: false, cellHTML: false, cellFormula: zipped, sheetStubs: zipped };
    return XLSX.read(bytes, { dense: true, sheetRows, ...wanted });
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(`The workbook is damaged, locked with a password or not a workbook: ${error.message}`);
  }
}

export async function readWorkbook(bytes, { zipped }) {
  const limit = MAX_ROWS + HEADER_WITHIN_ROWS;
  const { SheetNames, Sheets, Workbook } = await parse(bytes, zipped, limit + 1);
  const sheets = SheetNames.map((name, index) => {
    if (!Sheets[name]) throw new InputError(`The sheet "${name}" is damaged. Save the workbook again.`);
    const rows = rowsOf(Sheets[name], Boolean(Workbook?.WBProps?.date1904));
    return { name, hidden: Boolean(Workbook?.Sheets?.[index]?.Hidden), rows };
  });
  if (sheets.reduce((sum, { rows }) => sum + rows.length, 0) > limit) throw overLimit('rows', MAX_ROWS);
  return sheets;
}

// In a workbook, `_x000D_` stands for a character, and the library writes such text as it is.
const escaped = (value) => (typeof value === 'string' ? value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : value);

/** Each of `sheets` is `{ name, rows }`. Text goes into text cells, so none of it is ever a formula. */
export function writeWorkbook(sheets) {
  const workbook = XLSX.utils.book_new();
  for (const { name, rows } of sheets) {
    const sheet = XLSX.utils.aoa_to_sheet(
      rows.map((row) => row.map(escaped)),
      { dense: true },
    );
    sheet['!cols'] = rows[0].map((header) => ({ wch: Math.max(14, header.length * 2) }));
    XLSX.utils.book_append_sheet(workbook, sheet, name);
  }
  return XLSX.write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true });
}
