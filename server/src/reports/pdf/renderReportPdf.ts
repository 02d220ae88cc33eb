import { formatDate } from '@mesura/domain/dates';
import { SEX_NAMES } from '@mesura/domain/patients';
import { type PaperSize, type ReportSection, SECTION_NAMES } from '@mesura/domain/reports';
import { addGap, drawHeading, drawParagraph, type Pdf, renderPdf } from '../../pdf';
import { drawPlan } from '../../plans/drawPlan';
import { describePeriod, getReportTitle } from '../describeReport';
import { LABELS } from '../labels';
import type { LoadedSection, Report, SectionData } from '../loadReport';
import { drawAppointments } from './drawAppointments';
import { drawRecommendations, drawVisitNotes } from './drawAuthoredTexts';
import { drawDiary } from './drawDiary';
import { drawEvaluations } from './drawEvaluations';
import { drawGoals } from './drawGoals';
import { drawMatrix, drawMeasurements } from './drawMeasurements';

const EMPTY_SECTION_HEIGHT = 20;

interface SectionRenderer<Data> {
  isEmpty(data: Data): boolean;
  draw(pdf: Pdf, data: Data, timeZone: string): void;
  /** The height at the start of the section that must not be split across pages. */
  unbrokenHeight?: number;
  startsNewPage?: boolean;
}

const isEmptyList = (items: unknown[]) => items.length === 0;

const SECTION_RENDERERS: { [Name in ReportSection]: SectionRenderer<SectionData[Name]> } = {
  evaluation: { isEmpty: isEmptyList, draw: drawEvaluations },
  measurements: { isEmpty: ({ measurements }) => isEmptyList(measurements), draw: drawMeasurements },
  matrix: { isEmpty: ({ dates }) => isEmptyList(dates), draw: drawMatrix, unbrokenHeight: 240 },
  goals: { isEmpty: isEmptyList, draw: drawGoals, unbrokenHeight: 50 },
  diary: { isEmpty: ({ days }) => isEmptyList(days), draw: drawDiary },
  plan: { isEmpty: (plan) => !plan, draw: (pdf, plan) => plan && drawPlan(pdf, plan), unbrokenHeight: 420 },
  recommendations: { isEmpty: isEmptyList, draw: drawRecommendations },
  appointments: { isEmpty: isEmptyList, draw: drawAppointments },
  // On pages of their own, private notes can be taken out of a printed copy.
  visitNotes: { isEmpty: isEmptyList, draw: drawVisitNotes, startsNewPage: true },
};

function describeSubject(report: Report): string {
  const { patient, language } = report;
  return [
    patient.sex && SEX_NAMES[patient.sex][language],
    patient.birthDate && `${LABELS.birthDate[language]}: ${formatDate(patient.birthDate, language)}`,
    `${LABELS.period[language]}: ${describePeriod(report)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function drawSection<Name extends ReportSection>(pdf: Pdf, { name, data }: LoadedSection<Name>, report: Report): void {
  const { sections, range, language, letterhead } = report;
  const renderer = SECTION_RENDERERS[name];
  const isEmpty = renderer.isEmpty(data);
  if (sections.length === 1) {
    addGap(pdf, 12);
  } else {
    if (renderer.startsNewPage && !isEmpty) {
      pdf.document.addPage();
    }
    drawHeading(pdf, SECTION_NAMES[name][language], isEmpty ? EMPTY_SECTION_HEIGHT : renderer.unbrokenHeight);
  }
  if (isEmpty) {
    drawParagraph(pdf, LABELS[range.from || range.to ? 'nothingInPeriod' : 'nothingRecorded'][language], 'muted');
  } else {
    renderer.draw(pdf, data, letterhead.timeZone);
  }
}

export function renderReportPdf({ report, paper }: { report: Report; paper: PaperSize }): Promise<Uint8Array> {
  const { letterhead, language, sections } = report;
  return renderPdf({ title: getReportTitle(report), letterhead, language, paper }, (pdf) => {
    drawParagraph(pdf, describeSubject(report), 'muted');
    for (const section of sections) {
      drawSection(pdf, section, report);
    }
  });
}
