import { addCalendarDays, type CalendarDate } from '@mesura/domain/dates';
import { type DiaryEntry, type EntrySlot, isWaterEntry, MEALS } from '@mesura/domain/diary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, Screen, ScrollContent, WeekSelector } from '../../components';
import { DaySwipeArea } from '../../components/DaySwipeArea';
import { PlanAllergyAlert } from '../../components/plan/PlanAllergyAlert';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useDateParam } from '../../hooks/useDateParam';
import { useDiaryDay } from '../../hooks/useDiary';
import { useIsWide } from '../../hooks/useIsWide';
import { DiaryCommentCard } from '../DiaryComment';
import { DaySummary } from './DaySummary';
import { DiaryHeader } from './DiaryHeader';
import { DiaryMeal } from './DiaryMeal';
import { EditEntrySheet } from './EditEntrySheet';
import { LogFoodSheet } from './LogFoodSheet';
import { RefusedEntryBanner } from './RefusedEntryBanner';
import { WaterCard } from './WaterCard';

export function Diary() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const today = useToday();
  const [date, setDate] = useDateParam(today);
  const { day, knownEntries, weekQuery } = useDiaryDay(date);
  const { day: previousDay } = useDiaryDay(addCalendarDays(date, -1));
  const [openSlot, setOpenSlot] = useState<EntrySlot | null>(null);
  const [openEntry, setOpenEntry] = useState<DiaryEntry | null>(null);

  function getDayMarker(markedDate: CalendarDate) {
    return knownEntries.some((entry) => entry.date === markedDate && !isWaterEntry(entry))
      ? { dotColors: [colors.accent], description: t('diary.logged') }
      : { dotColors: [] };
  }

  return (
    <Screen header={<DiaryHeader date={date} today={today} onSelect={setDate} />}>
      <ScrollContent>
        <RefusedEntryBanner onOpenEntry={setOpenEntry} />
        <DaySwipeArea date={date} onSelect={setDate}>
          <Columns minWidth={320}>
            <>
              <WeekSelector selectedDate={date} today={today} onSelect={setDate} getMarker={getDayMarker} />
              <DaySummary day={day} weekQuery={weekQuery} />
              <DiaryCommentCard date={date} />
              {isWide && <WaterCard day={day} />}
            </>
            <>
              <PlanAllergyAlert />
              {MEALS.map((meal) => (
                <DiaryMeal
                  key={meal}
                  meal={meal}
                  day={day}
                  previousDay={previousDay}
                  onAdd={() => setOpenSlot({ date, meal })}
                  onOpenEntry={setOpenEntry}
                />
              ))}
              {!isWide && <WaterCard day={day} />}
            </>
          </Columns>
        </DaySwipeArea>
      </ScrollContent>
      {openSlot && <LogFoodSheet slot={openSlot} onClose={() => setOpenSlot(null)} />}
      {openEntry && <EditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}
