import type { CalendarDate, Instant } from '@mesura/domain/dates';
import type { DiaryEntry, NewDiaryEntry } from '@mesura/domain/diary';
import { v7 as generateOrderedUuid } from 'uuid';
import { storageKeys } from '../constants/storageKeys';
import type { KeyValueStorage } from '../platform/storage';

/** The latest state of one entry that the read cache does not hold yet. */
export interface QueuedChange {
  entry: DiaryEntry;
  isDeleted: boolean;
  /** The entry's date and each date from which it was moved. */
  affectedDates: CalendarDate[];
  /** Set once the server refuses the change, which is then not sent again. */
  refusalReason?: string;
}

export interface DiaryQueue {
  subscribe(listener: () => void): () => void;
  /** Returns the same array until the queue changes. */
  getChanges(): QueuedChange[];
  /** Reads the changes that an earlier launch or another browser tab stored. */
  load(): Promise<void>;
  addEntries(entries: NewDiaryEntry[]): Promise<DiaryEntry[]>;
  updateEntry(entry: DiaryEntry, replacement: NewDiaryEntry): Promise<void>;
  deleteEntries(entries: DiaryEntry[]): Promise<void>;
  /** Removes each of `changes` whose entry has not changed again. */
  markSynced(changes: QueuedChange[]): Promise<void>;
  /** Records `reason`, unless the entry has changed again. */
  markRefused(change: QueuedChange, reason: string): Promise<void>;
}

/** An edit must win over the version that it replaces, even when that came from a device whose clock is ahead. */
function getNextEditTime(previous?: DiaryEntry): Instant {
  return new Date(Math.max(Date.now(), previous ? Date.parse(previous.editedAt) + 1 : 0)).toISOString();
}

/** Creates the queue of `userId`. A change is stored, under its entry's own key, before any listener sees it. */
export function createDiaryQueue(storage: KeyValueStorage, userId: string): DiaryQueue {
  const prefix = storageKeys.getPendingEntryPrefix(userId);
  const changesById = new Map<string, QueuedChange>();
  const listeners = new Set<() => void>();
  let snapshot: QueuedChange[] = [];
  let lastOperation: Promise<unknown> = Promise.resolve();

  function publishSnapshot() {
    const changes = [...changesById.values()];
    if (changes.length !== snapshot.length || changes.some((change, index) => change !== snapshot[index])) {
      snapshot = changes;
      listeners.forEach((listener) => listener());
    }
  }

  /** Runs `operation` on each of `items` once all earlier operations have settled, then notifies the listeners. */
  function runExclusively<Item>(items: Item[], operation: (item: Item) => Promise<void>): Promise<void> {
    const result = lastOperation
      .then(async () => {
        for (const item of items) {
          await operation(item);
        }
      })
      .finally(publishSnapshot);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function writeChange(change: QueuedChange) {
    await storage.setItem(prefix + change.entry.id, JSON.stringify(change));
    changesById.set(change.entry.id, change);
  }

  async function loadChange(entryId: string) {
    const storedValue = await storage.getItem(prefix + entryId);
    if (storedValue !== null && storedValue !== JSON.stringify(changesById.get(entryId))) {
      changesById.set(entryId, JSON.parse(storedValue) as QueuedChange);
    }
  }

  async function isLatestChange(change: QueuedChange): Promise<boolean> {
    await loadChange(change.entry.id);
    return changesById.get(change.entry.id) === change;
  }

  function writeRevision(previous: DiaryEntry, replacement: NewDiaryEntry, isDeleted: boolean) {
    const earlierDates = changesById.get(previous.id)?.affectedDates ?? [];
    return writeChange({
      entry: { ...replacement, id: previous.id, editedAt: getNextEditTime(previous) },
      isDeleted,
      affectedDates: [...new Set([...earlierDates, previous.date, replacement.date])],
    });
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getChanges: () => snapshot,
    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      await runExclusively(keys, (key) => loadChange(key.slice(prefix.length)));
    },
    async addEntries(newEntries) {
      const editedAt = getNextEditTime();
      const entries = newEntries.map((entry) => ({ ...entry, id: generateOrderedUuid(), editedAt }));
      await runExclusively(entries, (entry) => writeChange({ entry, isDeleted: false, affectedDates: [entry.date] }));
      return entries;
    },
    updateEntry: (entry, replacement) => runExclusively([entry], () => writeRevision(entry, replacement, false)),
    deleteEntries: (entries) => runExclusively(entries, (entry) => writeRevision(entry, entry, true)),
    markSynced: (changes) =>
      runExclusively(changes, async (change) => {
        if (await isLatestChange(change)) {
          await storage.removeItem(prefix + change.entry.id);
          changesById.delete(change.entry.id);
        }
      }),
    markRefused: (change, refusalReason) =>
      runExclusively([change], async () => {
        if (await isLatestChange(change)) {
          await writeChange({ ...change, refusalReason });
        }
      }),
  };
}
