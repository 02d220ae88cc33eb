export * from './regions';
export * from './routes';
export * from './schemas';
