import type { Sex } from '@mesura/domain/patients';
import { indexSynonyms, normalizeKeyword } from './keywords';
import { listDistinctCells, type Table } from './table';

const SEXES_BY_KEYWORD = indexSynonyms<Sex>({
  female: 'female, f, woman, w, mujer, femenino, femenina, fem',
  male: 'male, man, hombre, h, masculino, masc, varon, v',
  other: 'other, o, x, non binary, nonbinary, otro, otra, no binario',
});

/** "M" is "mujer" beside "H" (hombre), and "male" or "masculino" beside "F". */
function resolveLetterM(keywords: string[], header: string): Sex | undefined {
  const meansFemale = keywords.some((keyword) => /^(h|hombre|v|varon)$/.test(keyword));
  const meansMale = keywords.some((keyword) => /^(f|fem.*)$/.test(keyword));
  if (meansFemale) {
    return meansMale ? undefined : 'female';
  }
  return meansMale || /^(sex|gender)$/i.test(header) ? 'male' : undefined;
}

/** Returns the sex for each distinct text of the column; `undefined` where the text does not determine it. */
export function parseSexColumn(table: Table): Map<string, Sex | undefined> {
  const texts = listDistinctCells(table, 'sex');
  const letterM = resolveLetterM(texts.map(normalizeKeyword), table.columnsByAttribute.sex?.header ?? '');
  return new Map(
    texts.map((text) => {
      const keyword = normalizeKeyword(text);
      return [text, keyword === 'm' ? letterM : SEXES_BY_KEYWORD.get(keyword)];
    }),
  );
}
