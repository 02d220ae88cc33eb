import type { CalendarDate } from '@mesura/domain/dates';
import type { Goal } from '@mesura/domain/goals';
import { View } from 'react-native';
import { Button, Card, useOverlay } from '../../components';
import { useUpdateGoal } from '../../hooks/useGoals';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { GoalProgress } from './GoalProgress';
import { styles } from './styles';

export function GoalCard({ goal, today, onEdit }: { goal: Goal; today: CalendarDate; onEdit(): void }) {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { showToast } = useOverlay();
  const { mutateAsync: updateGoal } = useUpdateGoal(goal.patientId);

  function resumeGoal() {
    return updateGoal({ id: goal.id, status: 'active' });
  }

  async function dropGoal() {
    await updateGoal({ id: goal.id, status: 'dropped' });
    showToast({ message: t('goals.dropped'), action: { label: t('common.undo'), onPress: resumeGoal } });
  }

  return (
    <Card tone={goal.status === 'achieved' ? 'accent' : 'neutral'} style={styles.card}>
      <GoalProgress goal={goal} today={today} />
      <View style={styles.actions}>
        {goal.status === 'dropped' ? (
          <Button variant="text" icon="restore" label={t('goals.resume')} {...guardWrite(resumeGoal)} />
        ) : (
          <Button variant="text" icon="pencil-outline" label={t('common.edit')} {...guardWrite(onEdit)} />
        )}
        {goal.status === 'active' && (
          <Button variant="text" icon="close-circle-outline" label={t('goals.drop')} {...guardWrite(dropGoal)} />
        )}
      </View>
    </Card>
  );
}
