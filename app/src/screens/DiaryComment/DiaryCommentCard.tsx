import type { CalendarDate } from '@mesura/domain/dates';

export function DiaryCommentCard(_props: { date: CalendarDate }) {
  return null;
}
