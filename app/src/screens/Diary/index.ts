export * from './Diary';
export * from './LogFoodSheet';
