import { formatDate } from '@mesura/domain/dates';
import type { PlanTarget } from '@mesura/domain/diary';
import { formatNumber } from '@mesura/domain/numbers';
import { Banner, Button, useOverlay } from '../../components';
import { useCancelTarget } from '../../hooks/useTargets';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export function ScheduledTargetRow({ target }: { target: PlanTarget }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardWrite = useWriteGuard();
  const { askConfirmation } = useOverlay();
  const { mutateAsync: cancelTarget } = useCancelTarget(target.patientId);
  const message = t('diaryReview.scheduledTarget', {
    kcal: formatNumber(target.dailyKcal, language),
    date: formatDate(target.startDate, language),
  });

  async function confirmCancellation() {
    const title = t('diaryReview.cancelTarget');
    if (await askConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true })) {
      await cancelTarget(target.id);
    }
  }

  return (
    <Banner
      icon="calendar-clock"
      message={message}
      action={<Button variant="text" label={t('common.delete')} {...guardWrite(confirmCancellation)} />}
    />
  );
}
