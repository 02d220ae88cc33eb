import { practiceRoutes } from '@mesura/domain/practices';
import { timeZoneSchema } from '@mesura/domain/validation';
import { beforeEach, expect, test } from 'vitest';
import { createNutritionist, setUpTestServer } from '../../../dev/testing';

const server = setUpTestServer();
let nutritionist;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
});

function sendChanges(body) {
  return nutritionist.send(practiceRoutes.update, { body });
}

test('a practice starts with 30-minute slots from Monday to Friday, 09:00 to 18:00', async () => {
  const hours = ['09:00', '18:00'];
  const { workHours, slotMinutes } = (await sendChanges({})).body;
  expect(workHours).toEqual({ mon: hours, tue: hours, wed: hours, thu: hours, fri: hours });
  expect(slotMinutes).toBe(30);
});

test('a change keeps the settings that it omits', async () => {
  const changes = { breaks: [['14:00', '15:00']], timeOff: [{ from: '2027-08-01', to: '2027-08-15' }] };
  await sendChanges(changes);
  expect((await sendChanges({ slotMinutes: 20 })).body).toMatchObject({ ...changes, slotMinutes: 20 });
});

test('new work hours close the days that they omit', async () => {
  const { body } = await sendChanges({ workHours: { sat: ['09:00', '13:00'] } });
  expect(Object.keys(body.workHours)).toEqual(['sat']);
});

test('work hours may end at 24:00', async () => {
  const { body } = await sendChanges({ workHours: { sat: ['16:00', '24:00'] } });
  expect(body.workHours.sat).toEqual(['16:00', '24:00']);
});

test.each([
  [{ workHours: { mon: ['18:00', '09:00'] } }, 'workHours.mon'],
  [{ workHours: { mon: ['09:00', '24:01'] } }, 'workHours.mon.1'],
  [{ breaks: [['14:00', '14:00']] }, 'breaks.0'],
  [{ timeOff: [{ from: '2027-08-02', to: '2027-08-01' }] }, 'timeOff.0.to'],
  [{ timeZone: '+01:00' }, 'timeZone'],
  [{ slotMinutes: 0 }, 'slotMinutes'],
  [{ practiceName: ' ' }, 'practiceName'],
])('%j is refused at %s', async (changes, expectedField) => {
  expect(Object.keys((await sendChanges(changes)).body.fields)).toEqual([expectedField]);
});

test('every listed time zone is valid in the settings', async () => {
  const { items } = await nutritionist.call(practiceRoutes.listTimeZones);
  expect(items).toContain('America/Mexico_City');
  expect(items.filter((timeZone) => !timeZoneSchema.safeParse(timeZone).success)).toEqual([]);
});
