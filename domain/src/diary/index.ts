export * from './days';
export * from './entries';
export * from './meals';
export * from './routes';
export * from './schemas';
export * from './servings';
export * from './suggestions';
export * from './targets';
