import type { Language } from '@mesura/domain/language';
import { formatNumber } from '@mesura/domain/numbers';
import type { TableColumn } from '../../pdf';

export function createNumberColumn(header: string, width?: number): TableColumn {
  return { header, width, align: 'right' };
}

export function formatOptionalNumber(value: number | null | undefined, language: Language, decimalCount = 0): string {
  return typeof value === 'number' ? formatNumber(value, language, decimalCount) : '–';
}
