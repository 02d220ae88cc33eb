import { type Appointment, getMinuteOfDay, type WithClockTime } from '@mesura/domain/appointments';
import type { ClockTime, TimeRange } from '@mesura/domain/practices';
import { HOUR_HEIGHT } from './styles';

/** The grid covers at least these hours, so that a closed week still has a shape. */
const MINIMUM_RANGE: TimeRange = ['09:00', '18:00'];

/** Returns the hours since midnight, with a fraction. */
function toHours(time: ClockTime): number {
  return getMinuteOfDay(time) / 60;
}

/** Returns the whole hours that cover every open range and every visit. */
export function getHourRange(openRanges: TimeRange[], visits: WithClockTime<Appointment>[]) {
  const hours = [
    ...[MINIMUM_RANGE, ...openRanges].flat().map(toHours),
    ...visits.flatMap(({ time, durationMin }) => [toHours(time), toHours(time) + durationMin / 60]),
  ];
  return { firstHour: Math.floor(Math.min(...hours)), endHour: Math.min(24, Math.ceil(Math.max(...hours))) };
}

export function getOffset(time: ClockTime, firstHour: number): number {
  return (toHours(time) - firstHour) * HOUR_HEIGHT;
}

export function getHeight(durationMin: number): number {
  return (durationMin / 60) * HOUR_HEIGHT;
}
