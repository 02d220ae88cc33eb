export * from './dateRanges';
export * from './fieldSchemas';
export * from './validateInput';
