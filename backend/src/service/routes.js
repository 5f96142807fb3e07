import { z } from 'zod';
import { textOrNull } from '../http/schemas.js';

const open = (summary, response) => ({ config: { access: 'anyone' }, schema: { summary, response } });

export default async function serviceRoutes(app) {
  app.get('/health', open('200 once the server can serve', { 200: z.object({ ok: z.boolean() }) }), async () => {
    await app.catalogue.head();
    return { ok: true };
  });

  const infoSchema = z.object({
    demo: z.boolean(),
    contact: z.object({ phone: textOrNull, whatsapp: textOrNull, email: textOrNull }),
  });
  app.get('/info', open('Whether this is the demo, and how to reach the operator', { 200: infoSchema }), async () => {
    const { demo, CONTACT_PHONE = null, CONTACT_WHATSAPP = null, CONTACT_EMAIL = null } = app.config;
    return { demo, contact: { phone: CONTACT_PHONE, whatsapp: CONTACT_WHATSAPP, email: CONTACT_EMAIL } };
  });

  app.get('/openapi.json', open('Every route, as OpenAPI'), async (request, reply) =>
    reply.type('application/json').send(JSON.stringify(app.swagger())),
  );
}
