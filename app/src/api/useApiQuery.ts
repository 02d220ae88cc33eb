import { buildRouteUrl, type Route, type RouteInput, type RouteOutput } from '@mesura/domain/contract';
import { NavigationContext } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useContext } from 'react';
import { useApi } from './ApiProvider';
import { useDelayedRefetch } from './useDelayedRefetch';

type ApiQueryOptions<Output, Data> = Pick<
  UseQueryOptions<Output, Error, Data>,
  'enabled' | 'select' | 'refetchInterval' | 'refetchIntervalInBackground'
>;

/** Reads `route`, cached under the key `[url]`. A hidden screen loads it once, and refetches when it gains focus. */
export function useApiQuery<R extends Route, Data = RouteOutput<R>>(
  route: R,
  input: NoInfer<RouteInput<R>>,
  options?: ApiQueryOptions<NoInfer<RouteOutput<R>>, Data>,
): UseQueryResult<Data> {
  const api = useApi();
  const navigation = useContext(NavigationContext);
  const url = buildRouteUrl(route, input);
  const result = useQuery({
    queryKey: [url],
    queryFn: () => api.call(route, input),
    enabled: ({ state }) => state.data === undefined || (navigation?.isFocused() ?? true),
    refetchOnMount: false,
    ...options,
  });
  useDelayedRefetch(url, options?.enabled !== false);
  return result;
}

export function selectItems<Item>({ items }: { items: Item[] }): Item[] {
  return items;
}
