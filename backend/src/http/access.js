import { forbidden, paidOnly, signInRequired } from './refusals.js';

const hasRole = (role) => (user) => (user.role === role ? null : forbidden());

/** What a route's `config.access` may say, other than `anyone`: each gives the refusal for a user, or null. */
const RULES = {
  signedIn: () => null,
  paid: (user) => (user.paid ? null : paidOnly()),
  official: (user) => (user.agencyId ? hasRole('official')(user) : forbidden()),
  moderator: hasRole('moderator'),
};

/** Officials and moderators work on prices, so their own routes show them. */
const STAFF_ACCESS = new Set(['official', 'moderator']);
const PAID_FIELDS = new Set(['price', 'leafletText', 'priceHistory', 'subtotal', 'total']);

function holdsPaidFields(value) {
  if (!value || typeof value !== 'object') return false;
  for (const key in value) if (PAID_FIELDS.has(key) || holdsPaidFields(value[key])) return true;
  return false;
}

const withoutPaidFields = (payload) =>
  JSON.parse(JSON.stringify(payload, (key, value) => (PAID_FIELDS.has(key) ? undefined : value)));

export const seesPaidData = (request) => request.user?.paid || STAFF_ACCESS.has(request.routeOptions.config.access);

/** What the caller may be sent of an answer. Every answer passes through here before it becomes JSON. */
export const visibleTo = (request, payload) =>
  seesPaidData(request) || !holdsPaidFields(payload) ? payload : withoutPaidFields(payload);

/** The one place that decides who may call a route and who is sent paid data. */
export function guardRoutes(api) {
  api.addHook('onRoute', ({ method, url, config }) => {
    if (config?.access !== 'anyone' && !RULES[config?.access]) throw new Error(`${method} ${url} states no access.`);
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    const { authorization } = request.headers;
    reply.header('cache-control', authorization ? 'private, no-store' : 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    if (authorization) request.user = await api.authenticate(authorization);
    if (access === 'anyone') return;
    const refusal = request.user ? RULES[access](request.user) : signInRequired();
    if (refusal) throw refusal;
  });

  api.addHook('preSerialization', (request, reply, payload, done) => {
    // A refusal may name `price` as the field at fault, and carries no record outside the staff's routes.
    done(null, reply.statusCode >= 400 ? payload : visibleTo(request, payload));
  });
}
