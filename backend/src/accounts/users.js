import { randomUUID } from 'node:crypto';
import { Refusal } from '../http/refusals.js';
import { forgetAttempts, takeAttempt, tooManyAttempts } from './attempts.js';
import { hashPassword, matchesHash } from './passwords.js';

const MOST_PASSWORD_ATTEMPTS = 10;

const attemptsOn = (login) => `password ${login}`;

const loginTaken = () =>
  new Refusal(422, 'login_taken', {
    en: 'An account with this phone number or e-mail address exists already.',
    ar: 'يوجد حساب بهذا الرقم أو البريد الإلكتروني.',
  });

export async function createUser(db, { login, password, displayName, role = 'reader', agencyId = null }) {
  const passwordHash = await hashPassword(password);
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), login, displayName, passwordHash, role, agencyId, createdAt: new Date().toISOString() })
    .onConflict((on) => on.column('login').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw loginTaken();
  return user;
}

/** Sets a password, ends the user's sign-ins and lifts their throttle. Returns the user, or undefined if there is none. */
export async function setPassword(db, userId, password) {
  const passwordHash = await hashPassword(password);
  const user = await db
    .updateTable('users')
    .set((column) => ({ passwordHash, tokenGeneration: column('tokenGeneration', '+', 1) }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (user) await forgetAttempts(db, attemptsOn(user.login));
  return user;
}

/** The user, or null. An unknown login is throttled like a known one, and takes as long as a wrong password. */
export async function findByCredentials(db, { login, password }) {
  if (!(await takeAttempt(db, attemptsOn(login), MOST_PASSWORD_ATTEMPTS))) throw tooManyAttempts();
  const user = await db.selectFrom('users').selectAll().where('login', '=', login).executeTakeFirst();
  if (!user) await hashPassword(password);
  if (!user || !(await matchesHash(user.passwordHash, password))) return null;
  await forgetAttempts(db, attemptsOn(login));
  return user;
}

export const renameUser = (db, userId, displayName) =>
  db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();

/** The user's posts, photos and orders go too, through their tables' foreign keys. */
export const deleteUser = (db, userId) => db.deleteFrom('users').where('id', '=', userId).execute();
