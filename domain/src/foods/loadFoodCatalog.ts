import type { FoodCatalog } from './food';

let catalog: FoodCatalog | undefined;

/** Imports the table and the search code on first use. A failure is not cached, so the caller can retry. */
export async function loadFoodCatalog(): Promise<FoodCatalog> {
  const [{ createFoodCatalog }, { foodTable }] = await Promise.all([
    import('./createFoodCatalog'),
    import('../../generated/foodTable'),
  ]);
  catalog ??= createFoodCatalog(foodTable);
  return catalog;
}
