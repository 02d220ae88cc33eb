import { formatDate } from '@mesura/domain/dates';
import {
  CLINICAL_HISTORY_NAMES,
  describeAnswers,
  type DescribedAnswer,
  type Evaluation,
  EVALUATION_SECTION_NAMES,
  listChangedAnswers,
} from '@mesura/domain/evaluations';
import type { Language } from '@mesura/domain/language';
import { drawParagraph, drawSubheading, drawTable, type Pdf, type TableCell } from '../../pdf';
import { LABELS } from '../labels';

const QUESTION_WIDTH = 112;

function toAnswerCell({ label, value }: DescribedAnswer, language: Language): TableCell {
  if (value === null) {
    return { text: LABELS.notRecorded[language], style: 'muted' };
  }
  return { text: value, style: label === CLINICAL_HISTORY_NAMES.allergies[language] ? 'warning' : 'body' };
}

function drawChanges(pdf: Pdf, versions: Evaluation[]): void {
  const { language } = pdf;
  const rows = versions.flatMap((version, index) => {
    const previous = versions[index + 1];
    return (previous ? listChangedAnswers(previous, version, language) : []).map((answer) => [
      formatDate(version.date, language),
      answer.label,
      toAnswerCell({ ...answer, value: answer.previousValue }, language),
      toAnswerCell(answer, language),
    ]);
  });
  if (rows.length > 0) {
    drawSubheading(pdf, LABELS.evaluationChanges[language]);
    const columns = [
      { header: LABELS.date[language], width: 72 },
      { header: LABELS.question[language], width: QUESTION_WIDTH },
      { header: LABELS.before[language] },
      { header: LABELS.after[language] },
    ];
    drawTable(pdf, { columns, rows });
  }
}

/** `versions` is newest first. The newest is drawn in full, and the others as what changed. */
export function drawEvaluations(pdf: Pdf, versions: Evaluation[]): void {
  const { language } = pdf;
  const [inForce] = versions;
  if (!inForce) {
    return;
  }
  const answers = describeAnswers(inForce, language);
  drawParagraph(pdf, `${formatDate(inForce.date, language)} · ${inForce.authorName}`, 'caption');
  for (const section of ['clinicalHistory', 'habits'] as const) {
    drawTable(pdf, {
      columns: [{ header: EVALUATION_SECTION_NAMES[section][language], width: QUESTION_WIDTH }, {}],
      rows: answers[section].map((answer) => [{ text: answer.label, style: 'muted' }, toAnswerCell(answer, language)]),
    });
  }
  drawChanges(pdf, versions);
}
