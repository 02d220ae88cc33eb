import { line } from 'd3-shape';
import type { Language } from '../language';
import type { DatedValue } from '../measurements';
import { buildDateAxis, buildValueAxis, type ChartTick } from './axes';

export interface LineChartOptions {
  /** Oldest first, as `listMetricValues` returns them. */
  values: readonly DatedValue[];
  goalValue?: number | null;
  width: number;
  height: number;
  /** The size of the tick labels, from which the margins follow. */
  fontSize: number;
  language: Language;
}

export interface ChartPoint extends DatedValue {
  x: number;
  y: number;
}

/** Coordinates are relative to the top left corner. Value labels fit left of `plot`, and date labels under it. */
export interface LineChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  points: ChartPoint[];
  /** The points to draw as dots: all of them, or only the last when they would crowd the line. */
  markers: ChartPoint[];
  /** SVG path data. */
  path: string;
  dateTicks: ChartTick[];
  valueTicks: ChartTick[];
  goalY: number | null;
}

/** In multiples of the font size. */
const LAYOUT = { left: 3, top: 1.75, bottom: 2.5, dateLabelWidth: 5.5, firstPointInset: 1, markerSpacing: 1 };

/** Keeps the ends, and the lowest and highest point of each unit of width, so no outlier disappears. */
function downsamplePoints(points: ChartPoint[]): ChartPoint[] {
  const extremesByColumn = new Map<number, [lowest: ChartPoint, highest: ChartPoint]>();
  for (const point of points) {
    const column = Math.floor(point.x);
    const [lowest, highest] = extremesByColumn.get(column) ?? [point, point];
    extremesByColumn.set(column, [
      point.value < lowest.value ? point : lowest,
      point.value > highest.value ? point : highest,
    ]);
  }
  const keptPoints = new Set([points[0], points.at(-1), ...[...extremesByColumn.values()].flat()]);
  return points.filter((point) => keptPoints.has(point));
}

/** Lays out a time series for any renderer. Returns `null` when `values` is empty. */
export function buildLineChart(options: LineChartOptions): LineChartGeometry | null {
  const { values, goalValue = null, width, height, fontSize, language } = options;
  const first = values[0];
  const last = values.at(-1);
  if (!first || !last) {
    return null;
  }
  const plot = {
    left: LAYOUT.left * fontSize,
    right: width,
    top: LAYOUT.top * fontSize,
    bottom: height - LAYOUT.bottom * fontSize,
  };
  const labelWidth = LAYOUT.dateLabelWidth * fontSize;
  const dateAxis = buildDateAxis(
    [first.date, last.date],
    [plot.left + LAYOUT.firstPointInset * fontSize, plot.right - labelWidth / 2],
    labelWidth,
    language,
  );
  const valueAxis = buildValueAxis(
    values.map(({ value }) => value).concat(goalValue ?? []),
    [plot.bottom, plot.top],
    language,
  );
  const points = values.map(({ date, value }) => ({
    date,
    value,
    x: dateAxis.getPosition(date),
    y: valueAxis.getPosition(value),
  }));
  const areMarkersTooDense = points.length * LAYOUT.markerSpacing * fontSize > plot.right - plot.left;
  return {
    plot,
    points,
    markers: areMarkersTooDense ? points.slice(-1) : points,
    path: line()(downsamplePoints(points).map(({ x, y }) => [x, y])) ?? '',
    dateTicks: dateAxis.ticks,
    valueTicks: valueAxis.ticks,
    goalY: goalValue === null ? null : valueAxis.getPosition(goalValue),
  };
}

/** Returns the point of `chart` that is horizontally nearest to `x`. */
export function findNearestPoint(chart: LineChartGeometry, x: number): ChartPoint {
  return chart.points.reduce((nearest, point) => (Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest));
}
