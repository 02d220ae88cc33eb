import { formatDate } from '@mesura/domain/dates';
import type { ImportedPatient } from '@mesura/domain/imports';
import type { Language } from '@mesura/domain/language';
import { SEX_NAMES } from '@mesura/domain/patients';
import { useState } from 'react';
import { AppText, ListRow, PagedList, Pill, Sheet } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { INITIAL_ROW_COUNT } from './constants';
import { MeasurementPreview } from './MeasurementPreview';

function listDetails({ birthDate, sex, email, phone }: ImportedPatient, language: Language): (string | null)[] {
  return [birthDate && formatDate(birthDate, language), sex && SEX_NAMES[sex][language], email, phone];
}

export function PatientPreview({ patients }: { patients: ImportedPatient[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedPatient, setSelectedPatient] = useState<ImportedPatient>();

  function describePatient(patient: ImportedPatient): string {
    const measurementCount = t('imports.measurementCount', { count: patient.measurements.length });
    return [measurementCount, ...listDetails(patient, language)].filter(Boolean).join(' · ');
  }

  return (
    <>
      <PagedList
        initialCount={INITIAL_ROW_COUNT}
        items={patients}
        renderItem={(patient, index) => (
          <ListRow
            key={index}
            title={patient.name}
            subtitle={describePatient(patient)}
            trailing={
              patient.isNew ? (
                <Pill tone="accent" label={t('imports.newPatient')} />
              ) : (
                <Pill tone="info" label={t('imports.existingPatient')} />
              )
            }
            onPress={() => setSelectedPatient(patient)}
          />
        )}
      />
      {selectedPatient && (
        <Sheet title={selectedPatient.name} onClose={() => setSelectedPatient(undefined)}>
          <AppText variant="small" color="secondary">
            {describePatient(selectedPatient)}
          </AppText>
          <MeasurementPreview measurements={selectedPatient.measurements} />
        </Sheet>
      )}
    </>
  );
}
