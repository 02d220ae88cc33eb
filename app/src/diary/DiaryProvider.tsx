import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { useApi, useReadCache } from '../api/ApiProvider';
import { useAccount } from '../auth/useAccount';
import { useRecentEntries } from '../hooks/useDiary';
import { usePreloadFoodCatalog } from '../hooks/useFoodCatalog';
import { useServices } from '../platform/useServices';
import { createDiaryQueue } from './diaryQueue';
import { startAutoSync } from './startAutoSync';
import { DiaryQueueContext, useDiaryQueue } from './useDiaryQueue';

/** Syncs the queue, and loads what logging a food needs before the device goes offline. */
function BackgroundTasks({ patientId }: { patientId: string }) {
  const queue = useDiaryQueue();
  const api = useApi();
  const readCache = useReadCache();
  useEffect(() => startAutoSync({ queue, api, readCache, patientId }), [queue, api, readCache, patientId]);
  useRecentEntries(patientId);
  usePreloadFoodCatalog();
  return null;
}

export function DiaryProvider({ children }: PropsWithChildren) {
  const { deviceStorage } = useServices();
  const { user, patientId } = useAccount();
  const queue = useMemo(() => createDiaryQueue(deviceStorage, user.id), [deviceStorage, user.id]);
  return (
    <DiaryQueueContext value={queue}>
      {patientId !== undefined && <BackgroundTasks patientId={patientId} />}
      {children}
    </DiaryQueueContext>
  );
}
