import { OFFICIAL_FIELDS } from '@drug-directory/core/edits';
import { z } from 'zod';
import { Refusal } from '../http/refusals.js';
import { addEditRoutes } from './editRoutes.js';
import { editedProducts } from './products.js';

const otherAgency = () =>
  new Refusal(403, 'other_agency', {
    en: "You can edit only your own agency's products.",
    ar: 'يمكنك تعديل أصناف وكالتك فقط.',
  });

const priceRecord = z.object({ id: z.string(), version: z.int(), price: z.int().nullable() });

export default async function agencyRoutes(app) {
  // A device has the other fields already, and without them thousands of products fit one answer on 2G.
  app.get(
    '/agency/products',
    {
      config: { access: 'official' },
      schema: {
        summary: "The prices of the official's own products",
        response: { 200: z.object({ items: z.array(priceRecord) }) },
      },
    },
    async ({ user }) => ({
      items: await app.db
        .selectFrom('products')
        .select(['id', 'version', 'price'])
        .where('agencyId', '=', user.agencyId)
        .orderBy('id')
        .execute(),
    }),
  );

  addEditRoutes(app, '/agency/products/:id', {
    ...editedProducts,
    access: 'official',
    noun: "a product of the official's agency",
    fields: OFFICIAL_FIELDS,
    authorise(product, user) {
      if (product.agencyId !== user.agencyId) throw otherAgency();
    },
  });
}
