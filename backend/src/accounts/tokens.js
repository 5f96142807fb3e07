import { isPaid } from '@drug-directory/core/accounts';
import jwt from '@fastify/jwt';
import { z } from 'zod';
import { signInRequired } from '../http/refusals.js';

export const tokenResponse = { 200: z.object({ token: z.string() }) };

export async function registerTokens(app) {
  const stored = await app.db.selectFrom('secrets').select('value').where('name', '=', 'jwt').executeTakeFirstOrThrow();
  await app.register(jwt, {
    secret: app.config.JWT_SECRET ?? stored.value,
    sign: { algorithm: 'HS256', expiresIn: '90d' },
    verify: { algorithms: ['HS256'] },
  });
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

/** The user as they are now. Raising a user's `tokenGeneration` ends all of their sign-ins. */
export async function authenticate(app, authorization) {
  const { sub, generation } = claimsOf(app, authorization);
  const user = await app.db.selectFrom('users').selectAll().where('id', '=', sub).executeTakeFirst();
  if (!user || user.tokenGeneration !== generation) throw signInRequired();
  return { ...user, paid: isPaid(user.paidUntil) };
}
