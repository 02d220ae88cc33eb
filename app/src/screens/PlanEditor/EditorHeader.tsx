import type { PropsWithChildren } from 'react';
import { ScreenHeader } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';
import { useTranslation } from '../../i18n/LanguageProvider';

export function EditorHeader({ status, children }: PropsWithChildren<{ status?: string }>) {
  const { t } = useTranslation();
  const { data: patient } = usePatient(usePatientId());
  return (
    <ScreenHeader
      title={t('planEditor.title')}
      subtitle={[patient?.name, status].filter(Boolean).join(' · ')}
      hasBackButton
    >
      {children}
    </ScreenHeader>
  );
}
