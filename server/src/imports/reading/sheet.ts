import { MAX_IMPORT_ROW_COUNT } from '@mesura/domain/imports';

/** How many non-empty rows at the top of a sheet are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export interface SheetRow {
  /** The number that a spreadsheet shows for the row, from 1. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** The non-empty rows, with trimmed cells. */
  rows: SheetRow[];
}

/** Returns a function that maps equal strings to one instance. Most cells of a large sheet repeat another. */
export function createStringInterner(): (text: string) => string {
  const instances = new Map<string, string>();
  return (text) => {
    const instance = instances.get(text) ?? text;
    instances.set(instance, instance);
    return instance;
  };
}
