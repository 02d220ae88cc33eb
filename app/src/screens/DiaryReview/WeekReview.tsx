import { getWeekRange } from '@mesura/domain/appointments';
import { type CalendarDate, formatDate } from '@mesura/domain/dates';
import { averageLoggedDays, findTargetOnDate, listLoggedDays, summarizeDay } from '@mesura/domain/diary';
import type { Language } from '@mesura/domain/language';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Banner, Card, Columns, Deferred, Pill, QueryView, WeekButtons } from '../../components';
import { NutrientGrid } from '../../components/food/NutrientGrid';
import { PlanAllergyAlert } from '../../components/plan/PlanAllergyAlert';
import { usePracticeToday } from '../../hooks/useClock';
import { useDateParam } from '../../hooks/useDateParam';
import { useDiaryWeek } from '../../hooks/useDiary';
import { useIsWide } from '../../hooks/useIsWide';
import { usePatientId } from '../../hooks/usePatientId';
import { useTargets } from '../../hooks/useTargets';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { DayReview } from './DayReview';
import { EnergyChart } from './EnergyChart';
import { styles } from './styles';
import { TargetCard } from './TargetCard';

function formatWeekRange(date: CalendarDate, language: Language): string {
  const { from: monday, to: sunday } = getWeekRange(date);
  const isWithinMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  const start = isWithinMonth ? Number(monday.slice(8)) : formatDate(monday, language, 'dayMonth');
  return `${start} – ${formatDate(sunday, language)}`;
}

export function WeekReview() {
  const { t } = useTranslation();
  const language = useLanguage();
  const isWide = useIsWide();
  const patientId = usePatientId();
  const today = usePracticeToday();
  const [date, setDate] = useDateParam(today);
  const weekQuery = useDiaryWeek(patientId, date);
  const targetsQuery = useTargets(patientId);
  const targets = targetsQuery.data ?? [];
  const loggedDays = useMemo(() => listLoggedDays(weekQuery.data ?? []), [weekQuery.data]);
  const averages = averageLoggedDays(loggedDays);

  const weekButtons = (
    <View style={styles.weekButtons}>
      <WeekButtons date={date} onSelect={setDate} />
    </View>
  );
  const averagesCard = averages && (
    <Card
      title={t('diaryReview.averages')}
      action={<Pill label={t('diaryReview.loggedDays', { count: loggedDays.length })} />}
    >
      {loggedDays.some((day) => day.date === today) && (
        <Banner tone="neutral" message={t('diaryReview.includesToday')} />
      )}
      <NutrientGrid nutrients={averages} />
    </Card>
  );
  return (
    <Columns minWidth={320}>
      <>
        <PlanAllergyAlert />
        <TargetCard targetsQuery={targetsQuery} today={today} />
        <Card title={formatWeekRange(date, language)} action={weekButtons}>
          <QueryView query={weekQuery}>
            {() => <EnergyChart loggedDays={loggedDays} targets={targets} selectedDate={date} onSelect={setDate} />}
          </QueryView>
        </Card>
        {isWide && averagesCard}
      </>
      <Deferred>
        {weekQuery.data && (
          <DayReview day={summarizeDay(weekQuery.data, date)} target={findTargetOnDate(targets, date)} />
        )}
        {!isWide && averagesCard}
      </Deferred>
    </Columns>
  );
}
