import { getISODay, subHours } from 'date-fns';
import { addCalendarDays, type CalendarDate, getCalendarDate, parseCalendarDate } from '../dates';
import { type Appointment, LIVE_STATUSES } from './schemas';

/** The days after today that the agenda lists. */
export const AGENDA_DAY_COUNT = 14;

/** The days after today in which a patient can choose a slot. */
export const SLOT_DAY_COUNT = 30;

export const CHANGE_CUTOFF_HOURS = 12;

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

type VisitStart = Pick<Appointment, 'startsAt'>;

export function getSlotRange(now: Date, timeZone: string): DateRange {
  const today = getCalendarDate(now, timeZone);
  return { from: today, to: addCalendarDays(today, SLOT_DAY_COUNT) };
}

export function getWeekRange(date: CalendarDate): DateRange {
  const monday = addCalendarDays(date, 1 - getISODay(parseCalendarDate(date)));
  return { from: monday, to: addCalendarDays(monday, 6) };
}

export function isLive({ status }: Pick<Appointment, 'status'>): boolean {
  return LIVE_STATUSES.some((liveStatus) => liveStatus === status);
}

export function hasStarted({ startsAt }: VisitStart, now: Date): boolean {
  return new Date(startsAt) <= now;
}

export function isUpcoming(appointment: Pick<Appointment, 'startsAt' | 'status'>, now: Date): boolean {
  return isLive(appointment) && !hasStarted(appointment, now);
}

/** Returns the last instant at which the patient can cancel or reschedule. */
export function getChangeDeadline({ startsAt }: VisitStart): Date {
  return subHours(startsAt, CHANGE_CUTOFF_HOURS);
}

export function canPatientChange(appointment: VisitStart, now: Date): boolean {
  return now <= getChangeDeadline(appointment);
}

/** A patient may be seen early, so a visit can be marked done from the start of its day. */
export function canMarkDone({ startsAt }: VisitStart, now: Date, timeZone: string): boolean {
  return getCalendarDate(startsAt, timeZone) <= getCalendarDate(now, timeZone);
}
