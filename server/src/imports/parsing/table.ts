import {
  areFieldsExclusive,
  type ColumnMapping,
  FIELD_DEFINITIONS,
  type ImportAttribute,
  type ImportColumn,
  type ImportOptions,
  type ImportUnit,
  MAX_IMPORT_ROW_COUNT,
  PATIENT_FIELDS,
} from '@mesura/domain/imports';
import { ApiError } from '../../http/errors';
import { EMPTY_FILE, TOO_MANY_ROWS, UNKNOWN_SHEET } from '../errors';
import { truncateText } from '../problems';
import type { Sheet, SheetRow } from '../reading/sheet';
import { countKnownHeaders, findHeaderIndex, recognizeHeader } from './headers';
import { normalizeKeyword, UNITS_BY_WORD } from './keywords';
import { isPlaceholder } from './placeholders';

/** The result of a failed formula in an English or Spanish spreadsheet, such as "#DIV/0!" or "#¿NOMBRE?". */
export const FORMULA_ERROR = /#(N\/[AD]|[¡¿]?[A-Z/0]{3,12}[!?])/;

interface MappedColumn extends ImportColumn {
  index: number;
  unit?: ImportUnit;
}

export interface Table {
  sheetName: string;
  headerRowNumber: number;
  columns: ImportColumn[];
  columnsByAttribute: Partial<Record<ImportAttribute, MappedColumn>>;
  rows: SheetRow[];
}

function isUnitsRow({ cells }: SheetRow): boolean {
  // "M" is not enough, because it is also a sex.
  const hasUnit = cells.some((cell) => cell.length > 1 && UNITS_BY_WORD.has(normalizeKeyword(cell)));
  return hasUnit && !cells.some((cell) => /\d/.test(cell));
}

function splitSheet({ name, rows }: Sheet) {
  const headerIndex = findHeaderIndex(rows.map(({ cells }) => cells));
  const [headerRow, nextRow] = rows.slice(headerIndex, headerIndex + 2);
  const units = nextRow && isUnitsRow(nextRow) ? nextRow.cells : null;
  return {
    sheetName: name,
    headerRowNumber: headerRow?.number ?? 1,
    headers: headerRow?.cells.map((header, index) => `${header} ${units?.[index] ?? ''}`.trim()) ?? [],
    rows: rows.slice(headerIndex + (units ? 2 : 1)),
  };
}

function describeColumns(headers: string[], rows: SheetRow[], mapping: ColumnMapping | undefined): ImportColumn[] {
  const matches = headers.map(recognizeHeader);
  const fields = matches.map((match, index) => (mapping ? mapping[index] : match?.field) ?? null);
  return headers.map((header, index) => {
    const requestedField = fields[index] ?? null;
    const isTaken = fields.slice(0, index).some((earlierField) => areFieldsExclusive(earlierField, requestedField));
    const field = isTaken ? null : requestedField;
    const match = matches[index];
    const hasBareNumber = ({ cells }: SheetRow) => /^[\d.,]+$/.test(cells[index] ?? '');
    return {
      header: truncateText(header),
      example: truncateText(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
      field,
      isUnitAssumed: match?.field === field && match.isUnitAssumed && rows.some(hasBareNumber),
    };
  });
}

/** Builds the table of the sheet named in `options`, or else of the sheet with the most known headers. */
export function buildTable(sheets: Sheet[], options: Pick<ImportOptions, 'sheet' | 'mapping'>): Table {
  const candidates = sheets.filter(({ name }) => !options.sheet || name === options.sheet);
  if (options.sheet && candidates.length === 0) {
    throw new ApiError(UNKNOWN_SHEET);
  }
  const [bestSheet] = candidates
    .map(splitSheet)
    .filter(({ rows }) => rows.length > 0)
    .sort((first, second) => countKnownHeaders(second.headers) - countKnownHeaders(first.headers));
  if (!bestSheet) {
    throw new ApiError(EMPTY_FILE);
  }
  const { headers, ...table } = bestSheet;
  if (table.rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError(TOO_MANY_ROWS);
  }

  const columns = describeColumns(headers, table.rows, options.mapping);
  const columnsByAttribute: Table['columnsByAttribute'] = {};
  for (const [index, column] of columns.entries()) {
    if (column.field) {
      const { attribute, unit } = FIELD_DEFINITIONS[column.field];
      columnsByAttribute[attribute] = { ...column, index, unit };
    }
  }
  return { ...table, columns, columnsByAttribute };
}

export function getVerbatimCell(table: Table, row: SheetRow, attribute: ImportAttribute): string {
  const column = table.columnsByAttribute[attribute];
  return (column && row.cells[column.index]) ?? '';
}

/** Returns the text of a cell; empty when the column is not mapped or the cell is a placeholder. */
export function getCell(table: Table, row: SheetRow, attribute: ImportAttribute): string {
  const text = getVerbatimCell(table, row, attribute);
  return isPlaceholder(text, attribute) ? '' : text;
}

/** Lists the non-empty cells of the name columns, surnames last. */
export function listNameCells({ columns }: Table, { cells }: SheetRow): string[] {
  const listCells = (field: 'name' | 'lastName') =>
    cells.filter((cell, index) => cell && columns[index]?.field === field);
  return [...listCells('name'), ...listCells('lastName')];
}

export function getFullName(table: Table, row: SheetRow): string {
  return listNameCells(table, row)
    .filter((cell) => !isPlaceholder(cell, 'name'))
    .join(' ');
}

export function isPatientColumn(column: ImportColumn | undefined): boolean {
  return PATIENT_FIELDS.some((field) => field === column?.field);
}

export function listPatientCells({ columns }: Table, { cells }: SheetRow): string[] {
  return cells.filter((_, index) => isPatientColumn(columns[index]));
}

export function listDistinctCells(table: Table, attribute: ImportAttribute): string[] {
  return [...new Set(table.rows.map((row) => getCell(table, row, attribute)))].filter(Boolean);
}
