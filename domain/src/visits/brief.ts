import type { DateRange } from '../appointments';
import { addCalendarDays, type CalendarDate } from '../dates';
import { calculateGoalProgress, type Goal } from '../goals';
import { calculateChange, type DatedValue, listMetricValues, type Measurement, METRICS } from '../measurements';
import type { GoalChange, MetricChange } from './briefSchemas';

const FIRST_VISIT_DIARY_DAYS = 14;

/** Returns the days from `lastVisit` to yesterday. Today is excluded because it is still being logged. */
export function getBriefDiaryRange(lastVisit: CalendarDate | null, today: CalendarDate): DateRange {
  return { from: lastVisit ?? addCalendarDays(today, -FIRST_VISIT_DIARY_DAYS), to: addCalendarDays(today, -1) };
}

function findEarlierChange(visitValues: DatedValue[], latest: DatedValue): MetricChange['earlierChange'] {
  const baseline = visitValues.findLast(({ date }) => date < latest.date);
  return baseline ? { from: baseline.date, change: calculateChange(baseline.value, latest.value) } : null;
}

/** Lists each metric that has a value, with its change since `lastVisit`. */
export function listMetricChanges(
  measurements: readonly Measurement[],
  lastVisit: CalendarDate | null,
): MetricChange[] {
  const visitMeasurements = measurements.filter(({ source }) => source === 'visit');
  return METRICS.flatMap((metric) => {
    const values = listMetricValues(measurements, metric);
    const latest = values.at(-1);
    if (!latest) {
      return [];
    }
    const previous = values.findLast(({ date }) => lastVisit !== null && date <= lastVisit) ?? null;
    const change = previous && previous.date < latest.date ? calculateChange(previous.value, latest.value) : null;
    const earlierChange =
      change === null ? findEarlierChange(listMetricValues(visitMeasurements, metric), latest) : null;
    return [{ metric, previous, latest, change, earlierChange }];
  });
}

function isAchievedSince({ status, achievedDate }: Goal, date: CalendarDate | null): boolean {
  return status === 'achieved' && achievedDate !== null && (date === null || achievedDate >= date);
}

/** Lists the goals that are active or were achieved on or after `lastVisit`, with their progress on that day. */
export function listGoalChanges(
  goals: readonly Goal[],
  metrics: readonly MetricChange[],
  lastVisit: CalendarDate | null,
): GoalChange[] {
  return goals
    .filter((goal) => goal.status === 'active' || isAchievedSince(goal, lastVisit))
    .map((goal) => {
      const previous = metrics.find(({ metric }) => metric === goal.metric)?.previous;
      const wasSet = lastVisit !== null && goal.startDate <= lastVisit;
      return { goal, previousProgressPct: previous && wasSet ? calculateGoalProgress(goal, previous.value) : null };
    });
}
