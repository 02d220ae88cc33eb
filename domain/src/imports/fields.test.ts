import { expect, test } from 'vitest';
import { remapColumn } from './fields';

test('remapping a column unmaps the column that held the attribute in any unit', () => {
  expect(remapColumn(['name', 'weightKg', null], 2, 'weightLb')).toEqual(['name', null, 'weightLb']);
});

test('two columns can hold last names', () => {
  expect(remapColumn(['lastName', null], 1, 'lastName')).toEqual(['lastName', 'lastName']);
});
