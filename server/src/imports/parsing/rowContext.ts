import type { Sex } from '@mesura/domain/patients';
import type { ProblemLog } from '../problems';
import type { DateColumns } from './dateColumns';
import type { Table } from './table';

/** What parsing one row needs to know about the whole table. */
export interface RowContext {
  table: Table;
  dates: DateColumns;
  sexes: Map<string, Sex | undefined>;
  log: ProblemLog;
}
