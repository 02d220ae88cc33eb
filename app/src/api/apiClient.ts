import {
  buildRouteUrl,
  errorBodySchema,
  type Route,
  type RouteInput,
  type RouteOutput,
  type RouteUrlInput,
} from '@mesura/domain/contract';
import { i18n } from '../i18n';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

const GATEWAY_STATUSES = [502, 503, 504];

type RequestInput = RouteUrlInput & { body?: unknown };

interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  onReachabilityChange?(isReachable: boolean): void;
  /** Awaited before the caller receives `error`. */
  onRefusal?(error: ApiError, route: Route, input: RequestInput): Promise<void>;
}

export interface ApiClient {
  call<R extends Route>(route: R, input: NoInfer<RouteInput<R>>): Promise<RouteOutput<R>>;
  /** Like `call`, but `readResponse` reads the body of a successful response. */
  send<R extends Route, Result>(
    route: R,
    input: NoInfer<RouteInput<R>>,
    readResponse: (response: Response) => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result>;
}

export function createApiClient({ serverUrl, token, onReachabilityChange, onRefusal }: ApiClientOptions): ApiClient {
  function buildHeaders(route: Route, input: RequestInput): Record<string, string> {
    const headers: Record<string, string> = { 'accept-language': i18n.language };
    if (token) {
      headers.authorization = `Bearer ${token}`;
    }
    if (input.body !== undefined) {
      headers['content-type'] = route.upload ? 'application/octet-stream' : 'application/json';
    }
    return headers;
  }

  async function fetchResponse(route: Route, input: RequestInput, signal: AbortSignal): Promise<Response> {
    const url = serverUrl + buildRouteUrl(route, input);
    const headers = buildHeaders(route, input);
    const body = route.upload ? (input.body as BodyInit) : JSON.stringify(input.body);
    const response = await fetch(url, { method: route.method, headers, body, signal });
    if (GATEWAY_STATUSES.includes(response.status)) {
      throw new Error(`Received gateway status ${response.status}`);
    }
    if (!response.ok) {
      throw new ApiError(response.status, errorBodySchema.parse(await response.json()));
    }
    return response;
  }

  async function send<Result>(
    route: Route,
    input: RequestInput,
    readResponse: (response: Response) => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const result = await readResponse(await fetchResponse(route, input, controller.signal));
      onReachabilityChange?.(true);
      return result;
    } catch (error) {
      onReachabilityChange?.(error instanceof ApiError);
      if (!(error instanceof ApiError)) {
        throw new NetworkError(`${route.method} ${route.path} received no valid response`, { cause: error });
      }
      await onRefusal?.(error, route, input);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  function call(route: Route, input: RequestInput) {
    return send(route, input, async (response) => (route.response ? response.json() : undefined));
  }

  return { call, send };
}
