import { buildRouteUrl } from '@mesura/domain/contract';
import { planDraftRoutes } from '@mesura/domain/plans';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useReadCache } from '../../api/ApiProvider';
import { useIsOffline } from '../../api/ConnectionProvider';
import { defineLocalQuery } from '../../api/localQuery';
import { useClientId } from '../../hooks/useClientId';
import { createDraftStore, type DraftStore, type UnsavedDraft } from './draftStore';

/** Opens the patient's draft, from the server and never from the cache. It saves on reconnection and on leaving. */
export function useDraftStore(patientId: string): UseQueryResult<DraftStore> {
  const api = useApi();
  const readCache = useReadCache();
  const { queryClient } = readCache;
  const editorId = useClientId();
  const isOffline = useIsOffline();

  async function openDraftStore(): Promise<DraftStore> {
    const params = { id: patientId };
    const backupQuery = defineLocalQuery<UnsavedDraft>(['planDraftBackup', patientId]);
    const loadDraft = async () => (await api.call(planDraftRoutes.get, { params })).draft;
    // The backup is read first: a save that clears it in the meantime is then part of the loaded draft.
    const backup = await queryClient.fetchQuery(backupQuery);
    return createDraftStore({
      backup,
      draft: await loadDraft(),
      loadDraft,
      saveDraft: (unsavedDraft) => api.call(planDraftRoutes.save, { params, body: { ...unsavedDraft, editorId } }),
      storeBackup: (unsavedDraft) => readCache.store(backupQuery.queryKey, unsavedDraft),
    });
  }

  const query = useQuery({
    queryKey: ['planDraftStore', patientId, editorId],
    queryFn: openDraftStore,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
    persister: undefined,
  });
  const store = query.data;

  useEffect(() => {
    if (!isOffline) {
      store?.flush();
    }
  }, [store, isOffline]);

  useEffect(() => {
    const queryKey = [buildRouteUrl(planDraftRoutes.get, { params: { id: patientId } })];
    return () => {
      store?.flush().then(() => queryClient.invalidateQueries({ queryKey }));
    };
  }, [store, queryClient, patientId]);

  return query;
}
