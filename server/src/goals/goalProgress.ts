import type { CalendarDate } from '@mesura/domain/dates';
import { GOAL_METRICS } from '@mesura/domain/goals';
import { sql } from 'kysely';

// Subqueries correlated with a row of `goals`. Nothing is stored, so correcting a measurement reopens its goal.

function selectMetricValue(measurementAlias: string) {
  const branches = GOAL_METRICS.map(
    (metric) => sql`when ${sql.lit(metric)} then ${sql.ref(`${measurementAlias}.${metric}`)}`,
  );
  return sql`(case goals.metric ${sql.join(branches, sql` `)} end)`;
}

const readingValue = selectMetricValue('reading');

const meetsTarget = sql`
  sign(goals.target_value - goals.start_value) * (${readingValue} - goals.target_value) >= 0`;

/**
 * Admits a visit that is entered late, but not old history, whether it predates the goal or is imported later.
 * The `order by` forces an index scan; with `not exists`, PostgreSQL may scan the table once for each reading.
 */
const wasLatestSinceGoalWasSet = sql`
  (
    select later.id from measurements later
    where later.patient_id = goals.patient_id
      and (later.date, later.entry_order) > (reading.date, reading.entry_order)
      and ${selectMetricValue('later')} is not null
      and later.recorded_at <= greatest(reading.recorded_at, goals.recorded_at)
    order by later.date, later.entry_order
    limit 1
  ) is null`;

export const latestValue = sql<number | null>`(
  select ${readingValue} from measurements reading
  where reading.patient_id = goals.patient_id and ${readingValue} is not null
  order by reading.date desc, reading.entry_order desc
  limit 1
)`;

export const achievedDate = sql<CalendarDate | null>`(
  select reading.date from measurements reading
  where reading.patient_id = goals.patient_id
    and ${meetsTarget}
    and (reading.date > goals.start_date or ${wasLatestSinceGoalWasSet})
  order by reading.date
  limit 1
)`;
