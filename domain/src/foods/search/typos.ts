import Fuse from 'fuse.js';

const MIN_LENGTH_FOR_ONE_ERROR = 4;
const MIN_LENGTH_FOR_TWO_ERRORS = 8;
const MIN_LENGTH_FOR_WRONG_INITIAL = 6;

const SOUND_ALIKE_SPELLINGS: [RegExp, string][] = [
  [/c(?=[ei])|z/g, 's'],
  [/qu|k/g, 'c'],
  [/g(?=[ei])/g, 'j'],
  [/(^|[^cs])h/g, '$1'],
  [/v/g, 'b'],
  [/y/g, 'i'],
  [/(.)\1/g, '$1'],
];

/** Arrays parallel to the tokens of an index. */
export interface SpellingIndex {
  spellings: string[];
  letterMasks: number[];
}

export interface TypoMatch {
  position: number;
  errorCount: number;
}

/** Merges letters that sound alike, so that "sanaoria" and "zanahoria" have the same spelling. */
function simplifySpelling(token: string): string {
  return SOUND_ALIKE_SPELLINGS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), token);
}

/* eslint-disable no-bitwise -- A letter mask has one bit for each letter that a word contains. */
function getLetterMask(spelling: string): number {
  return [...spelling].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) % 32)), 0);
}

function differsByAtMost(firstMask: number, secondMask: number, letterCount: number): boolean {
  let difference = firstMask ^ secondMask;
  for (let cleared = 0; cleared < letterCount; cleared++) difference &= difference - 1;
  return difference === 0;
}
/* eslint-enable no-bitwise */

function getMaxErrorCount(text: string): number {
  if (text.length >= MIN_LENGTH_FOR_TWO_ERRORS) return 2;
  return text.length >= MIN_LENGTH_FOR_ONE_ERROR ? 1 : 0;
}

export function buildSpellingIndex(tokens: string[]): SpellingIndex {
  const spellings = tokens.map(simplifySpelling);
  return { spellings, letterMasks: spellings.map(getLetterMask) };
}

/** Runs Fuse over the few tokens whose length and letters are close to those of `token`. */
export function findTypoMatches({ spellings, letterMasks }: SpellingIndex, token: string): TypoMatch[] {
  const spelling = simplifySpelling(token);
  const letterMask = getLetterMask(spelling);
  const maxErrorCount = getMaxErrorCount(spelling);
  const allowsWrongInitial = spelling.length >= MIN_LENGTH_FOR_WRONG_INITIAL;

  // Fuse matches substrings; the anchors make it compare whole words.
  const addAnchors = (text: string) => `<${text}>`;
  const candidates: { position: number; text: string }[] = [];
  spellings.forEach((candidate, position) => {
    if (
      (allowsWrongInitial || candidate[0] === spelling[0]) &&
      Math.abs(candidate.length - spelling.length) <= maxErrorCount &&
      differsByAtMost(letterMask, letterMasks[position] ?? 0, maxErrorCount + 1)
    ) {
      candidates.push({ position, text: addAnchors(candidate) });
    }
  });

  const pattern = addAnchors(spelling);
  const fuse = new Fuse(candidates, {
    keys: ['text'],
    threshold: maxErrorCount / pattern.length,
    ignoreLocation: true,
    includeScore: true,
  });
  return fuse
    .search(pattern)
    .map(({ item, score = 0 }) => ({ position: item.position, errorCount: Math.round(score * pattern.length) }));
}
