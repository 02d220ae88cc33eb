import { formatDate } from '@mesura/domain/dates';
import type { ImportedMeasurement } from '@mesura/domain/imports';
import type { Language } from '@mesura/domain/language';
import { formatShortMetricValue, METRIC_NAMES, METRICS } from '@mesura/domain/measurements';
import { AppText, ListRow, PagedList } from '../../components';
import { useLanguage } from '../../i18n/LanguageProvider';
import { INITIAL_ROW_COUNT } from './constants';

const SECONDARY_METRICS = METRICS.filter((metric) => metric !== 'weightKg');

function describeMetrics(measurement: ImportedMeasurement, language: Language): string {
  return SECONDARY_METRICS.flatMap((metric) => {
    const value = measurement[metric];
    return value === null ? [] : `${METRIC_NAMES[metric][language]} ${formatShortMetricValue(metric, value, language)}`;
  }).join(' · ');
}

export function MeasurementPreview({ measurements }: { measurements: ImportedMeasurement[] }) {
  const language = useLanguage();
  return (
    <PagedList
      initialCount={INITIAL_ROW_COUNT}
      items={measurements}
      renderItem={(measurement, index) => (
        <ListRow
          key={index}
          title={formatDate(measurement.date, language)}
          subtitle={describeMetrics(measurement, language)}
          trailing={
            <AppText variant="strong">{formatShortMetricValue('weightKg', measurement.weightKg, language)}</AppText>
          }
        />
      )}
    />
  );
}
