import { MEAL_NAMES } from '@mesura/domain/diary';
import {
  formatMetricChange,
  formatMetricValue,
  formatShortMetricValue,
  METRIC_NAMES,
} from '@mesura/domain/measurements';
import { formatNumber, formatSignedNumber } from '@mesura/domain/numbers';
import { formatNutrient } from '@mesura/domain/nutrients';
import type { Brief, DiarySummary, GoalChange, MetricChange } from '@mesura/domain/visits';
import { useDateTexts } from '../../hooks/useDateTexts';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

/** The wording of the brief, shared by its cards and by a note that starts from it. */
export function useBriefTexts() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatShortDate } = useDateTexts();

  function formatPeriod({ lastVisit }: Brief): string {
    return lastVisit
      ? t('visits.brief.sinceLastVisit', { date: formatShortDate(lastVisit) })
      : t('visits.brief.beforeFirstVisit');
  }

  function formatMetricCaption({ metric, previous, latest, change, earlierChange }: MetricChange): string {
    if (previous && change !== null) {
      return t('visits.brief.changeSince', {
        change: formatMetricChange(metric, change, language),
        date: formatShortDate(previous.date),
      });
    }
    if (earlierChange) {
      return t('visits.brief.changeBetween', {
        change: formatMetricChange(metric, earlierChange.change, language),
        from: formatShortDate(earlierChange.from),
        to: formatShortDate(latest.date),
      });
    }
    return t('visits.brief.lastMeasured', { date: formatShortDate(latest.date) });
  }

  function formatMetric(metricChange: MetricChange) {
    const { metric, latest } = metricChange;
    return {
      label: METRIC_NAMES[metric][language],
      value: formatMetricValue(metric, latest.value, language),
      caption: formatMetricCaption(metricChange),
    };
  }

  function formatAverageLabel({ skippedMeal }: DiarySummary): string {
    return skippedMeal
      ? t('visits.brief.averageIntakeWithoutMeal', { meal: MEAL_NAMES[skippedMeal][language].toLowerCase() })
      : t('visits.brief.averageIntake');
  }

  function formatTargetComparison({ target }: DiarySummary): string {
    if (!target) {
      return t('visits.brief.noTarget');
    }
    return t('visits.brief.targetDifference', {
      count: target.dayCount,
      difference: formatSignedNumber(target.differenceKcal, language, 0),
      target: formatNumber(target.averageKcal, language),
    });
  }

  function formatGoal({ goal: { metric, targetValue, progressPct } }: GoalChange): string {
    return t('visits.brief.goalProgress', {
      metric: METRIC_NAMES[metric][language],
      target: formatShortMetricValue(metric, targetValue, language),
      progress: progressPct === null ? t('goals.noData') : `${progressPct}%`,
    });
  }

  function listDiaryLines(diary: DiarySummary): string[] {
    const { dayCount, completeDayCount, partialDayCount, averageKcal, missedMeals, topFoods } = diary;
    const mealTexts = missedMeals.map(
      (missed) => `${MEAL_NAMES[missed.meal][language]} (${t('visits.brief.missedDays', { count: missed.dayCount })})`,
    );
    const foodTexts = topFoods.map(({ foodName, sharePct }) => `${foodName} (${formatNumber(sharePct, language)}%)`);
    return [
      t('visits.brief.dayCounts', { dayCount, completeDayCount, partialDayCount }),
      averageKcal !== null &&
        `${formatAverageLabel(diary)}: ${formatNutrient('kcal', averageKcal, language)}. ${formatTargetComparison(diary)}`,
      mealTexts.length > 0 && `${t('visits.brief.missedMeals')}: ${mealTexts.join(', ')}`,
      foodTexts.length > 0 && `${t('visits.brief.topFoods')}: ${foodTexts.join('; ')}`,
    ].filter((line) => line !== false);
  }

  function formatBrief(brief: Brief): string {
    const lines = [
      ...brief.metrics.map(formatMetric).map(({ label, value, caption }) => `${label}: ${value} (${caption})`),
      ...brief.goals.map(formatGoal),
      ...listDiaryLines(brief.diary),
    ];
    return [formatPeriod(brief), ...lines].join('\n• ');
  }

  return { formatPeriod, formatMetric, formatAverageLabel, formatTargetComparison, formatBrief };
}
