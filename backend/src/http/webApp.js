import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { notFound } from './refusals.js';

const WEB_APP = fileURLToPath(new URL('../../../applications/mobile/dist', import.meta.url));
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'"],
      // The demo is opened over plain HTTP on a local network.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
};

/** Serves the web export. The app routes its own addresses, so each page that is no file gets the app. */
export async function serveWebApp(app) {
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(fastifyStatic, {
    root: WEB_APP,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader('cache-control', HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });

  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || request.url.startsWith('/api/')) throw notFound();
    return reply.sendFile('index.html');
  });
}
