import {
  accountDeletionSchema,
  passwordChangeSchema,
  renameSchema,
  signInSchema,
  signUpSchema,
} from '@drug-directory/core/accounts';
import { z } from 'zod';
import { storesOf } from '../billing/entitlement.js';
import { Refusal, signInRequired } from '../http/refusals.js';
import { NO_CONTENT } from '../http/schemas.js';
import { refuseWhenFlooded } from './passwords.js';
import { issueToken, tokenResponse } from './tokens.js';
import { createUser, deleteUser, findByCredentials, renameUser, setPassword } from './users.js';

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', {
    en: 'The login or the password is wrong.',
    ar: 'بيانات الدخول أو كلمة المرور غير صحيحة.',
  });

// A 401 would sign the user out for a slip of the finger.
const wrongPassword = () =>
  new Refusal(422, 'wrong_password', { en: 'The current password is wrong.', ar: 'كلمة المرور الحالية غير صحيحة.' });

const route = (access, summary, schema) => ({
  config: { access },
  schema: { summary, response: tokenResponse, ...schema },
});

const passwordRoute = (...options) => ({ ...route(...options), preHandler: async () => refuseWhenFlooded() });

export default async function accountRoutes(app) {
  const { db } = app;
  const signedIn = (user) => ({ token: issueToken(app, user) });

  async function confirmPassword({ user, body }) {
    if (!(await findByCredentials(db, { login: user.login, password: body.currentPassword }))) throw wrongPassword();
  }

  app.post('/auth/sign-up', passwordRoute('anyone', 'Make an account', { body: signUpSchema }), async ({ body }) =>
    signedIn(await createUser(db, body)),
  );

  app.post('/auth/sign-in', passwordRoute('anyone', 'Sign in', { body: signInSchema }), async ({ body }) => {
    const user = await findByCredentials(db, body);
    if (!user) throw wrongCredentials();
    return signedIn(user);
  });

  app.post('/auth/renew', route('signedIn', 'A new token, with the present role and entitlement'), async ({ user }) =>
    signedIn(user),
  );

  app.get(
    '/account',
    route('signedIn', 'Your login, and the stores that you have bought from', {
      response: { 200: z.object({ login: z.string(), stores: z.array(z.string()) }) },
    }),
    async ({ user }) => ({ login: user.login, stores: await storesOf(db, user.id) }),
  );

  app.patch('/account', route('signedIn', 'Change your name', { body: renameSchema }), async ({ user, body }) => {
    await renameUser(db, user.id, body.displayName);
    return signedIn({ ...user, ...body });
  });

  app.post(
    '/account/password',
    passwordRoute('signedIn', 'Change your password, and end your other sign-ins', { body: passwordChangeSchema }),
    async (request) => {
      await confirmPassword(request);
      const user = await setPassword(db, request.user.id, request.body.password);
      if (!user) throw signInRequired();
      return signedIn(user);
    },
  );

  app.post(
    '/account/deletion',
    passwordRoute('signedIn', 'Delete your account with its posts, photos and orders', {
      body: accountDeletionSchema,
      response: NO_CONTENT,
    }),
    async (request, reply) => {
      await confirmPassword(request);
      await deleteUser(db, request.user.id);
      return reply.code(204).send();
    },
  );
}
