import type { Goal } from '@mesura/domain/goals';
import { useState } from 'react';
import { isInitialLoad } from '../../api/isInitialLoad';
import { AppText, Button, Columns, EmptyState, QueryView, ScrollContent, TabToolbar } from '../../components';
import { usePracticeToday } from '../../hooks/useClock';
import { useGoals } from '../../hooks/useGoals';
import { useMeasurements } from '../../hooks/useMeasurements';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';

export function Goals() {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const today = usePracticeToday();
  const guardWrite = useWriteGuard();
  const goalsQuery = useGoals(patientId);
  const measurementsQuery = useMeasurements(patientId);
  const [editor, setEditor] = useState<{ goal?: Goal }>();
  const addButton = <Button icon="plus" label={t('goals.add')} {...guardWrite(() => setEditor({}))} />;

  function renderCard(goal: Goal) {
    return <GoalCard key={goal.id} goal={goal} today={today} onEdit={() => setEditor({ goal })} />;
  }

  function renderGoals(goals: Goal[]) {
    if (goals.length === 0) {
      return (
        <EmptyState icon="target" title={t('goals.emptyTitle')} message={t('goals.emptyMessage')}>
          {addButton}
        </EmptyState>
      );
    }
    const activeGoals = goals.filter(({ status }) => status === 'active');
    const pastGoals = goals.filter(({ status }) => status !== 'active').reverse();
    return (
      <>
        <TabToolbar action={addButton} />
        {activeGoals.length > 0 && <Columns minWidth={320}>{activeGoals.map(renderCard)}</Columns>}
        {pastGoals.length > 0 && (
          <>
            <AppText role="heading" variant="label" color="secondary">
              {t('goals.past')}
            </AppText>
            <Columns minWidth={320}>{pastGoals.map(renderCard)}</Columns>
          </>
        )}
      </>
    );
  }

  return (
    <ScrollContent>
      <QueryView query={goalsQuery}>{renderGoals}</QueryView>
      {editor && !isInitialLoad(measurementsQuery) && (
        <GoalSheet
          goal={editor.goal}
          measurements={measurementsQuery.data ?? []}
          onClose={() => setEditor(undefined)}
        />
      )}
    </ScrollContent>
  );
}
