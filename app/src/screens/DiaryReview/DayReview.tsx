import { formatDate } from '@mesura/domain/dates';
import { type DiaryDay, formatWaterVolume, MEALS, type PlanTarget, summarizeMeal } from '@mesura/domain/diary';
import { View } from 'react-native';
import { AppText, Card, EmptyState, Pill } from '../../components';
import { IntakeCard } from '../../components/food/IntakeCard';
import { MealCard } from '../../components/food/MealCard';
import { ServingRow } from '../../components/food/ServingRow';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { DiaryCommentCard } from '../DiaryComment';

export function DayReview({ day, target }: { day: DiaryDay; target: PlanTarget | undefined }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const loggedMeals = MEALS.map((meal) => ({ meal, ...summarizeMeal(day, meal) })).filter(
    ({ entries }) => entries.length > 0,
  );
  return (
    <>
      <View style={layoutStyles.spacedRow}>
        <AppText role="heading" variant="heading">
          {formatDate(day.date, language, 'weekdayDayMonth')}
        </AppText>
        {day.waterMl > 0 && (
          <Pill
            tone="info"
            icon="cup-water"
            label={`${t('diary.water')} ${formatWaterVolume(day.waterMl, language)}`}
          />
        )}
      </View>
      {loggedMeals.length > 0 ? (
        <IntakeCard totals={day.totals} target={target} />
      ) : (
        <Card>
          <EmptyState
            icon="food-apple-outline"
            title={t('diary.nothingLogged')}
            message={t('diaryReview.emptyDayMessage')}
          />
        </Card>
      )}
      {loggedMeals.map(({ meal, entries, kcal }) => (
        <MealCard key={meal} meal={meal} kcal={kcal}>
          {entries.map((entry) => (
            <ServingRow key={entry.id} name={entry.foodName} size={entry} kcal={entry.kcal} />
          ))}
        </MealCard>
      ))}
      <DiaryCommentCard date={day.date} />
    </>
  );
}
