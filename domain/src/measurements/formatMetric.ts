import type { Language } from '../language';
import { formatNumber, formatShortNumber, formatSignedNumber } from '../numbers';
import { type Metric, METRIC_NAMES, METRIC_RANGES } from './metrics';

function appendUnit(numberText: string, metric: Metric): string {
  const { unit } = METRIC_RANGES[metric];
  return unit === '' || unit === '%' ? numberText + unit : `${numberText} ${unit}`;
}

/** Formats the heading of a chart or a matrix row: "Weight (kg)". */
export function formatMetricLabel(metric: Metric, language: Language): string {
  const { unit } = METRIC_RANGES[metric];
  return METRIC_NAMES[metric][language] + (unit ? ` (${unit})` : '');
}

/** Formats a value with one decimal: "75.0 kg". */
export function formatMetricValue(metric: Metric, value: number, language: Language): string {
  return appendUnit(formatNumber(value, language, 1), metric);
}

/** Formats a value for running text, without a trailing zero: "75 kg". */
export function formatShortMetricValue(metric: Metric, value: number, language: Language): string {
  return appendUnit(formatShortNumber(value, language), metric);
}

/** Formats a difference with its sign: "−5.0 kg". */
export function formatMetricChange(metric: Metric, change: number, language: Language): string {
  return appendUnit(formatSignedNumber(change, language), metric);
}
