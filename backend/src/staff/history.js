import { z } from 'zod';
import { openRecord } from '../agency/editRecord.js';
import { editedProducts } from '../agency/products.js';
import { pageOf, pageQuery, readPage } from '../http/paging.js';
import { idParams } from '../http/schemas.js';

const entrySchema = z.object({
  id: z.string(),
  source: z.string(),
  actorName: z.string().nullable(),
  createdAt: z.string(),
  changes: z
    .record(z.string(), z.array(z.unknown()))
    .nullable()
    .describe('`[before, after]` by field. Null when the product was added.'),
});

async function readHistory(db, productId, query) {
  await openRecord(db, editedProducts, productId);
  const entries = db
    .selectFrom('auditEntries')
    .leftJoin('users', 'users.id', 'auditEntries.actorId')
    .select(['source', 'changes', 'auditEntries.createdAt', 'users.displayName as actorName'])
    .select(({ cast }) => cast('version', 'text').as('id'))
    .where('recordId', '=', productId);
  const page = await readPage(db.selectFrom(entries.as('entries')).selectAll(), query, { table: 'entries' });
  return { ...page, items: page.items.map((entry) => ({ ...entry, changes: JSON.parse(entry.changes) })) };
}

export function addHistoryRoute(app) {
  app.get(
    '/staff/products/:id/history',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Who changed what in a product, newest first',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(entrySchema) },
      },
    },
    ({ params, query }) => readHistory(app.db, params.id, query),
  );
}
