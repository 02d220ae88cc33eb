import type { CalendarDate } from '@mesura/domain/dates';
import { isWaterEntry, MEALS } from '@mesura/domain/diary';
import { describeTotals, findMenuOnDate, isLoggableDate, type MealPlan } from '@mesura/domain/plans';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Card, type DayMarker, EmptyState, WeekSelector } from '../../components';
import { MealGrid } from '../../components/plan/MealGrid';
import { colors } from '../../constants/theme';
import { useDiaryDay } from '../../hooks/useDiary';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { OpenDiaryButton } from './OpenDiaryButton';
import { PlannedMeal } from './PlannedMeal';

export function PlannedDay({ plan, today }: { plan: MealPlan; today: CalendarDate }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [date, setDate] = useState(today);
  const { day, knownEntries } = useDiaryDay(date);
  const menu = findMenuOnDate(plan.content, date);

  function getMarker(markedDate: CalendarDate): DayMarker {
    const entries = knownEntries.filter((entry) => entry.date === markedDate && !isWaterEntry(entry));
    const loggedMeals = MEALS.filter((meal) => entries.some((entry) => entry.meal === meal));
    return {
      dotColors: loggedMeals.map(() => colors.accent),
      description: t('plans.loggedMeals', { count: loggedMeals.length }),
    };
  }

  return (
    <>
      <WeekSelector selectedDate={date} today={today} onSelect={setDate} getMarker={getMarker} />
      {menu ? (
        <>
          <View>
            <AppText role="heading" variant="heading">
              {menu.name}
            </AppText>
            <AppText variant="caption" color="secondary">
              {describeTotals(menu.items, language)}
            </AppText>
          </View>
          <MealGrid
            key={date}
            renderMeal={(meal) => (
              <PlannedMeal
                menu={menu}
                slot={{ date, meal }}
                allergies={plan.allergies}
                dayEntries={day.foodEntries}
                isLoggable={isLoggableDate(plan, date, today)}
              />
            )}
          />
        </>
      ) : (
        <EmptyState icon="calendar-blank-outline" title={t('plans.freeDayTitle')} message={t('plans.freeDayMessage')}>
          {date <= today && <OpenDiaryButton date={date === today ? undefined : date} />}
        </EmptyState>
      )}
      {plan.content.notes !== '' && (
        <Card title={t('plans.notes')}>
          <AppText color="secondary">{plan.content.notes}</AppText>
        </Card>
      )}
    </>
  );
}
