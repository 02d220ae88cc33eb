import type { Language } from '../../language';
import { createWord, tokenizeWords, type Word } from './tokenize';
import { FOOD_SEPARATORS } from './wordLists';
import { findHeadToken, getWordRole } from './wordRoles';

const WEIGHTS = { head: 1.3, noun: 1, modifier: 0.6, quantity: 0.15 };

export interface QueryTerm extends Word {
  weight: number;
  isHead: boolean;
  /** A complete match contains every required term. */
  isRequired: boolean;
  /** The last word may be unfinished, so it also matches as a prefix. */
  isLast: boolean;
  allowsTypos: boolean;
}

/** Only a word that `isKnownWord` rejects is treated as a possible typo, so "beet" never matches "beef". */
export function parseQuery(texts: string[], language: Language, isKnownWord: (word: Word) => boolean): QueryTerm[] {
  // A lone stop word is the start of a longer word: "la" while typing "lasaña".
  const words = texts.length === 1 ? texts.map(createWord) : tokenizeWords(texts);
  const headToken = findHeadToken(texts, language);
  const hasNoun = words.some((word) => getWordRole(word) === 'noun');

  return words.map((word, index) => {
    const role = getWordRole(word);
    const isHead = word.token === headToken;
    const isRequired = role === 'noun' || !hasNoun;
    return {
      ...word,
      weight: WEIGHTS[isHead ? 'head' : role],
      isHead,
      isRequired,
      isLast: index === words.length - 1,
      allowsTypos: isRequired && !isKnownWord(word),
    };
  });
}

/** Splits the words of "sweet potato and black beans" into one phrase for each food. */
export function splitPhrases(texts: string[]): string[][] {
  const phrases: string[][] = [[]];
  for (const text of texts) {
    if (FOOD_SEPARATORS.has(text)) phrases.push([]);
    else phrases[phrases.length - 1]?.push(text);
  }
  return phrases.filter((phrase) => phrase.length > 0);
}
