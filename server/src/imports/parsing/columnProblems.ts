import { FIELD_DEFINITIONS } from '@mesura/domain/imports';
import { CAUSES, describeAttribute, logProblem, type ProblemLog } from '../problems';
import type { Table } from './table';

const IMPERIAL_QUANTITY = /\d ?(lb|in|ft|['’′])/i;

/** Logs, on the header row, each imported column that may be misread or may hold only part of the data. */
export function logColumnProblems({ columns, columnsByAttribute, headerRowNumber }: Table, log: ProblemLog): void {
  const hasImperialColumn = Object.values(columnsByAttribute).some(
    ({ unit, example }) => unit && (unit === 'lb' || unit === 'in' || IMPERIAL_QUANTITY.test(example)),
  );
  const skippedHeaders = new Set(columns.filter(({ field, example }) => !field && example).map(({ header }) => header));
  for (const { field, header, isUnitAssumed } of columns) {
    if (!field) {
      continue;
    }
    const { attribute, unit } = FIELD_DEFINITIONS[field];
    if (hasImperialColumn && isUnitAssumed && unit !== '%') {
      logProblem(log, headerRowNumber, describeAttribute(attribute), CAUSES.assumedMetricUnit);
    }
    if (header && skippedHeaders.has(header)) {
      logProblem(log, headerRowNumber, describeAttribute(attribute), CAUSES.repeatedColumn);
    }
  }
}
