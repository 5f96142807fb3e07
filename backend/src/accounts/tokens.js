import { isPaid } from '@drug-directory/core/accounts';
import jwt from '@fastify/jwt';
import { z } from 'zod';
import { prepared } from '../database/prepared.js';
import { signInRequired } from '../http/refusals.js';

export const tokenResponse = { 200: z.object({ token: z.string() }) };

export async function registerTokens(app) {
  const stored = await app.db.selectFrom('secrets').select('value').where('name', '=', 'jwt').executeTakeFirstOrThrow();
  await app.register(jwt, {
    secret: app.config.JWT_SECRET ?? stored.value,
    sign: { algorithm: 'HS256', expiresIn: '90d' },
    verify: { algorithms: ['HS256'], cache: true },
  });
  app.decorate('authenticate', createAuthenticator(app));
}

/** The claims beside `sub` and `generation` are for display: the server reads them from the database at each call. */
export const issueToken = (app, user) =>
  app.jwt.sign({
    sub: user.id,
    generation: user.tokenGeneration,
    displayName: user.displayName,
    role: user.role,
    agencyId: user.agencyId,
    entitlement: isPaid(user.paidUntil) ? 'paid' : 'free',
    entitlementExpires: user.paidUntil,
  });

function claimsOf(app, authorization) {
  try {
    return app.jwt.verify(authorization.replace(/^Bearer /i, ''));
  } catch {
    throw signInRequired();
  }
}

/** Makes the function from a token to its user as they are now. Raising `tokenGeneration` ends a user's sign-ins. */
function createAuthenticator(app) {
  const usersWithId = prepared(app.db, (db) => db.selectFrom('users').selectAll().where('id', '=', 'placeholder'));
  return async (authorization) => {
    const { sub, generation } = claimsOf(app, authorization);
    const [user] = await usersWithId(sub);
    if (!user || user.tokenGeneration !== generation) throw signInRequired();
    user.paid = isPaid(user.paidUntil);
    return user;
  };
}
