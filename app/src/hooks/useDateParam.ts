import type { CalendarDate } from '@mesura/domain/dates';
import { calendarDateSchema } from '@mesura/domain/validation';
import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';

type DatedScreenParams = Record<string, { date?: CalendarDate } | undefined>;

/** Holds the day on screen in the `date` route param. Without a valid one it is `today`, also after midnight. */
export function useDateParam(today: CalendarDate): [CalendarDate, (date: CalendarDate) => void] {
  const navigation = useNavigation<NavigationProp<DatedScreenParams>>();
  const { params } = useRoute<RouteProp<DatedScreenParams>>();
  return [
    calendarDateSchema.safeParse(params?.date).data ?? today,
    (date) => navigation.setParams({ date: date === today ? undefined : date }),
  ];
}
