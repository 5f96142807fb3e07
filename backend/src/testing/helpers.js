import { randomUUID } from 'node:crypto';
import { issueToken } from '../accounts/tokens.js';
import { createUser } from '../accounts/users.js';
import { setGrantedPeriod } from '../billing/entitlement.js';
import { changeCatalogue } from '../catalogue/changeCatalogue.js';
import { readRecord } from '../catalogue/tables.js';

export const TEST_PASSWORD = 'test-password';

export const daysFromNow = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

/** What a test does to a running app: call it, and put users and products into it. */
export function helpersFor(app) {
  const { db } = app;

  /** Resolves to `{ status, body, headers }`. `as` is a user from `addUser`. */
  async function call(method, url, { as, body, headers } = {}) {
    const authorization = as && { authorization: `Bearer ${as.token}` };
    const response = await app.inject({ method, url: `/api${url}`, body, headers: { ...authorization, ...headers } });
    const isJson = response.headers['content-type']?.includes('json') && !response.headers['content-encoding'];
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  async function addUser({ paidUntil, ...fields } = {}) {
    const defaults = { login: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName: 'Test user' };
    const user = await createUser(db, { ...defaults, ...fields });
    if (paidUntil) await setGrantedPeriod(db, user.id, paidUntil);
    return { ...user, token: issueToken(app, { ...user, paidUntil: paidUntil ?? null }) };
  }

  /** Each product is its written fields, with `agency` and `manufacturer` as names and `date` for its stamps. */
  const addProducts = (products) =>
    changeCatalogue(db, { source: 'import' }, (draft) =>
      products.map(({ agency, manufacturer, date, ...fields }) => {
        const agencyId = agency ? draft.agencies.named({ nameEn: agency }).id : null;
        const manufacturerId = manufacturer ? draft.manufacturers.named({ nameEn: manufacturer }).id : null;
        return draft.saveProduct(null, { ...fields, agencyId, manufacturerId }, date && { date });
      }),
    );

  const editProduct = (id, fields, options) =>
    changeCatalogue(db, { source: 'moderator' }, async (draft) =>
      draft.saveProduct(await readRecord(draft.db, 'products', id), fields, options),
    );

  return { app, db, call, addUser, addProducts, editProduct };
}
