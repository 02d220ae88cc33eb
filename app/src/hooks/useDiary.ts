import type { CalendarDate } from '@mesura/domain/dates';
import { diaryRoutes, summarizeDay } from '@mesura/domain/diary';
import { useMemo } from 'react';
import { selectItems, useApiQuery } from '../api/useApiQuery';
import { applyQueuedChanges } from '../diary/applyQueuedChanges';
import { buildWeekRequest } from '../diary/buildWeekRequest';
import type { DiaryQueue } from '../diary/diaryQueue';
import { useDiaryQueue, useQueuedChanges } from '../diary/useDiaryQueue';
import { usePatientId } from './usePatientId';

/** Reads the synced entries of the week that contains `date`. */
export function useDiaryWeek(patientId: string, date: CalendarDate) {
  const request = useMemo(() => buildWeekRequest(patientId, date), [patientId, date]);
  return useApiQuery(diaryRoutes.list, request, { select: selectItems });
}

export function useRecentEntries(patientId: string) {
  return useApiQuery(diaryRoutes.listRecent, { params: { id: patientId } }, { select: selectItems });
}

/**
 * Returns the signed-in patient's `day` with the queued changes applied. It has the queued entries even when
 * `weekQuery` has no data. `knownEntries` are those of that week and of the queue.
 */
export function useDiaryDay(date: CalendarDate) {
  const weekQuery = useDiaryWeek(usePatientId(), date);
  const changes = useQueuedChanges();
  const knownEntries = useMemo(() => applyQueuedChanges(weekQuery.data ?? [], changes), [weekQuery.data, changes]);
  const day = useMemo(() => summarizeDay(knownEntries, date), [knownEntries, date]);
  return { day, knownEntries, weekQuery };
}

/** The signed-in patient's writes. Each resolves once the change is stored on the device, online or not. */
export function useDiaryActions(): Pick<DiaryQueue, 'addEntries' | 'updateEntry' | 'deleteEntries'> {
  return useDiaryQueue();
}
