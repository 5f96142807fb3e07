import { insertRows } from '../database/bulk.js';

const DERIVED = new Set([
  'version',
  'modifiedAt',
  'leafletVersion',
  'unlisted',
  'asListed',
  'formerNames',
  'scientificNameIds',
  'composition',
]);

/** `{ field: [before, after] }`. A changed price always comes with its dates, since earlier prices are read from here. */
function auditedChanges(before, after) {
  const isLogged = (field) =>
    before[field] !== after[field] || (field === 'priceUpdatedAt' && before.price !== after.price);
  const fields = Object.keys(after).filter((field) => !DERIVED.has(field) && isLogged(field));
  return Object.fromEntries(fields.map((field) => [field, [before[field], after[field]]]));
}

/** Each of `changed` is `{ before, after }`, and `stamp` is `{ source, actorId, createdAt }`. */
export function logChanged(trx, changed, stamp) {
  const entries = [];
  for (const { before, after } of changed) {
    const changes = JSON.stringify(auditedChanges(before, after));
    if (changes === '{}' && before.modifiedAt === after.modifiedAt) continue;
    entries.push({ version: after.version, recordId: after.id, changes, ...stamp });
  }
  return insertRows(trx, 'auditEntries', entries);
}

/**
 * Logs the records that were added from version `first` on, which are those whose version is still their id.
 * The database copies them in half the time that it takes to be sent them again.
 */
export function logAdded(trx, table, first, stamp) {
  const added = trx
    .selectFrom(table)
    .select(({ val }) => ['version', 'id', ...Object.entries(stamp).map(([column, value]) => val(value).as(column))])
    .where('version', '>=', first)
    .where('id', '=', ({ cast }) => cast('version', 'text'));
  return trx
    .insertInto('auditEntries')
    .columns(['version', 'recordId', ...Object.keys(stamp)])
    .expression(added)
    .execute();
}
