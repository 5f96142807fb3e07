import { z } from 'zod';
import { asListedAfterEdit } from '../catalogue/asListed.js';
import { productSchema } from '../catalogue/schemas.js';
import { textOrNull } from '../http/schemas.js';

/** How products are shown to, and saved by, those who edit them. */
export const editedProducts = {
  table: 'products',
  shown: productSchema.omit({ composition: true }).extend({
    scientificName: textOrNull,
    scientificNameAr: textOrNull,
    price: z.int().nullable(),
    leafletText: textOrNull,
  }),

  /** Every save is dated, even one that changes no text. A price that is sent again counts as confirmed. */
  save(draft, product, fields) {
    const date = new Date().toISOString();
    const edited = { ...fields, modifiedAt: date, asListed: asListedAfterEdit(product, fields) };
    return draft.saveProduct(product, edited, { date, confirmsPrice: 'price' in fields });
  },
};
