import { type EntrySlot, getEntryServing, rankRecentEntries, type Serving } from '@mesura/domain/diary';
import { useMemo } from 'react';
import { useEntriesAtMount, useRecentEntries } from '../../hooks/useDiary';
import { useFoodCatalog } from '../../hooks/useFoodCatalog';
import { usePatientId } from '../../hooks/usePatientId';

/** Lists the recent foods, each in its last size. The rows stay in place after an add. */
export function useRecentServings({ date, meal }: EntrySlot): Serving[] {
  const deviceEntries = useEntriesAtMount(date);
  const { data: serverEntries } = useRecentEntries(usePatientId());
  const { data: catalog } = useFoodCatalog();
  return useMemo(
    () =>
      rankRecentEntries([...deviceEntries, ...(serverEntries ?? [])], meal)
        .map(getEntryServing)
        .map((serving) => ({ ...serving, food: catalog?.findFood(serving.food.id) ?? serving.food })),
    [deviceEntries, serverEntries, meal, catalog],
  );
}
