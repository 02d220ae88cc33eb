export type { ChartTick } from './axes';
export * from './lineChart';
