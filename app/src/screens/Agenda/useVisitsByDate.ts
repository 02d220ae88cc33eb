import { groupByDate } from '@mesura/domain/appointments';
import type { CalendarDate } from '@mesura/domain/dates';
import { useMemo } from 'react';
import { useAgenda } from '../../hooks/useAppointments';
import { usePracticeTimeZone } from '../../hooks/useClock';

export function useVisitsByDate(date: CalendarDate) {
  const timeZone = usePracticeTimeZone();
  const agendaQuery = useAgenda(date);
  const visitsByDate = useMemo(() => groupByDate(agendaQuery.data ?? [], timeZone), [agendaQuery.data, timeZone]);
  return { agendaQuery, visitsByDate };
}
