import type { CalendarDate } from '@mesura/domain/dates';
import { calendarDateSchema } from '@mesura/domain/validation';
import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { usePracticeToday } from '../../hooks/useClock';
import type { NutritionistTabParams } from '../../navigation/types';

export interface AgendaDate {
  date: CalendarDate;
  today: CalendarDate;
  selectDate(date: CalendarDate): void;
}

/** The selected day lives in the URL. Without a valid one the agenda follows today, also across midnight. */
export function useAgendaDate(): AgendaDate {
  const navigation = useNavigation<NavigationProp<NutritionistTabParams, 'Agenda'>>();
  const { params } = useRoute<RouteProp<NutritionistTabParams, 'Agenda'>>();
  const today = usePracticeToday();
  return {
    today,
    date: calendarDateSchema.safeParse(params?.date).data ?? today,
    selectDate: (date) => navigation.setParams({ date: date === today ? undefined : date }),
  };
}
