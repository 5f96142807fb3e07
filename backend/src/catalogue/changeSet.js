import { isDeepStrictEqual } from 'node:util';
import { insertRows } from '../database/bulk.js';
import { logAdded, logChanged } from './audit.js';
import { encodersOf, TABLES } from './tables.js';

export const same = (a, b) => a === b || (typeof a === 'object' && isDeepStrictEqual(a, b));

/** Whether `fields` would change the record. */
export const differs = (record, fields) => Object.keys(fields).some((field) => !same(record[field], fields[field]));

/** Changes to the catalogue, gathered in memory. Each changed record takes the next version. */
export class ChangeSet {
  // By table, then by id as a number, which a Map finds faster than text.
  #changes = Object.fromEntries(Object.keys(TABLES).map((table) => [table, new Map()]));
  #tombstones = [];

  constructor(version) {
    this.version = version;
  }

  /** Returns the record as it will be. A new one (`before` is null) gives every column. */
  save(table, before, fields) {
    if (!before) return this.add(table, { id: null, version: null, ...fields });
    const pending = this.#changes[table].get(Number(before.id));
    if (pending) return Object.assign(pending.after, fields, { version: pending.after.version });
    if (!differs(before, fields)) return before;
    const after = { ...before, ...fields, version: ++this.version };
    this.#changes[table].set(Number(after.id), { before, after });
    return after;
  }

  /** Makes `record` itself a new record, which spares a large import a copy of each. Its first version is its id. */
  add(table, record) {
    record.version = ++this.version;
    record.id ??= String(record.version);
    this.#changes[table].set(Number(record.id), { before: null, after: record });
    return record;
  }

  remove(table, id) {
    this.#changes[table].delete(Number(id));
    this.#tombstones.push({ version: ++this.version, recordTable: table, recordId: id });
  }

  /** A table's `stored` records as they will be. */
  over(table, stored) {
    const removed = new Set(this.#tombstones.filter((each) => each.recordTable === table).map((each) => each.recordId));
    const changes = this.#changes[table];
    const untouched = stored.filter(({ id }) => !removed.has(id) && !changes.has(Number(id)));
    return untouched.concat([...changes.values()].map(({ after }) => after));
  }

  async write(trx, { source, actorId = null }) {
    for (const { recordTable, recordId } of this.#tombstones) {
      await trx.deleteFrom(recordTable).where('id', '=', recordId).execute();
    }
    await insertRows(trx, 'tombstones', this.#tombstones);

    const stamp = { source, actorId, createdAt: new Date().toISOString() };
    for (const [table, changes] of Object.entries(this.#changes)) {
      const [added, changed] = [[], []];
      for (const change of changes.values()) {
        if (change.before) changed.push(change);
        else added.push(change.after);
      }
      const encoders = encodersOf(table);
      await insertRows(trx, table, added, { encoders });
      await insertRows(
        trx,
        table,
        changed.map(({ after }) => after),
        { encoders, replaceBy: 'id' },
      );
      if (!TABLES[table].audited) continue;
      if (added.length > 0) await logAdded(trx, table, added[0].version, stamp);
      await logChanged(trx, changed, stamp);
    }
  }
}
