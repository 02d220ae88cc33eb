import type { Language, LocalizedText } from '@mesura/domain/language';
import { type Batches, mapBatches } from './batches';

export type CsvValue = string | number | null | undefined;

export type CsvRow = CsvValue[];

export interface CsvContext {
  language: Language;
  timeZone: string;
}

export interface CsvColumn<Item> {
  header: LocalizedText;
  getValue: (item: Item, context: CsvContext) => CsvValue | LocalizedText;
}

export interface CsvTable {
  header: string[];
  rowBatches: Batches<CsvRow>;
}

export function createFieldColumn<Field extends string>(
  header: LocalizedText,
  field: Field,
): CsvColumn<Record<NoInfer<Field>, CsvValue | LocalizedText>> {
  return { header, getValue: (item) => item[field] };
}

export function getCsvHeader(columns: CsvColumn<never>[], { language }: CsvContext): string[] {
  return columns.map(({ header }) => header[language]);
}

export function buildCsvRow<Item>(columns: CsvColumn<Item>[], item: Item, context: CsvContext): CsvRow {
  return columns.map(({ getValue }) => {
    const value = getValue(item, context);
    return typeof value === 'object' ? value?.[context.language] : value;
  });
}

/** Builds a table that reads `batches` only as its rows are consumed. */
export function buildCsvTable<Item>(
  columns: CsvColumn<NoInfer<Item>>[],
  batches: Batches<Item>,
  context: CsvContext,
): CsvTable {
  return {
    header: getCsvHeader(columns, context),
    rowBatches: mapBatches(batches, (items) => items.map((item) => buildCsvRow(columns, item, context))),
  };
}
