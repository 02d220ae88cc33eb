import { LANGUAGES, type Language } from '../../language';
import type { QueryTerm } from './parseQuery';
import { buildTokenIndex, matchTerm, type TokenIndex } from './tokenIndex';
import { listTokens } from './tokenize';

const SCORE_WEIGHTS = { queryCoverage: 10, nameCoverage: 4, language: 0.8, commonness: 0.3 };

export interface NamedFood {
  names: Record<Language, string[]>;
  commonness: number;
}

type IndexedName = [foodPosition: number, language: Language, tokenCount: number, commonness: number];

/** A token index whose documents are the names and aliases of a list of foods. */
export interface NameIndex extends TokenIndex {
  names: IndexedName[];
}

/** Positions of foods, best first. */
export interface RankedFoods {
  /** Foods with a name that has every required term. */
  complete: number[];
  /** Foods that have only some. */
  partial: number[];
}

interface NameMatch {
  weight: number;
  termCount: number;
  requiredCount: number;
  lastTerm?: QueryTerm;
}

export function buildNameIndex(foods: NamedFood[]): NameIndex {
  const names: IndexedName[] = [];
  const documents: string[][] = [];
  foods.forEach((food, foodPosition) => {
    for (const language of LANGUAGES) {
      for (const tokens of food.names[language].map(listTokens)) {
        names.push([foodPosition, language, tokens.length, food.commonness]);
        documents.push(tokens);
      }
    }
  });
  return { names, ...buildTokenIndex(documents) };
}

function matchNames(index: NameIndex, terms: QueryTerm[]): Map<IndexedName, NameMatch> {
  const matches = new Map<IndexedName, NameMatch>();
  for (const term of terms) {
    for (const { documents, quality } of matchTerm(index, term)) {
      for (const document of documents) {
        const name = index.names[document];
        if (!name) continue;
        const match = matches.get(name) ?? { weight: 0, termCount: 0, requiredCount: 0 };
        // A term counts once for each name, and its best token comes first.
        if (match.lastTerm === term) continue;
        match.lastTerm = term;
        match.weight += term.weight * quality;
        match.termCount += 1;
        match.requiredCount += term.isRequired ? 1 : 0;
        matches.set(name, match);
      }
    }
  }
  return matches;
}

function sortByScore(scores: Map<number, number>): number[] {
  return [...scores].sort((first, second) => second[1] - first[1] || first[0] - second[0]).map((entry) => entry[0]);
}

/** Scores each food by its best name: how much of the query the name covers, and how much of the name the query covers. */
export function rankFoods(index: NameIndex, terms: QueryTerm[], language: Language): RankedFoods {
  const totalWeight = terms.reduce((sum, term) => sum + term.weight, 0);
  const requiredCount = terms.filter((term) => term.isRequired).length;
  const completeScores = new Map<number, number>();
  const partialScores = new Map<number, number>();

  matchNames(index, terms).forEach((match, [foodPosition, nameLanguage, tokenCount, commonness]) => {
    if (match.requiredCount === 0) return;
    const score =
      SCORE_WEIGHTS.queryCoverage * (match.weight / totalWeight) +
      SCORE_WEIGHTS.nameCoverage * Math.min(match.termCount / tokenCount, 1) +
      SCORE_WEIGHTS.commonness * commonness +
      (nameLanguage === language ? SCORE_WEIGHTS.language : 0);
    const scores = match.requiredCount === requiredCount ? completeScores : partialScores;
    scores.set(foodPosition, Math.max(score, scores.get(foodPosition) ?? 0));
  });
  return { complete: sortByScore(completeScores), partial: sortByScore(partialScores) };
}
