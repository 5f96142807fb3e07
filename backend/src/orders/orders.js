import { randomUUID } from 'node:crypto';
import { groupLines, totalsOf } from '@drug-directory/core/orders';
import { idUsed, orderClosed, tooManyOrders } from './refusals.js';
import { findOrder, readLines, saveLines, withOrder } from './repository.js';

export const MAX_ORDERS = 1000;

/** The order with its lines in their order, a subtotal for each agent, and the total. */
export async function describeOrder(db, order, { agencies }) {
  const groups = groupLines(await readLines(db, order), agencies, 'en');
  const lines = groups.flatMap((group) => group.lines);
  const agents = groups.map((group) => ({ agencyId: group.agencyId, subtotal: totalsOf(group.lines).total }));
  return { ...order, lines, agents, ...totalsOf(lines) };
}

/** Makes a draft with `lines` in it. A retry with the same id finds the first try's order. */
export const createOrder = (db, userId, { id = randomUUID(), title }, lines = []) =>
  db.transaction().execute(async (trx) => {
    const order = await trx
      .insertInto('orders')
      .values({ id, userId, title, status: 'draft', createdAt: new Date().toISOString() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!order) {
      const earlier = trx.selectFrom('orders').selectAll();
      return earlier.where((where) => where.and({ id, userId, title })).executeTakeFirstOrThrow(idUsed);
    }

    const { count } = await trx
      .selectFrom('orders')
      .select(({ fn }) => fn.countAll().as('count'))
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (count > MAX_ORDERS) throw tooManyOrders(MAX_ORDERS);
    await saveLines(
      trx,
      lines.map((line) => ({ ...line, id: randomUUID(), orderId: id, ordered: false })),
    );
    return order;
  });

export async function duplicateOrder(db, owned, fields) {
  const source = await findOrder(db, owned);
  return createOrder(db, owned.userId, { title: source.title, ...fields }, await readLines(db, source));
}

export const changeOrder = (db, owned, changes) =>
  withOrder(db, owned, async (trx, order) => {
    const { title, status } = { ...order, ...changes };
    if (order.status === 'closed' && status !== 'closed') throw orderClosed();
    // From here on the lines keep the agents that they have now.
    if (order.status === 'draft' && status !== 'draft') await saveLines(trx, await readLines(trx, order));
    await trx.updateTable('orders').set({ title, status }).where('id', '=', order.id).execute();
    return { ...order, title, status };
  });

export const deleteOrder = (db, owned) =>
  withOrder(db, owned, (trx, { id }) => trx.deleteFrom('orders').where('id', '=', id).execute());
