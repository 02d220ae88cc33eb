export * from './progress';
export * from './routes';
export * from './schemas';
