import type { CalendarDate } from '../dates';
import type { Language } from '../language';
import { formatNumber, formatSignedNumber } from '../numbers';
import { type Metric, METRICS } from './metrics';
import { calculateChange, listMetricValues, type MeasurementSeries } from './metricValues';

const MATRIX_DATE_COUNT = 10;

export interface MatrixCell {
  date: CalendarDate;
  value: number | null;
  /** The change from the row's first value. It is `null` in that cell and in a blank one. */
  change: number | null;
}

export interface MatrixRow {
  metric: Metric;
  cells: MatrixCell[];
}

export interface ProgressMatrix {
  /** The latest `MATRIX_DATE_COUNT` measurement dates, oldest first. */
  dates: CalendarDate[];
  rows: MatrixRow[];
}

function buildRow(measurements: MeasurementSeries, dates: CalendarDate[], metric: Metric): MatrixRow {
  const values = listMetricValues(measurements, metric);
  const [first] = values;
  const cells = dates.map((date) => {
    const current = values.find((candidate) => candidate.date === date);
    const change = first && current && current !== first ? calculateChange(first.value, current.value) : null;
    return { date, value: current?.value ?? null, change };
  });
  return { metric, cells };
}

export function buildProgressMatrix(measurements: MeasurementSeries): ProgressMatrix {
  const dates = [...new Set(measurements.map(({ date }) => date))].slice(-MATRIX_DATE_COUNT);
  const recentMeasurements = measurements.filter(({ date }) => dates.includes(date));
  return { dates, rows: METRICS.map((metric) => buildRow(recentMeasurements, dates, metric)) };
}

/** A blank value is a dash, and a missing change is the empty string. */
export function formatMatrixCell({ value, change }: MatrixCell, language: Language): { value: string; change: string } {
  return {
    value: value === null ? '–' : formatNumber(value, language, 1),
    change: change === null ? '' : formatSignedNumber(change, language),
  };
}
