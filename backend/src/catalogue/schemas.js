import { z } from 'zod';
import { textOrNull } from '../http/schemas.js';

const named = { id: z.string(), version: z.int(), nameEn: textOrNull, nameAr: textOrNull };

export const scientificNameSchema = z.object({ ...named, synonyms: z.array(z.string()), interchangeable: z.boolean() });
export const agencySchema = z.object({ ...named, phone: textOrNull, city: textOrNull });
export const manufacturerSchema = z.object({ ...named, country: textOrNull });

/** A product as everyone may see it. */
export const productSchema = z.object({
  id: z.string(),
  version: z.int(),
  code: textOrNull,
  tradeNameEn: textOrNull,
  tradeNameAr: textOrNull,
  scientificNameIds: z.array(z.string()),
  strength: textOrNull,
  form: textOrNull,
  route: textOrNull,
  unit: textOrNull,
  pack: textOrNull,
  size: textOrNull,
  agencyId: textOrNull,
  manufacturerId: textOrNull,
  country: textOrNull,
  modifiedAt: z.string(),
  priceUpdatedAt: textOrNull,
  active: z.boolean(),
  composition: z.unknown().describe('Derived from the text; its fields may change between releases.'),
});

export const productDetailsSchema = productSchema.extend({
  scientificNames: z.array(scientificNameSchema),
  agency: agencySchema.nullable(),
  manufacturer: manufacturerSchema.nullable(),
  equivalentIds: z.array(z.string()),
  price: z.int().nullable().optional().describe('Minor units. Paid users only.'),
  leafletText: textOrNull.optional().describe('Paid users only.'),
  priceHistory: z
    .array(z.object({ price: z.int(), date: z.string() }))
    .optional()
    .describe('Earlier prices, oldest first. Paid users only.'),
});

export const pageSchema = z.object({
  identity: z.string().describe('Changes when the database is restored; a device then starts over.'),
  version: z.int().describe('The `since` of the next call.'),
  more: z.boolean(),
  remaining: z.int().describe('Records left after this page.'),
  records: z.record(z.string(), z.unknown()).describe('Changed records by table, as columns.'),
  removed: z.record(z.string(), z.array(z.string())).describe('Removed ids by table.'),
});
