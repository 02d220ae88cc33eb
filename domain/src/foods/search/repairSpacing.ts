import { hasDocumentWithWords, hasToken, type TokenIndex } from './tokenIndex';
import { createWord, type Word } from './tokenize';
import { STOP_WORDS } from './wordLists';

const MIN_PART_LENGTH = 3;

function isSplitCompound(parts: string[], index: TokenIndex): boolean {
  return (
    parts.every((part) => part.length >= MIN_PART_LENGTH && !STOP_WORDS.has(part)) &&
    hasToken(index, createWord(parts.join(''))) &&
    !hasDocumentWithWords(index, parts.map(createWord))
  );
}

function joinCompounds(texts: string[], index: TokenIndex): string[] {
  const joinedTexts: string[] = [];
  for (const text of texts) {
    const previousText = joinedTexts[joinedTexts.length - 1] ?? '';
    if (isSplitCompound([previousText, text], index)) joinedTexts.splice(-1, 1, previousText + text);
    else joinedTexts.push(text);
  }
  return joinedTexts;
}

function splitCompound(text: string, index: TokenIndex): string[] {
  for (let offset = MIN_PART_LENGTH; offset <= text.length - MIN_PART_LENGTH; offset++) {
    const parts = [text.slice(0, offset), text.slice(offset)];
    if (hasDocumentWithWords(index, parts.map(createWord))) return parts;
  }
  return [text];
}

/** Joins "pine apple" and splits "chickenbreast", following the spelling of the names in `index`. */
export function repairSpacing(texts: string[], index: TokenIndex, isKnownWord: (word: Word) => boolean): string[] {
  return joinCompounds(texts, index).flatMap((text) =>
    isKnownWord(createWord(text)) ? text : splitCompound(text, index),
  );
}
