import { API_PREFIX, type Route } from './route';

export interface RouteUrlInput {
  params?: Record<string, string>;
  query?: unknown;
}

/** Builds the path and query string of a request. A `null` or `undefined` query value is omitted. */
export function buildRouteUrl(route: Route, { params = {}, query }: RouteUrlInput = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const queryString = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return API_PREFIX + path + (queryString ? `?${queryString}` : '');
}
