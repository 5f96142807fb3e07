import { RULES_VERSION } from '@drug-directory/core/derivation';
import { inTransaction } from '../database/index.js';
import { ChangeSet } from './changeSet.js';
import { deriveAgain } from './deriveAgain.js';
import { namedRecords } from './namedRecords.js';
import { saveProduct } from './productChanges.js';
import { openSubstances } from './substances.js';
import { readHead, readRecords } from './tables.js';

const NEW_AGENCY = { phone: null, city: null, formerNames: null };
const NEW_MANUFACTURER = { country: null, formerNames: null };

const hasOtherRules = ({ rulesVersion }) => rulesVersion !== null && rulesVersion !== RULES_VERSION;

async function openDraft(db, head) {
  const changes = new ChangeSet(head.version);
  const substances = openSubstances(changes, await readRecords(db, 'scientificNames'));
  const now = new Date().toISOString();
  return {
    db,
    changes,
    substances,
    read: async (table) => changes.over(table, await readRecords(db, table)),
    agencies: namedRecords(changes, 'agencies', await readRecords(db, 'agencies'), NEW_AGENCY),
    manufacturers: namedRecords(changes, 'manufacturers', await readRecords(db, 'manufacturers'), NEW_MANUFACTURER),
    saveProduct: (before, fields, { date = now, confirmsPrice, addedAt, reading } = {}) =>
      saveProduct(changes, substances, before, fields, { date, confirmsPrice, addedAt, reading }),
  };
}

/** Holding this row until the commit makes versions commit in order, so that a device's cursor never passes one. */
const lockHead = (trx) =>
  trx
    .updateTable('catalogueHead')
    .set(({ ref }) => ({ version: ref('version') }))
    .returningAll()
    .executeTakeFirstOrThrow();

/**
 * The one way to change the catalogue. `plan(draft)` reads through `draft.db` and gathers changes in the draft; they
 * are written in one transaction, and what `plan` returns is returned.
 *
 * `optimistic` plans before taking the lock, so that a long import holds up no other writer meanwhile. If someone
 * wrote in between, `plan` runs again under the lock. `dryRun` only plans.
 */
export async function changeCatalogue(db, { source, actorId, optimistic = false, dryRun = false }, plan) {
  async function prepare(reader, head) {
    const draft = await openDraft(reader, head);
    if (hasOtherRules(head)) await deriveAgain(draft);
    return { head, result: await plan(draft), changes: draft.changes };
  }

  const early = optimistic || dryRun ? await prepare(db, await readHead(db)) : null;
  if (dryRun) return early.result;

  return inTransaction(db, async (trx) => {
    const head = await lockHead(trx);
    const stillHolds = early?.head.version === head.version && early.head.identity === head.identity;
    const { changes, result } = stillHolds ? early : await prepare(trx, head);
    await changes.write(trx, { source, actorId });
    await trx.updateTable('catalogueHead').set({ version: changes.version, rulesVersion: RULES_VERSION }).execute();
    return result;
  });
}

/** After an upgrade that changed how compositions are read, brings the stored ones up to date. Any write does so too. */
export async function followRules(db) {
  if (hasOtherRules(await readHead(db))) await changeCatalogue(db, { source: 'import', optimistic: true }, () => {});
}
