import { randomUUID } from 'node:crypto';
import { issueToken } from '../accounts/tokens.js';
import { setGrantedPeriod } from '../billing/entitlement.js';
import { importFromDomains } from '../modules.js';
import { daysFromNow } from './helpers.js';
import { startTestApp } from './testApp.js';

/** The columns of a row's `statuses`. */
export const KINDS = ['signedOut', 'free', 'paid', 'expired', 'otherOfficial', 'official', 'moderator'];

const PRICED = { scientificName: 'Paracetamol', form: 'Tablet', price: 5_000_000_123, leafletText: 'Paid leaflet' };

/** Finds the scene's price or leaflet, or a field for either, in an answer's text. */
export const PAID_DATA =
  /5000000123|50,?000,?001|Paid leaflet|"(price|leafletText|priceHistory|subtotal|total)":(?!\{)/;

/**
 * Each domain's `testing/roles.js` exports its rows by route: `{ 'GET /products/{id}': { statuses, request } }`.
 * `request(scene)` prepares what one valid call needs, and returns its `{ params, query, body, headers }`.
 */
export async function readRoleTable() {
  const files = await importFromDomains('testing/roles.js');
  return Object.assign({}, ...files.map((file) => file.default));
}

/** The demo's server, with what the rows need to prepare their calls. `routes` maps each to its OpenAPI operation. */
export async function startStage(t, place) {
  const server = await startTestApp(t, { demo: true, RATE_LIMIT_PER_MINUTE: 1e9 }, place);
  const [product, otherProduct] = await server.addProducts([
    { ...PRICED, tradeNameEn: 'Sabamol', agency: 'Saba Trading', manufacturer: 'Aden Labs' },
    { ...PRICED, tradeNameEn: 'Tihamol', agency: 'Tihama Medical' },
  ]);
  const fieldsByKind = {
    paid: { paidUntil: daysFromNow(30) },
    expired: { paidUntil: daysFromNow(-1) },
    otherOfficial: { role: 'official', agencyId: otherProduct.agencyId },
    official: { role: 'official', agencyId: product.agencyId },
    moderator: { role: 'moderator' },
  };

  // Copies of one account, since hashing a password for each would take most of the test's time.
  const { token, ...account } = await server.addUser();
  async function userOf(kind) {
    if (kind === 'signedOut') return undefined;
    const user = { ...account, id: randomUUID(), login: `${randomUUID()}@example.com`, ...fieldsByKind[kind] };
    await server.db.insertInto('users').values(user).execute();
    if (user.paidUntil) await setGrantedPeriod(server.db, user.id, user.paidUntil);
    return { ...user, token: issueToken(server.app, user) };
  }

  /** A row's valid call by a new user. `owner` is that user, or for a signed-out call some paid user. */
  async function prepare(row, kind) {
    const user = await userOf(kind);
    const owner = user ?? (await userOf('paid'));
    return { as: user, ...(await row.request?.({ ...server, product, otherProduct, kind, owner, userOf })) };
  }

  function send(route, { params, query, ...options }) {
    const [method, path] = route.split(' ');
    const url = path.replace(/\{(\w+)\}/g, (_, name) => params[name]);
    return server.call(method, query ? `${url}?${new URLSearchParams(query)}` : url, options);
  }

  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const routeOf = (method, path) => `${method.toUpperCase()} ${path.replace(/^\/api/, '')}`;
  const routes = new Map(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [routeOf(method, path), operation]),
    ),
  );
  return { server, routes, prepare, send };
}
