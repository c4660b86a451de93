import cors from '@fastify/cors';
import compileSerializer from 'fast-json-stringify';
import Fastify, { LogController } from 'fastify';
import helmet from 'helmet';
import { z } from 'zod';

import { sql } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { guardRoutes } from './access.js';
import { sendError, validateWithZod } from './errors.js';
import { describeRoutes } from './openapi.js';
import { hasWebBuild, serveWebApp } from './web.js';

const contentSecurityPolicy = {
  directives: {
    'img-src': ["'self'", 'data:', 'blob:'],
    'media-src': ["'self'", 'data:', 'blob:'],
    'connect-src': ["'self'", 'data:', 'blob:'],
    'font-src': ["'self'"],
    'style-src': ["'self'", "'unsafe-inline'"],
    // TLS is the proxy's job, and a local network has none.
    'upgrade-insecure-requests': null,
  },
};

// Made once; Fastify's plugin for it would parse the policy again for each request.
const setSecurityHeaders = helmet({ contentSecurityPolicy });

/** Many clients name a content type on every call, which Fastify would refuse when there is nothing to parse. */
function ignoreTypeOfEmptyBody({ headers }, _reply, done) {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
  done();
}

/** Many clients name JSON as the type of every request, even of one without a body. */
function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

export async function buildHttpApp(context) {
  const { config, log, db } = context;
  const app = Fastify({
    loggerInstance: log,
    // An address can hold a search term or a place, so only route patterns are logged.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: 128 * 1024,
    forceCloseConnections: 'idle',
    frameworkErrors: sendError,
  });
  acceptEmptyJson(app);
  app.setValidatorCompiler(validateWithZod);
  // A response schema is an allow-list: a field that it does not name never leaves the server.
  app.setSerializerCompiler(({ schema }) => compileSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' })));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  if (log.isLevelEnabled('info')) {
    app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
      log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    });
  }

  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, done));
  // Expo's dev server runs on another port.
  if (config.local) await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  for (const feature of context.features) await feature.plugins?.(app, context);
  guardRoutes(app, context);
  await describeRoutes(app);

  app.get('/health', { config: { access: 'public' }, schema: { summary: '200 once ready' } }, async () => {
    await db.row(sql`select 1`);
    return { ok: true };
  });
  for (const feature of context.features) await feature.routes?.(app, context);
  if (hasWebBuild()) await serveWebApp(app);
  return app;
}
