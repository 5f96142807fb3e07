import { insertRows } from '../database/bulk.js';
import { sql } from '../database/kysely.js';

const ROWS_PER_READ = 2000;
const ROWS_WITH_PHOTOS_PER_READ = 50;

/** The tables of a backup with their primary keys, in the order of their making, which puts parents first. */
export async function listTables(backup) {
  const { rows } = await sql`
    select name,
      (select json_group_array(name) from pragma_table_info(master.name) where pk > 0) as key,
      exists (select 1 from pragma_table_info(master.name) where type = 'BLOB') as "holdsPhotos"
    from sqlite_master as master
    where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'
    order by rowid`.execute(backup);
  return rows.map(({ name, key, holdsPhotos }) => ({
    name,
    key: JSON.parse(key),
    batch: holdsPhotos ? ROWS_WITH_PHOTOS_PER_READ : ROWS_PER_READ,
  }));
}

function readAfter(db, { name, key, batch }, last) {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  return db
    .selectFrom(name)
    .selectAll()
    .$if(Boolean(last), (query) => query.where(sql`(${columns}) > (${sql.join(key.map((column) => last[column]))})`))
    .orderBy(columns)
    .limit(batch)
    .execute();
}

/** Makes `target`'s tables equal to `source`'s, a batch at a time, so that memory does not grow with the data. */
export async function copyTables(tables, source, target) {
  for (const { name } of tables.toReversed()) await target.deleteFrom(name).execute();
  for (const table of tables) {
    let rows = await readAfter(source, table);
    while (rows.length > 0) {
      await insertRows(target, table.name, rows);
      rows = await readAfter(source, table, rows.at(-1));
    }
  }
}
