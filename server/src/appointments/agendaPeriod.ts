import { AGENDA_DAY_COUNT, type Period, resolveClockTime } from '@mesura/domain/appointments';
import { addCalendarDays, getCalendarDate } from '@mesura/domain/dates';
import type { ClockTime } from '@mesura/domain/practices';

function resolveBound(dateOrInstant: string, timeOfDate: ClockTime, timeZone: string): Date {
  return dateOrInstant.includes('T') ? new Date(dateOrInstant) : resolveClockTime(dateOrInstant, timeOfDate, timeZone);
}

/** Each bound is a date or an instant. `from` defaults to today, and `to` to `AGENDA_DAY_COUNT` days after `from`. */
export function resolveAgendaPeriod({ from, to }: { from?: string; to?: string }, timeZone: string, now: Date): Period {
  const start = resolveBound(from ?? getCalendarDate(now, timeZone), '00:00', timeZone);
  const end = resolveBound(
    to ?? addCalendarDays(getCalendarDate(start, timeZone), AGENDA_DAY_COUNT),
    '24:00',
    timeZone,
  );
  return { start: start.getTime(), end: end.getTime() };
}
