import type { Language } from '../../language';
import { NEGATION_SUFFIX, stemWord, tokenizeWords, type Word } from './tokenize';
import { CONNECTORS, MODIFIER_WORDS, QUANTITY_WORDS } from './wordLists';

const QUANTITY_TOKENS = new Set([...QUANTITY_WORDS].map(stemWord));
const MODIFIER_TOKENS = new Set([...MODIFIER_WORDS].map(stemWord));

export type WordRole = 'noun' | 'modifier' | 'quantity';

export function getWordRole({ token }: Word): WordRole {
  if (QUANTITY_TOKENS.has(token)) return 'quantity';
  return MODIFIER_TOKENS.has(token) || token.endsWith(NEGATION_SUFFIX) || token.endsWith('%') ? 'modifier' : 'noun';
}

/** Finds the noun that says what a food is: the last in "turkey sandwich", the first in "sándwich de pavo". */
export function findHeadToken(texts: string[], language: Language): string {
  const connectorIndex = texts.findIndex((text) => CONNECTORS.has(text));
  const mainWords = tokenizeWords(connectorIndex > 0 ? texts.slice(0, connectorIndex) : texts);
  const nouns = mainWords.filter((word) => getWordRole(word) === 'noun');
  return nouns[language === 'es' ? 0 : nouns.length - 1]?.token ?? '';
}
