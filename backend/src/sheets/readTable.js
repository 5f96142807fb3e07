import { hasArabic } from '@drug-directory/core/text';
import { textOf, Unreadable } from './cells/cell.js';
import { CELL_READERS } from './cells/index.js';
import { chooseColumns } from './headers/chooseColumns.js';
import { shapeFaults } from './shapeFaults.js';

/**
 * The same cells, in one byte a character where they can be. Text that is cut out of a file with any Arabic in it has
 * two, which slows every later pattern, change of case and write. A column in Arabic has nothing to gain.
 */
const compact = (cells) => (hasArabic(textOf(cells[0])) ? cells : JSON.parse(JSON.stringify(cells)));

/**
 * A table's rows, each `{ sheet, row, values, problem }`. `values` has a field only if the table has its column, and
 * null for a blank cell. A field of `many` columns is a list of `{ header, value }`. A row with a `problem` is to be
 * rejected; its other values are still there, so that it can be told which record it meant.
 */
export function readTable(sheet, table, options) {
  const { kind, headers } = table.header;
  const columns = chooseColumns(table.header, table.rows).map((column) => {
    const { type = 'text', many } = kind.fields[column.field];
    const { field, header, index } = column;
    const cells = type === 'text' ? compact(column.cells) : column.cells;
    return { field, header, index, cells, many, read: CELL_READERS[type](column, options) };
  });
  const shapeFaultOf = shapeFaults(sheet, table);

  const rows = table.rows.map((row, at) => {
    const values = {};
    let problem = shapeFaultOf(row);
    for (const { field, header, cells, many, read } of columns) {
      const cell = cells[at];
      let value = cell.fault ? new Unreadable(cell.fault) : read(cell);
      if (value instanceof Unreadable) {
        problem ??= `${header}: ${value.reason}.`;
        value = null;
      }
      if (many) (values[field] ??= []).push({ header, value });
      else values[field] = value;
    }
    return { sheet: sheet.name, row: table.numbers[at], values, problem };
  });

  return {
    sheet: sheet.name,
    headerRow: table.header.index + 1,
    kind,
    rows,
    columns: columns.map(({ header, field }) => ({ header, field })),
    ignored: headers.filter((header, index) => header !== '' && !columns.some((column) => column.index === index)),
  };
}
