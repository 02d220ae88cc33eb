import { type DateStyle, formatDate, formatTime, getCalendarDate, type Instant } from '../dates';
import type { Language } from '../language';

/** Formats `instant` in `timeZone`, as in "Thu 21 Jan · 09:00". */
export function formatVisitTime(
  instant: Date | Instant,
  timeZone: string,
  language: Language,
  dateStyle: DateStyle = 'weekdayDayMonth',
): string {
  return `${formatDate(getCalendarDate(instant, timeZone), language, dateStyle)} · ${formatTime(instant, timeZone)}`;
}

/** Names an IANA time zone by its city, as in "Mexico City time". A zone without one, such as UTC, keeps its id. */
export function formatTimeZone(timeZone: string, language: Language): string {
  if (!timeZone.includes('/') || timeZone.startsWith('Etc/')) {
    return timeZone.replace('Etc/UTC', 'UTC');
  }
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return { en: `${city} time`, es: `hora de ${city}` }[language];
}
