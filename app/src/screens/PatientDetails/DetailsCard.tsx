import { formatDate } from '@mesura/domain/dates';
import type { Patient } from '@mesura/domain/patients';
import { useState } from 'react';
import { Button, Card, Columns, LabelledValue } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { PatientDetailsSheet } from './PatientDetailsSheet';

export function DetailsCard({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const guardWrite = useWriteGuard();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card
      title={patient.name}
      action={
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('common.edit')}
          {...guardWrite(() => setIsEditing(true))}
        />
      }
    >
      <Columns minWidth={120}>
        <LabelledValue
          label={t('patients.birthDate')}
          value={patient.birthDate && formatDate(patient.birthDate, language)}
        />
        <LabelledValue label={t('patients.sex')} value={patient.sex && t(`patients.sexes.${patient.sex}`)} />
      </Columns>
      <Columns minWidth={220}>
        <LabelledValue label={t('common.email')} value={patient.email} />
        <LabelledValue label={t('patients.phone')} value={patient.phone} />
      </Columns>
      {isEditing && <PatientDetailsSheet patient={patient} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
