import compress from '@fastify/compress';
import { API_PREFIX, JSON_BODY_LIMIT_BYTES } from '@mesura/domain/contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyPluginAsync, LogController } from 'fastify';
import { endpoints } from './endpoints';
import { enforceAccess } from './http/access';
import { registerEndpoint } from './http/endpoint';
import { handleError } from './http/errorHandler';
import { ApiError, ROUTE_NOT_FOUND } from './http/errors';
import { setSecurityHeaders } from './http/securityHeaders';
import type { Services } from './http/services';
import { createWebAppPlugin } from './http/webApp';

const COMPRESSION_THRESHOLD_BYTES = 16 * 1024;

/** Registers the routes through which a payment provider reports a payment, which it passes to `recordPaidPeriod`. */
export type BillingPlugin = FastifyPluginAsync<{ services: Services }>;

export interface AppOptions {
  services: Services;
  logger: FastifyBaseLogger;
  billing?: BillingPlugin;
  webDirectory?: string;
  trustProxy?: string;
}

export async function buildApp({
  services,
  logger,
  billing,
  webDirectory,
  trustProxy,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    // A request URL can contain a patient's name or a file name.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    trustProxy,
    frameworkErrors: handleError,
  });
  app.decorateRequest('caller', null);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(new ApiError(ROUTE_NOT_FOUND), request, reply));
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  // Many HTTP clients send the JSON content type on a POST without a body, which Fastify's own parser rejects.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  app.addHook('onRequest', setSecurityHeaders);
  await app.register(
    async (api) => {
      await api.register(compress, { threshold: COMPRESSION_THRESHOLD_BYTES, globalDecompression: false });
      enforceAccess(api, services);
      for (const endpoint of endpoints) {
        registerEndpoint(api, endpoint, services);
      }
      if (billing) {
        await api.register(billing, { services });
      }
    },
    { prefix: API_PREFIX },
  );
  if (webDirectory) {
    await app.register(createWebAppPlugin(webDirectory));
  }
  return app;
}
