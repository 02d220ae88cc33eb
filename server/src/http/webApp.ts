import { basename, dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@mesura/domain/contract';
import type { FastifyPluginAsync } from 'fastify';

/** Serves the built web app from `webDirectory`, with `index.html` for every screen URL. */
export function createWebAppPlugin(webDirectory: string): FastifyPluginAsync {
  return async (app) => {
    await app.register(fastifyStatic, {
      root: webDirectory,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, filePath) {
        const hasContentHash = basename(dirname(filePath)) === 'assets';
        reply.header('cache-control', hasContentHash ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    app.get('/*', (request, reply) => {
      const isScreenUrl = !request.url.startsWith(API_PREFIX) && !request.url.startsWith('/assets/');
      return isScreenUrl ? reply.sendFile('index.html') : reply.callNotFound();
    });
  };
}
