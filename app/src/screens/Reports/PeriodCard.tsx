import { formatDate } from '@mesura/domain/dates';
import { getPresetRange, RANGE_PRESETS, type RangePreset } from '@mesura/domain/reports';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText, Card, ChipGroup, Columns, DateField } from '../../components';
import { usePracticeToday } from '../../hooks/useClock';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import type { ReportFormProps } from './useReportForm';

type Period = RangePreset | 'custom';

const PERIODS: Period[] = [...RANGE_PRESETS, 'custom'];

export function PeriodCard({ form: { control, setValue } }: ReportFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = usePracticeToday();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>('all');
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const isCustom = selectedPeriod === 'custom';

  function selectPeriod(period: Period): void {
    setSelectedPeriod(period);
    if (period !== 'custom') {
      const range = getPresetRange(period, today);
      setValue('from', range.from, { shouldValidate: true });
      setValue('to', range.to, { shouldValidate: true });
    }
  }

  return (
    <Card title={t('reports.period')} style={styles.card}>
      <ChipGroup
        label={t('reports.period')}
        options={PERIODS.map((period) => ({ value: period, label: t(`reports.periods.${period}`) }))}
        value={selectedPeriod}
        onChange={selectPeriod}
      />
      {isCustom && (
        <Columns minWidth={180}>
          <DateField control={control} name="from" label={t('reports.from')} isClearable />
          <DateField control={control} name="to" label={t('reports.to')} isClearable />
        </Columns>
      )}
      {!isCustom && from && to && <AppText>{`${formatDate(from, language)} – ${formatDate(to, language)}`}</AppText>}
      <AppText variant="caption" color="muted">
        {t(selectedPeriod === 'all' ? 'reports.allDatesHint' : 'reports.periodHint')}
      </AppText>
    </Card>
  );
}
