import { buildRouteUrl, type Route, type RouteInput, type RouteOutput } from '@mesura/domain/contract';
import { NavigationContext } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { useApi } from './ApiProvider';

/** Lets a screen that gains focus draw before its requests start. */
const FOCUS_REFETCH_DELAY_MS = 100;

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
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContext);
  const url = buildRouteUrl(route, input);

  useEffect(() => {
    const refetch = () => queryClient.refetchQueries({ queryKey: [url], exact: true }, { cancelRefetch: false });
    return navigation?.addListener('focus', () => setTimeout(refetch, FOCUS_REFETCH_DELAY_MS));
  }, [navigation, queryClient, url]);

  return useQuery({
    queryKey: [url],
    queryFn: () => api.call(route, input),
    enabled: ({ state }) => state.data === undefined || (navigation?.isFocused() ?? true),
    ...options,
  });
}

export function selectItems<Item>({ items }: { items: Item[] }): Item[] {
  return items;
}
