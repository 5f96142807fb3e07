import { STREAMS } from '@drug-directory/core/catalogue';
import { equivalentsOf } from '@drug-directory/core/composition';
import { z } from 'zod';
import { notFound } from '../http/refusals.js';
import { idParams } from '../http/schemas.js';
import { createPages } from './pages.js';
import { readPaidDetails } from './paidDetails.js';
import { pageSchema, productDetailsSchema } from './schemas.js';

const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(?:\.0+)?\s*(?:,|$))/;

export default async function catalogueRoutes(app) {
  const pageOf = createPages(app.db, app.config);

  for (const [stream, { path, paid }] of Object.entries(STREAMS)) {
    app.get(
      path,
      {
        config: { access: paid ? 'paid' : 'anyone' },
        compress: false,
        schema: {
          summary: `The next page of changes to the ${stream} stream`,
          querystring: z.object({ since: z.coerce.number().int().nonnegative().default(0) }),
          response: { 200: pageSchema },
        },
      },
      async (request, reply) => {
        const { plain, gzipped } = await pageOf(await app.catalogue.head(), stream, request.query.since);
        reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
        if (gzipped.length >= plain.length || !ACCEPTS_GZIP.test(request.headers['accept-encoding'])) return plain;
        reply.header('content-encoding', 'gzip');
        return gzipped;
      },
    );
  }

  app.get(
    '/products/:id',
    {
      config: { access: 'anyone' },
      schema: { summary: 'A product and its equivalents', params: idParams, response: { 200: productDetailsSchema } },
    },
    async ({ params: { id }, user }) => {
      // A price must not stand beside an older pack, so an edit between the two reads makes them run again.
      for (;;) {
        const catalogue = await app.catalogue.current();
        const product = catalogue.products.get(id);
        if (!product) throw notFound();
        const paidDetails = user?.paid ? await readPaidDetails(app.db, id) : null;
        if (paidDetails && paidDetails.version !== product.version) continue;
        return {
          ...product,
          ...paidDetails,
          scientificNames: product.scientificNameIds.map((nameId) => catalogue.scientificNames.get(nameId)),
          agency: catalogue.agencies.get(product.agencyId) ?? null,
          manufacturer: catalogue.manufacturers.get(product.manufacturerId) ?? null,
          equivalentIds: equivalentsOf(catalogue, product).map((equivalent) => equivalent.id),
        };
      }
    },
  );
}
