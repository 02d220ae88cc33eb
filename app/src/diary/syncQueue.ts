import { buildRouteUrl } from '@mesura/domain/contract';
import { type DiaryChangeInput, diaryRoutes } from '@mesura/domain/diary';
import type { ApiClient } from '../api/apiClient';
import type { ReadCache } from '../api/readCache';
import { buildWeekRequest } from './buildWeekRequest';
import type { DiaryQueue, QueuedChange } from './diaryQueue';

/** Below the server's limit, so that a batch fits the body limit and uploads within the timeout on a slow network. */
const BATCH_SIZE = 100;

export interface SyncContext {
  queue: DiaryQueue;
  api: ApiClient;
  readCache: ReadCache;
  patientId: string;
}

export function listPendingChanges(changes: QueuedChange[]): QueuedChange[] {
  return changes.filter(({ refusalReason }) => refusalReason === undefined);
}

function toChangeInput({ entry, isDeleted }: QueuedChange): DiaryChangeInput {
  return isDeleted ? { id: entry.id, deleted: true } : entry;
}

async function refreshAffectedWeeks({ api, readCache, patientId }: SyncContext, changes: QueuedChange[]) {
  const requests = changes
    .flatMap(({ affectedDates }) => affectedDates)
    .map((date) => buildWeekRequest(patientId, date));
  const requestsByUrl = new Map(requests.map((request) => [buildRouteUrl(diaryRoutes.list, request), request]));
  for (const [url, request] of requestsByUrl) {
    await readCache.store([url], await api.call(diaryRoutes.list, request));
  }
}

async function syncBatch(context: SyncContext, changes: QueuedChange[]) {
  const { api, queue } = context;
  const { results } = await api.call(diaryRoutes.sync, { body: { entries: changes.map(toChangeInput) } });
  const syncedChanges: QueuedChange[] = [];
  for (const [index, change] of changes.entries()) {
    const result = results[index];
    if (result?.id !== change.entry.id) {
      throw new Error(`The sync response has no result for entry ${change.entry.id}`);
    }
    // A deletion is refused only for an entry that this record never held.
    if (result.status === 'synced' || change.isDeleted) {
      syncedChanges.push(change);
    } else {
      await queue.markRefused(change, result.reason ?? '');
    }
  }
  // A change leaves the queue only once the stored read cache has it. If this fails, the batch is sent again.
  await refreshAffectedWeeks(context, syncedChanges);
  await queue.markSynced(syncedChanges);
}

/** Sends batches until no change is pending. On a failure it rejects, and the unconfirmed changes stay queued. */
export async function syncQueue(context: SyncContext): Promise<void> {
  const getNextBatch = () => listPendingChanges(context.queue.getChanges()).slice(0, BATCH_SIZE);
  await context.queue.load();
  for (let batch = getNextBatch(); batch.length > 0; batch = getNextBatch()) {
    await syncBatch(context, batch);
  }
}
