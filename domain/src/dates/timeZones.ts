const MINUTE_MS = 60_000;

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the wall-clock time of `date` in `timeZone` as `YYYY-MM-DDTHH:mm`. It reads numeric Intl fields, because
 * date-fns's time zone package relies on the `longOffset` zone name, for which Hermes needs polyfills.
 */
export function getWallClockTime(date: Date, timeZone: string): string {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(date).match(/\d+/g) ?? [];
  // With `hour12: false`, some engines format midnight as 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

/** Returns the minutes by which `timeZone` is ahead of UTC at `date`. */
export function getTimeZoneOffset(timeZone: string, date: Date): number {
  return Date.parse(`${getWallClockTime(date, timeZone)}:00Z`) / MINUTE_MS - Math.floor(date.getTime() / MINUTE_MS);
}
