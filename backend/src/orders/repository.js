import { isStale } from '@drug-directory/core/dates';
import { insertRows } from '../database/bulk.js';
import { notFound } from '../http/refusals.js';

const LINE_COLUMNS = ['id', 'orderId', 'productId', 'agencyId', 'qty', 'priority', 'position', 'ordered'];

// Each query for an order names its owner, so that another user's order is no different from a missing one.
export const findOrder = (db, owned) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where((where) => where.and(owned))
    .executeTakeFirstOrThrow(notFound);

/** Runs `work(trx, order)` while holding the order's row, so that changes to one order take turns. */
export const withOrder = (db, owned, work) =>
  db.transaction().execute(async (trx) => {
    const order = await trx
      .updateTable('orders')
      .set(({ ref }) => ({ status: ref('status') }))
      .where((where) => where.and(owned))
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    return work(trx, order);
  });

export const listOrders = (db, userId) =>
  db
    .selectFrom('orders')
    .selectAll()
    .select(({ selectFrom, fn }) =>
      selectFrom('orderLines').select(fn.countAll().as('count')).whereRef('orderId', '=', 'orders.id').as('lineCount'),
    )
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();

/** A draft follows its products' present agents. Any other order keeps the agents that it went to. */
export async function readLines(db, order, { productId } = {}) {
  const rows = await db
    .selectFrom('orderLines')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('orderLines')
    .select(['products.agencyId as presentAgencyId', 'version', 'price', 'modifiedAt', 'priceUpdatedAt'])
    .where('orderId', '=', order.id)
    .$if(Boolean(productId), (lines) => lines.where('productId', '=', productId))
    .execute();
  return rows.map(({ presentAgencyId, version, modifiedAt, priceUpdatedAt, ...line }) => ({
    ...line,
    agencyId: order.status === 'draft' ? presentAgencyId : line.agencyId,
    ordered: line.ordered === 1,
    productVersion: version,
    stale: isStale({ modifiedAt, priceUpdatedAt }),
  }));
}

export function saveLines(db, lines) {
  const toRow = (line) => Object.fromEntries(LINE_COLUMNS.map((column) => [column, line[column]]));
  const rows = lines.map((line) => ({ ...toRow(line), ordered: Number(line.ordered) }));
  return insertRows(db, 'orderLines', rows, { replaceBy: 'id' });
}
