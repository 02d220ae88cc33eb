/** Every threshold of the attention list. Each bound is inclusive. docs/attention.md explains them. */
export const ATTENTION_THRESHOLDS = {
  /** A trend compares readings at least `minIntervalDays` apart, so that daily fluctuation raises no reason. */
  trend: { minIntervalDays: 7, windowDays: 180 },
  rapidWeightChange: { minChangeKg: 2, minWeeklyPct: 1.5, maxAgeDays: 30 },
  diaryQuiet: { minDayCount: 5 },
  goalReversing: { minChange: { weightKg: 1, waistCm: 2, bodyFatPct: 1.5, bmi: 0.4 } },
  inviteExpiring: { maxDaysLeft: 3, maxDaysExpired: 14 },
  goalReached: { maxAgeDays: 30 },
} as const;

export const SNOOZE_DAYS = 14;
