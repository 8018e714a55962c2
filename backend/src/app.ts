import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { answerWithError } from './http/errors';
import { notFound } from './http/refusal';
import { ANYONE, type Module } from './http/route';
import { validated } from './http/validation';
import { serveWebApp } from './http/web-app';
import { MODULES } from './modules';
import type { Services } from './services';
import type { Settings } from './settings';

function contentPolicy({ mapboxToken }: Settings): Record<string, string[]> {
  const self = "'self'";
  return {
    defaultSrc: ["'none'"],
    scriptSrc: [self],
    // React Native Web writes its styles into the page.
    styleSrc: [self, "'unsafe-inline'"],
    imgSrc: [self, 'blob:', 'data:'],
    fontSrc: [self],
    manifestSrc: [self],
    connectSrc: [
      self,
      'blob:',
      'data:',
      ...(mapboxToken ? ['https://api.mapbox.com', 'https://*.tiles.mapbox.com'] : []),
    ],
    workerSrc: [self, ...(mapboxToken ? ['blob:'] : [])],
    baseUri: ["'none'"],
    formAction: [self],
    frameAncestors: ["'none'"],
  };
}

async function documentApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Club Training API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
  app.get('/openapi.json', { config: { who: ANYONE }, schema: { hide: true } }, () => app.swagger());
}

/** The whole HTTP server, not yet listening. `main`, the demo and the tests all start from this. */
export async function buildApp(services: Services, modules: Module[] = MODULES): Promise<FastifyInstance> {
  const { settings } = services;
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: 1024 ** 2,
    frameworkErrors: answerWithError,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (value) => ({ value: validated(schema, value ?? {}) }));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerWithError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(settings) },
    strictTransportSecurity: settings.publicUrl.startsWith('https:') && { includeSubDomains: false },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  // Each upload route sets its own size limit: see `openUpload`.
  await app.register(multipart, { limits: { fileSize: Infinity, files: 1, fields: 20, fieldSize: 1024 } });
  await documentApi(app);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.who) throw new Error(`${String(method)} ${url} does not declare who may call it`);
  });
  await serveWebApp(app);
  for (const module of modules) {
    await module.setUp?.(app, services);
    for (const route of module.routes) route.register(app, services);
  }
  return app;
}
