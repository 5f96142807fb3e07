import { setImmediate as nextTurn } from 'node:timers/promises';
import { oncePer } from '@drug-directory/core/catalogue';
import { createSerial } from '@drug-directory/core/sync';
import { changeCatalogue } from '../catalogue/changeCatalogue.js';
import { differs } from '../catalogue/changeSet.js';
import { readRecord } from '../catalogue/tables.js';
import { notFound, Refusal } from '../http/refusals.js';

const changedMeanwhile = (current) =>
  new Refusal(
    409,
    'changed_meanwhile',
    {
      en: 'Someone changed this meanwhile. Check the newer values, then save again.',
      ar: 'عدّل شخص آخر هذه البيانات أثناء عملك. راجع القيم الأحدث ثم احفظ مجددًا.',
    },
    { current },
  );

/** The record as `user` may edit it. `kind` is `{ table, shown, authorise, save }`. */
export async function openRecord(db, kind, id, user) {
  const record = await readRecord(db, kind.table, id);
  if (!record) throw notFound();
  kind.authorise?.(record, user);
  return record;
}

/** Whether the edit is the user's own last one, sent again because its answer was lost. */
async function isRepeat(db, record, fields, user) {
  const lastEdit = db.selectFrom('auditEntries').select('actorId').where('version', '=', record.version);
  return !differs(record, fields) && (await lastEdit.executeTakeFirst())?.actorId === user.id;
}

const queueOf = oncePer(createSerial);

/**
 * Edits wait for an import here: waiting in PostgreSQL, ten of them would hold every connection and stop all readers.
 * SQLite answers without leaving the event loop's turn, so readers get one between two edits.
 */
const inTurn = (db, edit) => queueOf(db)(() => nextTurn().then(edit));

/** Saves `fields`, unless the record has passed the `version` that the user saw. */
export const editRecord = (db, kind, id, user, { version, ...fields }) =>
  inTurn(db, () =>
    changeCatalogue(db, { source: user.role, actorId: user.id }, async (draft) => {
      const record = await openRecord(draft.db, kind, id, user);
      if (version === undefined || version === record.version) return kind.save(draft, record, fields);
      if (await isRepeat(draft.db, record, fields, user)) return record;
      throw changedMeanwhile(kind.shown.parse(record));
    }),
  );
