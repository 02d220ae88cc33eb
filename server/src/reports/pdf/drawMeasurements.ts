import { formatDate } from '@mesura/domain/dates';
import { findChartGoal, GOAL_METRICS } from '@mesura/domain/goals';
import {
  calculateChange,
  formatMatrixCell,
  formatMetricChange,
  formatMetricLabel,
  formatMetricValue,
  listMetricValues,
  type Measurement,
  type Metric,
  METRIC_NAMES,
  METRICS,
  type ProgressMatrix,
} from '@mesura/domain/measurements';
import { drawParagraph, drawTable, drawText, ensureSpace, type Pdf, PDF_COLORS } from '../../pdf';
import { LABELS, SOURCE_NAMES } from '../labels';
import type { SectionData } from '../loadReport';
import { createNumberColumn, formatOptionalNumber } from './cells';
import { CHART_HEIGHT, drawChart, type MetricChart } from './drawChart';

/** Height comes last, because it seldom changes. */
const CHART_ORDER: Metric[] = [...METRICS.filter((metric) => metric !== 'heightCm'), 'heightCm'];

const CHART_GAP = { horizontal: 24, vertical: 8 };

const TILE = { height: 66, gap: 8, padding: 8, radius: 8 };

/** Ten years of daily readings would fill a hundred pages. */
const SCALE_ROW_COUNT = 31;

const OMITTED_READINGS_NOTE = {
  en: `The table has every visit and the latest ${SCALE_ROW_COUNT} scale readings. The charts and the CSV have them all.`,
  es: `La tabla tiene todas las citas y las últimas ${SCALE_ROW_COUNT} lecturas de báscula. Las gráficas y el CSV las tienen todas.`,
};

function drawSummaryTiles(pdf: Pdf, measurements: Measurement[]): void {
  const { document, language } = pdf;
  const tiles = GOAL_METRICS.flatMap((metric) => {
    const values = listMetricValues(measurements, metric);
    const [first, last] = [values[0], values.at(-1)];
    return first && last ? [{ metric, first, last }] : [];
  });
  const top = document.y;
  const width = (pdf.width + TILE.gap) / tiles.length - TILE.gap;
  for (const [index, { metric, first, last }] of tiles.entries()) {
    const x = pdf.left + index * (width + TILE.gap);
    const box = { x: x + TILE.padding, width: width - 2 * TILE.padding };
    const change = formatMetricChange(metric, calculateChange(first.value, last.value), language);
    const firstDate = formatDate(first.date, language);
    const caption = first === last ? firstDate : `${change}\n${LABELS.since[language]} ${firstDate}`;
    document.roundedRect(x, top, width, TILE.height, TILE.radius).fill(PDF_COLORS.accentFill);
    drawText(pdf, METRIC_NAMES[metric][language], { ...box, y: top + TILE.padding, style: 'label' });
    drawText(pdf, formatMetricValue(metric, last.value, language), { ...box, y: document.y, style: 'figure' });
    drawText(pdf, caption, { ...box, y: document.y, style: 'caption' });
  }
  document.y = top + TILE.height + 14;
}

/** Draws two charts a row. With an odd count, the first chart takes a whole row. */
function drawChartGrid(pdf: Pdf, charts: MetricChart[]): void {
  const remainingCharts = [...charts];
  while (remainingCharts.length > 0) {
    const rowCharts = remainingCharts.splice(0, remainingCharts.length % 2 === 1 ? 1 : 2);
    const columnWidth = (pdf.width + CHART_GAP.horizontal) / rowCharts.length;
    ensureSpace(pdf, CHART_HEIGHT);
    const { y } = pdf.document;
    for (const [index, chart] of rowCharts.entries()) {
      drawChart(pdf, chart, { x: pdf.left + index * columnWidth, y, width: columnWidth - CHART_GAP.horizontal });
    }
    pdf.document.y = y + CHART_HEIGHT + CHART_GAP.vertical;
  }
}

function drawMeasurementTable(pdf: Pdf, measurements: Measurement[]): void {
  const { language } = pdf;
  const omittedReadings = new Set(measurements.filter(({ source }) => source === 'scale').slice(0, -SCALE_ROW_COUNT));
  const listedMeasurements = measurements.filter((measurement) => !omittedReadings.has(measurement));
  drawTable(pdf, {
    columns: [
      { header: LABELS.date[language], width: 112 },
      ...METRICS.map((metric) => createNumberColumn(formatMetricLabel(metric, language))),
    ],
    rows: listedMeasurements.map(({ date, source, ...values }) => [
      formatDate(date, language) + (source === 'scale' ? ` · ${SOURCE_NAMES.scale[language]}` : ''),
      ...METRICS.map((metric) => formatOptionalNumber(values[metric], language, 1)),
    ]),
  });
  if (omittedReadings.size > 0) {
    drawParagraph(pdf, OMITTED_READINGS_NOTE[language], 'caption');
  }
}

export function drawMeasurements(pdf: Pdf, { measurements, goals }: SectionData['measurements']): void {
  const charts = CHART_ORDER.map((metric) => ({
    metric,
    values: listMetricValues(measurements, metric),
    goalValue: findChartGoal(goals, metric)?.targetValue,
  })).filter(({ values }) => values.length > 0);
  drawSummaryTiles(pdf, measurements);
  drawChartGrid(pdf, charts);
  drawMeasurementTable(pdf, measurements);
}

export function drawMatrix(pdf: Pdf, { dates, rows }: ProgressMatrix): void {
  const { language } = pdf;
  drawTable(pdf, {
    columns: [{ width: 74 }, ...dates.map((date) => createNumberColumn(formatDate(date, language)))],
    rows: rows.map(({ metric, cells }) => [
      { text: formatMetricLabel(metric, language), style: 'label' },
      ...cells
        .map((cell) => formatMatrixCell(cell, language))
        .map(({ value, change }) => ({ text: value, caption: change })),
    ]),
  });
  drawParagraph(pdf, LABELS.matrixLegend[language], 'caption');
}
