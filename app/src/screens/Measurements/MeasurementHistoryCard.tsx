import { formatDate } from '@mesura/domain/dates';
import { formatMetricValue, formatShortMetricValue, type Measurement } from '@mesura/domain/measurements';
import { useMemo } from 'react';
import { AppText, Card, Icon, ListRow, type ListRowProps, PagedList } from '../../components';
import { colors } from '../../constants/theme';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

const DETAIL_METRICS = ['heightCm', 'waistCm', 'hipCm', 'bodyFatPct'] as const;

interface MeasurementHistoryCardProps {
  measurements: Measurement[];
  /** Without it the rows are read-only. */
  getRowAction?(measurement: Measurement): Pick<ListRowProps, 'onPress' | 'disabled'>;
}

export function MeasurementHistoryCard({ measurements, getRowAction }: MeasurementHistoryCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const newestFirst = useMemo(() => [...measurements].reverse(), [measurements]);

  function describeDetails(measurement: Measurement): string {
    const details = DETAIL_METRICS.map((metric) => {
      const value = measurement[metric];
      return value && `${t(`measurements.metrics.${metric}`)} ${formatShortMetricValue(metric, value, language)}`;
    });
    const bmi = t('measurements.bmiValue', { value: formatMetricValue('bmi', measurement.bmi, language) });
    return [bmi, ...details, measurement.source === 'scale' && t('measurements.homeScale')].filter(Boolean).join(' · ');
  }

  function renderRow(measurement: Measurement) {
    const action = getRowAction?.(measurement);
    // Offline the row becomes plain text: a disabled row would be too dim to read.
    const onPress = action?.disabled ? undefined : action?.onPress;
    return (
      <ListRow
        key={measurement.id}
        title={formatDate(measurement.date, language)}
        subtitle={describeDetails(measurement)}
        onPress={onPress}
        trailing={
          <>
            <AppText variant="strong">{formatMetricValue('weightKg', measurement.weightKg, language)}</AppText>
            {onPress && <Icon name="pencil-outline" size={18} color={colors.muted} />}
          </>
        }
      />
    );
  }

  return (
    <Card title={t('measurements.history')}>
      <PagedList items={newestFirst} initialCount={5} renderItem={renderRow} />
    </Card>
  );
}
