import { normalizeSearchText } from '../../text';
import { NEGATIONS, OPEN_COMPOUNDS, STOP_WORDS } from './wordLists';

/** Ends the token of a negated word, so that "sin azúcar" and "con azúcar" are different tokens. */
export const NEGATION_SUFFIX = '-';

const MIN_STEM_LENGTH = 3;

const PARTS_BY_COMPOUND = new Map(
  [...OPEN_COMPOUNDS].map((compound) => [compound.replace('-', ''), compound.split('-')]),
);

export interface Word {
  /** The word as typed, without case or accents. */
  text: string;
  /** The index key: the stem, plus `NEGATION_SUFFIX` if the word is negated. */
  token: string;
}

function replaceEnding(word: string, ending: RegExp, replacement: string): string {
  return word.length > MIN_STEM_LENGTH ? word.replace(ending, replacement) : word;
}

/** Gives the singular and the plural the same stem in both languages: berry and berries, nuez and nueces. */
export function stemWord(word: string): string {
  const singular = replaceEnding(replaceEnding(word, /([^s])s$/, '$1'), /e$/, '');
  return replaceEnding(replaceEnding(singular, /y$/, 'i'), /z$/, 'c');
}

export function createWord(text: string): Word {
  return { text, token: stemWord(text) };
}

/** Splits `text` into normalized words. Numbers are dropped, except percentages as in "2% milk". */
export function splitWords(text: string): string[] {
  const words =
    normalizeSearchText(text)
      .replace(/'/g, '')
      .match(/\d+%|\p{L}+/gu) ?? [];
  return words.flatMap((word) => PARTS_BY_COMPOUND.get(word) ?? word);
}

export function tokenizeWords(words: string[]): Word[] {
  return words.flatMap((text, index) => {
    if (STOP_WORDS.has(text)) return [];
    const isNegated = NEGATIONS.has(words[index - 1] ?? '') || words[index + 1] === 'free';
    return { text, token: stemWord(text) + (isNegated ? NEGATION_SUFFIX : '') };
  });
}

export function listTokens(text: string): string[] {
  return [...new Set(tokenizeWords(splitWords(text)).map((word) => word.token))];
}
