import { expect, test } from 'vitest';
import { groupByDate } from './groupByDate';

test.each([
  ['America/Mexico_City', '2027-03-01', '17:30'],
  ['America/St_Johns', '2027-03-01', '20:00'],
  ['Asia/Kathmandu', '2027-03-02', '05:15'],
])('in %s, 23:30 UTC on 1 March falls on %s at %s', (timeZone, date, time) => {
  const startsAt = '2027-03-01T23:30:00.000Z';
  expect([...groupByDate([{ startsAt }], timeZone)]).toEqual([[date, [{ startsAt, time }]]]);
});
