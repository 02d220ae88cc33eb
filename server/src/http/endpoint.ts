import type { Readable } from 'node:stream';
import {
  getSuccessStatus,
  isPatientRoute,
  type Route,
  type RouteOutput,
  type RouteParams,
} from '@mesura/domain/contract';
import type { Language } from '@mesura/domain/language';
import { validateInput } from '@mesura/domain/validation';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Database, DatabaseTransaction } from '../db/database';
import { type LockedPatient, lockPatient } from '../patients/patientAccess';
import type { Caller } from './caller';
import { getRequestLanguage } from './errorHandler';
import { ApiError, MALFORMED_REQUEST, VALIDATION_FAILED } from './errors';
import type { Services } from './services';

export interface FileResponse {
  fileName: string;
  contentType: string;
  content: Uint8Array | Readable;
}

/** A response body that is already serialized. */
export class JsonText {
  constructor(readonly text: string) {}
}

interface PatientWriteRoute {
  method: Exclude<Route['method'], 'GET'>;
  path: `/patients/:id${string}`;
}

export type RouteContext<R extends Route> = Omit<Services, 'clock' | 'db'> & {
  now: Date;
  language: Language;
  clientAddress: string;
  caller: R['access'] extends 'public' ? null : Caller;
  params: RouteParams<R>;
  query: R extends { query: z.ZodType } ? z.output<R['query']> : unknown;
  body: R extends { body: z.ZodType } ? z.output<R['body']> : R extends { upload: object } ? Buffer : unknown;
} & (R extends PatientWriteRoute ? { db: DatabaseTransaction; patient: LockedPatient } : { db: Database });

type RouteResult<R extends Route> = R extends { response: 'file' } ? FileResponse : RouteOutput<R> | JsonText;

export interface Endpoint {
  route: Route;
  handle(context: object): Promise<unknown>;
}

/**
 * Binds a handler to a route of the contract. A write under `/patients/:id` runs in a transaction that holds the
 * patient's row lock: its `db` is that transaction and its `patient` is the locked row.
 */
export function implementRoute<R extends Route>(
  route: R,
  handle: (context: RouteContext<R>) => Promise<RouteResult<R>>,
): Endpoint {
  return { route, handle };
}

function parseInput(schema: z.ZodType | undefined, input: unknown, language: Language): unknown {
  if (!schema) {
    return undefined;
  }
  const result = validateInput(schema, input ?? {}, language);
  if (!result.success) {
    throw new ApiError(VALIDATION_FAILED, result.fields);
  }
  return result.data;
}

function runHandler({ route, handle }: Endpoint, request: FastifyRequest, services: Services): Promise<unknown> {
  if (route.upload && !Buffer.isBuffer(request.body)) {
    throw new ApiError(MALFORMED_REQUEST);
  }
  const { caller } = request;
  const language = getRequestLanguage(request);
  const params = request.params as { id: string };
  const context = {
    ...services,
    now: services.clock.now(),
    language,
    clientAddress: request.ip,
    caller,
    params,
    query: parseInput(route.query, request.query, language),
    body: route.upload ? request.body : parseInput(route.body, request.body, language),
  };
  if (caller && route.method !== 'GET' && isPatientRoute(route)) {
    return services.db
      .transaction()
      .execute(async (db) => handle({ ...context, db, patient: await lockPatient(db, caller, params.id) }));
  }
  return handle(context);
}

export function registerEndpoint(api: FastifyInstance, endpoint: Endpoint, services: Services): void {
  const { route } = endpoint;
  api.route({
    method: route.method,
    url: route.path,
    config: { route },
    bodyLimit: route.upload?.maxBytes,
    async handler(request, reply) {
      const result = await runHandler(endpoint, request, services);
      reply.status(getSuccessStatus(route));
      if (result instanceof JsonText) {
        return reply.type('application/json').send(result.text);
      }
      if (route.response !== 'file') {
        return reply.send(result);
      }
      const { fileName, contentType, content } = result as FileResponse;
      return reply.type(contentType).header('content-disposition', createContentDisposition(fileName)).send(content);
    },
  });
}
