import { type AdultIndicator, type IndicatorClass, listAdultIndicators } from '@mesura/domain/bodyComposition';
import { formatDate } from '@mesura/domain/dates';
import type { Language } from '@mesura/domain/language';
import { formatMetricValue, type Measurement } from '@mesura/domain/measurements';
import { formatNumber } from '@mesura/domain/numbers';
import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText, Card, Columns, Pill } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { usePatientId } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

const REFERENCE_CLASSES: IndicatorClass[] = ['normal', 'notIncreased', 'healthy'];

function formatIndicator({ kind, value }: AdultIndicator, language: Language): string {
  if (kind === 'waist') {
    return formatMetricValue('waistCm', value, language);
  }
  return formatNumber(value, language, kind === 'bmi' ? 1 : 2);
}

/** Renders nothing unless the patient is known to be an adult. */
export function IndicatorsCard({ measurements }: { measurements: Measurement[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const patient = usePatient(usePatientId()).data;
  const indicators = useMemo(() => patient && listAdultIndicators(measurements, patient), [measurements, patient]);
  if (!indicators?.length) {
    return null;
  }
  const latestDate = measurements.at(-1)?.date;
  return (
    <Card title={t('measurements.indicators.title')}>
      <Columns minWidth={120}>
        {indicators.map((indicator) => (
          <View key={indicator.kind} style={layoutStyles.compactColumn}>
            <AppText variant="caption" color="muted">
              {t(`measurements.indicators.kinds.${indicator.kind}`)}
              {indicator.date !== latestDate && ` · ${formatDate(indicator.date, language)}`}
            </AppText>
            <AppText variant="heading">{formatIndicator(indicator, language)}</AppText>
            {indicator.indicatorClass && (
              <Pill
                tone={REFERENCE_CLASSES.includes(indicator.indicatorClass) ? 'accent' : 'warning'}
                label={t(`measurements.indicators.classes.${indicator.indicatorClass}`)}
              />
            )}
          </View>
        ))}
      </Columns>
      <AppText variant="caption" color="muted">
        {t('measurements.indicators.note')}
      </AppText>
    </Card>
  );
}
