import { addCalendarDays, formatDate } from '@mesura/domain/dates';
import type { Goal } from '@mesura/domain/goals';
import {
  type DatedValue,
  formatMetricLabel,
  formatMetricValue,
  formatShortMetricValue,
  type Metric,
} from '@mesura/domain/measurements';
import { useMemo, useState } from 'react';
import { ChipGroup } from '../../components';
import { LineChart } from '../../components/chart/LineChart';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

const PERIODS = ['all', 'year', 'quarter'] as const;

type Period = (typeof PERIODS)[number];

interface MetricChartProps {
  metric: Metric;
  values: DatedValue[];
  latest: DatedValue;
  goal: Goal | undefined;
}

function groupValuesByPeriod(values: DatedValue[], latest: DatedValue): Record<Period, DatedValue[]> {
  function listRecentValues(dayCount: number) {
    const firstDate = addCalendarDays(latest.date, -dayCount);
    return values.filter(({ date }) => date >= firstDate);
  }
  return { all: values, year: listRecentValues(365), quarter: listRecentValues(91) };
}

export function MetricChart({ metric, values, latest, goal }: MetricChartProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [period, setPeriod] = useState<Period>('all');
  const valuesByPeriod = useMemo(() => groupValuesByPeriod(values, latest), [values, latest]);
  const spansOverOneYear = valuesByPeriod.year.length < values.length;
  const shownValues = spansOverOneYear ? valuesByPeriod[period] : values;
  const [first = latest] = shownValues;

  function describeValue({ date, value }: DatedValue): string {
    return `${formatMetricValue(metric, value, language)} · ${formatDate(date, language)}`;
  }

  return (
    <>
      <LineChart
        title={formatMetricLabel(metric, language)}
        summary={t('measurements.chart.summary', {
          metric: t(`measurements.metrics.${metric}`),
          count: shownValues.length,
          first: describeValue(first),
          latest: describeValue(latest),
        })}
        values={shownValues}
        goal={
          goal && {
            value: goal.targetValue,
            label: t('measurements.chart.goal', { value: formatShortMetricValue(metric, goal.targetValue, language) }),
          }
        }
        describeValue={describeValue}
      />
      {spansOverOneYear && (
        <ChipGroup<Period>
          label={t('measurements.chart.period')}
          options={PERIODS.map((value) => ({ value, label: t(`measurements.chart.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
    </>
  );
}
