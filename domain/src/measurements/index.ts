export * from './bmi';
export * from './formatMetric';
export * from './implausibleJumps';
export * from './metrics';
export * from './metricValues';
export * from './progressMatrix';
export * from './routes';
export * from './schemas';
