import type { CalendarDate } from '@mesura/domain/dates';
import type { Meal } from '@mesura/domain/diary';

export function AteAsPlannedButton(_props: { date: CalendarDate; meal: Meal }) {
  return null;
}
