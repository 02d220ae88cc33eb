import * as z from 'zod';
import { ACCESS, defineRoute } from './route';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database respond',
    access: ACCESS.public,
    response: z.object({ status: z.literal('ok') }),
  }),
  getOpenApi: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document',
    access: ACCESS.public,
    response: z.record(z.string(), z.unknown()),
  }),
};
