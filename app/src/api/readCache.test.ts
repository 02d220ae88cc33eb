import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { purgePatients } from './purgePatients';
import { createReadCache, MAX_ENTRY_COUNT, MAX_ENTRY_LENGTH } from './readCache';

const HOUR_MS = 60 * 60 * 1000;

const storage = createAsyncStorage('readCacheTest');

beforeEach(async () => {
  jest.useFakeTimers();
  await storage.clear();
});

function openCache(overrides) {
  return createReadCache({ storage, userId: 'first-user', role: 'nutritionist', isWritable: () => true, ...overrides });
}

/** Reads `url` as after a cold start without a network. */
function readOffline(url, overrides) {
  return openCache(overrides)
    .queryClient.fetchQuery({ queryKey: [url], queryFn: () => Promise.reject(new Error('Offline')) })
    .catch(() => undefined);
}

test.each([
  ['nutritionist', 72, 'cached'],
  ['nutritionist', 73, undefined],
  ['patient', 5000, 'cached'],
])("a %s's entry that is %i hours old reads as %s", async (role, ageHours, expected) => {
  await openCache({ role }).store(['/a'], 'cached');
  jest.setSystemTime(Date.now() + ageHours * HOUR_MS);
  expect(await readOffline('/a', { role })).toBe(expected);
});

test("another user cannot read a user's entry", async () => {
  await openCache().store(['/a'], 'cached');
  expect(await readOffline('/a', { userId: 'second-user' })).toBeUndefined();
});

test('a response that arrives after sign-out is not stored', async () => {
  await openCache({ isWritable: () => false }).store(['/a'], 'late');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a response that Android could not read back is not stored', async () => {
  await openCache().store(['/a'], 'x'.repeat(MAX_ENTRY_LENGTH));
  expect(await storage.getAllKeys()).toEqual([]);
});

test('pruning removes the oldest entry beyond the limit', async () => {
  const cache = openCache();
  for (let index = 0; index <= MAX_ENTRY_COUNT; index++) {
    jest.setSystemTime(Date.now() + 1);
    await cache.store([`/${index}`], 'cached');
  }
  await cache.prune();
  expect([await readOffline('/0'), await readOffline('/1')]).toEqual([undefined, 'cached']);
});

test('purging a patient removes the entries that mention them by URL or content', async () => {
  const cache = openCache();
  await cache.store(['/patients/purged-id'], {});
  await cache.store(['/appointments'], { items: [{ patientId: 'purged-id' }] });
  await cache.store(['/patients/kept-id'], {});

  await purgePatients(cache, ['purged-id']);

  expect(await storage.getAllKeys()).toEqual([expect.stringContaining('kept-id')]);
});

test('restoring loads a stored entry into memory', async () => {
  await openCache().store(['/a'], 'cached');
  const cache = openCache();
  await cache.restore();
  expect(cache.queryClient.getQueryData(['/a'])).toBe('cached');
});

test('restoring skips an expired entry', async () => {
  await openCache().store(['/a'], 'cached');
  jest.setSystemTime(Date.now() + 73 * HOUR_MS);
  const cache = openCache();
  await cache.restore();
  expect(cache.queryClient.getQueryData(['/a'])).toBeUndefined();
});

test('restoring keeps data that arrived in the meantime', async () => {
  await openCache().store(['/a'], 'old');
  const cache = openCache();
  const restoration = cache.restore();
  cache.queryClient.setQueryData(['/a'], 'new');
  await restoration;
  expect(cache.queryClient.getQueryData(['/a'])).toBe('new');
});

test('a patient who is purged during a restore does not return to memory', async () => {
  await openCache().store(['/patients/purged-id'], {});
  const cache = openCache();
  await Promise.all([cache.restore(), purgePatients(cache, ['purged-id'])]);
  expect(cache.queryClient.getQueryData(['/patients/purged-id'])).toBeUndefined();
});
