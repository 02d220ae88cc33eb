import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { DiaryQueue, QueuedChange } from './diaryQueue';

export const DiaryQueueContext = createContext<DiaryQueue | null>(null);

export function useDiaryQueue(): DiaryQueue {
  return useRequiredContext(DiaryQueueContext, 'DiaryProvider');
}

/** A hidden screen is not rendered for a change until it gains focus. */
export function useQueuedChanges(): QueuedChange[] {
  const { subscribe, getChanges } = useDiaryQueue();
  const navigation = useNavigation();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const unsubscribe = subscribe(() => navigation.isFocused() && onChange());
      const removeFocusListener = navigation.addListener('focus', onChange);
      return () => {
        unsubscribe();
        removeFocusListener();
      };
    },
    [subscribe, navigation],
  );
  return useSyncExternalStore(subscribeWhileFocused, getChanges);
}
