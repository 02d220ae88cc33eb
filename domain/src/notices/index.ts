export * from './deviceReminders';
export * from './routes';
export * from './schemas';
