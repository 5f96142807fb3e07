import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { registerTokens } from './accounts/tokens.js';
import { createLiveCatalogue } from './catalogue/liveCatalogue.js';
import { guardRoutes } from './http/access.js';
import { sendError } from './http/errors.js';
import { loggerOptions } from './http/logging.js';
import { tooManyRequests } from './http/refusals.js';
import { validatorCompiler } from './http/validation.js';
import { serveWebApp } from './http/webApp.js';
import { importFromDomains } from './modules.js';
import { VERSION } from './version.js';

// A request that a dead phone left half sent would hold its socket for ever. The app gives a photo two minutes.
const REQUEST_LIMIT_MS = 180_000;

const OPENAPI = {
  info: { title: 'Drug Directory', version: VERSION },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
};

function describeRoute(route) {
  const described = jsonSchemaTransform(route);
  const { access } = route.route.config ?? {};
  const security = access === 'anyone' ? [{}, { token: [] }] : [{ token: [] }];
  return { ...described, schema: { ...described.schema, security, 'x-access': access } };
}

async function registerApi(api) {
  await api.register(rateLimit, {
    max: api.config.RATE_LIMIT_PER_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: tooManyRequests,
    // Only a refusal carries the counters: on every answer they would cost 2G users bytes for nothing.
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
  });
  guardRoutes(api);
  for (const { default: routes } of await importFromDomains('routes.js')) await api.register(routes);
}

/** The server without its listener. `prepare` may add hooks before any route exists. */
export async function buildApp({ db, config, prepare }) {
  const app = Fastify({
    logger: loggerOptions(config),
    // A request logs one line at most, so it needs no logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.TRUST_PROXY ?? false,
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_LIMIT_MS,
    frameworkErrors: sendError,
  });
  app.decorate('db', db).decorate('config', config).decorate('catalogue', createLiveCatalogue(db));
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(sendError);
  prepare?.(app);

  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  // Tokens travel in a header and never in a cookie, so another origin can use none but its own.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 86_400 });
  await app.register(swagger, { openapi: OPENAPI, transform: describeRoute });
  await registerTokens(app);
  await app.register(registerApi, { prefix: '/api' });
  await app.register(serveWebApp);
  return app;
}
