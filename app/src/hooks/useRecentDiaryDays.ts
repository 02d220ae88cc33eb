import { addCalendarDays } from '@mesura/domain/dates';
import { type DiaryDay, type DiaryEntry, diaryRoutes, listLoggedDays } from '@mesura/domain/diary';
import { useApiQuery } from '../api/useApiQuery';
import { usePracticeToday } from './useClock';

const DAY_COUNT = 30;

function selectNewestFirst({ items }: { items: DiaryEntry[] }): DiaryDay[] {
  return listLoggedDays(items).reverse();
}

/** Reads the logged days of the last month, newest first. */
export function useRecentDiaryDays(patientId: string) {
  const from = addCalendarDays(usePracticeToday(), -DAY_COUNT);
  return useApiQuery(diaryRoutes.list, { params: { id: patientId }, query: { from } }, { select: selectNewestFirst });
}
