import { randomUUID } from 'node:crypto';
import { dayOf } from '@drug-directory/core/days';
import { daysFromNow } from '../../testing/helpers.js';

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
const statuses = [401, 403, 403, 403, 403, 403, 200];

/** A call about a new product, or about the company in its field `idField`. */
const aboutRecord = (idField, bodyOf) => ({
  statuses,
  showsPricesTo: ['moderator'],
  async request({ addProducts }) {
    const [product] = await addProducts([
      { tradeNameEn: 'Correctol', agency: randomUUID(), manufacturer: randomUUID() },
    ]);
    return { params: { id: product[idField] }, body: bodyOf?.(product) };
  },
});

const aboutUser = (bodyOf) => ({
  statuses,
  request: async ({ userOf, product }) => ({ params: { id: (await userOf('free')).id }, body: bodyOf?.(product) }),
});

export default {
  'GET /staff/products/{id}': aboutRecord('id'),
  'PATCH /staff/products/{id}': aboutRecord('id', ({ agencyId }) => ({
    ...{ tradeNameEn: 'Correctol Forte', scientificName: 'Ibuprofen', strength: '400 mg' },
    ...{ agencyId, price: 90_000, active: true },
  })),
  'GET /staff/products/{id}/history': aboutRecord('id'),
  'GET /staff/agencies/{id}': aboutRecord('agencyId'),
  'PATCH /staff/agencies/{id}': aboutRecord('agencyId', () => ({ nameEn: randomUUID(), phone: '01 234 567' })),
  'GET /staff/manufacturers/{id}': aboutRecord('manufacturerId'),
  'PATCH /staff/manufacturers/{id}': aboutRecord('manufacturerId', () => ({ country: 'Jordan' })),
  'GET /staff/users': { statuses, request: () => ({ query: { q: 'test', role: 'reader' } }) },
  'GET /staff/users/{id}': aboutUser(),
  'PUT /staff/users/{id}/agency': aboutUser(({ agencyId }) => ({ agencyId })),
  'PUT /staff/users/{id}/password': aboutUser(() => ({ password: 'another-password' })),
  'PUT /staff/users/{id}/paid-period': aboutUser(() => ({ lastDay: dayOf(daysFromNow(30)) })),
};
