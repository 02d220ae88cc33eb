import type { EntrySlot } from '@mesura/domain/diary';
import { findMenuOnDate, isLoggableDate, listMealItems } from '@mesura/domain/plans';
import { useToday } from '../../hooks/useClock';
import { usePatientId } from '../../hooks/usePatientId';
import { useCurrentPlan } from '../../hooks/usePlans';
import { LogMealButton } from './LogMealButton';

/** Logs the planned meal from the diary. It renders nothing when the plan has no such meal on `date`. */
export function AteAsPlannedButton({ date, meal }: EntrySlot) {
  const today = useToday();
  const { data: plan } = useCurrentPlan(usePatientId());
  const menu = plan && isLoggableDate(plan, date, today) ? findMenuOnDate(plan.content, date) : undefined;
  const items = menu ? listMealItems(menu, meal) : [];
  return items.length > 0 ? <LogMealButton servings={items} slot={{ date, meal }} /> : null;
}
