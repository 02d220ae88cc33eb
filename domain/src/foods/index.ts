export * from './food';
export * from './loadFoodCatalog';
