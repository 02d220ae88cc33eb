import type { CalendarDate } from '@mesura/domain/dates';
import type { ImportOptions } from '@mesura/domain/imports';
import type { Language } from '@mesura/domain/language';
import { normalizeSearchText } from '@mesura/domain/text';
import { ApiError, type ErrorDefinition } from '../../http/errors';
import { NAME_COLUMN_REQUIRED, READING_COLUMNS_REQUIRED, SEVERAL_PEOPLE } from '../errors';
import type { ParsedFile, Person, ReadingSeries } from '../parsedFile';
import { logProblem, type ProblemLog } from '../problems';
import { readSheets } from '../reading/readSheets';
import { cleanRows } from './cleanRows';
import { logColumnProblems } from './columnProblems';
import { parseDateColumns } from './dateColumns';
import { groupPeople, type ParsedRow } from './groupPeople';
import { createIdentityParser } from './parseIdentity';
import { collectMeasurements, parseReading } from './parseReading';
import type { RowContext } from './rowContext';
import { parseSexColumn } from './sexColumn';
import { buildTable, getCell, getFullName, type Table } from './table';

export interface ParseRequest {
  bytes: Uint8Array;
  options: ImportOptions;
  nutritionistId: string;
  today: CalendarDate;
  language: Language;
}

function hasReadingColumns({ columnsByAttribute }: Table): boolean {
  return Boolean(columnsByAttribute.date && columnsByAttribute.weight);
}

function findMappingError(table: Table, isScaleImport: boolean): ErrorDefinition | null {
  if (isScaleImport) {
    return hasReadingColumns(table) ? null : READING_COLUMNS_REQUIRED;
  }
  return table.columnsByAttribute.name ? null : NAME_COLUMN_REQUIRED;
}

function parsePeople(context: RowContext, nutritionistId: string): Person[] {
  const { table, log } = context;
  const hasReadings = hasReadingColumns(table);
  if (!hasReadings && Object.values(table.columnsByAttribute).some(({ unit }) => unit)) {
    logProblem(log, table.headerRowNumber, READING_COLUMNS_REQUIRED.message);
  }
  const parseIdentity = createIdentityParser(context);
  const parsedRows: ParsedRow[] = [];
  for (const row of table.rows) {
    const identity = parseIdentity(row);
    if (identity) {
      const hasDate = getCell(table, row, 'date') !== '';
      parsedRows.push({ rowNumber: row.number, identity, hasDate, ...(hasReadings && parseReading(row, context)) });
    }
  }
  return groupPeople(parsedRows, nutritionistId, log);
}

function parseScaleSeries(context: RowContext): ReadingSeries {
  const { table } = context;
  const names = new Set(table.rows.map((row) => normalizeSearchText(getFullName(table, row))).filter(Boolean));
  if (names.size > 1) {
    throw new ApiError(SEVERAL_PEOPLE);
  }
  const { readings, undatedHeightCm } = collectMeasurements(table.rows.map((row) => parseReading(row, context)));
  return { readings: readings.map((reading) => ({ ...reading, source: 'scale' })), undatedHeightCm };
}

export async function parseFile({
  bytes,
  options,
  nutritionistId,
  today,
  language,
}: ParseRequest): Promise<ParsedFile> {
  const log: ProblemLog = { language, problems: [], problemCount: 0 };
  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 1);
  const table = buildTable(sheets, options);
  logColumnProblems(table, log);
  cleanRows(table, log);
  const dates = parseDateColumns(table, { dateOrder: options.dateOrder, today, language });
  const context = { table, dates, sexes: parseSexColumn(table), log };
  const isScaleImport = options.patientId !== undefined;
  const file: ParsedFile = {
    sheets: sheets.map(({ name }) => name),
    sheet: table.sheetName,
    columns: table.columns,
    ambiguousDate: dates.ambiguousDate,
    mappingError: findMappingError(table, isScaleImport),
    people: [],
    scaleSeries: null,
    log,
  };
  if (file.mappingError) {
    logProblem(log, table.headerRowNumber, file.mappingError.message);
    return file;
  }
  return isScaleImport
    ? { ...file, scaleSeries: parseScaleSeries(context) }
    : { ...file, people: parsePeople(context, nutritionistId) };
}
