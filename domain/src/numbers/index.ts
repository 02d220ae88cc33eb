export * from './aggregates';
export * from './formatNumber';
export * from './parseDecimal';
export * from './roundHalfUp';
