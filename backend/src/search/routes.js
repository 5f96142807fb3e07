import { setImmediate as nextTurn } from 'node:timers/promises';
import { createSearch, MATCHES, MOST_RESULTS, QUERY_LENGTH, SEARCH_MODES } from '@drug-directory/core/search';
import { z } from 'zod';
import { agencySchema, productSchema, scientificNameSchema } from '../catalogue/schemas.js';

const INDEXING_MS_PER_TURN = 20;

const match = z.enum(MATCHES).describe('`similar` is a guess, not a match.');

const schema = {
  summary: 'Products that fit a query, best first',
  querystring: z.object({
    q: z.string().max(QUERY_LENGTH.max).trim().min(QUERY_LENGTH.min),
    mode: z.enum(SEARCH_MODES).optional().describe('Without it, trade and scientific names together.'),
    limit: z.coerce.number().int().min(1).max(MOST_RESULTS).optional(),
  }),
  response: {
    200: z.object({
      results: z.array(productSchema.extend({ match })),
      scientificNames: z.array(scientificNameSchema.extend({ match })).describe('The best few that fit the query.'),
      linked: z
        .object({ scientificNames: z.array(scientificNameSchema), agencies: z.array(agencySchema) })
        .describe('The records that the results refer to.'),
    }),
  },
};

const withMatch = ({ record, match }) => ({ ...record, match });
const recordsOf = (table, ids) => [...new Set(ids)].flatMap((id) => table.get(id) ?? []);

export default async function searchRoutes(app) {
  const search = createSearch();

  // Indexing a large import gives way to other requests, and the catalogue may change again meanwhile.
  async function indexedCatalogue() {
    let catalogue = await app.catalogue.current();
    while (!search.prepare(catalogue, INDEXING_MS_PER_TURN)) {
      await nextTurn();
      catalogue = await app.catalogue.current();
    }
    return catalogue;
  }

  // So that the first user does not wait for the index. If this fails, their search tries again and reports it.
  app.addHook('onListen', async () => void indexedCatalogue().catch(() => {}));

  app.get('/search', { config: { access: 'anyone' }, schema }, async ({ query: { q, ...options } }) => {
    const catalogue = await indexedCatalogue();
    const found = search.find(catalogue, q, options);
    const results = found.products.map(withMatch);
    const linked = (table, field) =>
      recordsOf(
        catalogue[table],
        results.flatMap((product) => product[field]),
      );
    return {
      results,
      scientificNames: found.scientificNames.map(withMatch),
      linked: {
        scientificNames: linked('scientificNames', 'scientificNameIds'),
        agencies: linked('agencies', 'agencyId'),
      },
    };
  });
}
