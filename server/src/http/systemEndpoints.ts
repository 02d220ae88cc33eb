import { type Route, systemRoutes } from '@mesura/domain/contract';
import { sql } from 'kysely';
import { type Endpoint, implementRoute } from './endpoint';
import { ApiError, SERVICE_UNAVAILABLE } from './errors';
import { buildOpenApiDocument } from './openApi';

export function createSystemEndpoints(subjectRoutes: Route[]): Endpoint[] {
  let openApiDocument: Record<string, unknown> | undefined;
  return [
    implementRoute(systemRoutes.getHealth, async ({ db }) => {
      try {
        await sql`select 1`.execute(db);
      } catch {
        throw new ApiError(SERVICE_UNAVAILABLE);
      }
      return { status: 'ok' as const };
    }),

    implementRoute(systemRoutes.getOpenApi, async () => {
      openApiDocument ??= buildOpenApiDocument([...Object.values(systemRoutes), ...subjectRoutes]);
      return openApiDocument;
    }),
  ];
}
