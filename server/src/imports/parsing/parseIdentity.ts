import { patientDetailsSchema } from '@mesura/domain/patients';
import { validateInput } from '@mesura/domain/validation';
import type { Identity } from '../parsedFile';
import { CAUSES, describeCell, logProblem, OUTCOMES } from '../problems';
import type { SheetRow } from '../reading/sheet';
import { MISSING_VALUE } from './placeholders';
import type { RowContext } from './rowContext';
import {
  FORMULA_ERROR,
  getCell,
  getFullName,
  getVerbatimCell,
  listNameCells,
  listPatientCells,
  type Table,
} from './table';

const SUMMARY_LABEL = /^((grand |sub)?total(s|es| general)?|sum|suma|average|mean|promedio|media):?$/i;

function isPersonName(text: string): boolean {
  return /[\p{L}\d]/u.test(text) && !SUMMARY_LABEL.test(text);
}

function isRepeatedHeader(table: Table, row: SheetRow): boolean {
  return table.columns.every(({ header, field }, index) => !field || row.cells[index] === header);
}

/** Returns the person that `row` describes, or logs why the row is skipped. */
function parseIdentity(row: SheetRow, { table, dates, sexes, log }: RowContext): Identity | null {
  const name = getFullName(table, row);
  const verbatimName = listNameCells(table, row).join(' ');
  if (!verbatimName) {
    logProblem(log, row.number, CAUSES.noName, OUTCOMES.rowSkipped);
    return null;
  }
  if (FORMULA_ERROR.test(name)) {
    logProblem(log, row.number, describeCell('name', name), CAUSES.formulaError, OUTCOMES.rowSkipped);
    return null;
  }
  const externalId = getCell(table, row, 'externalId') || null;
  if (!name || (!externalId && !isPersonName(name)) || isRepeatedHeader(table, row)) {
    logProblem(log, row.number, describeCell('name', verbatimName), CAUSES.notAPerson, OUTCOMES.rowSkipped);
    return null;
  }

  const texts = {
    name,
    email: getCell(table, row, 'email'),
    phone: getCell(table, row, 'phone'),
    birthDate: getCell(table, row, 'birthDate'),
  };
  const birth = dates.birthDate.get(texts.birthDate);
  const result = validateInput(patientDetailsSchema, { ...texts, birthDate: birth?.date }, log.language);
  if (!result.success || birth?.error) {
    const errors: Record<string, string | undefined> = {
      ...(!result.success && result.fields),
      birthDate: birth?.error,
    };
    for (const key of ['name', 'email', 'phone', 'birthDate'] as const) {
      if (errors[key]) {
        logProblem(log, row.number, describeCell(key, texts[key]), errors[key], OUTCOMES.rowSkipped);
      }
    }
    return null;
  }

  const sexText = getCell(table, row, 'sex');
  const sex = sexes.get(sexText) ?? null;
  if (sexText && !sex) {
    logProblem(log, row.number, describeCell('sex', sexText), CAUSES.unknownSex, OUTCOMES.valueSkipped);
  }
  const { email = null, phone = null, birthDate = null } = result.data;
  const verbatimPhone = getVerbatimCell(table, row, 'phone').replace(MISSING_VALUE, '');
  const hasPlaceholder = verbatimName !== name || verbatimPhone !== texts.phone;
  const verbatim = hasPlaceholder ? { name: verbatimName, phone: verbatimPhone || null } : undefined;
  return { name: result.data.name, email, phone, birthDate, sex, externalId, verbatim };
}

/** Memoizes `parseIdentity` for the rows that have no problem, since each visit of a patient repeats their details. */
export function createIdentityParser(context: RowContext): (row: SheetRow) => Identity | null {
  const { table, log } = context;
  const identitiesByCells = new Map<string, Identity>();
  return (row) => {
    const key = JSON.stringify(listPatientCells(table, row));
    const previousProblemCount = log.problemCount;
    const identity = identitiesByCells.get(key) ?? parseIdentity(row, context);
    if (identity && log.problemCount === previousProblemCount) {
      identitiesByCells.set(key, identity);
    }
    return identity;
  };
}
