import { scaleLinear, scaleUtc } from 'd3-scale';
import { type CalendarDate, type DateStyle, formatDate } from '../dates';
import type { Language } from '../language';
import { formatNumber } from '../numbers';

export interface ChartTick {
  /** The x coordinate of a date tick, or the y coordinate of a value tick. Its label is centred on it. */
  position: number;
  label: string;
}

interface Axis<Value> {
  getPosition(value: Value): number;
  ticks: ChartTick[];
}

type Extent<Value> = [start: Value, end: Value];

const VALUE_TICK_COUNT = 4;

/** Keeps equal values off the edges, and keeps a change of 0.1 from filling the chart. */
const MIN_VALUE_SPAN = 2;

export function buildValueAxis(values: number[], range: Extent<number>, language: Language): Axis<number> {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const padding = Math.max(0, MIN_VALUE_SPAN - (max - min)) / 2;
  const scale = scaleLinear([min - padding, max + padding], range).nice(VALUE_TICK_COUNT);
  const tickValues = scale.ticks(VALUE_TICK_COUNT);
  const decimalCount = tickValues.every(Number.isInteger) ? 0 : 1;
  return {
    getPosition: scale,
    ticks: tickValues.map((value) => ({ position: scale(value), label: formatNumber(value, language, decimalCount) })),
  };
}

function selectDateStyle(tickDates: CalendarDate[]): DateStyle {
  if (tickDates.length === 1) {
    return 'dayMonthYear';
  }
  if (tickDates.every((date) => date.endsWith('-01-01'))) {
    return 'year';
  }
  return tickDates.every((date) => date.endsWith('-01')) ? 'shortMonthYear' : 'dayMonth';
}

export function buildDateAxis(
  [firstDate, lastDate]: Extent<CalendarDate>,
  range: Extent<number>,
  labelWidth: number,
  language: Language,
): Axis<CalendarDate> {
  // A date-only string parses as UTC midnight, so every day has the same width in any time zone.
  const scale = scaleUtc([new Date(firstDate), new Date(lastDate)], range);
  const getPosition = (date: CalendarDate) => scale(new Date(date));
  const candidates = scale
    .ticks(Math.max(4, (range[1] - range[0]) / labelWidth / 1.5))
    .filter((tick) => tick.getUTCHours() === 0 && tick.getUTCMinutes() === 0)
    .map((tick) => tick.toISOString().slice(0, 10));
  const [firstPosition = 0, secondPosition = Infinity] = candidates.map(getPosition);
  const stride = Math.max(1, Math.ceil(labelWidth / (secondPosition - firstPosition)));
  const style = selectDateStyle(candidates);
  return {
    getPosition,
    ticks: candidates
      .filter((_, index) => index % stride === 0)
      .map((date) => ({ position: getPosition(date), label: formatDate(date, language, style) })),
  };
}
