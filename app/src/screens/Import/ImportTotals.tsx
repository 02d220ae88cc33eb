import type { ImportSummary } from '@mesura/domain/imports';
import { formatNumber } from '@mesura/domain/numbers';
import { Columns, StatTile } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

export interface SummaryProps {
  summary: ImportSummary;
  isScaleImport: boolean;
}

export function ImportTotals({ summary, isScaleImport }: SummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const patientCount = summary.patients.filter(({ isNew }) => isNew).length;
  const measurementCount = summary.patients.reduce((count, { measurements }) => count + measurements.length, 0);

  function describeExisting(count: number): string | undefined {
    return count > 0 ? t('imports.existingCount', { total: formatNumber(count, language) }) : undefined;
  }

  return (
    <Columns minWidth={130}>
      {!isScaleImport && (
        <StatTile
          label={t('imports.newPatients')}
          value={formatNumber(patientCount, language)}
          caption={describeExisting(summary.existingPatientCount)}
        />
      )}
      <StatTile
        label={t('imports.newMeasurements')}
        value={formatNumber(measurementCount, language)}
        caption={describeExisting(summary.existingMeasurementCount)}
      />
    </Columns>
  );
}
