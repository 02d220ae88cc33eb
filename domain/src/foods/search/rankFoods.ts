import type { Language } from '../../language';
import type { IndexedName, NameIndex } from './nameIndex';
import type { QueryTerm } from './parseQuery';
import { matchTerm, MIN_CONFIDENT_QUALITY } from './tokenIndex';

const SCORE_WEIGHTS = {
  queryCoverage: 10,
  nameCoverage: 4,
  head: 0.8,
  language: 2,
  priority: 0.3,
  termInOtherName: 2.5,
};

/** Indexes of foods, best first. */
export interface RankedFoods {
  /** Foods with a name that has every required term. */
  complete: number[];
  /** Foods with a name that has only some. */
  partial: number[];
}

interface NameMatch {
  foodIndex: number;
  terms: QueryTerm[];
  requiredCount: number;
  /** Whether a required term is the name's head noun, so that "red wine" never offers "red grapes". */
  isConfident: boolean;
  score: number;
}

/** Scores a name by how much of the query it covers and how much of it the query covers. */
function matchNames(index: NameIndex, terms: QueryTerm[], language: Language): NameMatch[] {
  const totalWeight = terms.reduce((sum, term) => sum + term.weight, 0);
  const matches = new Map<IndexedName, NameMatch>();

  function addTerm(name: IndexedName, term: QueryTerm, token: string, quality: number) {
    const [foodIndex, nameLanguage, tokenCount, headToken, priority] = name;
    let match = matches.get(name);
    if (!match) {
      const score = SCORE_WEIGHTS.priority * priority + (nameLanguage === language ? SCORE_WEIGHTS.language : 0);
      match = { foodIndex, terms: [], requiredCount: 0, isConfident: false, score };
      matches.set(name, match);
    }
    // A term counts once for each name, and its best token comes first.
    if (match.terms.includes(term)) return;
    match.terms.push(term);
    match.requiredCount += term.isRequired ? 1 : 0;
    match.isConfident ||= term.isRequired && token === headToken && quality >= MIN_CONFIDENT_QUALITY;
    match.score +=
      (SCORE_WEIGHTS.queryCoverage * term.weight * quality) / totalWeight +
      SCORE_WEIGHTS.nameCoverage / tokenCount +
      (term.isHead && token === headToken ? SCORE_WEIGHTS.head : 0);
  }

  // Optional terms come last and only add to names that a required term has found.
  for (const term of [...terms].sort((first, second) => Number(second.isRequired) - Number(first.isRequired))) {
    for (const { token, documents, quality } of matchTerm(index, term)) {
      for (const document of documents) {
        const name = index.names[document];
        if (name && (term.isRequired || matches.has(name))) addTerm(name, term, token, quality);
      }
    }
  }
  return [...matches.values()];
}

function compareMatches(first: NameMatch, second: NameMatch): number {
  return second.score - first.score || first.foodIndex - second.foodIndex;
}

/** Keeps each food's best name, with a bonus for terms in its other names: "gammon steak" for "gammon; ham steak". */
function rankByFood(matches: NameMatch[]): NameMatch[] {
  const matchesByFood = new Map<number, NameMatch>();
  for (const match of matches.sort(compareMatches)) {
    const best = matchesByFood.get(match.foodIndex) ?? match;
    matchesByFood.set(match.foodIndex, best);
    for (const term of match.terms) {
      if (!term.isRequired || best.terms.includes(term)) continue;
      best.terms.push(term);
      best.score += SCORE_WEIGHTS.termInOtherName;
    }
  }
  return [...matchesByFood.values()].sort(compareMatches);
}

/** Moves up the best match of each term, so that "celery with peanut butter" offers both foods. */
function promoteBestTermMatches(matches: NameMatch[], terms: QueryTerm[]): NameMatch[] {
  const bestMatches = new Set(terms.map((term) => matches.find((match) => match.terms.includes(term))));
  return [...matches.filter((match) => bestMatches.has(match)), ...matches.filter((match) => !bestMatches.has(match))];
}

export function rankFoods(index: NameIndex, terms: QueryTerm[], language: Language): RankedFoods {
  const requiredTerms = terms.filter((term) => term.isRequired);
  const matches = matchNames(index, terms, language);
  const completeMatches = matches.filter((match) => match.requiredCount === requiredTerms.length);
  const partialMatches = matches.filter((match) => match.requiredCount < requiredTerms.length && match.isConfident);
  return {
    complete: rankByFood(completeMatches).map((match) => match.foodIndex),
    partial: promoteBestTermMatches(rankByFood(partialMatches), requiredTerms).map((match) => match.foodIndex),
  };
}

/** For a query that names several foods, returns the food index of the best match of each. */
export function findComponents(index: NameIndex, phrases: QueryTerm[][], language: Language): number[] {
  if (phrases.length < 2) return [];
  return phrases.flatMap((terms) => {
    const { complete, partial } = rankFoods(index, terms, language);
    return complete[0] ?? partial[0] ?? [];
  });
}
