export * from './bmi';
export * from './metrics';
export * from './routes';
export * from './schemas';
