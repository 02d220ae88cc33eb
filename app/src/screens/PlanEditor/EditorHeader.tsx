import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';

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
