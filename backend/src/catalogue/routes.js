import { STREAMS } from '@drug-directory/core/catalogue';
import { z } from 'zod';
import { seesPaidData, visibleTo } from '../http/access.js';
import { createAnswerCache, prepareAnswer, sendAnswer } from '../http/readyAnswers.js';
import { idParams } from '../http/schemas.js';
import { createPages } from './pages.js';
import { readProductDetails } from './productDetails.js';
import { pageSchema, productDetailsSchema } from './schemas.js';

const PRODUCT_CACHE_BYTES = 16_000_000;

export default async function catalogueRoutes(app) {
  const pageOf = createPages(app.db, app.config);
  const productAnswerFor = createAnswerCache(PRODUCT_CACHE_BYTES);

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
      async (request, reply) =>
        sendAnswer(request, reply, await pageOf(await app.catalogue.head(), stream, request.query.since)),
    );
  }

  app.get(
    '/products/:id',
    {
      config: { access: 'anyone' },
      compress: false,
      schema: { summary: 'A product and its equivalents', params: idParams, response: { 200: productDetailsSchema } },
    },
    async (request, reply) => {
      const { id } = request.params;
      const prepare = async () => prepareAnswer(JSON.stringify(visibleTo(request, await readProductDetails(app, id))));
      const key = `${seesPaidData(request)} ${id}`;
      return sendAnswer(request, reply, await productAnswerFor(await app.catalogue.head(), key, prepare));
    },
  );
}
