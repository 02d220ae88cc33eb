import { getPresetRange, RANGE_PRESETS, type RangePreset } from '@mesura/domain/reports';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ChipGroup, Columns, DateTimeField } from '../../components';
import { usePracticeToday } from '../../hooks/useClock';
import { styles } from './styles';
import type { ReportFormProps } from './useReportForm';

export function PeriodCard({ form: { control, setValue } }: ReportFormProps) {
  const { t } = useTranslation();
  const today = usePracticeToday();
  const [from, to] = useWatch({ control, name: ['from', 'to'] });

  function matchesDates(preset: RangePreset): boolean {
    const range = getPresetRange(preset, today);
    return range.from === from && range.to === to;
  }

  function applyPreset(preset: RangePreset): void {
    const range = getPresetRange(preset, today);
    setValue('from', range.from, { shouldValidate: true });
    setValue('to', range.to, { shouldValidate: true });
  }

  return (
    <Card title={t('reports.period')} style={styles.card}>
      <ChipGroup
        label={t('reports.period')}
        options={RANGE_PRESETS.map((preset) => ({ value: preset, label: t(`reports.presets.${preset}`) }))}
        value={RANGE_PRESETS.find(matchesDates)}
        onChange={applyPreset}
      />
      <Columns minWidth={180}>
        <DateTimeField control={control} name="from" label={t('reports.from')} isClearable />
        <DateTimeField control={control} name="to" label={t('reports.to')} isClearable />
      </Columns>
      <AppText variant="caption" color="muted">
        {t('reports.periodHint')}
      </AppText>
    </Card>
  );
}
