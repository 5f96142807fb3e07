import { z } from 'zod';

/** Each id is also the subscription's product id in both stores. */
export const PLANS = [
  { id: 'paid_monthly', months: 1 },
  { id: 'paid_yearly', months: 12 },
];

export const findPlan = (id) => PLANS.find((plan) => plan.id === id);

/** `receipt` is Apple's signed transaction, Google Play's purchase token, or a local `PLAN:UUID`. */
export const receiptSchema = z.object({
  store: z.enum(['apple', 'google', 'local']),
  receipt: z.string().min(1).max(20_000),
});
