export * from './fieldSchemas';
export * from './validateInput';
