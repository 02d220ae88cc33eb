import { formatFieldName } from '@mesura/domain/imports';
import { Banner, Card } from '../../components';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { ImportTotals, type SummaryProps } from './ImportTotals';
import { MeasurementPreview } from './MeasurementPreview';
import { PatientPreview } from './PatientPreview';
import { ProblemsCard } from './ProblemsCard';

export function PreviewDetails({ summary, isScaleImport }: SummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { patients, columns, inferredHeightCount } = summary;
  const assumedFields = columns.flatMap(({ field, isUnitAssumed }) =>
    field && isUnitAssumed ? formatFieldName(field, language) : [],
  );
  return (
    <>
      <ImportTotals summary={summary} isScaleImport={isScaleImport} />
      {assumedFields.length > 0 && (
        <Banner tone="warning" message={t('imports.assumedUnits', { fields: assumedFields.join(', ') })} />
      )}
      {inferredHeightCount > 0 && !summary.needsHeight && (
        <Banner message={t('imports.inferredHeights', { count: inferredHeightCount })} />
      )}
      <ProblemsCard summary={summary} />
      {patients[0] ? (
        <Card title={t('imports.preview')}>
          {isScaleImport ? (
            <MeasurementPreview measurements={patients[0].measurements} />
          ) : (
            <PatientPreview patients={patients} />
          )}
        </Card>
      ) : (
        <Banner message={t('imports.nothingNew')} />
      )}
    </>
  );
}
