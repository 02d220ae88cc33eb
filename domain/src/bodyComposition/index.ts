export * from './adultIndicators';
export * from './skinfolds';
