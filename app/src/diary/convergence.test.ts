import fc from 'fast-check';
import { createLinkedPatient, createNutritionist } from '../../../dev/api/accounts';
import { buildEntry, fetchEntries } from '../../../server/src/diary/testing/diaryFixtures';
import { ApiError, NetworkError } from '../api/errors';
import { createDevice, NETWORKS } from './testing/createDevice';

function pickEntry(device, { entryIndex }) {
  const entries = device.listEntries();
  return entries[entryIndex % entries.length];
}

/** Each action changes `device`, and records in `expected` what the server must hold in the end. */
const ACTIONS = {
  async add(device, { values }, expected) {
    const [{ id }] = await device.queue.addEntries([buildEntry(values)]);
    expected.set(id, values);
  },
  async edit(device, step, expected) {
    const entry = pickEntry(device, step);
    if (entry) {
      await device.queue.updateEntry(entry, { ...entry, ...step.values });
    }
    if (expected.has(entry?.id)) {
      expected.set(entry.id, step.values);
    }
  },
  async delete(device, step, expected) {
    const entry = pickEntry(device, step);
    if (entry) {
      await device.queue.deleteEntries([entry]);
      expected.delete(entry.id);
    }
  },
  async sync(device, { networkName }) {
    await device.sync(NETWORKS[networkName]).catch((error) => {
      if (!(error instanceof NetworkError || (error instanceof ApiError && error.status === 401))) {
        throw error;
      }
    });
  },
  restart: (device) => device.restart(),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom('add', 'add', 'edit', 'edit', 'delete', 'sync', 'sync', 'sync', 'restart'),
  deviceIndex: fc.nat(1),
  entryIndex: fc.nat(20),
  networkName: fc.oneof(fc.constant('reliable'), fc.constantFrom(...Object.keys(NETWORKS))),
  // A Sunday and a Monday, so that an edit can move an entry between cached weeks.
  values: fc.record({ date: fc.constantFrom('2024-03-03', '2024-03-04'), grams: fc.integer({ min: 1, max: 5000 }) }),
});

afterEach(() => jest.restoreAllMocks());

test('two devices with lost requests, lost responses, restarts and 401s lose and duplicate nothing', async () => {
  const nutritionist = await createNutritionist(process.env.TEST_SERVER_URL);
  // No two edits share a millisecond, so the later one is well defined.
  let clockMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (clockMs += 1));

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), async (steps) => {
      const patient = await createLinkedPatient(nutritionist);
      const devices = [createDevice(patient), createDevice(patient)];
      const expected = new Map();

      for (const step of steps) {
        await ACTIONS[step.actionName](devices[step.deviceIndex], step, expected);
      }
      await Promise.all(devices.map((device) => device.sync()));

      const storedRows = (await fetchEntries(patient)).map(({ id, date, grams }) => [id, date, grams]);
      expect(storedRows.sort()).toEqual([...expected].map(([id, { date, grams }]) => [id, date, grams]).sort());
      expect(devices.map(({ deviceStorage }) => deviceStorage.values.size)).toEqual([0, 0]);
    }),
    { numRuns: 40 },
  );
});
