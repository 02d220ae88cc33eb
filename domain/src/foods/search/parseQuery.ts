import type { Language } from '../../language';
import { splitWords, stemWord, tokenizeWords, type Word } from './tokenize';
import { findHeadToken, getWordRole } from './wordRoles';

const MAX_QUERY_LENGTH = 200;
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
export function parseQuery(query: string, language: Language, isKnownWord: (word: Word) => boolean): QueryTerm[] {
  const texts = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  // A lone stop word is the start of a longer word: "la" while typing "lasaña".
  const words = texts.length === 1 ? texts.map((text) => ({ text, token: stemWord(text) })) : tokenizeWords(texts);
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
