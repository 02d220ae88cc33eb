import { LANGUAGES, type Language } from '../../language';
import { buildTokenIndex, type TokenIndex } from './tokenIndex';
import { listTokens, splitWords } from './tokenize';
import { findHeadToken } from './wordRoles';

const DISPLAYED_NAME_BONUS = 3;

export interface NamedFood {
  /** The displayed name, then its aliases. */
  names: Record<Language, string[]>;
  commonness: number;
}

export type IndexedName = [
  foodIndex: number,
  language: Language,
  tokenCount: number,
  headToken: string,
  /** The food's commonness, plus `DISPLAYED_NAME_BONUS` for its displayed name. */
  priority: number,
];

/** A token index whose documents are the names and aliases of a list of foods. */
export interface NameIndex extends TokenIndex {
  names: IndexedName[];
}

export function buildNameIndex(foods: NamedFood[]): NameIndex {
  const names: IndexedName[] = [];
  const documents: string[][] = [];
  foods.forEach((food, foodIndex) => {
    for (const language of LANGUAGES) {
      food.names[language].forEach((name, index) => {
        const tokens = listTokens(name);
        const priority = food.commonness + (index === 0 ? DISPLAYED_NAME_BONUS : 0);
        names.push([foodIndex, language, tokens.length, findHeadToken(splitWords(name), language), priority]);
        documents.push(tokens);
      });
    }
  });
  return { names, ...buildTokenIndex(documents) };
}
