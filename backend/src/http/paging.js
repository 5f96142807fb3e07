import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

/** A cursor is the last row's id and sort value. An id holds no space, so the first space parts them. */
const cursorSchema = z
  .base64url()
  .max(2000)
  .transform((cursor) => Buffer.from(cursor, 'base64url').toString().split(/ (.*)/s, 2))
  .refine((parts) => parts.length === 2);

/** A paged route's query string. Extend it with the route's filters. */
export const pageQuery = z.object({
  cursor: cursorSchema.optional().describe('The `nextCursor` of the page before.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const pageOf = (itemSchema) => z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

/**
 * One page of `select`, ordered by `table`'s text column `by` and then its id, both of which `select` must return.
 * Rows that come or go between two calls make no other row repeat or go missing. Index the filters, then `by` and id.
 */
export async function readPage(select, { cursor, limit }, { table, by = 'createdAt', direction = 'desc' }) {
  const [sortColumn, idColumn] = [`${table}.${by}`, `${table}.id`];
  const afterCursor = ({ eb, refTuple, tuple }) =>
    eb(refTuple(sortColumn, idColumn), direction === 'desc' ? '<' : '>', tuple(cursor[1], cursor[0]));
  const rows = await (cursor ? select.where(afterCursor) : select)
    .orderBy(sortColumn, direction)
    .orderBy(idColumn, direction)
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit && rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(`${last.id} ${last[by]}`).toString('base64url') : null,
  };
}
