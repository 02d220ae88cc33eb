export * from './brief';
export * from './briefSchemas';
export * from './routes';
export * from './schemas';
export * from './summarizeDiary';
