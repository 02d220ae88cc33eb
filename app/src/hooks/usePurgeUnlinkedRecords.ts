import { useEffect } from 'react';
import { useReadCache } from '../api/ApiProvider';
import { purgePatients } from '../api/purgePatients';
import { useAccount } from '../auth/useAccount';
import { storageKeys } from '../constants/storageKeys';
import type { KeyValueStorage } from '../platform/storage';
import { useServices } from '../platform/useServices';

/** The storage key of a cached response contains its URL. */
const PATIENT_URL_PATTERN = /\/patients\/([\da-f-]{36})/;

async function listCachedPatientIds(cacheStorage: KeyValueStorage, userId: string): Promise<string[]> {
  const keys = (await cacheStorage.getAllKeys()).filter((key) => key.startsWith(storageKeys.getCachePrefix(userId)));
  return [...new Set(keys.flatMap((key) => key.match(PATIENT_URL_PATTERN)?.[1] ?? []))];
}

/** Removes every record but the account's own from a patient's read cache, at launch and when `patientId` changes. */
export function usePurgeUnlinkedRecords(): void {
  const { cacheStorage } = useServices();
  const readCache = useReadCache();
  const { user, patientId } = useAccount();

  useEffect(() => {
    async function purgeUnlinkedRecords() {
      const unlinkedIds = (await listCachedPatientIds(cacheStorage, user.id)).filter((id) => id !== patientId);
      if (unlinkedIds.length > 0) {
        await purgePatients(readCache, unlinkedIds);
      }
    }
    purgeUnlinkedRecords();
  }, [cacheStorage, readCache, user.id, patientId]);
}
