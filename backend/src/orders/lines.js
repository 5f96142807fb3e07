import { randomUUID } from 'node:crypto';
import { MAX_QTY, nextPosition, withLine } from '@drug-directory/core/orders';
import { notFound } from '../http/refusals.js';
import { idUsed, orderClosed, qtyTooLarge, tooManyLines, unknownProduct } from './refusals.js';
import { readLines, saveLines, withOrder } from './repository.js';

export const MAX_LINES = 1000;

export function lineOf(lines, lineId) {
  const line = lines.find(({ id }) => id === lineId);
  if (!line) throw notFound();
  return line;
}

const withOpenOrder = (db, owned, work) =>
  withOrder(db, owned, async (trx, order) => {
    if (order.status === 'closed') throw orderClosed();
    return work(trx, order, await readLines(trx, order));
  });

/** Notes an add, and says whether it was noted before. */
async function isRetry(trx, add) {
  const noted = await trx
    .insertInto('orderAdds')
    .values(add)
    .onConflict((conflict) => conflict.column('requestId').doNothing())
    .returning('requestId')
    .executeTakeFirst();
  if (noted) return false;
  const earlier = trx.selectFrom('orderAdds').select('requestId');
  await earlier.where((where) => where.and(add)).executeTakeFirstOrThrow(idUsed);
  return true;
}

async function emptyLine(trx, order, lines, productId) {
  if (lines.length >= MAX_LINES) throw tooManyLines(MAX_LINES);
  const { agencyId } = await trx
    .selectFrom('products')
    .select('agencyId')
    .where('id', '=', productId)
    .executeTakeFirstOrThrow(unknownProduct);
  const position = nextPosition(lines);
  return { id: randomUUID(), orderId: order.id, productId, agencyId, qty: 0, priority: 'normal', position };
}

/** Adding a product again raises its quantity, and clears "ordered", since the rest is still to be ordered. */
export const addLine = (db, owned, { requestId, productId, qty, priority }) =>
  withOpenOrder(db, owned, async (trx, order, lines) => {
    const held = lines.find((line) => line.productId === productId);
    if (requestId && (await isRetry(trx, { requestId, orderId: order.id, productId, qty }))) {
      if (!held) throw idUsed();
      return held;
    }
    const line = held ?? (await emptyLine(trx, order, lines, productId));
    if (line.qty + qty > MAX_QTY) throw qtyTooLarge(line.qty);
    await saveLines(trx, [{ ...line, qty: line.qty + qty, priority: priority ?? line.priority, ordered: false }]);
    const [saved] = await readLines(trx, order, { productId });
    return saved;
  });

export const changeLine = (db, owned, lineId, changes) =>
  withOpenOrder(db, owned, async (trx, order, lines) => {
    const line = { ...lineOf(lines, lineId), ...changes };
    line.position = Math.min(line.position, nextPosition(lines) - 1);
    await saveLines(
      trx,
      withLine(lines, line).filter((after, index) => after !== lines[index]),
    );
    return line;
  });

export const removeLine = (db, owned, lineId) =>
  withOpenOrder(db, owned, (trx, order, lines) =>
    trx.deleteFrom('orderLines').where('id', '=', lineOf(lines, lineId).id).execute(),
  );
