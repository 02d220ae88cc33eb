import { findChartGoal, type Goal } from '@mesura/domain/goals';
import { listMetricValues, type Measurement, type Metric, METRICS } from '@mesura/domain/measurements';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { Card, ChipGroup, EmptyState } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
import { MetricChart } from './MetricChart';
import { styles } from './styles';

export function ChartCard({ measurements, goals }: { measurements: Measurement[]; goals: Goal[] }) {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('weightKg');
  const values = useMemo(() => listMetricValues(measurements, metric), [measurements, metric]);
  const latest = values.at(-1);
  return (
    <Card>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.metricScroller}
        contentContainerStyle={styles.metricChips}
      >
        <ChipGroup<Metric>
          label={t('measurements.metric')}
          options={METRICS.map((value) => ({ value, label: t(`measurements.metrics.${value}`) }))}
          value={metric}
          onChange={setMetric}
        />
      </ScrollView>
      {latest ? (
        <MetricChart metric={metric} values={values} latest={latest} goal={findChartGoal(goals, metric)} />
      ) : (
        <EmptyState icon="chart-line" title={t('goals.noData')} message={t('measurements.chart.emptyMessage')} />
      )}
    </Card>
  );
}
