import type { PlanVersion } from '@mesura/domain/plans';
import { useQuery } from '@tanstack/react-query';
import { useReadCache } from '../../api/ApiProvider';
import { defineLocalQuery } from '../../api/localQuery';

/** The checked foods of a plan's shopping list. They stay on this device. */
export function useCheckedFoodIds({ patientId, id }: PlanVersion): [string[], (foodIds: string[]) => Promise<void>] {
  const readCache = useReadCache();
  const query = defineLocalQuery<string[]>(['shoppingList', patientId, id]);
  return [useQuery(query).data ?? [], (foodIds) => readCache.store(query.queryKey, foodIds)];
}
