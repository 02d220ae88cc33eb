import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 400;

/** Counts up to `maxTickCount` while no request is in flight, so that background work follows the visible screen. */
export function useIdleTickCount(maxTickCount: number, intervalMs = DEFAULT_INTERVAL_MS): number {
  const queryClient = useQueryClient();
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    if (tickCount >= maxTickCount) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (queryClient.isFetching() === 0) {
        clearInterval(timer);
        startTransition(() => setTickCount(tickCount + 1));
      }
    }, intervalMs);
    return () => clearInterval(timer);
  }, [queryClient, tickCount, maxTickCount, intervalMs]);

  return tickCount;
}
