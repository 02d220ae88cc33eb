export * from './availability';
export * from './formatVisitTime';
export * from './groupByDate';
export * from './routes';
export * from './rules';
export * from './schemas';
