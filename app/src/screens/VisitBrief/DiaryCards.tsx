import { MEAL_NAMES } from '@mesura/domain/diary';
import { formatNumber } from '@mesura/domain/numbers';
import { formatNutrient } from '@mesura/domain/nutrients';
import type { DiarySummary } from '@mesura/domain/visits';
import { View } from 'react-native';
import { AppText, Card, DividedList, ListRow, ProgressRing } from '../../components';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { styles } from './styles';
import { useBriefTexts } from './useBriefTexts';

function FigureRow({ label, value }: { label: string; value: string | number }) {
  return (
    <View accessible style={layoutStyles.spacedRow}>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

export function DaysLoggedCard({ diary }: { diary: DiarySummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dayCount, completeDayCount, partialDayCount, missedMeals, skippedMeal } = diary;
  const loggedDayCount = completeDayCount + partialDayCount;
  return (
    <Card title={t('visits.brief.daysLogged')}>
      <View style={styles.ringRow}>
        <ProgressRing
          progress={loggedDayCount / dayCount}
          value={String(loggedDayCount)}
          caption={t('visits.brief.ofDays', { count: dayCount })}
        />
        <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
          <FigureRow label={t('visits.brief.completeDays')} value={completeDayCount} />
          <FigureRow label={t('visits.brief.partialDays')} value={partialDayCount} />
          <FigureRow label={t('visits.brief.emptyDays')} value={dayCount - loggedDayCount} />
        </View>
      </View>
      {missedMeals.length > 0 && (
        <View style={layoutStyles.compactColumn}>
          <AppText variant="label">{t('visits.brief.missedMeals')}</AppText>
          {missedMeals.map(({ meal, dayCount: count }) => (
            <FigureRow key={meal} label={MEAL_NAMES[meal][language]} value={t('visits.brief.missedDays', { count })} />
          ))}
        </View>
      )}
      <AppText variant="caption" color="muted">
        {skippedMeal
          ? t('visits.brief.skippedMealHint', { meal: MEAL_NAMES[skippedMeal][language].toLowerCase() })
          : t('visits.brief.completeDayHint')}
      </AppText>
    </Card>
  );
}

export function AverageIntakeCard({ diary }: { diary: DiarySummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatAverageLabel, formatTargetComparison } = useBriefTexts();
  if (diary.averageKcal === null) {
    return (
      <Card title={t('visits.brief.intake')}>
        <AppText color="secondary">{t('visits.brief.noCompleteDays')}</AppText>
      </Card>
    );
  }
  return (
    <Card tone="info" title={t('visits.brief.intake')}>
      <View>
        <AppText variant="display">{formatNutrient('kcal', diary.averageKcal, language)}</AppText>
        <AppText variant="caption" color="muted">
          {formatAverageLabel(diary)}
        </AppText>
      </View>
      <AppText variant="small" color="secondary">
        {formatTargetComparison(diary)}
      </AppText>
    </Card>
  );
}

export function TopFoodsCard({ diary }: { diary: DiarySummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card title={t('visits.brief.topFoods')}>
      <DividedList>
        {diary.topFoods.map(({ foodId, foodName, entryCount, kcal, sharePct }) => (
          <ListRow
            key={foodId}
            title={foodName}
            subtitle={t('visits.brief.foodTotal', {
              count: entryCount,
              energy: formatNutrient('kcal', kcal, language),
            })}
            trailing={<AppText variant="strong">{`${formatNumber(sharePct, language)}%`}</AppText>}
          />
        ))}
      </DividedList>
    </Card>
  );
}
