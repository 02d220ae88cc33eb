import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateGoalProgress, isGoalOverdue, listCurrentGoals } from './progress';

test.each([
  [80, 70, 75, 50],
  [80, 70, 85, 0],
  [80, 70, 80, 0],
  [80, 70, 65, 100],
  [80, 70, 70.01, 99],
  [80, 70, 79.95, 1],
  [50, 55, 52, 40],
  [50, 55, 49, 0],
  [50, 55, 55, 100],
])('from %d to %d, a latest value of %d is %d per cent', (startValue, targetValue, latestValue, expected) => {
  expect(calculateGoalProgress({ startValue, targetValue }, latestValue)).toBe(expected);
});

test('progress is 100 exactly when the target is met', () => {
  const weight = fc.integer({ min: 200, max: 40_000 }).map((decagrams) => decagrams / 100);
  fc.assert(
    fc.property(weight, weight, weight, (startValue, targetValue, latestValue) => {
      fc.pre(startValue !== targetValue);
      const isMet = (latestValue - targetValue) * (targetValue - startValue) >= 0;
      expect(calculateGoalProgress({ startValue, targetValue }, latestValue) === 100).toBe(isMet);
    }),
  );
});

test.each([
  ['active', '2027-02-28', true],
  ['active', '2027-03-01', false],
  ['active', null, false],
  ['achieved', '2027-02-28', false],
])('on 1 March, isGoalOverdue of an %s goal due %s is %s', (status, deadline, expected) => {
  expect(isGoalOverdue({ status, deadline }, '2027-03-01')).toBe(expected);
});

test('an achieved goal is current until its metric has an active one', () => {
  const goals = [
    { metric: 'weightKg', status: 'achieved' },
    { metric: 'bmi', status: 'dropped' },
    { metric: 'waistCm', status: 'achieved' },
    { metric: 'weightKg', status: 'active' },
  ];
  expect(listCurrentGoals(goals)).toEqual(goals.slice(2));
});
