import { diaryRoutes } from '@mesura/domain/diary';
import { createApiClient } from '../../api/apiClient';
import { NetworkError } from '../../api/errors';
import { createReadCache } from '../../api/readCache';
import { applyQueuedChanges } from '../applyQueuedChanges';
import { createDiaryQueue } from '../diaryQueue';
import { syncQueue } from '../syncQueue';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Each network decides the outcome of a request. `send(token?)` makes it against the real server. */
export const NETWORKS = {
  reliable: (send) => send(),
  lostRequest: () => Promise.reject(new NetworkError('The request was lost')),
  lostResponse: (send) => send().then(NETWORKS.lostRequest),
  lostRefresh: (send, route) => (route === diaryRoutes.sync ? send() : NETWORKS.lostRequest()),
  expiredSession: (send) => send('expired-token'),
};

/** The queue, read cache and API client of one device, without the interface. */
export function createDevice(patient, deviceStorage = createMemoryStorage()) {
  const { patientId, serverUrl, user } = patient;
  const cacheStorage = createMemoryStorage();

  const device = {
    deviceStorage,
    cacheStorage,
    queue: createDiaryQueue(deviceStorage, user.id),
    async restart() {
      device.queue = createDiaryQueue(deviceStorage, user.id);
      await device.queue.load();
    },
    async sync(network = NETWORKS.reliable) {
      const readCache = createReadCache({
        storage: cacheStorage,
        userId: user.id,
        role: 'patient',
        isWritable: () => true,
      });
      const call = (route, input) =>
        network((token = patient.token) => createApiClient({ serverUrl, token }).call(route, input), route);
      try {
        await syncQueue({ queue: device.queue, api: { call }, readCache, patientId });
      } finally {
        readCache.queryClient.clear();
      }
    },
    /** Lists what the device shows offline: its persisted read cache with its queue applied. */
    listEntries() {
      const cachedEntries = [...cacheStorage.values.values()].flatMap((value) => JSON.parse(value).state.data.items);
      return applyQueuedChanges(cachedEntries, device.queue.getChanges());
    },
  };
  return device;
}
