import { type Duration, sub } from 'date-fns';
import { addCalendarDays, type CalendarDate, getCalendarDate, parseCalendarDate } from '../dates';

/** Both ends are included. A missing end leaves the range open on that side. */
export interface ReportRange {
  from?: CalendarDate | null;
  to?: CalendarDate | null;
}

export const RANGE_PRESETS = ['all', 'last30Days', 'last3Months', 'last12Months'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_DURATIONS: Record<Exclude<RangePreset, 'all'>, Duration> = {
  last30Days: { days: 30 },
  last3Months: { months: 3 },
  last12Months: { months: 12 },
};

export function getPresetRange(preset: RangePreset, today: CalendarDate): Required<ReportRange> {
  if (preset === 'all') {
    return { from: null, to: null };
  }
  const dayBeforeStart = getCalendarDate(sub(parseCalendarDate(today), PRESET_DURATIONS[preset]));
  return { from: addCalendarDays(dayBeforeStart, 1), to: today };
}

export function isDateInRange(date: CalendarDate, { from, to }: ReportRange): boolean {
  return (!from || from <= date) && (!to || date <= to);
}
