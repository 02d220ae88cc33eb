import { accountRoutes } from '@mesura/domain/accounts';
import { appointmentRoutes, canPatientChange, groupByDate, isUpcoming } from '@mesura/domain/appointments';
import { getCalendarDate, listWeekDates } from '@mesura/domain/dates';
import { beforeAll, expect, test } from 'vitest';
import { setUpTestServer, signInUser } from '../testing';
import { NUTRITIONISTS } from './people';
import { prepareDemo } from './prepareDemo';

const server = setUpTestServer();
let laura;

beforeAll(async () => {
  await prepareDemo(server);
  laura = await signInUser(server.url, NUTRITIONISTS.laura.email);
});

test('every working day of the current week has a visit', async () => {
  const { timeZone } = (await laura.call(accountRoutes.get)).practice;
  const workdays = listWeekDates(getCalendarDate(new Date(), timeZone)).slice(0, 5);
  const { items } = await laura.call(appointmentRoutes.list, { query: { from: workdays[0], to: workdays[4] } });
  expect([...groupByDate(items, timeZone).keys()]).toEqual(workdays);
});

test.each([
  ['Ana Ruiz', true],
  ['Tom Becker', false],
])('the next visit of %s can be changed: %s', async (name, isChangeable) => {
  const { items } = await laura.call(appointmentRoutes.list, { query: {} });
  const nextVisit = items.find((visit) => visit.patientName === name && isUpcoming(visit, new Date()));
  expect(canPatientChange(nextVisit, new Date())).toBe(isChangeable);
});
