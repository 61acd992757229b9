import fastifyStatic from '@fastify/static';
import { ApiError } from '@steady/domain/api/errors';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[0-9a-f]{32}/;

/** Serves the exported web app. Any other page address gets `index.html`, for the router. */
export async function serveWebApp(app: FastifyInstance, directory: string | null): Promise<void> {
  if (directory) {
    await app.register(fastifyStatic, {
      root: directory,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const isImmutable = CONTENT_HASH.test(path.slice(directory.length));
        reply.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (directory && isPage && !request.url.startsWith('/api/'))
      return reply.sendFile('index.html');
    throw new ApiError('notFound');
  });
}
