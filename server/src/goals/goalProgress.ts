import type { CalendarDate } from '@mesura/domain/dates';
import { GOAL_METRICS } from '@mesura/domain/goals';
import { sql } from 'kysely';

/** A reading dated at most this long before its goal was set counts as a visit that was entered late. */
const LATE_ENTRY_DAYS = 30;

// Subqueries correlated with a row of `goals`. Nothing is stored, so correcting a measurement reopens its goal.

const metricBranches = GOAL_METRICS.map(
  (metric) => sql`when ${sql.lit(metric)} then ${sql.ref(`measurements.${metric}`)}`,
);

const metricValue = sql`(case goals.metric ${sql.join(metricBranches, sql` `)} end)`;

/** `superseded_at` is when a reading that comes after this one in the series was first recorded. */
const readings = sql`
  select date, recorded_at, ${metricValue} as value, min(recorded_at) over later_readings as superseded_at
  from measurements
  where measurements.patient_id = goals.patient_id and ${metricValue} is not null
  window later_readings as (order by date desc, entry_order desc rows between unbounded preceding and 1 preceding)`;

const meetsTarget = sql`
  case when goals.target_value > goals.start_value
    then reading.value >= goals.target_value
    else reading.value <= goals.target_value
  end`;

/** Admits a visit that is entered late, but not old history, whether it predates the goal or is imported later. */
const wasLatestSinceGoalWasSet = sql`
  reading.date >= goals.start_date - ${sql.lit(LATE_ENTRY_DAYS)}
  and reading.superseded_at > greatest(reading.recorded_at, goals.recorded_at)`;

const canAchieveGoal = sql`(
  reading.date > goals.start_date or reading.superseded_at is null or (${wasLatestSinceGoalWasSet})
)`;

export const latestValue = sql<number | null>`(
  select ${metricValue} from measurements
  where measurements.patient_id = goals.patient_id and ${metricValue} is not null
  order by measurements.date desc, measurements.entry_order desc
  limit 1
)`;

/** Spares most goals the window function of `readings`. */
const wasTargetEverMet = sql`exists (
  select from (select ${metricValue} as value from measurements where measurements.patient_id = goals.patient_id) reading
  where ${meetsTarget}
)`;

export const achievedDate = sql<CalendarDate | null>`(
  select min(reading.date) from (${readings}) reading
  where ${wasTargetEverMet} and ${meetsTarget} and ${canAchieveGoal}
)`;
