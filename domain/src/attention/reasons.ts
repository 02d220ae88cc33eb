import { isKnownAdult } from '../bodyComposition';
import { type CalendarDate, countDaysBetween } from '../dates';
import { type Goal, isGoalOverdue } from '../goals';
import type { MeasurementSeries } from '../measurements';
import type { AttentionReason } from './schemas';
import { ATTENTION_THRESHOLDS } from './thresholds';
import { findGoalReversal, findRapidWeightChange } from './trends';

const { diaryQuiet, inviteExpiring, goalReached } = ATTENTION_THRESHOLDS;

/** What the rules read about one patient. Dates are in the practice's time zone. */
export interface AttentionFacts {
  birthDate: CalendarDate | null;
  isLinked: boolean;
  inviteExpiryDate: CalendarDate | null;
  isInviteExpired: boolean;
  lastFoodDate: CalendarDate | null;
  lastVisit: CalendarDate | null;
  lastNoShowDate: CalendarDate | null;
  hasNextVisit: boolean;
  /** Oldest first. */
  goals: readonly Goal[];
  measurements: MeasurementSeries;
}

function findMissedVisit({ lastNoShowDate: date, lastVisit, hasNextVisit }: AttentionFacts): AttentionReason | null {
  const isUnresolved = date && !hasNextVisit && (lastVisit === null || lastVisit < date);
  return isUnresolved ? { kind: 'missedVisit', date } : null;
}

function findMissingNextVisit({ lastVisit, hasNextVisit }: AttentionFacts): AttentionReason | null {
  return lastVisit && !hasNextVisit ? { kind: 'noNextVisit', date: lastVisit } : null;
}

function findQuietDiary({ isLinked, lastFoodDate }: AttentionFacts, today: CalendarDate): AttentionReason | null {
  if (!isLinked || !lastFoodDate) {
    return null;
  }
  const dayCount = countDaysBetween(lastFoodDate, today);
  return dayCount >= diaryQuiet.minDayCount ? { kind: 'diaryQuiet', dayCount } : null;
}

function findExpiringInvite(facts: AttentionFacts, today: CalendarDate): AttentionReason | null {
  const { inviteExpiryDate: expiryDate, isInviteExpired: isExpired } = facts;
  if (!expiryDate) {
    return null;
  }
  const daysLeft = countDaysBetween(today, expiryDate);
  const isNearExpiry = daysLeft <= inviteExpiring.maxDaysLeft && -daysLeft <= inviteExpiring.maxDaysExpired;
  return isNearExpiry ? { kind: 'inviteExpiring', date: expiryDate, isExpired } : null;
}

function findOverdueGoal(goal: Goal, today: CalendarDate): AttentionReason | null {
  const { metric, deadline } = goal;
  return deadline && isGoalOverdue(goal, today) ? { kind: 'goalOverdue', metric, date: deadline } : null;
}

function findReachedGoal({ status, metric, achievedDate: date }: Goal, today: CalendarDate): AttentionReason | null {
  const isRecent = status === 'achieved' && date && countDaysBetween(date, today) <= goalReached.maxAgeDays;
  return isRecent ? { kind: 'goalReached', metric, date } : null;
}

function listNewestGoalsByMetric(goals: readonly Goal[]): Goal[] {
  return [...new Map(goals.map((goal) => [goal.metric, goal])).values()];
}

/** Lists the reasons why a patient needs attention, highest priority first. */
export function listAttentionReasons(facts: AttentionFacts, today: CalendarDate): AttentionReason[] {
  const { birthDate, goals, measurements } = facts;
  const rapidWeightChange = findRapidWeightChange(measurements, today);
  return [
    rapidWeightChange && isKnownAdult(birthDate, today) ? rapidWeightChange : null,
    findMissedVisit(facts),
    findQuietDiary(facts, today),
    ...goals.map((goal) => findGoalReversal(goal, measurements)),
    ...goals.map((goal) => findOverdueGoal(goal, today)),
    findMissingNextVisit(facts),
    findExpiringInvite(facts, today),
    ...listNewestGoalsByMetric(goals).map((goal) => findReachedGoal(goal, today)),
  ].filter((reason) => reason !== null);
}
