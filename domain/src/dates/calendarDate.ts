import { addDays, differenceInCalendarDays, differenceInYears, formatISO, startOfWeek } from 'date-fns';
import { getWallClockTime } from './timeZones';

/** A day without a time zone, as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

/** A point in time, as an ISO 8601 string. */
export type Instant = string;

/** Returns local noon of `date`, an hour that no daylight-saving transition skips. */
export function parseCalendarDate(date: CalendarDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

/** Returns the day on which `instant` falls in `timeZone`, or in the device's time zone when it is omitted. */
export function getCalendarDate(instant: Date | Instant, timeZone?: string): CalendarDate {
  const date = new Date(instant);
  return timeZone ? getWallClockTime(date, timeZone).slice(0, 10) : formatISO(date, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Returns `to` minus `from`, in days. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(to), parseCalendarDate(from));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const monday = startOfWeek(parseCalendarDate(date), { weekStartsOn: 1 });
  return Array.from({ length: 7 }, (_, dayIndex) => getCalendarDate(addDays(monday, dayIndex)));
}

/** Returns the completed years between `birthDate` and `date`. */
export function calculateAge(birthDate: CalendarDate, date: CalendarDate): number {
  return differenceInYears(parseCalendarDate(date), parseCalendarDate(birthDate));
}
