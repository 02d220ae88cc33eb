import { describeAllergies } from '@mesura/domain/evaluations';
import type { LocalizedText } from '@mesura/domain/language';
import { formatMetricLabel, type ProgressMatrix } from '@mesura/domain/measurements';
import { type CsvSeparator, type ReportSection, SECTION_NAMES } from '@mesura/domain/reports';
import { buildCsvTable, type CsvContext, type CsvRow, type CsvTable } from '../../csv/csvTable';
import { BYTE_ORDER_MARK, formatCsv } from '../../csv/formatCsv';
import type { Database } from '../../db/database';
import { buildPlanCsvHeader, buildPlanCsvRows } from '../../plans/planCsv';
import { describePeriod } from '../describeReport';
import { readDiaryEntries } from '../diaryQueries';
import { LABELS } from '../labels';
import type { LoadedSection, Report, SectionData } from '../loadReport';
import {
  APPOINTMENT_COLUMNS,
  DATED_TEXT_COLUMNS,
  DAY_TOTALS_COLUMNS,
  DIARY_ENTRY_COLUMNS,
  EVALUATION_COLUMNS,
  GOAL_COLUMNS,
  MEASUREMENT_COLUMNS,
  RECOMMENDATION_COLUMNS,
} from './columns';

interface SectionContext extends CsvContext {
  db: Database;
  report: Report;
}

/** `title` defaults to the name of the table's section. */
type SectionTable = CsvTable & { title?: LocalizedText };

type TableBuilder<Data> = (data: Data, context: SectionContext) => SectionTable[];

function buildMatrixTable({ dates, rows }: ProgressMatrix, { language }: CsvContext): CsvTable {
  const rowPairs = rows.map(({ metric, cells }) => {
    const label = formatMetricLabel(metric, language);
    return [
      [label, ...cells.map(({ value }) => value)],
      [`${label}: ${LABELS.change[language]}`, ...cells.map(({ change }) => change)],
    ];
  });
  return { header: [LABELS.metric[language], ...dates], rowBatches: rowPairs };
}

function buildDiaryTables({ days, comments }: SectionData['diary'], context: SectionContext): SectionTable[] {
  const { db, report } = context;
  return [
    buildCsvTable(DIARY_ENTRY_COLUMNS, readDiaryEntries(db, [report.patient.id], report.range), context),
    { title: LABELS.dailyTotals, ...buildCsvTable(DAY_TOTALS_COLUMNS, [days], context) },
    { title: LABELS.diaryComments, ...buildCsvTable(DATED_TEXT_COLUMNS, [comments], context) },
  ];
}

function buildPlanTable(plan: SectionData['plan'], { language }: CsvContext): CsvTable {
  const planRows = plan ? buildPlanCsvRows(plan.content, language) : [];
  const alertRows = plan?.allergyAlert
    ? [[LABELS.planAllergyAlert[language], describeAllergies(plan.allergyAlert, language)]]
    : [];
  return { header: buildPlanCsvHeader(language), rowBatches: [alertRows, planRows] };
}

const TABLE_BUILDERS: { [Name in ReportSection]: TableBuilder<SectionData[Name]> } = {
  evaluation: (versions, context) => [buildCsvTable(EVALUATION_COLUMNS, [versions], context)],
  measurements: ({ measurements }, context) => [buildCsvTable(MEASUREMENT_COLUMNS, [measurements], context)],
  matrix: (matrix, context) => [buildMatrixTable(matrix, context)],
  goals: (goals, context) => [buildCsvTable(GOAL_COLUMNS, [goals], context)],
  diary: buildDiaryTables,
  plan: (plan, context) => [buildPlanTable(plan, context)],
  recommendations: (recommendations, context) => [buildCsvTable(RECOMMENDATION_COLUMNS, [recommendations], context)],
  appointments: (appointments, context) => [buildCsvTable(APPOINTMENT_COLUMNS, [appointments], context)],
  visitNotes: (notes, context) => [buildCsvTable(DATED_TEXT_COLUMNS, [notes], context)],
};

function buildSectionTables<Name extends ReportSection>({ name, data }: LoadedSection<Name>, context: SectionContext) {
  return TABLE_BUILDERS[name](data, context).map((table) => ({ title: SECTION_NAMES[name], ...table }));
}

/** Generates one sheet: whose report it is, then each table under an empty row and its title. */
export async function* generateReportCsv(
  db: Database,
  report: Report,
  separator: CsvSeparator,
): AsyncGenerator<string> {
  const { letterhead, language, sections } = report;
  const { timeZone } = letterhead;
  const tables = sections.flatMap((section) => buildSectionTables(section, { db, report, language, timeZone }));
  // Strict CSV readers require the same number of cells in every row.
  const emptyRow = Array.from({ length: Math.max(2, ...tables.map(({ header }) => header.length)) }, () => null);
  const padRow = (row: CsvRow) => [...row, ...emptyRow.slice(row.length)];
  const formatRows = (rows: CsvRow[]) => formatCsv(rows.map(padRow), separator);

  yield BYTE_ORDER_MARK;
  yield formatRows([
    [LABELS.patient[language], letterhead.patientName],
    [LABELS.practice[language], letterhead.practiceName],
    [LABELS.period[language], describePeriod(report)],
    [LABELS.timeZone[language], timeZone],
  ]);
  for (const { title, header, rowBatches } of tables) {
    yield formatRows([emptyRow, [title[language]], header]);
    for await (const rows of rowBatches) {
      yield formatRows(rows);
    }
  }
}
