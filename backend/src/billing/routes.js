import { isPaid } from '@drug-directory/core/accounts';
import { receiptSchema } from '@drug-directory/core/billing';
import { z } from 'zod';
import { takeAttempt, tooManyAttempts } from '../accounts/attempts.js';
import { issueToken, tokenResponse } from '../accounts/tokens.js';
import { NO_CONTENT } from '../http/schemas.js';
import { inactivePurchase, otherAccountsPurchase, storeNotAccepted } from './refusals.js';
import { openStores } from './stores/index.js';

// Each receipt can cost a call from a quota that all users share.
const MOST_RECEIPTS = 60;

export default async function billingRoutes(app) {
  const stores = await openStores(app);

  app.post(
    '/purchases/verify',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Check a store's receipt, and get a paid token",
        body: receiptSchema,
        response: tokenResponse,
      },
    },
    async ({ user, body: { store, receipt }, headers }) => {
      if (!stores[store]) throw storeNotAccepted();
      if (!(await takeAttempt(app.db, `receipts ${user.id}`, MOST_RECEIPTS))) throw tooManyAttempts();
      const purchase = await stores[store].claim(receipt, user.id);
      if (purchase.userId !== user.id) throw otherAccountsPurchase();
      if (!isPaid(purchase.endsAt)) throw inactivePurchase();
      return { token: issueToken(app, await app.authenticate(headers.authorization)) };
    },
  );

  app.post(
    '/purchases/apple-notifications',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Where the App Store sends its notifications, version 2',
        body: z.object({ signedPayload: z.string().max(60_000) }),
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      if (!stores.apple) throw storeNotAccepted();
      await stores.apple.hear(body.signedPayload);
      return reply.code(204).send();
    },
  );
}
