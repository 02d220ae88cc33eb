import type { ImportUnit } from '@mesura/domain/imports';
import { normalizeSearchText } from '@mesura/domain/text';

/** Inverts comma-separated synonym lists into a map from each synonym to its key. */
export function indexSynonyms<Key extends string>(synonyms: Record<Key, string>): Map<string, Key> {
  const entries = Object.entries(synonyms) as [Key, string][];
  return new Map(entries.flatMap(([key, list]) => list.split(/,\s*/).map((synonym) => [synonym, key] as const)));
}

/** Splits `text` into lowercase words without diacritics. A per cent sign is a word. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text.normalize('NFKC')).match(/[\p{L}\d]+|%/gu) ?? [];
}

export function normalizeKeyword(text: string): string {
  return splitWords(text).join(' ');
}

export const UNITS_BY_WORD = indexSynonyms<ImportUnit>({
  kg: 'kg, kgs, kilos, kilograms, kilogramos',
  lb: 'lb, lbs, pounds, libras',
  cm: 'cm, cms, centimeters, centimetres, centimetros',
  m: 'm, mt, mts, meters, metres, metros',
  in: 'in, inch, inches, pulg, pulgadas',
  '%': '%, pct, percent, percentage, porcentaje',
});
