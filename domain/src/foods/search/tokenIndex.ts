import type { QueryTerm } from './parseQuery';
import { listSynonyms } from './synonyms';
import { NEGATION_SUFFIX, stemWord, type Word } from './tokenize';
import { buildSpellingIndex, findTypoMatches, type SpellingIndex } from './typos';
import { listWordVariants } from './wordVariants';

const QUALITY = { exact: 1, synonym: 0.93, phonetic: 0.9, variant: 0.85, minPrefix: 0.55, maxPrefix: 0.75 };
const QUALITY_LOSS_PER_ERROR = 0.15;

export const MIN_CONFIDENT_QUALITY = QUALITY.variant;

/** An inverted index. A document is identified by its position in the list that the index was built from. */
export interface TokenIndex extends SpellingIndex {
  /** Sorted, so that the tokens with a given prefix are adjacent. */
  tokens: string[];
  /** For each token, the documents that contain it, ascending. */
  postings: number[][];
}

export interface TokenMatch {
  token: string;
  documents: number[];
  /** From 0 to 1, where 1 is the exact token. */
  quality: number;
}

export function buildTokenIndex(documents: string[][]): TokenIndex {
  const postingsByToken = new Map<string, number[]>();
  documents.forEach((documentTokens, document) => {
    for (const token of documentTokens) {
      const posting = postingsByToken.get(token) ?? [];
      posting.push(document);
      postingsByToken.set(token, posting);
    }
  });
  const tokens = [...postingsByToken.keys()].sort();
  return { tokens, postings: tokens.map((token) => postingsByToken.get(token) ?? []), ...buildSpellingIndex(tokens) };
}

/** Returns the position of the first token that does not sort before `text`. */
function findLowerBound(tokens: string[], text: string): number {
  let low = 0;
  let high = tokens.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((tokens[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

function createMatch(index: TokenIndex, position: number, quality: number): TokenMatch {
  return { token: index.tokens[position] ?? '', documents: index.postings[position] ?? [], quality };
}

function matchTokens(index: TokenIndex, tokens: string[], quality: number): TokenMatch[] {
  return tokens.flatMap((token) => {
    const position = findLowerBound(index.tokens, token);
    return index.tokens[position] === token ? createMatch(index, position, quality) : [];
  });
}

function matchWholeWord(index: TokenIndex, { token }: Word): TokenMatch[] {
  return [...matchTokens(index, [token], QUALITY.exact), ...matchTokens(index, listSynonyms(token), QUALITY.synonym)];
}

function matchPrefix(index: TokenIndex, word: Word): TokenMatch[] {
  const start = findLowerBound(index.tokens, word.text);
  const end = findLowerBound(index.tokens, `${word.text}\uffff`);
  const isNegated = word.token.endsWith(NEGATION_SUFFIX);
  return index.tokens.slice(start, end).flatMap((token, offset) => {
    if (token === word.token || (isNegated && !token.endsWith(NEGATION_SUFFIX))) return [];
    const typedShare = word.text.length / token.length;
    return createMatch(index, start + offset, QUALITY.minPrefix + (QUALITY.maxPrefix - QUALITY.minPrefix) * typedShare);
  });
}

function listEquivalentTokens(text: string): string[] {
  const token = stemWord(text);
  return [token, ...listSynonyms(token)];
}

function matchTypos(index: TokenIndex, { text, token }: Word): TokenMatch[] {
  return [
    ...matchTokens(index, listWordVariants(text).flatMap(listEquivalentTokens), QUALITY.variant),
    ...findTypoMatches(index, token).map(({ position, errorCount }) =>
      createMatch(index, position, QUALITY.phonetic - QUALITY_LOSS_PER_ERROR * errorCount),
    ),
  ];
}

export function hasToken(index: TokenIndex, word: Word): boolean {
  return matchWholeWord(index, word).length > 0;
}

export function hasDocumentWithWords(index: TokenIndex, words: Word[]): boolean {
  const [firstDocuments = [], ...otherDocuments] = words.map((word) =>
    matchWholeWord(index, word).flatMap((match) => match.documents),
  );
  return firstDocuments.some((document) => otherDocuments.every((documents) => documents.includes(document)));
}

export function hasPrefix(index: TokenIndex, word: Word): boolean {
  const nextToken = index.tokens[findLowerBound(index.tokens, word.text)] ?? '';
  return nextToken.startsWith(word.text) || hasToken(index, word);
}

/** Lists the tokens that `term` may stand for, best first. */
export function matchTerm(index: TokenIndex, term: QueryTerm): TokenMatch[] {
  if (index.tokens.length === 0) return [];
  const matches = matchWholeWord(index, term);
  if (term.isLast || (term.isRequired && matches.length === 0)) matches.push(...matchPrefix(index, term));
  if (term.allowsTypos) matches.push(...matchTypos(index, term));
  return matches.sort((first, second) => second.quality - first.quality);
}

function collectDocuments(index: TokenIndex, term: QueryTerm): Set<number> {
  return new Set(matchTerm(index, term).flatMap((match) => match.documents));
}

/** Lists the documents that have every required term: those with more optional terms first, then in index order. */
export function findCommonDocuments(index: TokenIndex, terms: QueryTerm[]): number[] {
  let documents: number[] | undefined;
  for (const term of terms.filter(({ isRequired }) => isRequired)) {
    const termDocuments = collectDocuments(index, term);
    documents = documents?.filter((document) => termDocuments.has(document)) ?? [...termDocuments];
    if (documents.length === 0) return [];
  }
  const optionalSets = terms.filter(({ isRequired }) => !isRequired).map((term) => collectDocuments(index, term));
  return (documents ?? [])
    .map((document) => ({ document, optionalCount: optionalSets.filter((set) => set.has(document)).length }))
    .sort((first, second) => second.optionalCount - first.optionalCount || first.document - second.document)
    .map(({ document }) => document);
}
