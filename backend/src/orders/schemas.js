import { ORDER_STATUSES, PRIORITIES } from '@drug-directory/core/orders';
import { z } from 'zod';
import { idParams } from '../http/schemas.js';

const amount = z
  .union([z.int(), z.string()])
  .optional()
  .describe('Minor units; as a string of digits from 2^53 on. Paid users only.');

export const lineParams = idParams.extend({ lineId: idParams.shape.id });

export const lineSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  productId: z.string(),
  productVersion: z.int(),
  agencyId: z.string().nullable(),
  qty: z.int(),
  priority: z.enum(PRIORITIES),
  position: z.int(),
  ordered: z.boolean(),
  price: z.int().nullable().optional().describe("The product's present price in minor units. Paid users only."),
  stale: z.boolean(),
});

const heading = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  status: z.enum(ORDER_STATUSES),
  createdAt: z.string(),
});

export const orderListSchema = z.object({ orders: z.array(heading.extend({ lineCount: z.int() })) });

export const orderSchema = heading.extend({
  lines: z.array(lineSchema).describe('By agent, then priority, then position.'),
  agents: z.array(z.object({ agencyId: z.string().nullable(), subtotal: amount })),
  total: amount,
  unpricedLines: z.int(),
  staleLines: z.int(),
});
