import { API_PREFIX, errorBodySchema, getSuccessStatus, type Route } from '@mesura/domain/contract';
import * as z from 'zod';

const BINARY_CONTENT = { 'application/octet-stream': {} };

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  return z.toJSONSchema(schema, { io, unrepresentable: 'any' });
}

function describeJsonContent(schema: z.ZodType, io: 'input' | 'output') {
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function describeParameters(route: Route) {
  const pathParameters = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: 'uuid' },
  }));
  const { properties = {}, required = [] } = toJsonSchema(route.query ?? z.object({}), 'input');
  const queryParameters = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...pathParameters, ...queryParameters];
}

function describeOperation(route: Route) {
  const { body, response } = route;
  const requestContent = route.upload ? BINARY_CONTENT : body && describeJsonContent(body, 'input');
  const responseContent = response === 'file' ? BINARY_CONTENT : response && describeJsonContent(response, 'output');
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearer: route.access.roles }],
    parameters: describeParameters(route),
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [getSuccessStatus(route)]: { description: 'Success', content: responseContent },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): Record<string, unknown> {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Mesura API', version: '1' },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'The request was refused', content: describeJsonContent(errorBodySchema, 'output') },
      },
    },
  };
}
