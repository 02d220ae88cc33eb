import { addCalendarDays } from '@mesura/domain/dates';
import { createLinkedPatient, createNutritionist } from '../../../dev/api/accounts';
import { buildEntry, fetchEntries, syncEntries } from '../../../server/src/diary/testing/diaryFixtures';
import { NetworkError } from '../api/errors';
import { createDevice, NETWORKS } from './testing/createDevice';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

let nutritionist;
let patient;
let phone;

beforeAll(async () => {
  nutritionist = await createNutritionist(process.env.TEST_SERVER_URL);
});

beforeEach(async () => {
  patient = await createLinkedPatient(nutritionist);
  phone = createDevice(patient);
});

async function addEntry(device, overrides) {
  const [entry] = await device.queue.addEntries([buildEntry(overrides)]);
  return entry;
}

test('an entry that cannot be stored is not shown', async () => {
  phone.deviceStorage.setItem = () => Promise.reject(new Error('The disk is full'));
  await expect(addEntry(phone)).rejects.toThrow('The disk is full');
  expect(phone.listEntries()).toEqual([]);
});

test('a synced entry of a week that was never fetched survives an offline restart', async () => {
  await addEntry(phone);
  await phone.sync();
  await phone.restart();
  expect(phone.listEntries()).toMatchObject([{ kcal: 195, syncState: 'synced' }]);
});

test('an entry stays pending until the read cache has it', async () => {
  await addEntry(phone);
  await expect(phone.sync(NETWORKS.lostRefresh)).rejects.toThrow(NetworkError);
  expect(phone.listEntries()).toMatchObject([{ kcal: 195, syncState: 'local' }]);
});

test('an entry moved to another week leaves the cache of its old week', async () => {
  const entry = await addEntry(phone);
  await phone.sync();
  await phone.queue.updateEntry(entry, { ...entry, date: '2024-04-01' });
  await phone.sync();
  expect([...phone.cacheStorage.values.values()].filter((value) => value.includes(entry.id))).toHaveLength(1);
});

test.each([
  ['the same tab', () => phone],
  ['another tab', () => createDevice(patient, phone.deviceStorage)],
])('an edit made in %s while its entry is in flight is also sent', async (_description, getEditor) => {
  const entry = await addEntry(phone);
  const network = jest.fn(NETWORKS.reliable).mockImplementationOnce(async (send) => {
    await getEditor().queue.updateEntry(entry, { ...entry, grams: 200 });
    return send();
  });
  await phone.sync(network);
  expect(await fetchEntries(patient)).toMatchObject([{ grams: 200 }]);
});

test('an edit wins over a version from a device whose clock is ahead', async () => {
  const entry = buildEntry({ editedAt: '2090-01-01T00:00:00.000Z' });
  await syncEntries(patient, [entry]);
  await phone.queue.updateEntry(entry, { ...entry, grams: 200 });
  await phone.sync();
  expect(await fetchEntries(patient)).toMatchObject([{ grams: 200 }]);
});

test('a refused entry keeps its reason and does not block the next', async () => {
  await addEntry(phone, { grams: 6000 });
  await addEntry(phone);
  await phone.sync();
  await phone.restart();
  expect(phone.listEntries()).toMatchObject([
    { refusalReason: 'Enter a value from 1 to 5,000 g.' },
    { syncState: 'synced' },
  ]);
});

test('a refused entry syncs once it is corrected', async () => {
  const entry = await addEntry(phone, { grams: 6000 });
  await phone.sync();
  await phone.queue.updateEntry(entry, { ...entry, grams: 600 });
  await phone.sync();
  expect(phone.listEntries()).toMatchObject([{ grams: 600, syncState: 'synced' }]);
});

test("the next user of a device does not upload the first user's entries", async () => {
  await addEntry(phone);
  const nextPatient = await createLinkedPatient(nutritionist);
  await createDevice(nextPatient, phone.deviceStorage).sync();
  expect(await fetchEntries(nextPatient)).toEqual([]);
});

test('a phone that added breakfast offline also gets the lunch that a browser added', async () => {
  const browser = createDevice(patient);
  await addEntry(phone, { meal: 'breakfast' });
  await addEntry(browser, { meal: 'lunch' });
  await browser.sync();
  await phone.sync();
  expect(phone.listEntries()).toMatchObject([
    { meal: 'breakfast', syncState: 'synced' },
    { meal: 'lunch', syncState: 'synced' },
  ]);
});

test('three years of entries are cached in values that Android can read back', async () => {
  const dates = Array.from({ length: 3 * 365 }, (_, dayIndex) => addCalendarDays('2024-01-01', dayIndex));
  const entries = dates.flatMap((date) => Array.from({ length: 8 }, () => buildEntry({ date })));
  await phone.queue.addEntries(entries);
  await phone.sync();
  const byteCounts = [...phone.cacheStorage.values.values()].map((value) => Buffer.byteLength(value));
  expect(phone.listEntries()).toHaveLength(entries.length);
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});
