import { randomUUID } from 'node:crypto';

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'POST /purchases/verify': {
    statuses: [401, 200, 200, 200, 200, 200, 200],
    request: () => ({ body: { store: 'local', receipt: `paid_monthly:${randomUUID()}` } }),
  },
  'POST /purchases/apple-notifications': {
    statuses: [422, 422, 422, 422, 422, 422, 422],
    request: () => ({ body: { signedPayload: 'not signed' } }),
  },
};
