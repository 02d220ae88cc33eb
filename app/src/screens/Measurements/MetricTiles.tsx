import { formatDate } from '@mesura/domain/dates';
import {
  calculateChange,
  formatMetricValue,
  listMetricValues,
  type Measurement,
  type Metric,
} from '@mesura/domain/measurements';
import { formatSignedNumber } from '@mesura/domain/numbers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, StatTile } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useLanguage } from '../../i18n/useLanguage';

const PHONE_METRICS: Metric[] = ['weightKg', 'bmi', 'waistCm'];
const WIDE_METRICS: Metric[] = [...PHONE_METRICS, 'bodyFatPct'];

function MetricTile({ measurements, metric }: { measurements: Measurement[]; metric: Metric }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const values = useMemo(() => listMetricValues(measurements, metric), [measurements, metric]);
  const label = t(`measurements.metrics.${metric}`);
  const first = values[0];
  const latest = values.at(-1);
  if (!first || !latest) {
    return <StatTile label={label} value="–" caption={t('common.notRecorded')} />;
  }
  const caption =
    first === latest
      ? formatDate(latest.date, language)
      : t('measurements.changeSince', {
          change: formatSignedNumber(calculateChange(first.value, latest.value), language),
          date: formatDate(first.date, language, 'shortMonthYear'),
        });
  return <StatTile label={label} value={formatMetricValue(metric, latest.value, language)} caption={caption} />;
}

export function MetricTiles({ measurements }: { measurements: Measurement[] }) {
  const metrics = useIsWide() ? WIDE_METRICS : PHONE_METRICS;
  return (
    <Columns minWidth={100}>
      {metrics.map((metric) => (
        <MetricTile key={metric} measurements={measurements} metric={metric} />
      ))}
    </Columns>
  );
}
