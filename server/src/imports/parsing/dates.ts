import { addCalendarDays, type CalendarDate, getCalendarDate } from '@mesura/domain/dates';
import type { DateOrder } from '@mesura/domain/imports';
import { isValid, type Locale, parse } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { splitWords } from './keywords';

const MAX_DATE_LENGTH = 60;

const EXCEL_EPOCH = '1899-12-30';

/** A time of day, with whatever follows it. The UTC offset is ignored: the date counts as written. */
const TIME_OF_DAY = /T?(\d{1,2}):(\d\d)(?::(\d\d))?\s*(?:([ap])\.?\s?m)?.*$/i;

const COMPACT_TIMESTAMP = /^(\d{4})(\d\d)(\d\d)(?:(\d\d)(\d\d)(\d\d))?$/;

const FILLER_WORDS = new Set(
  `de del of at monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
  lunes martes miercoles jueves viernes sabado domingo`.split(/\s+/),
);

export type ParsedDate =
  | { kind: 'date'; date: CalendarDate; provenOrder?: DateOrder }
  | { kind: 'ambiguous'; dayFirst: CalendarDate; monthFirst: CalendarDate }
  | { kind: 'invalid' };

function expandTimestamp(text: string): string {
  return text
    .slice(0, MAX_DATE_LENGTH)
    .replace(COMPACT_TIMESTAMP, text.length > 'yyyyMMdd'.length ? '$1-$2-$3 $4:$5:$6' : '$1-$2-$3');
}

function toParsedDate(date: CalendarDate | undefined, provenOrder?: DateOrder): ParsedDate {
  return date ? { kind: 'date', date, provenOrder } : { kind: 'invalid' };
}

/** Parses a date in English or Spanish. A two-digit year falls within 50 years of `referenceDate`. */
export function parseDate(text: string, referenceDate: Date): ParsedDate {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return toParsedDate(addCalendarDays(EXCEL_EPOCH, parseInt(text, 10)));
  }
  const dateText = splitWords(expandTimestamp(text).replace(TIME_OF_DAY, ''))
    .filter((word) => !FILLER_WORDS.has(word))
    .join(' ')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\b(sept|set|setiembre)\b/, 'sep');
  const year = /\d{4}$/.test(dateText) ? 'yyyy' : 'yy';

  function parsePattern(pattern: string, locale: Locale = enUS): CalendarDate | undefined {
    const date = parse(dateText, pattern, referenceDate, { locale });
    return isValid(date) ? getCalendarDate(date) : undefined;
  }

  if (/^\d{4} /.test(dateText)) {
    return toParsedDate(parsePattern('yyyy M d'));
  }
  if (!/ (\d\d){1,2}$/.test(dateText)) {
    return { kind: 'invalid' };
  }
  if (/[a-z]{3}/.test(dateText)) {
    const pattern = /^\d/.test(dateText) ? `d MMMM ${year}` : `MMMM d ${year}`;
    return toParsedDate(parsePattern(pattern) ?? parsePattern(pattern, es));
  }
  const dayFirst = parsePattern(`d M ${year}`);
  const monthFirst = parsePattern(`M d ${year}`);
  if (dayFirst && monthFirst) {
    return dayFirst === monthFirst ? toParsedDate(dayFirst) : { kind: 'ambiguous', dayFirst, monthFirst };
  }
  return dayFirst ? toParsedDate(dayFirst, 'dayFirst') : toParsedDate(monthFirst, 'monthFirst');
}

/** Returns the seconds since midnight of the time of day in `text`, or 0 when it has none. */
export function parseTimeOfDay(text: string): number {
  const [, hours = '0', minutes = '0', seconds = '0', meridiem] = TIME_OF_DAY.exec(expandTimestamp(text)) ?? [];
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hours) % 12) + afternoonOffset : Number(hours);
  return (hour * 60 + Number(minutes)) * 60 + Number(seconds);
}
