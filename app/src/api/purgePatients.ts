import { accountRoutes } from '@mesura/domain/accounts';
import { buildRouteUrl } from '@mesura/domain/contract';
import { patientRoutes } from '@mesura/domain/patients';
import type { ReadCache } from './readCache';

/** These responses say which records the user holds, so they are fetched again rather than removed. */
const INDEX_URLS: unknown[] = [buildRouteUrl(patientRoutes.list), buildRouteUrl(accountRoutes.get)];

/** Removes every cached response whose URL or content mentions one of `patientIds`. */
export function purgePatients(readCache: ReadCache, patientIds: string[]): Promise<void> {
  return readCache.purge(({ queryKey, state }) => {
    if (INDEX_URLS.includes(queryKey[0])) {
      return false;
    }
    const content = JSON.stringify([queryKey, state.data]);
    return patientIds.some((patientId) => content.includes(patientId));
  });
}

export function refetchRecordIndexes({ queryClient }: ReadCache): Promise<void> {
  return queryClient.refetchQueries(
    { predicate: ({ queryKey }) => INDEX_URLS.includes(queryKey[0]) },
    { cancelRefetch: false },
  );
}
