import { type CalendarDate, countDaysBetween, formatDate } from '@mesura/domain/dates';
import {
  calculateChange,
  formatMetricValue,
  listMetricValues,
  type Measurement,
  type Metric,
} from '@mesura/domain/measurements';
import { formatSignedNumber } from '@mesura/domain/numbers';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Columns, StatTile } from '../../components';
import { useToday } from '../../hooks/useClock';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** In order of importance: a narrow screen shows the first few. */
const TILE_METRICS: Metric[] = ['weightKg', 'bmi', 'waistCm', 'bodyFatPct'];

const SCREEN_WIDTH_PER_TILE = 120;

/** Within 11 months, the name of a month needs no year. */
const MAX_DAYS_WITHOUT_YEAR = 330;

interface MetricTileProps {
  measurements: Measurement[];
  metric: Metric;
  today: CalendarDate;
}

function MetricTile({ measurements, metric, today }: MetricTileProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const values = useMemo(() => listMetricValues(measurements, metric), [measurements, metric]);
  const label = t(`measurements.metrics.${metric}`);
  const first = values[0];
  const latest = values.at(-1);
  if (!first || !latest) {
    return <StatTile label={label} value="–" caption={t('common.notRecorded')} />;
  }
  const needsYear = countDaysBetween(first.date, today) > MAX_DAYS_WITHOUT_YEAR;
  const caption =
    first === latest
      ? formatDate(latest.date, language)
      : t('measurements.changeSince', {
          change: formatSignedNumber(calculateChange(first.value, latest.value), language),
          date: formatDate(first.date, language, needsYear ? 'shortMonthYear' : 'shortMonth'),
        });
  return <StatTile label={label} value={formatMetricValue(metric, latest.value, language)} caption={caption} />;
}

export function MetricTiles({ measurements }: { measurements: Measurement[] }) {
  const today = useToday();
  const metrics = TILE_METRICS.slice(0, Math.floor(useWindowDimensions().width / SCREEN_WIDTH_PER_TILE));
  return (
    <Columns minWidth={100}>
      {metrics.map((metric) => (
        <MetricTile key={metric} measurements={measurements} metric={metric} today={today} />
      ))}
    </Columns>
  );
}
