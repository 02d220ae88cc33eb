import assert from 'node:assert';
import {
  buildRouteUrl,
  type Route,
  type RouteInput,
  type RouteOutput,
  type RouteUrlInput,
} from '@mesura/domain/contract';

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a `Buffer` for any other content. */
  body: unknown;
}

/** An HTTP client for demo data, tests and benchmarks. */
export interface ApiClient {
  serverUrl: string;
  /** Returns the response whatever its status. */
  send<R extends Route>(route: R, input?: NoInfer<RouteInput<R>>): Promise<ApiResponse>;
  /** Returns the body of a successful response, and throws on any other. */
  call<R extends Route>(route: R, input?: NoInfer<RouteInput<R>>): Promise<RouteOutput<R>>;
}

/** Fails if `body` lacks a field of the route's response schema, or has one that the schema does not declare. */
function assertMatchesContract(route: Route, body: unknown): void {
  if (typeof route.response === 'object') {
    assert.deepEqual(body, route.response.parse(body));
  }
}

export function createApiClient(serverUrl: string, headers: Record<string, string> = {}): ApiClient {
  async function send(route: Route, input: RouteUrlInput & { body?: unknown } = {}): Promise<ApiResponse> {
    const response = await fetch(serverUrl + buildRouteUrl(route, input), {
      method: route.method,
      headers: { ...headers, 'content-type': route.upload ? 'application/octet-stream' : 'application/json' },
      body: route.upload ? (input.body as Uint8Array) : JSON.stringify(input.body),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      assertMatchesContract(route, body);
    }
    return { status: response.status, headers: response.headers, body };
  }

  async function call<R extends Route>(route: R, input?: NoInfer<RouteInput<R>>): Promise<RouteOutput<R>> {
    const { status, body } = await send(route, input);
    if (status >= 300) {
      throw new Error(`${route.method} ${route.path} responded ${status}: ${JSON.stringify(body)}`);
    }
    return body as RouteOutput<R>;
  }

  return { serverUrl, send, call };
}
