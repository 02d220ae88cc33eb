export * from './fields';
export * from './routes';
export * from './schemas';
