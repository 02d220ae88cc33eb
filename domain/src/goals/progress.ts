import type { CalendarDate } from '../dates';
import { calculateChange, type Metric } from '../measurements';
import { roundHalfUp } from '../numbers';
import type { Goal } from './schemas';

type GoalValues = Pick<Goal, 'startValue' | 'targetValue'>;

export function isGainGoal({ startValue, targetValue }: GoalValues): boolean {
  return targetValue > startValue;
}

/** Returns a whole percentage from 0 to 100. It is 100 only when `latestValue` meets the target. */
export function calculateGoalProgress({ startValue, targetValue }: GoalValues, latestValue: number): number {
  const isMet = isGainGoal({ startValue, targetValue }) ? latestValue >= targetValue : latestValue <= targetValue;
  if (isMet) {
    return 100;
  }
  const fraction = calculateChange(startValue, latestValue) / (targetValue - startValue);
  return Math.min(99, roundHalfUp(Math.max(0, fraction) * 100));
}

export function isGoalOverdue({ status, deadline }: Pick<Goal, 'status' | 'deadline'>, today: CalendarDate): boolean {
  return status === 'active' && deadline !== null && deadline < today;
}

/** Keeps the active goals and, for a metric that has none, its newest achieved goal. `goals` is oldest first. */
export function listCurrentGoals(goals: readonly Goal[]): Goal[] {
  return goals.filter((goal) => goal.status === 'active' || goal === findChartGoal(goals, goal.metric));
}

/** Returns the goal whose line the chart of `metric` draws: the newest active one, or else the newest achieved one. */
export function findChartGoal(goals: readonly Goal[], metric: Metric): Goal | undefined {
  const findNewestGoal = (status: Goal['status']) =>
    goals.findLast((goal) => goal.metric === metric && goal.status === status);
  return findNewestGoal('active') ?? findNewestGoal('achieved');
}
