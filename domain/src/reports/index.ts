export * from './ranges';
export * from './regions';
export * from './routes';
export * from './schemas';
