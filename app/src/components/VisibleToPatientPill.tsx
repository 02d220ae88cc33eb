import { useTranslation } from '../i18n/LanguageProvider';
import { Pill } from './Pill';

export function VisibleToPatientPill() {
  const { t } = useTranslation();
  return <Pill tone="info" icon="eye-outline" label={t('common.visibleToPatient')} />;
}
