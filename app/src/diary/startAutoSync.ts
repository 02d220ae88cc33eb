import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiError, NetworkError } from '../api/errors';
import { type SyncContext, syncQueue } from './syncQueue';

const RETRY_DELAY_MS = 20_000;

/** Syncs now, after each change, at reconnect and at foreground. Returns a function that stops it. */
export function startAutoSync(context: SyncContext): () => void {
  let isSyncing = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runSync() {
    if (isSyncing || isStopped) {
      return;
    }
    isSyncing = true;
    clearTimeout(retryTimer);
    try {
      await syncQueue(context);
    } catch (error) {
      if (!(error instanceof NetworkError || error instanceof ApiError)) {
        console.warn('Diary sync failed', error);
      }
      retryTimer = isStopped ? undefined : setTimeout(runSync, RETRY_DELAY_MS);
    } finally {
      isSyncing = false;
    }
  }

  const unsubscribeFunctions = [
    context.queue.subscribe(() => onlineManager.isOnline() && runSync()),
    onlineManager.subscribe((isOnline) => isOnline && runSync()),
    focusManager.subscribe((isFocused) => isFocused && runSync()),
  ];
  runSync();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
