import { addCalendarDays, type CalendarDate } from '@mesura/domain/dates';
import { type DiaryEntry, type EntrySlot, isWaterEntry, MEALS } from '@mesura/domain/diary';
import { memo } from 'react';
import { Columns, Screen, ScrollContent, WeekSelector } from '../../components';
import { DaySwipeArea } from '../../components/DaySwipeArea';
import { PlanAllergyAlert } from '../../components/plan/PlanAllergyAlert';
import { colors } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useDateParam } from '../../hooks/useDateParam';
import { useDiaryDay } from '../../hooks/useDiary';
import { useIsWide } from '../../hooks/useIsWide';
import { useTranslation } from '../../i18n/LanguageProvider';
import { DiaryCommentCard } from '../DiaryComment';
import { DaySummary } from './DaySummary';
import { DiaryHeader } from './DiaryHeader';
import { DiaryMeal } from './DiaryMeal';
import { RefusedEntryBanner } from './RefusedEntryBanner';
import { WaterCard } from './WaterCard';

interface DayViewProps {
  onOpenSlot(slot: EntrySlot): void;
  onOpenEntry(entry: DiaryEntry): void;
}

function DayViewContent({ onOpenSlot, onOpenEntry }: DayViewProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const today = useToday();
  const [date, setDate] = useDateParam(today);
  const { day, knownEntries, weekQuery } = useDiaryDay(date);
  const { day: previousDay } = useDiaryDay(addCalendarDays(date, -1));

  function getDayMarker(markedDate: CalendarDate) {
    return knownEntries.some((entry) => entry.date === markedDate && !isWaterEntry(entry))
      ? { dotColors: [colors.accent], description: t('diary.logged') }
      : { dotColors: [] };
  }

  return (
    <Screen header={<DiaryHeader date={date} today={today} onSelect={setDate} />}>
      <ScrollContent>
        <RefusedEntryBanner onOpenEntry={onOpenEntry} />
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
                  onAdd={() => onOpenSlot({ date, meal })}
                  onOpenEntry={onOpenEntry}
                />
              ))}
              {!isWide && <WaterCard day={day} />}
            </>
          </Columns>
        </DaySwipeArea>
      </ScrollContent>
    </Screen>
  );
}

export const DayView = memo(DayViewContent);
