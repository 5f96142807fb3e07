import { passwordSchema, ROLES } from '@drug-directory/core/accounts';
import { endOfDay } from '@drug-directory/core/dates';
import { lastPaidDaySchema } from '@drug-directory/core/edits';
import { z } from 'zod';
import { setPassword } from '../accounts/users.js';
import { setGrantedPeriod } from '../billing/entitlement.js';
import { pageOf, pageQuery } from '../http/paging.js';
import { idParams } from '../http/schemas.js';
import { addCorrectionRoutes } from './corrections.js';
import { addHistoryRoute } from './history.js';
import { listUsers, readUser, setAgency } from './users.js';

const config = { access: 'moderator' };

const userSchema = z.object({
  id: z.string(),
  login: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  agencyId: z.string().nullable(),
  paidUntil: z.string().nullable(),
  createdAt: z.string(),
});

const aboutUser = (summary, schema) => ({
  config,
  schema: { summary, params: idParams, response: { 200: userSchema }, ...schema },
});

const USER_CHANGES = {
  agency: {
    summary: "Verify a user as an agency's official, or revoke that with null",
    fields: { agencyId: z.string().max(64).nullable() },
    apply: (db, user, { agencyId }) => setAgency(db, user, agencyId),
  },
  password: {
    summary: "Reset a user's password, which signs them out everywhere",
    fields: { password: passwordSchema },
    apply: (db, user, { password }) => setPassword(db, user.id, password),
  },
  'paid-period': {
    summary: 'Grant a paid period through a day, or end the granted one with null',
    fields: { lastDay: lastPaidDaySchema.nullable() },
    apply: (db, user, { lastDay }) => setGrantedPeriod(db, user.id, lastDay && endOfDay(lastDay)),
  },
};

export default async function staffRoutes(app) {
  const { db } = app;
  addCorrectionRoutes(app);
  addHistoryRoute(app);

  const querystring = pageQuery.extend({ q: z.string().trim().max(100).optional(), role: z.enum(ROLES).optional() });
  app.get(
    '/staff/users',
    { config, schema: { summary: 'Find users, newest first', querystring, response: { 200: pageOf(userSchema) } } },
    ({ query }) => listUsers(db, query),
  );

  app.get('/staff/users/:id', aboutUser('A user'), ({ params }) => readUser(db, params.id));

  for (const [part, { summary, fields, apply }] of Object.entries(USER_CHANGES)) {
    const options = aboutUser(summary, { body: z.strictObject(fields) });
    app.put(`/staff/users/:id/${part}`, options, async ({ params, body, user: moderator, log }) => {
      await apply(db, await readUser(db, params.id), body);
      const user = await readUser(db, params.id);
      const { id: userId, agencyId, paidUntil } = user;
      log.info({ change: part, moderatorId: moderator.id, userId, agencyId, paidUntil }, 'A moderator changed a user.');
      return user;
    });
  }
}
