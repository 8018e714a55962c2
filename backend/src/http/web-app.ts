import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../paths';
import { notFound } from './refusal';
import { ANYONE } from './route';

const PUBLIC = { config: { who: ANYONE }, schema: { hide: true }, compress: false } as const;

/** Serves the built web app under /app/. Every screen's address gives the same page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packagePath('dist/web'),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  for (const path of ['/', '/app']) app.get(path, PUBLIC, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', PUBLIC, (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound('page');
    const namedByContent = path.startsWith('_expo/static/');
    return reply
      .header('cache-control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(extname(path) ? path : 'index.html');
  });
}
