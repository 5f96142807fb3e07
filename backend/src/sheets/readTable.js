import { Unreadable } from './cells/cell.js';
import { CELL_READERS } from './cells/index.js';
import { chooseColumns } from './headers/chooseColumns.js';
import { shapeFaults } from './shapeFaults.js';

/**
 * A table's rows, each `{ sheet, row, values, problem }`. `values` has a field only if the table has its column, and
 * null for a blank cell. A field of `many` columns is a list of `{ header, value }`. A row with a `problem` is to be
 * rejected; its other values are still there, so that it can be told which record it meant.
 */
export function readTable(sheet, table, options) {
  const { kind, headers } = table.header;
  const columns = chooseColumns(table.header, table.rows).map((column) => {
    const { type = 'text', many } = kind.fields[column.field];
    return { ...column, many, read: CELL_READERS[type](column, options) };
  });
  const shapeFaultOf = shapeFaults(sheet, table);

  const rows = table.rows.map((cells, at) => {
    const values = {};
    let problem = shapeFaultOf(cells);
    for (const { field, header, index, many, read } of columns) {
      const cell = cells[index] ?? '';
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
