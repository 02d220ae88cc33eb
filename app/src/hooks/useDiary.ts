import { buildRouteUrl, type RouteOutput } from '@mesura/domain/contract';
import type { CalendarDate } from '@mesura/domain/dates';
import { type DiaryEntry, diaryRoutes, summarizeDay } from '@mesura/domain/diary';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { selectItems, useApiQuery } from '../api/useApiQuery';
import { applyQueuedChanges } from '../diary/applyQueuedChanges';
import { buildWeekRequest } from '../diary/buildWeekRequest';
import type { DiaryQueue, QueuedChange } from '../diary/diaryQueue';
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
 * Returns the signed-in patient's `day` with `changes` applied. It has the queued entries even when
 * `weekQuery` has no data. `knownEntries` are those of that week and of the queue.
 */
export function useDiaryDayWithChanges(date: CalendarDate, changes: QueuedChange[]) {
  const weekQuery = useDiaryWeek(usePatientId(), date);
  const knownEntries = useMemo(() => applyQueuedChanges(weekQuery.data ?? [], changes), [weekQuery.data, changes]);
  const day = useMemo(() => summarizeDay(knownEntries, date), [knownEntries, date]);
  return { day, knownEntries, weekQuery };
}

export function useDiaryDay(date: CalendarDate) {
  return useDiaryDayWithChanges(date, useQueuedChanges());
}

/** Returns the `knownEntries` of `date` as they were at the first render. */
export function useEntriesAtMount(date: CalendarDate): DiaryEntry[] {
  const patientId = usePatientId();
  const queryClient = useQueryClient();
  const queue = useDiaryQueue();
  const [entries] = useState(() => {
    const url = buildRouteUrl(diaryRoutes.list, buildWeekRequest(patientId, date));
    const week = queryClient.getQueryData<RouteOutput<typeof diaryRoutes.list>>([url]);
    return applyQueuedChanges(week?.items ?? [], queue.getChanges());
  });
  return entries;
}

/** The signed-in patient's writes. Each resolves once the change is stored on the device, online or not. */
export function useDiaryActions(): Pick<DiaryQueue, 'addEntries' | 'updateEntry' | 'deleteEntries'> {
  return useDiaryQueue();
}
