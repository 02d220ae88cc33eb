import { FIELD_DEFINITIONS, type ImportAttribute } from '@mesura/domain/imports';
import { CAUSES, describeCell, logProblem, OUTCOMES, type ProblemLog } from '../problems';
import type { SheetRow } from '../reading/sheet';
import { FORMULA_ERROR, getCell, isPatientColumn, listPatientCells, type Table } from './table';

/** An error in one of these is left in place, so that it invalidates the person or the measurement. */
const REQUIRED_ATTRIBUTES: ImportAttribute[] = ['name', 'lastName', 'date', 'weight'];

/** An unquoted separator in a value shifts the cells after it into the wrong columns. */
function dropShiftedRows({ columns, rows }: Table, log: ProblemLog): SheetRow[] {
  const hasTrailingSeparators = rows.every(({ cells }) => cells.length === columns.length + 1 && !cells.at(-1));
  const maxCellCount = hasTrailingSeparators ? columns.length + 1 : columns.length;
  for (const row of rows.filter(({ cells }) => cells.length > maxCellCount)) {
    logProblem(log, row.number, CAUSES.extraCells, OUTCOMES.rowSkipped);
  }
  return rows.filter(({ cells }) => cells.length <= maxCellCount);
}

function clearFormulaErrors({ columns, rows }: Table, log: ProblemLog): void {
  for (const [index, { field }] of columns.entries()) {
    const attribute = field && FIELD_DEFINITIONS[field].attribute;
    if (!attribute || REQUIRED_ATTRIBUTES.includes(attribute)) {
      continue;
    }
    for (const { number, cells } of rows) {
      const text = cells[index] ?? '';
      if (FORMULA_ERROR.test(text)) {
        logProblem(log, number, describeCell(attribute, text), CAUSES.formulaError, OUTCOMES.valueSkipped);
        cells[index] = '';
      }
    }
  }
}

/** Splits the rows into blocks: a row with a person's details, and the dated rows without any directly below it. */
function listPatientBlocks(table: Table): [SheetRow, ...SheetRow[]][] {
  const blocks: [SheetRow, ...SheetRow[]][] = [];
  for (const row of table.rows) {
    const block = blocks.at(-1);
    if (listPatientCells(table, row).some(Boolean)) {
      blocks.push([row]);
    } else if (block?.at(-1)?.number === row.number - 1 && getCell(table, row, 'date')) {
      block.push(row);
    }
  }
  return blocks;
}

/**
 * Copies a person's details to the visits below them, in a file that names each person once (as merged cells do).
 * An occasional blank name does not make that layout: the row may be someone else's, so it remains a problem.
 */
function fillPatientBlocks(table: Table, log: ProblemLog): void {
  const blocks = listPatientBlocks(table);
  const allUnnamedRows = blocks.flatMap((block) => block.slice(1));
  const [firstUnnamedRow] = allUnnamedRows;
  const hasBlockLayout =
    allUnnamedRows.length > 1 &&
    blocks.filter((block) => block.length > 1).length >= blocks.length / 2 &&
    new Set(blocks.map(([row]) => listPatientCells(table, row).join())).size === blocks.length;
  if (!firstUnnamedRow || !hasBlockLayout) {
    return;
  }
  logProblem(log, firstUnnamedRow.number, CAUSES.noName, OUTCOMES.namesFilled);
  for (const [namedRow, ...unnamedRows] of blocks) {
    for (const row of unnamedRows) {
      row.cells = table.columns.map((column, index) => (isPatientColumn(column) ? namedRow : row).cells[index] ?? '');
    }
  }
}

/** Repairs or removes, in place, the rows of `table` that cannot be parsed as they are, and logs each change. */
export function cleanRows(table: Table, log: ProblemLog): void {
  table.rows = dropShiftedRows(table, log);
  fillPatientBlocks(table, log);
  clearFormulaErrors(table, log);
}
