import type { UseQueryResult } from '@tanstack/react-query';

/** Unlike `isPending`, this stays false while a failed read is retried, so a form that waits for it stays mounted. */
export function isInitialLoad({ isPending, isFetched }: Pick<UseQueryResult, 'isPending' | 'isFetched'>): boolean {
  return isPending && !isFetched;
}
