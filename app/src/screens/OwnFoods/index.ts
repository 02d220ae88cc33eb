export * from './OwnFoodsSheet';
export * from './PracticeFoodSearchSheet';
