import { type Appointment, getWeekRange, groupByDate, listFreeSlots } from '@mesura/domain/appointments';
import type { CalendarDate } from '@mesura/domain/dates';
import { useMemo } from 'react';
import { usePractice } from '../auth/useAccount';
import { useNow } from './useClock';

/** The practice's slot length applies to patients only; a nutritionist can also type any other time. */
export const SUGGESTION_STEP_MIN = 30;

/** Returns the starts to suggest to the nutritionist, for each day in the week of `date`. */
export function useWeekSlots(date: CalendarDate, durationMin: number, bookedVisits: Appointment[] | undefined) {
  const practice = usePractice();
  const now = useNow();
  const { from, to } = getWeekRange(date);
  return useMemo(() => {
    const schedule = { ...practice, slotMinutes: SUGGESTION_STEP_MIN };
    const starts = bookedVisits ? listFreeSlots(schedule, { from, to, durationMin, bookedVisits, now }) : [];
    const slots = starts.map((startsAt) => ({ startsAt }));
    return groupByDate(slots, practice.timeZone);
  }, [practice, from, to, durationMin, bookedVisits, now]);
}
