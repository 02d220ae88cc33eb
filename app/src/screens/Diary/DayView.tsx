import { addCalendarDays, type CalendarDate } from '@mesura/domain/dates';
import { type DiaryEntry, type EntrySlot, isWaterEntry, MEALS } from '@mesura/domain/diary';
import { memo, useDeferredValue } from 'react';
import { Columns, Screen, ScrollContent, WeekSelector } from '../../components';
import { DaySwipeArea } from '../../components/DaySwipeArea';
import { PlanAllergyAlert } from '../../components/plan/PlanAllergyAlert';
import { colors } from '../../constants/theme';
import type { QueuedChange } from '../../diary/diaryQueue';
import { listPendingChanges } from '../../diary/syncQueue';
import { useQueuedChanges } from '../../diary/useDiaryQueue';
import { useToday } from '../../hooks/useClock';
import { useDateParam } from '../../hooks/useDateParam';
import { useDiaryDayWithChanges } from '../../hooks/useDiary';
import { useIsWide } from '../../hooks/useIsWide';
import { useTranslation } from '../../i18n/LanguageProvider';
import { DiaryCommentCard } from '../DiaryComment';
import { DaySummary } from './DaySummary';
import { DiaryHeader } from './DiaryHeader';
import { DiaryMeal } from './DiaryMeal';
import { RefusedEntryBanner } from './RefusedEntryBanner';
import { WaterCard } from './WaterCard';

interface DayHandlers {
  onOpenSlot(slot: EntrySlot): void;
  onOpenEntry(entry: DiaryEntry): void;
}

const DayContent = memo(({ changes, onOpenSlot, onOpenEntry }: DayHandlers & { changes: QueuedChange[] }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const today = useToday();
  const [date, setDate] = useDateParam(today);
  const { day, knownEntries, weekQuery } = useDiaryDayWithChanges(date, changes);
  const { day: previousDay } = useDiaryDayWithChanges(addCalendarDays(date, -1), changes);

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
              <DaySummary day={day} weekQuery={weekQuery} pendingCount={listPendingChanges(changes).length} />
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
});

/** While `isCovered`, a queued change renders in the background, so that the sheet on top responds first. */
export function DayView({ isCovered, ...handlers }: DayHandlers & { isCovered: boolean }) {
  const changes = useQueuedChanges();
  const deferredChanges = useDeferredValue(changes);
  return <DayContent changes={isCovered ? deferredChanges : changes} {...handlers} />;
}
