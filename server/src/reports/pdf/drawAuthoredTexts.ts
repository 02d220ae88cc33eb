import { formatDate, getCalendarDate } from '@mesura/domain/dates';
import type { Recommendation } from '@mesura/domain/recommendations';
import type { VisitNote } from '@mesura/domain/visits';
import { drawParagraph, drawSubheading, type Pdf } from '../../pdf';
import { LABELS } from '../labels';

const FIRST_LINES_HEIGHT = 48;

function drawAuthoredText(pdf: Pdf, { title, byline, body }: { title: string; byline: string; body: string }): void {
  drawSubheading(pdf, title, FIRST_LINES_HEIGHT);
  drawParagraph(pdf, byline, 'caption');
  drawParagraph(pdf, body);
}

export function drawRecommendations(pdf: Pdf, recommendations: Recommendation[], timeZone: string): void {
  for (const { title, body, authorName, publishedAt } of recommendations) {
    const date = formatDate(getCalendarDate(publishedAt, timeZone), pdf.language);
    drawAuthoredText(pdf, { title, byline: `${date} · ${authorName}`, body });
  }
}

export function drawVisitNotes(pdf: Pdf, notes: VisitNote[]): void {
  drawParagraph(pdf, LABELS.privateNotesWarning[pdf.language], 'warning');
  for (const { date, authorName, body } of notes) {
    drawAuthoredText(pdf, { title: formatDate(date, pdf.language), byline: authorName, body });
  }
}
