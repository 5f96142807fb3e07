import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../http/refusals.js';

const loginTaken = () =>
  new Refusal(422, 'login_taken', {
    en: 'An account with this phone number or e-mail address exists already.',
    ar: 'يوجد حساب بهذا الرقم أو البريد الإلكتروني.',
  });

// The library's defaults are Argon2id with 19 MiB, two passes and one lane, as OWASP advises.
export async function createUser(db, { login, password, displayName, role = 'reader', agencyId = null }) {
  const passwordHash = await hash(password);
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), login, displayName, passwordHash, role, agencyId, createdAt: new Date().toISOString() })
    .onConflict((on) => on.column('login').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw loginTaken();
  return user;
}

/** Sets a password and ends the user's sign-ins. Returns the user, or undefined if there is none. */
export async function setPassword(db, userId, password) {
  const passwordHash = await hash(password);
  return db
    .updateTable('users')
    .set((column) => ({ passwordHash, tokenGeneration: column('tokenGeneration', '+', 1) }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

export async function findByCredentials(db, { login, password }) {
  const user = await db.selectFrom('users').selectAll().where('login', '=', login).executeTakeFirst();
  // An unknown login takes as long as a wrong password.
  if (!user) await hash(password);
  return user && (await verify(user.passwordHash, password)) ? user : null;
}
