// Column rules for migrations. Both databases hold instants as ISO text, flags as 0 or 1, and lists as JSON text.

export const primary = (column) => column.primaryKey().notNull();

export const required = (column) => column.notNull();

/** The row belongs to a row of `table`, and goes when that one does. */
export const ownedBy = (table) => (column) => column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row names a row of `table`, and stays when that one goes. */
export const mentions = (table) => (column) => column.references(`${table}.id`).onDelete('set null');

export const withText = (names) => (table) => names.reduce((built, name) => built.addColumn(name, 'text'), table);

const indexOn = (db, table, columns) =>
  db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns);

export const createIndex = (db, table, columns) => indexOn(db, table, columns).execute();

/** An index of only the rows that have a value in the column. */
export const createSparseIndex = (db, table, column) =>
  indexOn(db, table, [column]).where(column, 'is not', null).execute();
