export * from './lineChart';
