import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { DiaryQueue, QueuedChange } from './diaryQueue';

export const DiaryQueueContext = createContext<DiaryQueue | null>(null);

export function useDiaryQueue(): DiaryQueue {
  return useRequiredContext(DiaryQueueContext, 'DiaryProvider');
}

export function useQueuedChanges(): QueuedChange[] {
  const { subscribe, getChanges } = useDiaryQueue();
  return useSyncExternalStore(subscribe, getChanges);
}
