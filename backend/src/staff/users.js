import { normalisePhone } from '@drug-directory/core/accounts';
import { latinDigits } from '@drug-directory/core/text';
import { sql } from '../database/kysely.js';
import { readPage } from '../http/paging.js';
import { notFound, Refusal } from '../http/refusals.js';
import { requireCompany } from './corrections.js';

const isModerator = () =>
  new Refusal(422, 'is_moderator', {
    en: "A moderator cannot be an agency's official.",
    ar: 'لا يمكن أن يكون المشرف مسؤول وكالة.',
  });

const holds = (column, text) =>
  sql`lower(${sql.ref(column)}) like lower(${`%${text.replace(/[!%_]/g, '!$&')}%`}) escape '!'`;

/** `q` is part of a name or a login, or a phone number in any of its spellings. */
export function listUsers(db, { q, role, ...page }) {
  let users = db.selectFrom('users').selectAll();
  if (role) users = users.where('role', '=', role);
  if (q)
    users = users.where(({ or }) => or([holds('displayName', q), holds('login', normalisePhone(q) ?? latinDigits(q))]));
  return readPage(users, page, { table: 'users' });
}

export const readUser = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Makes the user an official of the agency, or a reader again when `agencyId` is null. */
export async function setAgency(db, user, agencyId) {
  if (user.role === 'moderator') throw isModerator();
  await requireCompany(db, 'agencies', agencyId);
  await db
    .updateTable('users')
    .set({ role: agencyId === null ? 'reader' : 'official', agencyId })
    .where('id', '=', user.id)
    .execute();
}
