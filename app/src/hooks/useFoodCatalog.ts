import { loadFoodCatalog } from '@mesura/domain/foods';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIdleTickCount } from './useIdleTickCount';

/** Lets the first screen load and render before the table competes for the network and the JavaScript thread. */
const PRELOAD_TICK = 3;

const CATALOG_QUERY = queryOptions({
  queryKey: ['foodCatalog'],
  queryFn: () => loadFoodCatalog(),
  staleTime: 'static',
  gcTime: Infinity,
  structuralSharing: false,
  // The catalog consists of functions, which the read cache cannot store.
  persister: undefined,
});

/** Loads the bundled food table once. A failed load is retried at the next mount. */
export function useFoodCatalog() {
  return useQuery(CATALOG_QUERY);
}

export function usePreloadFoodCatalog(): void {
  const queryClient = useQueryClient();
  const isFirstScreenLoaded = useIdleTickCount(PRELOAD_TICK) === PRELOAD_TICK;
  useEffect(() => {
    if (isFirstScreenLoaded) {
      queryClient.prefetchQuery(CATALOG_QUERY);
    }
  }, [isFirstScreenLoaded, queryClient]);
}
