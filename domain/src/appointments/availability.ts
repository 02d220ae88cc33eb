import { addHours, addMinutes, getISODay, subHours, subMinutes } from 'date-fns';
import { daysInYear, millisecondsInMinute } from 'date-fns/constants';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  getCalendarDate,
  type Instant,
  parseCalendarDate,
  getTimeZoneOffset,
} from '../dates';
import { type ClockTime, type PracticeSettings, type TimeRange, WEEKDAYS } from '../practices';
import type { DateRange } from './rules';
import type { VisitTime } from './schemas';

export type Schedule = Omit<PracticeSettings, 'practiceName'>;

/** A half-open interval in epoch milliseconds. */
export interface Period {
  start: number;
  end: number;
}

export function getMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/**
 * Returns the instant at which the clocks of `timeZone` show `time` on `date`; `24:00` is the end of that day. A time
 * that a clock change repeats or skips takes the earlier offset. TZDate would choose by the device's own time zone.
 */
export function resolveClockTime(date: CalendarDate, time: ClockTime, timeZone: string): Date {
  const wallClock = addMinutes(new Date(date), getMinuteOfDay(time));
  const earlierOffset = getTimeZoneOffset(timeZone, subHours(wallClock, 24));
  const laterOffset = getTimeZoneOffset(timeZone, addHours(wallClock, 24));
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => getTimeZoneOffset(timeZone, subMinutes(wallClock, offset)) === offset,
  );
  return subMinutes(wallClock, validOffset ?? earlierOffset);
}

export function getVisitPeriod({ startsAt, durationMin }: VisitTime): Period {
  const start = Date.parse(startsAt);
  return { start, end: start + durationMin * millisecondsInMinute };
}

function listDates({ from, to }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, dayIndex) => addCalendarDays(from, dayIndex));
}

function subtractRange([start, end]: TimeRange, [breakStart, breakEnd]: TimeRange): TimeRange[] {
  const before: TimeRange = [start, breakStart < end ? breakStart : end];
  const after: TimeRange = [breakEnd > start ? breakEnd : start, end];
  return [before, after].filter(([rangeStart, rangeEnd]) => rangeStart < rangeEnd);
}

/** Returns the work hours of `date` without the breaks, in order. A closed day has none. */
export function listOpenRanges({ workHours, breaks, timeOff }: Schedule, date: CalendarDate): TimeRange[] {
  const weekday = WEEKDAYS[getISODay(parseCalendarDate(date)) - 1];
  const hours = weekday && workHours[weekday];
  if (!hours || timeOff.some(({ from, to }) => from <= date && date <= to)) {
    return [];
  }
  return breaks.reduce((ranges, breakRange) => ranges.flatMap((range) => subtractRange(range, breakRange)), [hours]);
}

function listOpenPeriods(schedule: Schedule, range: DateRange): Period[] {
  return listDates(range).flatMap((date) =>
    listOpenRanges(schedule, date).map(([start, end]) => ({
      start: resolveClockTime(date, start, schedule.timeZone).getTime(),
      end: resolveClockTime(date, end, schedule.timeZone).getTime(),
    })),
  );
}

/** A visit may span periods that touch, as when one day closes at 24:00 and the next opens at 00:00. */
function isCovered(visit: Period, sortedPeriods: Period[]): boolean {
  let coveredUntil = visit.start;
  for (const { start, end } of sortedPeriods) {
    if (start <= coveredUntil && coveredUntil < end) {
      coveredUntil = end;
    }
  }
  return coveredUntil >= visit.end;
}

export function isWithinWorkHours(schedule: Schedule, visit: VisitTime): boolean {
  const from = getCalendarDate(visit.startsAt, schedule.timeZone);
  return isCovered(getVisitPeriod(visit), listOpenPeriods(schedule, { from, to: addCalendarDays(from, 1) }));
}

/** Returns the first day from `from` on whose work hours are not over, or `from` when there is none in a year. */
export function findOpenDate(schedule: Schedule, from: CalendarDate, now: Date): CalendarDate {
  for (let dayOffset = 0; dayOffset < daysInYear; dayOffset++) {
    const date = addCalendarDays(from, dayOffset);
    if (listOpenPeriods(schedule, { from: date, to: date }).some(({ end }) => end > now.getTime())) {
      return date;
    }
  }
  return from;
}

interface SlotSearch extends DateRange {
  durationMin: number;
  /** The visits that occupy time: none that is cancelled or being moved. */
  bookedVisits: VisitTime[];
  now: Date;
}

/** Returns the future starts at which a visit fits. They step by `slotMinutes` from each opening and break's end. */
export function listFreeSlots(schedule: Schedule, { from, to, durationMin, bookedVisits, now }: SlotSearch): Instant[] {
  const nextDate = addCalendarDays(to, 1);
  const openPeriods = listOpenPeriods(schedule, { from, to });
  const coveringPeriods = [...openPeriods, ...listOpenPeriods(schedule, { from: nextDate, to: nextDate })];
  const bookedPeriods = bookedVisits.map(getVisitPeriod);
  const slots = new Set<Instant>();
  for (const period of openPeriods) {
    for (let start = period.start; start < period.end; start += schedule.slotMinutes * millisecondsInMinute) {
      const visit = { start, end: start + durationMin * millisecondsInMinute };
      const isTaken = bookedPeriods.some((booked) => booked.start < visit.end && visit.start < booked.end);
      if (start > now.getTime() && !isTaken && isCovered(visit, coveringPeriods)) {
        slots.add(new Date(start).toISOString());
      }
    }
  }
  return [...slots];
}
