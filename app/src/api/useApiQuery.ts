import { buildRouteUrl, type Route, type RouteInput, type RouteOutput } from '@mesura/domain/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsScreenFocused } from '../navigation/useIsScreenFocused';
import { useApi } from './ApiProvider';

type ApiQueryOptions<Output, Data> = Pick<
  UseQueryOptions<Output, Error, Data>,
  'enabled' | 'select' | 'refetchInterval' | 'refetchIntervalInBackground' | 'refetchOnMount' | 'staleTime'
>;

/** Reads `route`, cached under the key `[url]`. It refetches whenever its screen gains focus. */
export function useApiQuery<R extends Route, Data = RouteOutput<R>>(
  route: R,
  input: NoInfer<RouteInput<R>>,
  options?: ApiQueryOptions<NoInfer<RouteOutput<R>>, Data>,
): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    queryKey: [buildRouteUrl(route, input)],
    queryFn: () => api.call(route, input),
    subscribed: useIsScreenFocused(),
    ...options,
  });
}

export function selectItems<Item>({ items }: { items: Item[] }): Item[] {
  return items;
}
