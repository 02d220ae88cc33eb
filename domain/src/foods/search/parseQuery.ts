import type { Language } from '../../language';
import { NEGATION_SUFFIX, splitWords, stemWord, tokenizeWords, type Word } from './tokenize';
import { CONNECTORS, MODIFIER_WORDS, QUANTITY_WORDS } from './wordLists';

const MAX_QUERY_LENGTH = 120;
const WEIGHTS = { head: 1.3, required: 1, modifier: 0.6, quantity: 0.15 };

const QUANTITY_TOKENS = new Set([...QUANTITY_WORDS].map(stemWord));
const MODIFIER_TOKENS = new Set([...MODIFIER_WORDS].map(stemWord));

export interface QueryTerm extends Word {
  weight: number;
  /** A complete match contains every required term. */
  isRequired: boolean;
  /** The last word may be unfinished, so it also matches as a prefix. */
  isLast: boolean;
  allowsTypos: boolean;
}

function getBaseWeight({ token }: Word): number {
  if (QUANTITY_TOKENS.has(token)) return WEIGHTS.quantity;
  const isModifier = MODIFIER_TOKENS.has(token) || token.endsWith(NEGATION_SUFFIX) || token.endsWith('%');
  return isModifier ? WEIGHTS.modifier : WEIGHTS.required;
}

/** Finds the noun that says what the food is: the last in "turkey sandwich", the first in "sándwich de pavo". */
function findHeadToken(texts: string[], language: Language): string | undefined {
  const connectorIndex = texts.findIndex((text) => CONNECTORS.has(text));
  const mainWords = tokenizeWords(connectorIndex > 0 ? texts.slice(0, connectorIndex) : texts);
  const nouns = mainWords.filter((word) => getBaseWeight(word) === WEIGHTS.required);
  return nouns[language === 'es' ? 0 : nouns.length - 1]?.token;
}

/** Only a word that `isKnownWord` rejects is treated as a possible typo, so "beet" never matches "beef". */
export function parseQuery(query: string, language: Language, isKnownWord: (word: Word) => boolean): QueryTerm[] {
  const texts = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  // A lone stop word is the start of a longer one: "la" while typing "lasaña".
  const words = texts.length === 1 ? texts.map((text) => ({ text, token: stemWord(text) })) : tokenizeWords(texts);
  const headToken = findHeadToken(texts, language);
  const hasNoun = words.some((word) => getBaseWeight(word) === WEIGHTS.required);

  return words.map((word, index) => {
    const baseWeight = getBaseWeight(word);
    const isRequired = baseWeight === WEIGHTS.required || !hasNoun;
    return {
      ...word,
      weight: word.token === headToken ? WEIGHTS.head : baseWeight,
      isRequired,
      isLast: index === words.length - 1,
      allowsTypos: isRequired && !isKnownWord(word),
    };
  });
}
