import { existsSync } from 'node:fs';

import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';

import { notFound } from '@home-equipment/data/refusal';

import type { Settings } from '../settings';

import { sendError } from './errors';

const PAGE_POLICY = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  upgradeInsecureRequests: null,
};

/** Everything about HTTP that is not a route of the API. */
export async function createHttpApp(
  settings: Settings,
  webFolder: string,
): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    forceCloseConnections: true,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are typed by their endpoint, and records were validated on the way in.
  app.setSerializerCompiler(() => answer => JSON.stringify(answer));
  app.setErrorHandler(sendError);

  // Not Fastify's plugin, which builds these anew for each request.
  const setSafetyHeaders = helmet({
    contentSecurityPolicy: { directives: PAGE_POLICY },
    hsts: settings.PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.url.startsWith('/api/'))
      reply.header('cache-control', 'no-store');
    setSafetyHeaders(request.raw, reply.raw, error => done(error as Error));
  });

  await app.register(compress, { global: false, encodings: ['gzip'] });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Home Equipment Tracker', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, async () =>
    app.swagger(),
  );

  const hasWebApp = existsSync(webFolder);
  if (hasWebApp) await app.register(staticFiles, { root: webFolder });
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' && !/^\/(api|assets)\//.test(request.url);
    if (!hasWebApp || !isPage) throw notFound();
    return reply.sendFile('index.html');
  });
  return app;
}
