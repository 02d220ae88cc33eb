import type { CalendarDate } from '../dates';
import { roundHalfUp } from '../numbers';
import type { Metric } from './metrics';

export interface DatedValue {
  date: CalendarDate;
  value: number;
}

export type MetricReading = { date: CalendarDate } & Partial<Record<Metric, number | null>>;

/** Ordered as the list route returns measurements: oldest date first, and in entry order within a date. */
export type MeasurementSeries = readonly MetricReading[];

/** Lists the last value of `metric` on each date that has one, oldest first. */
export function listMetricValues(measurements: MeasurementSeries, metric: Metric): DatedValue[] {
  const valuesByDate = new Map<CalendarDate, DatedValue>();
  for (const { date, [metric]: value } of measurements) {
    if (typeof value === 'number') {
      valuesByDate.set(date, { date, value });
    }
  }
  return [...valuesByDate.values()];
}

/** Returns `to` minus `from` without floating-point error, which would otherwise round a tie such as 0.05 down. */
export function calculateChange(from: number, to: number): number {
  return roundHalfUp(to - from, 9);
}

export function findLatestValue(measurements: MeasurementSeries, metric: Metric): DatedValue | undefined {
  return listMetricValues(measurements, metric).at(-1);
}
