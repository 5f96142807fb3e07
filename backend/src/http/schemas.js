import { z } from 'zod';

export const idParams = z.object({ id: z.string().max(64) });

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export const textOrNull = z.string().nullable();
