import { listCurrentGoals } from '@mesura/domain/goals';
import { GoalListCard } from '../Goals/GoalListCard';

export function GoalSummaryCard() {
  return <GoalListCard selectGoals={listCurrentGoals} />;
}
