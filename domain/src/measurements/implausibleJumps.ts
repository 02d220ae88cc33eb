import { countDaysBetween } from '../dates';
import { type Metric, METRICS } from './metrics';
import { type DatedValue, listMetricValues, type MeasurementSeries, type MetricReading } from './metricValues';

export interface ImplausibleJump {
  metric: Metric;
  value: number;
  reference: DatedValue;
}

/** The plausible change as a percentage of the reference value. It catches typing errors; it is not clinical advice. */
const TOLERANCES: Partial<Record<Metric, { basePct: number; dailyPct: number; maxPct: number }>> = {
  weightKg: { basePct: 5, dailyPct: 0.25, maxPct: 30 },
  heightCm: { basePct: 2, dailyPct: 0.02, maxPct: 15 },
  waistCm: { basePct: 8, dailyPct: 0.2, maxPct: 30 },
  hipCm: { basePct: 8, dailyPct: 0.2, maxPct: 30 },
  bodyFatPct: { basePct: 20, dailyPct: 0.3, maxPct: 50 },
};

/** Compares each value of `reading` with the previous value of its metric, or with the next when there is none. */
export function findImplausibleJumps(reading: MetricReading, measurements: MeasurementSeries): ImplausibleJump[] {
  return METRICS.flatMap((metric) => {
    const value = reading[metric];
    const tolerance = TOLERANCES[metric];
    const values = listMetricValues(measurements, metric);
    const reference = values.findLast(({ date }) => date <= reading.date) ?? values[0];
    if (typeof value !== 'number' || !tolerance || !reference) {
      return [];
    }
    const dayCount = Math.abs(countDaysBetween(reference.date, reading.date));
    const plausiblePct = Math.min(tolerance.basePct + tolerance.dailyPct * dayCount, tolerance.maxPct);
    const changePct = (Math.abs(value - reference.value) * 100) / reference.value;
    return changePct > plausiblePct ? [{ metric, value, reference }] : [];
  });
}
