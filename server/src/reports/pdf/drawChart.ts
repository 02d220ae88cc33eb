import { buildLineChart, type LineChartGeometry } from '@mesura/domain/charts';
import { type DatedValue, formatMetricLabel, formatShortMetricValue, type Metric } from '@mesura/domain/measurements';
import { drawText, type Pdf, PDF_COLORS, TEXT_STYLES } from '../../pdf';
import { LABELS } from '../labels';

const TITLE_HEIGHT = 10;
const PLOT_HEIGHT = 122;

export const CHART_HEIGHT = TITLE_HEIGHT + PLOT_HEIGHT;

const FONT_SIZE = TEXT_STYLES.caption.size;
const DATE_LABEL_WIDTH = 60;
const TICK_LABEL = { style: 'caption', height: 2 * FONT_SIZE } as const;

export interface MetricChart {
  metric: Metric;
  values: DatedValue[];
  goalValue?: number;
}

interface ChartBox {
  x: number;
  y: number;
  width: number;
}

function drawLines({ document }: Pdf, { plot, valueTicks, goalY, path, markers }: LineChartGeometry): void {
  const addHorizontalLine = (y: number) => document.moveTo(plot.left, y).lineTo(plot.right, y);
  for (const { position } of valueTicks) {
    document.lineWidth(0.5);
    addHorizontalLine(position).stroke(PDF_COLORS.rule);
  }
  if (goalY !== null) {
    document.lineWidth(1).dash(3, { space: 3 });
    addHorizontalLine(goalY).stroke(PDF_COLORS.warningText).undash();
  }
  document.lineWidth(1.3).lineJoin('round').path(path).stroke(PDF_COLORS.accentText);
  for (const { x, y } of markers) {
    document.circle(x, y, 2.2).fillAndStroke(PDF_COLORS.paper, PDF_COLORS.accentText);
  }
}

function drawTickLabels(pdf: Pdf, { plot, valueTicks, dateTicks }: LineChartGeometry, left: number, top: number): void {
  for (const { position, label } of valueTicks) {
    const box = { x: left, y: top + position - 0.6 * FONT_SIZE, width: plot.left - 3 };
    drawText(pdf, label, { ...TICK_LABEL, ...box, align: 'right' });
  }
  for (const { position, label } of dateTicks) {
    const box = { x: left + position - DATE_LABEL_WIDTH / 2, y: top + plot.bottom + 5, width: DATE_LABEL_WIDTH };
    drawText(pdf, label, { ...TICK_LABEL, ...box, align: 'center' });
  }
}

export function drawChart(pdf: Pdf, { metric, values, goalValue }: MetricChart, box: ChartBox): void {
  const { document, language } = pdf;
  const size = { width: box.width, height: PLOT_HEIGHT, fontSize: FONT_SIZE };
  const geometry = buildLineChart({ ...size, values, goalValue, language });
  if (!geometry) {
    return;
  }
  drawText(pdf, formatMetricLabel(metric, language), { ...box, style: 'strong' });
  if (goalValue !== undefined) {
    const goalLabel = `${LABELS.goal[language]} ${formatShortMetricValue(metric, goalValue, language)}`;
    drawText(pdf, goalLabel, { ...box, y: box.y + 1, align: 'right', style: 'label', color: PDF_COLORS.warningText });
  }
  const plotTop = box.y + TITLE_HEIGHT;
  document.save().translate(box.x, plotTop);
  drawLines(pdf, geometry);
  document.restore();
  drawTickLabels(pdf, geometry, box.x, plotTop);
}
