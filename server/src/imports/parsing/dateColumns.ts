import { type CalendarDate, parseCalendarDate } from '@mesura/domain/dates';
import type { DateOrder, ImportSummary } from '@mesura/domain/imports';
import type { Language } from '@mesura/domain/language';
import { calendarDateSchema, validateInput } from '@mesura/domain/validation';
import { subYears } from 'date-fns';
import { defineFutureDateError } from '../../http/errors';
import { CAUSES } from '../problems';
import { type ParsedDate, parseDate } from './dates';
import { listDistinctCells, type Table } from './table';

type DateAttribute = 'date' | 'birthDate';

export type ResolvedDate = { date: CalendarDate; error?: never } | { date?: never; error: string };

/** The result for each distinct text of the two date columns. */
export type DateColumns = Record<DateAttribute, Map<string, ResolvedDate>> & Pick<ImportSummary, 'ambiguousDate'>;

interface DateOptions {
  dateOrder?: DateOrder;
  today: CalendarDate;
  language: Language;
}

type ParsedCell = ParsedDate & { text: string };

/** Returns the order that some of `cells` prove and none contradicts. */
function findProvenOrder(cells: ParsedCell[]): DateOrder | undefined {
  const orders = new Set(cells.flatMap((cell) => (cell.kind === 'date' && cell.provenOrder) || []));
  return orders.size === 1 ? [...orders][0] : undefined;
}

function resolveDate(cell: ParsedCell, { dateOrder, today, language }: DateOptions): ResolvedDate {
  if (cell.kind === 'invalid') {
    return { error: CAUSES.unknownDate[language] };
  }
  const date = cell.kind === 'date' ? cell.date : dateOrder && cell[dateOrder];
  if (!date) {
    return { error: CAUSES.ambiguousDate[language] };
  }
  if (date > today) {
    return { error: defineFutureDateError('date').message[language] };
  }
  const result = validateInput(calendarDateSchema, date, language);
  return result.success ? { date } : { error: Object.values(result.fields).join(' ') };
}

export function parseDateColumns(table: Table, options: DateOptions): DateColumns {
  const parseColumn = (attribute: DateAttribute, referenceDate: Date): ParsedCell[] =>
    listDistinctCells(table, attribute).map((text) => ({ ...parseDate(text, referenceDate), text }));
  const today = parseCalendarDate(options.today);
  const dates = parseColumn('date', today);
  // With this reference, a two-digit birth year is within the last 100 years.
  const birthDates = parseColumn('birthDate', subYears(today, 49));

  const allCells = [...dates, ...birthDates];
  const provenOrder = findProvenOrder(allCells);
  const example = provenOrder ? undefined : allCells.find((cell) => cell.kind === 'ambiguous');
  const resolvedOptions = { ...options, dateOrder: options.dateOrder ?? provenOrder };
  const resolveColumn = (cells: ParsedCell[]) =>
    new Map(cells.map((cell) => [cell.text, resolveDate(cell, resolvedOptions)]));
  return {
    date: resolveColumn(dates),
    birthDate: resolveColumn(birthDates),
    ambiguousDate: example ? { text: example.text, dayFirst: example.dayFirst, monthFirst: example.monthFirst } : null,
  };
}
