import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD as password } from '../../testing/helpers.js';

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'POST /auth/sign-up': {
    statuses: [200, 200, 200, 200, 200, 200, 200],
    request: () => ({ body: { login: `${randomUUID()}@example.com`, password, displayName: 'New reader' } }),
  },
  'POST /auth/sign-in': {
    statuses: [200, 200, 200, 200, 200, 200, 200],
    request: ({ owner }) => ({ body: { login: owner.login, password } }),
  },
  'POST /auth/renew': { statuses: [401, 200, 200, 200, 200, 200, 200] },
};
