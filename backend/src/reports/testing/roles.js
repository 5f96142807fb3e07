import { randomUUID } from 'node:crypto';
import { addReport } from '../reports.js';

const reportAbout = ({ id }) => ({
  id: randomUUID(),
  targetType: 'product',
  targetId: id,
  field: 'pack',
  comment: 'The pack holds 30 now.',
});

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'POST /error-reports': {
    statuses: [201, 201, 201, 201, 201, 201, 201],
    request: ({ product }) => ({ body: reportAbout(product) }),
  },
  'GET /staff/error-reports': {
    statuses: [401, 403, 403, 403, 403, 403, 200],
    request: () => ({ query: { status: 'open' } }),
  },
  'PATCH /staff/error-reports/{id}': {
    statuses: [401, 403, 403, 403, 403, 403, 200],
    request: async ({ db, product }) => ({
      params: await addReport(db, reportAbout(product)),
      body: { status: 'fixed' },
    }),
  },
};
