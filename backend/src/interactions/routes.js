import { SEVERITIES } from '@drug-directory/core/interactions';
import { z } from 'zod';
import { textOrNull } from '../http/schemas.js';
import { checkPair } from './checkPair.js';

const name = z.string().trim().min(1).max(200).describe("A scientific name's id, or a name that only one has.");

const interactionSchema = z.object({
  id: z.string(),
  scientificA: z.string(),
  scientificB: z.string(),
  qualifierA: textOrNull.describe('Narrows the record, as "topical" does.'),
  qualifierB: textOrNull,
  severity: z.enum(SEVERITIES),
  description: textOrNull,
});

export default async function interactionRoutes(app) {
  app.get(
    '/interactions',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Every recorded interaction of two scientific names, worst first. None does not mean safe.',
        querystring: z.object({ a: name, b: name }),
        response: { 200: z.object({ interactions: z.array(interactionSchema) }) },
      },
    },
    async ({ query }) => ({ interactions: await checkPair(app.db, await app.catalogue.current(), query) }),
  );
}
