import { z } from 'zod';
import { DAY_MS, dayOf } from '../days/index.js';
import { MAX_PRICE } from '../money/index.js';
import { cleanLongText, cleanText, MAX_LONG_TEXT_LENGTH, MAX_TEXT_LENGTH } from '../text/index.js';
import { worded } from '../validation/index.js';

const SUSPICIOUS_PRICE_RATIO = 10;

const priceSchema = z.int().positive().max(MAX_PRICE);
// Null makes a field unknown.
const line = z.string().overwrite(cleanText).min(1).max(MAX_TEXT_LENGTH).nullable();
const link = z.string().max(64).nullable();
const leafletText = z
  .string()
  .overwrite(cleanLongText)
  .max(MAX_LONG_TEXT_LENGTH)
  .nullable()
  .overwrite((text) => text || null);

/** What an official may change of their own agency's products. */
export const OFFICIAL_FIELDS = { price: priceSchema, pack: line, form: line, leafletText };

/** What a moderator may correct, by table. */
export const MODERATOR_FIELDS = {
  products: {
    tradeNameEn: line,
    tradeNameAr: line,
    scientificName: line,
    scientificNameAr: line,
    strength: line,
    form: line,
    route: line,
    unit: line,
    pack: line,
    size: line,
    price: priceSchema.nullable(),
    agencyId: link,
    manufacturerId: link,
    country: line,
    leafletText,
    active: z.boolean(),
  },
  agencies: { nameEn: line, nameAr: line, phone: line, city: line },
  manufacturers: { nameEn: line, nameAr: line, country: line },
};

/** A change so large that it is more often a slip of a digit than a new price. */
export const isTenfoldChange = (before, after) =>
  Boolean(before && after) && Math.max(before, after) >= Math.min(before, after) * SUSPICIOUS_PRICE_RATIO;

const TEN_YEARS_MS = 3653 * DAY_MS;

/** The last day of a paid period that a moderator grants. */
export const lastPaidDaySchema = z.iso
  .date()
  .refine(
    (day) => day >= dayOf(Date.now()) && day <= dayOf(Date.now() + TEN_YEARS_MS),
    worded({ en: 'Enter a day from today to ten years ahead.', ar: 'أدخل يومًا من اليوم وحتى عشر سنوات قادمة.' }),
  );
