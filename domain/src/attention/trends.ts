import { addCalendarDays, type CalendarDate, countDaysBetween } from '../dates';
import { type Goal, isGainGoal } from '../goals';
import {
  calculateChange,
  type DatedValue,
  listMetricValues,
  type MeasurementSeries,
  type Metric,
} from '../measurements';
import { roundHalfUp } from '../numbers';
import type { AttentionReason } from './schemas';
import { ATTENTION_THRESHOLDS } from './thresholds';

const { trend, rapidWeightChange, goalReversing } = ATTENTION_THRESHOLDS;

/** Returns the newest value of `metric`, and the newest one that is at least `trend.minIntervalDays` older. */
function findTrend(measurements: MeasurementSeries, metric: Metric): { latest?: DatedValue; baseline?: DatedValue } {
  const values = listMetricValues(measurements, metric);
  const latest = values.at(-1);
  if (!latest) {
    return {};
  }
  const maxBaselineDate = addCalendarDays(latest.date, -trend.minIntervalDays);
  return { latest, baseline: values.findLast(({ date }) => date <= maxBaselineDate) };
}

export function findRapidWeightChange(measurements: MeasurementSeries, today: CalendarDate): AttentionReason | null {
  const { latest, baseline } = findTrend(measurements, 'weightKg');
  if (!latest || !baseline) {
    return null;
  }
  const changeKg = calculateChange(baseline.value, latest.value);
  if (
    Math.abs(changeKg) < rapidWeightChange.minChangeKg ||
    countDaysBetween(latest.date, today) > rapidWeightChange.maxAgeDays
  ) {
    return null;
  }
  const dayCount = countDaysBetween(baseline.date, latest.date);
  const weeklyPct = roundHalfUp(((Math.abs(changeKg) / baseline.value) * 100 * 7) / dayCount, 9);
  const isRapid = weeklyPct >= rapidWeightChange.minWeeklyPct;
  return isRapid ? { kind: 'rapidWeightChange', metric: 'weightKg', change: changeKg, dayCount } : null;
}

/** Compares with the trend's baseline, which detects a relapse, then with the goal's start, which detects slow drift. */
export function findGoalReversal(goal: Goal, measurements: MeasurementSeries): AttentionReason | null {
  const { metric, status, startDate, startValue } = goal;
  const { latest, baseline } = findTrend(measurements, metric);
  if (status !== 'active' || !latest || latest.date <= startDate) {
    return null;
  }
  const calculateRegression = ({ value }: DatedValue) =>
    calculateChange(value, latest.value) * (isGainGoal(goal) ? -1 : 1);
  const start = { date: startDate, value: startValue };
  const previous = baseline && baseline.date > startDate ? baseline : start;
  const isImproving = calculateRegression(previous) < 0;
  const reference = [previous, start].find((value) => calculateRegression(value) >= goalReversing.minChange[metric]);
  if (isImproving || !reference) {
    return null;
  }
  return {
    kind: 'goalReversing',
    metric,
    change: calculateChange(reference.value, latest.value),
    date: reference.date,
  };
}
