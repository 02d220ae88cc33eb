import { tzOffset } from '@date-fns/tz';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addCalendarDays,
  calculateAge,
  countDaysBetween,
  formatDate,
  getCalendarDate,
  getTimeZoneOffset,
  listWeekDates,
} from '.';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Mexico_City', 'Pacific/Auckland'])('a calendar date is unchanged on a device in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(formatDate('2027-03-01', 'en')).toBe('1 Mar 2027');
});

test('getCalendarDate uses the given time zone', () => {
  expect(getCalendarDate('2027-03-02T05:30:00Z', 'America/Mexico_City')).toBe('2027-03-01');
});

test('countDaysBetween inverts addCalendarDays where daylight saving starts at midnight', () => {
  vi.stubEnv('TZ', 'America/Santiago');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2020-01-01', addCalendarDays('2020-01-01', dayCount))).toBe(dayCount);
    }),
  );
});

test('getTimeZoneOffset agrees with date-fns in every time zone', () => {
  const dates = fc.date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), dates, (timeZone, date) => {
      expect(getTimeZoneOffset(timeZone, date)).toBeCloseTo(tzOffset(timeZone, date));
    }),
    { numRuns: 500 },
  );
});

test('a week starts on Monday', () => {
  expect(listWeekDates('2027-01-10')[0]).toBe('2027-01-04');
});

test.each([
  ['2027-02-28', 18],
  ['2027-03-01', 19],
])('a person born on 2008-03-01 is, on %s, %i years old', (date, expected) => {
  expect(calculateAge('2008-03-01', date)).toBe(expected);
});
