/**
 * The catalogue's tables, in the order in which they are written. `shown` is what every device gets of a record, so a
 * new column stays on the server until it is named here. `audited` tables log who changed them.
 */
export const TABLES = {
  scientificNames: {
    shown: ['nameEn', 'nameAr', 'synonyms', 'interchangeable'],
    json: ['synonyms', 'stated'],
    flags: ['interchangeable'],
  },
  agencies: { shown: ['nameEn', 'nameAr', 'phone', 'city'], json: ['formerNames'], audited: true },
  manufacturers: { shown: ['nameEn', 'nameAr', 'country'], json: ['formerNames'], audited: true },
  products: {
    shown: [
      ...['code', 'tradeNameEn', 'tradeNameAr', 'scientificNameIds', 'strength', 'form', 'route', 'unit', 'pack'],
      ...['size', 'agencyId', 'manufacturerId', 'country', 'modifiedAt', 'priceUpdatedAt', 'active', 'composition'],
    ],
    json: ['scientificNameIds', 'composition', 'asListed'],
    flags: ['active', 'unlisted'],
    audited: true,
  },
  terms: { shown: ['kind', 'nameEn', 'nameAr'] },
  clinicalLinks: { shown: ['termIds'], json: ['termIds'] },
  interactions: { shown: ['scientificA', 'scientificB', 'qualifierA', 'qualifierB', 'severity', 'description'] },
};

/** Turns a row that was just read into a record, in place. */
export function toRecord(table, row) {
  const { json = [], flags = [] } = TABLES[table];
  for (const column of json) if (row[column]) row[column] = JSON.parse(row[column]);
  for (const column of flags) if (column in row) row[column] = row[column] === 1;
  return row;
}

// These columns hold lists and objects, so text is JSON already.
const asJson = (value) => (value === null || typeof value === 'string' ? value : JSON.stringify(value));
const asFlag = (value) => (value ? 1 : 0);

/** For each column that is not stored as it is, what turns a record's value into the stored one. */
export function encodersOf(table) {
  const { json = [], flags = [] } = TABLES[table];
  return Object.fromEntries([...json.map((column) => [column, asJson]), ...flags.map((column) => [column, asFlag])]);
}

export async function readRecords(db, table) {
  const rows = await db.selectFrom(table).selectAll().orderBy('version').execute();
  return rows.map((row) => toRecord(table, row));
}

export async function readRecord(db, table, id) {
  const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  return row && toRecord(table, row);
}

export async function countRecords(db, table) {
  const { count } = await db.selectFrom(table).select(db.fn.countAll().as('count')).executeTakeFirstOrThrow();
  return count;
}

export const readHead = (db) => db.selectFrom('catalogueHead').selectAll().executeTakeFirstOrThrow();
