import type { Goal } from '@mesura/domain/goals';
import { AppText, Card, QueryView } from '../../components';
import { usePracticeToday } from '../../hooks/useClock';
import { useGoals } from '../../hooks/useGoals';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';
import { GoalProgress } from './GoalProgress';

/** The patient's read-only view of their goals: all of them, or those that `selectGoals` returns. */
export function GoalListCard({ selectGoals }: { selectGoals?(goals: Goal[]): Goal[] }) {
  const { t } = useTranslation();
  const today = usePracticeToday();
  const goalsQuery = useGoals(usePatientId());

  function renderGoals(goals: Goal[]) {
    if (goals.length === 0) {
      return (
        <AppText variant="small" color="secondary">
          {t('goals.patientEmpty')}
        </AppText>
      );
    }
    return goals.map((goal) => <GoalProgress key={goal.id} goal={goal} today={today} />);
  }

  return (
    <Card title={t('tabs.Goals.title')}>
      <QueryView query={goalsQuery}>{(goals) => renderGoals(selectGoals?.(goals) ?? goals)}</QueryView>
    </Card>
  );
}
