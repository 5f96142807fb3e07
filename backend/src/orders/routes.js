import { lineChangeSchema, newLineSchema, newOrderSchema, orderChangeSchema } from '@drug-directory/core/orders';
import { idParams, NO_CONTENT } from '../http/schemas.js';
import { addLine, changeLine, lineOf, removeLine } from './lines.js';
import { changeOrder, createOrder, deleteOrder, describeOrder, duplicateOrder } from './orders.js';
import { findOrder, listOrders } from './repository.js';
import { lineParams, lineSchema, orderListSchema, orderSchema } from './schemas.js';

// An owner whose plan has ended may still read.
const reading = (summary, schema) => ({ config: { access: 'signedIn' }, schema: { summary, ...schema } });
const writing = (summary, schema) => ({ config: { access: 'paid' }, schema: { summary, ...schema } });

const ORDER = { params: idParams, response: { 200: orderSchema } };
const LINE = { params: lineParams, response: { 200: lineSchema } };

const owned = ({ params, user }) => ({ id: params.id, userId: user.id });

export default async function orderRoutes(app) {
  const { db } = app;
  const describe = async (order) => describeOrder(db, order, await app.catalogue.current());
  const read = async (request) => describe(await findOrder(db, owned(request)));

  app.get('/orders', reading('Your orders, newest first', { response: { 200: orderListSchema } }), async (request) => ({
    orders: await listOrders(db, request.user.id),
  }));

  app.post(
    '/orders',
    writing('Start an order', { body: newOrderSchema, response: ORDER.response }),
    async ({ user, body }) => describe(await createOrder(db, user.id, body)),
  );

  app.get('/orders/:id', reading('An order, with its lines and totals', ORDER), read);

  app.patch(
    '/orders/:id',
    writing('Rename an order, mark it sent or close it', { ...ORDER, body: orderChangeSchema }),
    async (request) => describe(await changeOrder(db, owned(request), request.body)),
  );

  app.delete(
    '/orders/:id',
    writing('Delete an order', { params: idParams, response: NO_CONTENT }),
    async (request, reply) => {
      await deleteOrder(db, owned(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/orders/:id/duplicate',
    writing('Copy an order into a new draft', { ...ORDER, body: newOrderSchema.partial().nullish() }),
    async (request) => describe(await duplicateOrder(db, owned(request), request.body)),
  );

  app.get(
    '/orders/:id/lines',
    reading("An order's lines", { params: idParams, response: { 200: orderSchema.pick({ lines: true }) } }),
    read,
  );

  app.post(
    '/orders/:id/lines',
    writing('Add a product, or raise its quantity', { ...LINE, params: idParams, body: newLineSchema }),
    (request) => addLine(db, owned(request), request.body),
  );

  app.get('/orders/:id/lines/:lineId', reading('A line', LINE), async (request) =>
    lineOf((await read(request)).lines, request.params.lineId),
  );

  app.patch(
    '/orders/:id/lines/:lineId',
    writing('Change or move a line', { ...LINE, body: lineChangeSchema }),
    (request) => changeLine(db, owned(request), request.params.lineId, request.body),
  );

  app.delete(
    '/orders/:id/lines/:lineId',
    writing('Remove a line', { params: lineParams, response: NO_CONTENT }),
    async (request, reply) => {
      await removeLine(db, owned(request), request.params.lineId);
      return reply.code(204).send();
    },
  );
}
