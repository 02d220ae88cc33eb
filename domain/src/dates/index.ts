export * from './calendarDate';
export * from './formatDate';
export * from './timeZones';
