import { format } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Language, LocalizedText } from '../language';
import { type CalendarDate, type Instant, parseCalendarDate } from './calendarDate';
import { getWallClockTime } from './timeZones';

const LOCALES = { en: enUS, es };

const DATE_PATTERNS = {
  dayMonth: { en: 'd MMM', es: 'd MMM' },
  dayMonthYear: { en: 'd MMM yyyy', es: 'd MMM yyyy' },
  weekdayDayMonth: { en: 'EEE d MMM', es: 'EEE d MMM' },
  full: { en: 'EEEE d MMMM yyyy', es: "EEEE d 'de' MMMM 'de' yyyy" },
  weekday: { en: 'EEEE', es: 'EEEE' },
  shortWeekday: { en: 'EEE', es: 'EEE' },
  shortMonth: { en: 'MMM', es: 'MMM' },
  shortMonthYear: { en: 'MMM yyyy', es: 'MMM yyyy' },
  monthYear: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
  year: { en: 'yyyy', es: 'yyyy' },
} satisfies Record<string, LocalizedText>;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: CalendarDate, language: Language, style: DateStyle = 'dayMonthYear'): string {
  return format(parseCalendarDate(date), DATE_PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Formats the wall-clock time of `instant` in `timeZone` as `HH:mm`. */
export function formatTime(instant: Date | Instant, timeZone: string): string {
  return getWallClockTime(new Date(instant), timeZone).slice(11);
}
