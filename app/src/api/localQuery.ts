import { type QueryKey, queryOptions } from '@tanstack/react-query';

/**
 * Describes a value that exists only on this device, or `null` until `readCache.store` writes it. Being in the read
 * cache, it is removed at sign-out, and at a transfer when `queryKey` contains the patient's id.
 */
export function defineLocalQuery<Value>(queryKey: QueryKey) {
  return queryOptions({
    queryKey,
    queryFn: ({ client }) => client.getQueryData<Value>(queryKey) ?? null,
    staleTime: 'static',
  });
}
