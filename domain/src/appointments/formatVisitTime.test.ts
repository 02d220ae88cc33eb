import { expect, test } from 'vitest';
import { formatTimeZone } from './formatVisitTime';

test.each([
  ['America/Mexico_City', 'Mexico City time'],
  ['UTC', 'UTC'],
  ['Etc/UTC', 'UTC'],
  ['Etc/GMT+5', 'Etc/GMT+5'],
])('the time zone %s is named "%s"', (timeZone, expectedName) => {
  expect(formatTimeZone(timeZone, 'en')).toBe(expectedName);
});
