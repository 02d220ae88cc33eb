import { noticeRoutes } from '@mesura/domain/notices';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';

const POLL_INTERVAL_MS = 30_000;

export function useInbox() {
  return useApiQuery(noticeRoutes.list, {});
}

/** Keeps the inbox current for every other reader, also while a browser tab is hidden. */
export function usePolledInbox() {
  return useApiQuery(noticeRoutes.list, {}, { refetchInterval: POLL_INTERVAL_MS, refetchIntervalInBackground: true });
}

export function useUnreadCount(): number {
  return useInbox().data?.unreadCount ?? 0;
}

export function useMarkNoticesRead() {
  return useApiMutation((api, body: { id?: string }) => api.call(noticeRoutes.markRead, { body }));
}
