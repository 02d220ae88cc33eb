import type { Role } from '@mesura/domain/contract';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import { storageKeys } from '../constants/storageKeys';
import type { KeyValueStorage } from '../platform/storage';

const HOUR_MS = 60 * 60 * 1000;

const MAX_AGE_MS: Record<Role, number> = { nutritionist: 72 * HOUR_MS, patient: Infinity };

/** Android cannot read back a stored value over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
export const MAX_ENTRY_LENGTH = 650_000;

export const MAX_ENTRY_COUNT = 500;

type CachedQuery = Pick<Query, 'queryKey' | 'state'>;

export interface ReadCache {
  queryClient: QueryClient;
  /** Replaces the data of a query in memory and in storage, and discards its request in flight. */
  store(queryKey: QueryKey, data: unknown): Promise<void>;
  /** Removes the matching queries from storage and memory. Those on screen are fetched again. */
  purge(isMatch: (query: CachedQuery) => boolean): Promise<void>;
  /** Removes the queries that are too old for `role`, and the oldest ones beyond `MAX_ENTRY_COUNT`. */
  prune(): Promise<unknown>;
  /** Prunes, then loads the remaining queries into memory, so that a screen has its data at its first render. */
  restore(): Promise<void>;
}

interface ReadCacheOptions {
  storage: KeyValueStorage;
  userId: string;
  role: Role;
  /** Returns false once the user has signed out, so that a late response is not stored. */
  isWritable(): boolean;
}

/** Creates a query client whose queries are persisted one by one, under the user's own prefix. */
export function createReadCache({ storage, userId, role, isWritable }: ReadCacheOptions): ReadCache {
  const prefix = storageKeys.getCachePrefix(userId);
  let restoration: Promise<unknown> | undefined;

  async function storeEntry(key: string, value: string): Promise<void> {
    if (!isWritable() || value.length > MAX_ENTRY_LENGTH) {
      return storage.removeItem(key);
    }
    // When the storage is full, the outdated entry must not remain.
    return storage.setItem(key, value).catch(() => storage.removeItem(key));
  }

  const { persisterFn, persistQueryByKey } = createQueryPersister({
    prefix,
    maxAge: MAX_AGE_MS[role],
    storage: {
      getItem: (key) => storage.getItem(key),
      setItem: storeEntry,
      removeItem: (key) => storage.removeItem(key),
    },
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persisterFn,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: HOUR_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  async function listEntries(): Promise<{ key: string; query: PersistedQuery }[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = await Promise.all(keys.map(async (key) => ({ key, value: await storage.getItem(key) })));
    return entries.flatMap(({ key, value }) => (value ? [{ key, query: JSON.parse(value) as PersistedQuery }] : []));
  }

  async function removeEntries(entries: { key: string }[], isMatch: (query: CachedQuery) => boolean): Promise<void> {
    await Promise.all(entries.map(({ key }) => storage.removeItem(key)));
    // Not awaited: a refusal of the refetch calls `purge` again.
    queryClient.resetQueries({ predicate: (query) => query.state.data !== undefined && isMatch(query) });
  }

  /** Resolves to the queries that remain. */
  async function prune(): Promise<PersistedQuery[]> {
    const isExpired = ({ state }: CachedQuery) => Date.now() - state.dataUpdatedAt > MAX_AGE_MS[role];
    const newestFirst = (await listEntries()).sort(
      (first, second) => second.query.state.dataUpdatedAt - first.query.state.dataUpdatedAt,
    );
    const keptEntries = newestFirst.slice(0, MAX_ENTRY_COUNT).filter(({ query }) => !isExpired(query));
    await removeEntries(newestFirst.slice(keptEntries.length), isExpired);
    return keptEntries.map(({ query }) => query);
  }

  /** Skips each query that a screen has already started, because the persister restores that one. */
  function loadIntoMemory(queries: PersistedQuery[]): void {
    for (const { queryKey, state } of queries) {
      if (!queryClient.getQueryState(queryKey)) {
        queryClient.setQueryData(queryKey, state.data, { updatedAt: state.dataUpdatedAt });
      }
    }
  }

  return {
    queryClient,
    async store(queryKey, data) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, data);
      await persistQueryByKey(queryKey, queryClient);
    },
    async purge(isMatch) {
      // A restore in progress would bring the removed queries back.
      await restoration;
      await removeEntries(
        (await listEntries()).filter(({ query }) => isMatch(query)),
        isMatch,
      );
    },
    prune,
    restore() {
      const result = prune().then(loadIntoMemory);
      restoration = Promise.allSettled([result]);
      return result;
    },
  };
}
