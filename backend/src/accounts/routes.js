import { signInSchema, signUpSchema } from '@drug-directory/core/accounts';
import { z } from 'zod';
import { Refusal } from '../http/refusals.js';
import { issueToken } from './tokens.js';
import { createUser, findByCredentials } from './users.js';

const response = { 200: z.object({ token: z.string() }) };

const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', {
    en: 'The login or the password is wrong.',
    ar: 'بيانات الدخول أو كلمة المرور غير صحيحة.',
  });

export default async function accountRoutes(app) {
  app.post(
    '/auth/sign-up',
    { config: { access: 'anyone' }, schema: { summary: 'Make an account', body: signUpSchema, response } },
    async ({ body }) => ({ token: issueToken(app, await createUser(app.db, body)) }),
  );

  app.post(
    '/auth/sign-in',
    { config: { access: 'anyone' }, schema: { summary: 'Sign in', body: signInSchema, response } },
    async ({ body }) => {
      const user = await findByCredentials(app.db, body);
      if (!user) throw wrongCredentials();
      return { token: issueToken(app, user) };
    },
  );

  app.post(
    '/auth/renew',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'A new token, with the present role and entitlement', response },
    },
    async ({ user }) => ({ token: issueToken(app, user) }),
  );
}
