export * from './reasons';
export * from './routes';
export * from './schemas';
export * from './thresholds';
