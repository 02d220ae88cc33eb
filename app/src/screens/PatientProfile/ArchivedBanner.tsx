import { Banner, Button } from '../../components';
import { usePatientAttention, useSetArchived } from '../../hooks/useAttention';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';

export function ArchivedBanner() {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const patientId = usePatientId();
  const { data: attention } = usePatientAttention(patientId);
  const { mutateAsync: setArchived } = useSetArchived(patientId);
  if (!attention?.isArchived) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="archive-outline"
      message={t('patients.archived')}
      action={<Button variant="text" label={t('patients.restore')} {...guardWrite(() => setArchived(false))} />}
    />
  );
}
