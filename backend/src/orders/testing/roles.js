import { randomUUID } from 'node:crypto';
import { addLine } from '../lines.js';
import { createOrder } from '../orders.js';

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
const READS = [401, 200, 200, 200, 200, 200, 200];
const WRITES = [401, 403, 200, 403, 403, 403, 403];
const DELETES = [401, 403, 204, 403, 403, 403, 403];

/** A call on an order of the caller's own, which holds one priced line. */
const onOwnOrder = (statuses, bodyOf) => ({
  statuses,
  async request({ db, owner, product }) {
    const { id } = await createOrder(db, owner.id, { title: 'Weekly' });
    const line = await addLine(db, { id, userId: owner.id }, { productId: product.id, qty: 1 });
    return { params: { id, lineId: line.id }, body: bodyOf?.(product) };
  },
});

const newOrder = () => ({ id: randomUUID(), title: 'Monthly' });
const newLine = (product) => ({ requestId: randomUUID(), productId: product.id, qty: 2, priority: 'low' });
const lineChange = () => ({ qty: 3, priority: 'urgent', position: 0, ordered: true });

export default {
  'GET /orders': onOwnOrder(READS),
  'POST /orders': onOwnOrder(WRITES, newOrder),
  'GET /orders/{id}': onOwnOrder(READS),
  'PATCH /orders/{id}': onOwnOrder(WRITES, () => ({ title: 'Monthly', status: 'sent' })),
  'DELETE /orders/{id}': onOwnOrder(DELETES),
  'POST /orders/{id}/duplicate': onOwnOrder(WRITES, newOrder),
  'GET /orders/{id}/lines': onOwnOrder(READS),
  'POST /orders/{id}/lines': onOwnOrder(WRITES, newLine),
  'GET /orders/{id}/lines/{lineId}': onOwnOrder(READS),
  'PATCH /orders/{id}/lines/{lineId}': onOwnOrder(WRITES, lineChange),
  'DELETE /orders/{id}/lines/{lineId}': onOwnOrder(DELETES),
};
