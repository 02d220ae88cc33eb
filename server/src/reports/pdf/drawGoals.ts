import { formatDate } from '@mesura/domain/dates';
import { type Goal, GOAL_STATUS_NAMES } from '@mesura/domain/goals';
import type { Language } from '@mesura/domain/language';
import { formatShortMetricValue, METRIC_NAMES } from '@mesura/domain/measurements';
import { drawText, ensureSpace, type Pdf, PDF_COLORS } from '../../pdf';
import { LABELS } from '../labels';

const GOAL_HEIGHT = 46;

const BAR = { top: 16, height: 6, radius: 3 };

function describeGoal({ metric, status, latestValue, deadline }: Goal, language: Language): string {
  return [
    GOAL_STATUS_NAMES[status][language],
    latestValue !== null && `${LABELS.latestValue[language]}: ${formatShortMetricValue(metric, latestValue, language)}`,
    deadline !== null && `${LABELS.deadline[language]}: ${formatDate(deadline, language)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function drawGoal(pdf: Pdf, goal: Goal): void {
  const { document, language, left, width } = pdf;
  const { metric, startValue, targetValue, progressPct, status } = goal;
  const values = [startValue, targetValue].map((value) => formatShortMetricValue(metric, value, language));
  ensureSpace(pdf, GOAL_HEIGHT);
  const box = { x: left, y: document.y, width, style: 'strong' } as const;
  const barTop = box.y + BAR.top;

  drawText(pdf, `${METRIC_NAMES[metric][language]}: ${values.join(' → ')}`, box);
  drawText(pdf, progressPct === null ? LABELS.noDataYet[language] : `${progressPct}%`, { ...box, align: 'right' });
  document.roundedRect(left, barTop, width, BAR.height, BAR.radius).fill(PDF_COLORS.rule);
  if (progressPct) {
    document
      .roundedRect(left, barTop, (width * progressPct) / 100, BAR.height, BAR.radius)
      .fill(status === 'dropped' ? PDF_COLORS.muted : PDF_COLORS.accent);
  }
  drawText(pdf, describeGoal(goal, language), { ...box, y: barTop + BAR.height + 4, style: 'caption' });
  document.y = box.y + GOAL_HEIGHT;
}

export function drawGoals(pdf: Pdf, goals: Goal[]): void {
  for (const goal of goals) {
    drawGoal(pdf, goal);
  }
}
