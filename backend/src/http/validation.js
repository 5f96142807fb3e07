import { ZodRealError } from 'zod';
import { unreadable } from './refusals.js';

// PostgreSQL cannot store it, and no keyboard types it.
const holdsNul = (value) =>
  typeof value === 'string'
    ? value.includes('\0')
    : Boolean(value) && typeof value === 'object' && !Buffer.isBuffer(value) && Object.values(value).some(holdsNul);

/** Validates a part of a request with its zod schema, and keeps the issues so that they can be worded in either language. */
export const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { success, data, error } = schema.safeParse(input);
    if (!success) return { error: new ZodRealError(error.issues) };
    return holdsNul(data) ? { error: unreadable() } : { value: data };
  };
