/** Spanish endings and their standard forms: the diminutives "juguito" and "pancito", and "arros" for "arroz". */
const STANDARD_ENDINGS: [RegExp, string][] = [
  [/quit([ao])s?$/, 'c$1'],
  [/guit([ao])s?$/, 'g$1'],
  [/cit([ao])s?$/, 'z$1'],
  [/it([ao])s?$/, '$1'],
  [/it[ao]s?$/, ''],
  [/cit[ao]s?$/, ''],
  [/s$/, 'z'],
];

/** Lists `text` with each pair of adjacent letters swapped. Fuse would count such a swap as two errors. */
function listTranspositions(text: string): string[] {
  return [...text.slice(1)].map((letter, index) => text.slice(0, index) + letter + text[index] + text.slice(index + 2));
}

/** Lists the words that an unknown `text` may stand for, where spelling distance alone would miss them. */
export function listWordVariants(text: string): string[] {
  const standardForms = STANDARD_ENDINGS.map(([ending, replacement]) => text.replace(ending, replacement));
  return [...listTranspositions(text), ...standardForms.filter((form) => form !== text)];
}
