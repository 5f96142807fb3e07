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
  'GET /account': { statuses: [401, 200, 200, 200, 200, 200, 200] },
  'PATCH /account': {
    statuses: [401, 200, 200, 200, 200, 200, 200],
    request: () => ({ body: { displayName: 'New name' } }),
  },
  'POST /account/password': {
    statuses: [401, 200, 200, 200, 200, 200, 200],
    request: () => ({ body: { currentPassword: password, password: 'another password' } }),
  },
  'POST /account/deletion': {
    statuses: [401, 204, 204, 204, 204, 204, 204],
    request: () => ({ body: { currentPassword: password } }),
  },
};
