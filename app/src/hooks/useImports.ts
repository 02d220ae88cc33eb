import { buildRouteUrl } from '@mesura/domain/contract';
import { type ImportQuery, importRoutes, type ImportSummary } from '@mesura/domain/imports';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import { useApi } from '../api/ApiProvider';
import { useApiMutation } from '../api/useApiMutation';
import type { PickedFile } from '../platform/filePicker';

const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;
const PROGRESS_INTERVAL_MS = 400;

/** Keeps a query out of the stored read cache, and out of memory once it leaves the screen. */
const UNCACHED = { persister: undefined, gcTime: 0 };

export interface ImportFile extends PickedFile {
  /** Differs on each pick, because a corrected file keeps its name. */
  id: string;
}

function uploadFile(
  api: ApiClient,
  route: (typeof importRoutes)['preview' | 'create'],
  file: ImportFile,
  query: ImportQuery,
): Promise<ImportSummary> {
  const input = { query: { ...query, filename: file.name }, body: file.bytes };
  return api.send(route, input, (response) => response.json(), UPLOAD_TIMEOUT_MS);
}

export function useImportPreview(file: ImportFile, query: ImportQuery) {
  const api = useApi();
  return useQuery({
    ...UNCACHED,
    queryKey: [buildRouteUrl(importRoutes.preview, { query }), file.id],
    queryFn: () => uploadFile(api, importRoutes.preview, file, query),
    placeholderData: keepPreviousData,
    // A refetch would upload the file again.
    staleTime: 'static',
  });
}

export function useSaveImport(file: ImportFile) {
  return useApiMutation((api, query: ImportQuery) => uploadFile(api, importRoutes.create, file, query));
}

/** Polls the saved fraction of the running import. It is 0 until saving starts, and keeps its last value after. */
export function useImportProgress(): number {
  const api = useApi();
  const { data = 0 } = useQuery({
    ...UNCACHED,
    queryKey: [buildRouteUrl(importRoutes.getProgress)],
    async queryFn({ client, queryKey }): Promise<number> {
      const { progress } = await api.call(importRoutes.getProgress, {});
      return progress ?? client.getQueryData(queryKey) ?? 0;
    },
    refetchInterval: PROGRESS_INTERVAL_MS,
  });
  return data;
}
