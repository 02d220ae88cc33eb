import { NavigationContext } from '@react-navigation/native';
import { hashKey, noop, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

const REFETCH_DELAY_MS = 300;

/**
 * Refetches the query `[url]` after the screen mounts or gains focus. The request waits, so that the screen draws its
 * cached data first, unless a write has invalidated that data.
 */
export function useDelayedRefetch(url: string, isEnabled: boolean): void {
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefetch() {
      const query = queryClient.getQueryCache().get(hashKey([url]));
      if (!isEnabled || query?.state.fetchStatus !== 'idle') {
        return;
      }
      const { state } = query;
      // The state is replaced when another component starts the same request. An error is stored in the query.
      const refetchOnce = () => query.state === state && query.fetch().catch(noop);
      clearTimeout(timer);
      timer = setTimeout(refetchOnce, state.isInvalidated ? 0 : REFETCH_DELAY_MS);
    }

    scheduleRefetch();
    const removeFocusListener = navigation?.addListener('focus', scheduleRefetch);
    return () => {
      clearTimeout(timer);
      removeFocusListener?.();
    };
  }, [navigation, queryClient, url, isEnabled]);
}
