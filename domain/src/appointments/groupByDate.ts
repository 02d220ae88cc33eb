import { addMinutes } from 'date-fns';
import { type CalendarDate, getTimeZoneOffset, type Instant } from '../dates';
import type { ClockTime } from '../practices';

export type WithClockTime<Item> = Item & { time: ClockTime };

/** Groups `items`, in order, by the day on which they start in `timeZone`, and adds each one's wall-clock time. */
export function groupByDate<Item extends { startsAt: Instant }>(
  items: Item[],
  timeZone: string,
): Map<CalendarDate, WithClockTime<Item>[]> {
  const groups = new Map<CalendarDate, WithClockTime<Item>[]>();
  for (const item of items) {
    // One offset lookup for each item; constructing a TZDate takes several.
    const wallClock = addMinutes(item.startsAt, getTimeZoneOffset(timeZone, new Date(item.startsAt))).toISOString();
    const date = wallClock.slice(0, 10);
    const group = groups.get(date) ?? [];
    group.push({ ...item, time: wallClock.slice(11, 16) });
    groups.set(date, group);
  }
  return groups;
}
