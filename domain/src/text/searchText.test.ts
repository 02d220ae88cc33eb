import { expect, test } from 'vitest';
import { createNameMatcher } from './searchText';

test.each(['begona', 'MUÑOZ', ' munoz   bego ', ''])('the query "%s" matches Begoña Muñoz', (query) => {
  expect(createNameMatcher(query)('Begoña Muñoz')).toBe(true);
});

test('a query does not match a name that lacks one of its words', () => {
  expect(createNameMatcher('begona ruiz')('Begoña Muñoz')).toBe(false);
});

test('the typographic apostrophe of a phone keyboard matches a straight one', () => {
  expect(createNameMatcher('O’Neil')("Sam O'Neil")).toBe(true);
});
