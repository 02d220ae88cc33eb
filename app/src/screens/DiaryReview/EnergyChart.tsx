import { type CalendarDate, formatDate, listWeekDates } from '@mesura/domain/dates';
import { type DiaryDay, findTargetOnDate, type PlanTarget } from '@mesura/domain/diary';
import { formatNumber } from '@mesura/domain/numbers';
import { formatNutrient } from '@mesura/domain/nutrients';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { AppText, Touchable } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useIsWide } from '../../hooks/useIsWide';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { PLOT_HEIGHT, styles } from './styles';

const AXIS_STEP_KCAL = 500;

interface EnergyChartProps {
  loggedDays: DiaryDay[];
  targets: PlanTarget[];
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}

interface Bar {
  date: CalendarDate;
  kcal: number | undefined;
  targetKcal: number | undefined;
}

function ChartLabel(props: ComponentProps<typeof AppText>) {
  return <AppText variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.2} {...props} />;
}

/** A bar for each day of the week, against that day's target. Pressing a bar selects its day. */
export function EnergyChart({ loggedDays, targets, selectedDate, onSelect }: EnergyChartProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isWide = useIsWide();
  const bars = listWeekDates(selectedDate).map((date): Bar => ({
    date,
    kcal: loggedDays.find((day) => day.date === date)?.totals.kcal,
    targetKcal: findTargetOnDate(targets, date)?.dailyKcal,
  }));
  const highestKcal = Math.max(AXIS_STEP_KCAL, ...bars.flatMap(({ kcal = 0, targetKcal = 0 }) => [kcal, targetKcal]));
  const axisMax = Math.ceil(highestKcal / AXIS_STEP_KCAL) * AXIS_STEP_KCAL;
  const ticks = [0, axisMax / 2, axisMax];
  const toHeight = (kcal: number) => (kcal / axisMax) * PLOT_HEIGHT;

  function describeBar({ date, kcal, targetKcal }: Bar) {
    const intake = kcal === undefined ? t('diary.nothingLogged') : formatNutrient('kcal', kcal, language);
    const target = targetKcal && `${t('diaryReview.targetLegend')} ${formatNutrient('kcal', targetKcal, language)}`;
    return [formatDate(date, language, 'full'), intake, target].filter(Boolean).join(', ');
  }

  function renderBar(bar: Bar) {
    const { date, kcal, targetKcal } = bar;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={describeBar(bar)}
        onPress={() => onSelect(date)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <View style={styles.barArea}>
          {kcal !== undefined && (isSelected || isWide) && (
            <ChartLabel color="text" style={styles.valueLabel}>
              {formatNumber(kcal, language)}
            </ChartLabel>
          )}
          {kcal !== undefined && <View style={[styles.bar, { height: toHeight(kcal) }]} />}
          {targetKcal !== undefined && <View style={[styles.targetLine, { bottom: toHeight(targetKcal) }]} />}
        </View>
        <ChartLabel>{formatDate(date, language, 'shortWeekday')}</ChartLabel>
        <ChartLabel color="text">{Number(date.slice(8))}</ChartLabel>
      </Touchable>
    );
  }

  return (
    <>
      <View style={layoutStyles.spacedRow}>
        <ChartLabel>{t('diaryReview.energyByDay')}</ChartLabel>
        {bars.some(({ targetKcal }) => targetKcal !== undefined) && (
          <View style={layoutStyles.row}>
            <View style={styles.legendLine} />
            <ChartLabel>{t('diaryReview.targetLegend')}</ChartLabel>
          </View>
        )}
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={styles.axis}>
          {ticks.map((tick) => (
            <ChartLabel key={tick} color="muted">
              {formatNumber(tick, language)}
            </ChartLabel>
          ))}
        </View>
        <View role="radiogroup" aria-label={t('diaryReview.energyByDay')} style={styles.days}>
          <View style={styles.grid}>
            {ticks.map((tick) => (
              <View key={tick} style={styles.gridLine} />
            ))}
          </View>
          {bars.map(renderBar)}
        </View>
      </View>
    </>
  );
}
