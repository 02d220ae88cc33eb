import { type CalendarDate, listWeekDates } from '@mesura/domain/dates';

/** The diary is fetched and cached by week, which keeps each stored value small however long the history is. */
export function buildWeekRequest(patientId: string, date: CalendarDate) {
  const weekDates = listWeekDates(date);
  return { params: { id: patientId }, query: { from: weekDates[0], to: weekDates.at(-1) } };
}
