export * from './calendarDate';
export * from './formatDate';
