import type { CalendarDate } from '@mesura/domain/dates';
import { usePracticeToday } from '../../hooks/useClock';
import { useDateParam } from '../../hooks/useDateParam';

export interface AgendaDate {
  date: CalendarDate;
  today: CalendarDate;
  selectDate(date: CalendarDate): void;
}

export function useAgendaDate(): AgendaDate {
  const today = usePracticeToday();
  const [date, selectDate] = useDateParam(today);
  return { date, today, selectDate };
}
