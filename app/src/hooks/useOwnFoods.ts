import { type OwnFood, ownFoodRoutes } from '@mesura/domain/plans';
import { useApiMutation } from '../api/useApiMutation';
import { selectItems, useApiQuery } from '../api/useApiQuery';

export function useOwnFoods() {
  return useApiQuery(ownFoodRoutes.list, {}, { select: selectItems });
}

export function useSaveOwnFood() {
  return useApiMutation((api, { id, definition }: OwnFood) =>
    api.call(ownFoodRoutes.save, { params: { foodId: id }, body: definition }),
  );
}

export function useDeleteOwnFood() {
  return useApiMutation((api, foodId: string) => api.call(ownFoodRoutes.delete, { params: { foodId } }));
}
