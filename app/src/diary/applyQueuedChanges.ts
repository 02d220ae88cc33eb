import type { DiaryEntry } from '@mesura/domain/diary';
import type { QueuedChange } from './diaryQueue';

export interface DeviceEntry extends DiaryEntry {
  syncState: 'local' | 'synced';
  refusalReason?: string;
}

/** Returns the entries that the device shows, in the order in which they were logged. */
export function applyQueuedChanges(serverEntries: DiaryEntry[], changes: QueuedChange[]): DeviceEntry[] {
  const entriesById = new Map<string, DeviceEntry>(
    serverEntries.map((entry) => [entry.id, { ...entry, syncState: 'synced' }]),
  );
  for (const { entry, isDeleted, refusalReason } of changes) {
    if (isDeleted) {
      entriesById.delete(entry.id);
    } else {
      entriesById.set(entry.id, { ...entry, syncState: 'local', refusalReason });
    }
  }
  return [...entriesById.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
}
