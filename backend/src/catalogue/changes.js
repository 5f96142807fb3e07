import { STREAMS } from '@drug-directory/core/catalogue';
import { inSnapshot } from '../database/index.js';
import { readHead, TABLES, toRecord } from './tables.js';

// A price carries its product's version, so that a device never shows it beside another version's pack or date.
const PAID_SOURCES = {
  prices: { from: 'products', versionColumn: 'version', columns: ['price'] },
  leaflets: { from: 'products', versionColumn: 'leafletVersion', columns: ['leafletText'] },
};

const sourceOf = (table) =>
  PAID_SOURCES[table] ?? { from: table, versionColumn: 'version', columns: TABLES[table].shown };

function changedSince(db, table, since) {
  const { from, versionColumn } = sourceOf(table);
  return db.selectFrom(from).where(versionColumn, '>', since);
}

async function readTable(db, table, since, limit) {
  const { from, versionColumn, columns } = sourceOf(table);
  const rows = await changedSince(db, table, since)
    .select(['id', `${versionColumn} as version`, ...columns])
    .orderBy(versionColumn)
    .limit(limit)
    .execute();
  return rows.map((row) => ({ table, version: row.version, record: toRecord(from, row) }));
}

const readTombstones = (db, tables, since, limit) =>
  db
    .selectFrom('tombstones')
    .select(['recordTable as table', 'version', 'recordId'])
    .where('version', '>', since)
    .where('recordTable', 'in', tables)
    .orderBy('version')
    .limit(limit)
    .execute();

/** How many records a stream still holds after `since`. */
export async function countChanges(db, stream, since) {
  let total = 0;
  for (const table of STREAMS[stream].tables) {
    const query = changedSince(db, table, since).select(({ fn }) => fn.countAll().as('count'));
    total += (await query.executeTakeFirstOrThrow()).count;
  }
  return total;
}

/** Up to `limit` of a stream's changes after `since`, oldest first, with the version to go on from. */
export function readChanges(db, stream, since, limit) {
  const { tables } = STREAMS[stream];
  return inSnapshot(db, async (snapshot) => {
    const head = await readHead(snapshot);
    let changes = await readTombstones(snapshot, tables, since, limit + 1);
    for (const table of tables) changes = changes.concat(await readTable(snapshot, table, since, limit + 1));
    changes.sort((a, b) => a.version - b.version);

    const more = changes.length > limit;
    const version = more ? changes[limit - 1].version : head.version;
    const page = { identity: head.identity, version, more, records: {}, removed: {} };
    for (const { table, record, recordId } of changes.slice(0, limit)) {
      if (record) (page.records[table] ??= []).push(record);
      else (page.removed[table] ??= []).push(recordId);
    }
    return page;
  });
}
