import { type DiaryEntry, getEntryServing, type Meal, rankRecentEntries, type Serving } from '@mesura/domain/diary';
import { useMemo, useState } from 'react';
import { useRecentEntries } from '../../hooks/useDiary';
import { useFoodCatalog } from '../../hooks/useFoodCatalog';
import { usePatientId } from '../../hooks/usePatientId';

/** Lists the recent foods, each in its last size. `deviceEntries` is read once, so rows stay in place after an add. */
export function useRecentServings(meal: Meal, deviceEntries: DiaryEntry[]): Serving[] {
  const [initialEntries] = useState(deviceEntries);
  const { data: serverEntries } = useRecentEntries(usePatientId());
  const { data: catalog } = useFoodCatalog();
  return useMemo(
    () =>
      rankRecentEntries([...initialEntries, ...(serverEntries ?? [])], meal)
        .map(getEntryServing)
        .map((serving) => ({ ...serving, food: catalog?.findFood(serving.food.id) ?? serving.food })),
    [initialEntries, serverEntries, meal, catalog],
  );
}
