import { z } from 'zod';
import { latinDigits, tidy } from '../text/index.js';
import { worded } from '../validation/index.js';

export const ORDER_STATUSES = ['draft', 'sent', 'closed'];
/** Most pressing first. */
export const PRIORITIES = ['urgent', 'normal', 'low'];
export const MAX_QTY = 9999;

const TYPED_COUNT = /^(?:\d+|[1-9],\d{3})$/;

function readQty(given) {
  if (typeof given === 'number') return given;
  const text = latinDigits(tidy(given));
  return TYPED_COUNT.test(text) ? Number(text.replace(',', '')) : NaN;
}

const isQty = (qty) => Number.isInteger(qty) && qty >= 1 && qty <= MAX_QTY;

const qty = z
  .union([z.number(), z.string()])
  .refine(
    (given) => isQty(readQty(given)),
    worded({ en: `Enter a whole number from 1 to ${MAX_QTY}.`, ar: `أدخل عددًا صحيحًا من 1 إلى ${MAX_QTY}.` }),
  )
  .transform(readQty)
  .describe(`From 1 to ${MAX_QTY}: a number, or text in either kind of digits.`);

const title = z.string().overwrite(tidy).min(1).max(100);
const priority = z.enum(PRIORITIES);
const madeByCaller = z.uuid().toLowerCase().optional().describe('Made by the caller, so that a retry counts once.');

export const newOrderSchema = z.object({ id: madeByCaller, title });
export const orderChangeSchema = z.strictObject({ title, status: z.enum(ORDER_STATUSES) }).partial();

export const newLineSchema = z.object({
  requestId: madeByCaller,
  productId: z.string().min(1).max(64),
  qty: qty.prefault(1),
  priority: priority.optional(),
});
export const lineChangeSchema = z
  .strictObject({ qty, priority, position: z.int().nonnegative(), ordered: z.boolean() })
  .partial();
