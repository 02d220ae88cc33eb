import { loadFoodCatalog } from '@mesura/domain/foods';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Lets the first screen load and render before the table competes for the network and the JavaScript thread. */
const PRELOAD_DELAY_MS = 1000;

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
  useEffect(() => {
    const timer = setTimeout(() => queryClient.prefetchQuery(CATALOG_QUERY), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient]);
}
