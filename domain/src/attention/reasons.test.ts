import { describe, expect, test } from 'vitest';
import { listAttentionReasons } from './reasons';

const TODAY = '2027-03-31';

const NEW_PATIENT = {
  birthDate: '1990-05-14',
  isLinked: true,
  inviteExpiryDate: null,
  isInviteExpired: false,
  lastFoodDate: null,
  lastVisit: null,
  lastNoShowDate: null,
  hasNextVisit: false,
  goals: [],
  measurements: [],
};

const LOSS_GOAL = {
  metric: 'weightKg',
  status: 'active',
  startValue: 80,
  targetValue: 70,
  startDate: '2027-01-01',
  deadline: null,
  achievedDate: null,
};

function listReasons(facts) {
  return listAttentionReasons({ ...NEW_PATIENT, ...facts }, TODAY);
}

function hasReason(kind, facts) {
  return listReasons(facts).some((reason) => reason.kind === kind);
}

function buildWeights(weightsByDate) {
  return Object.entries(weightsByDate).map(([date, weightKg]) => ({ date, weightKg }));
}

test('a new patient has no reason', () => {
  expect(listReasons({})).toEqual([]);
});

test('reasons are ordered by priority', () => {
  const reasons = listReasons({ lastVisit: '2027-02-01', lastNoShowDate: '2027-03-01', lastFoodDate: '2027-03-01' });
  expect(reasons.map(({ kind }) => kind)).toEqual(['missedVisit', 'diaryQuiet', 'noNextVisit']);
});

describe('diaryQuiet', () => {
  test('applies 5 days after the last food', () => {
    expect(listReasons({ lastFoodDate: '2027-03-26' })).toEqual([{ kind: 'diaryQuiet', dayCount: 5 }]);
  });

  test.each([
    ['4 days after the last food', { lastFoodDate: '2027-03-27' }],
    ['to a record without an account', { lastFoodDate: '2027-03-01', isLinked: false }],
  ])('does not apply %s', (_name, facts) => {
    expect(hasReason('diaryQuiet', facts)).toBe(false);
  });
});

describe('noNextVisit', () => {
  test('applies after a visit', () => {
    expect(listReasons({ lastVisit: '2027-03-01' })).toEqual([{ kind: 'noNextVisit', date: '2027-03-01' }]);
  });

  test('does not apply once a visit is booked', () => {
    expect(hasReason('noNextVisit', { lastVisit: '2027-03-01', hasNextVisit: true })).toBe(false);
  });
});

describe('missedVisit', () => {
  test('applies to a missed first visit', () => {
    expect(listReasons({ lastNoShowDate: '2027-03-10' })).toEqual([{ kind: 'missedVisit', date: '2027-03-10' }]);
  });

  test.each([
    ['after a later visit', { lastVisit: '2027-03-11' }],
    ['once a visit is booked', { hasNextVisit: true }],
  ])('does not apply %s', (_name, facts) => {
    expect(hasReason('missedVisit', { lastNoShowDate: '2027-03-10', ...facts })).toBe(false);
  });
});

describe('inviteExpiring', () => {
  test.each([
    ['2027-04-04', false],
    ['2027-04-03', true],
    ['2027-03-17', true],
    ['2027-03-16', false],
  ])('for an expiry on %s is %s', (inviteExpiryDate, expected) => {
    expect(hasReason('inviteExpiring', { inviteExpiryDate })).toBe(expected);
  });
});

describe('rapidWeightChange', () => {
  // 2.4 kg is 3% of 80 kg, which is 1.5% a week over 14 days.
  const measurements = buildWeights({ '2027-03-10': 80, '2027-03-24': 77.6 });

  test('applies to a loss of exactly 1.5% a week', () => {
    expect(listReasons({ measurements })).toEqual([
      { kind: 'rapidWeightChange', metric: 'weightKg', change: -2.4, dayCount: 14 },
    ]);
  });

  test.each([
    ['a gain', { '2027-03-10': 80, '2027-03-24': 82.4 }, true],
    ['a slower loss', { '2027-03-10': 80, '2027-03-24': 77.7 }, false],
    ['a change under 2 kg', { '2027-03-17': 50, '2027-03-24': 48.1 }, false],
    ['readings 6 days apart', { '2027-03-18': 80, '2027-03-24': 77 }, false],
    ['a reading 30 days old', { '2027-02-22': 80, '2027-03-01': 77 }, true],
    ['a reading 31 days old', { '2027-02-21': 80, '2027-02-28': 77 }, false],
  ])('for %s (%o) is %s', (_name, weights, expected) => {
    expect(hasReason('rapidWeightChange', { measurements: buildWeights(weights) })).toBe(expected);
  });

  test.each([
    ['2008-03-31', true],
    ['2008-04-01', false],
    [null, false],
  ])('for the birth date %s is %s', (birthDate, expected) => {
    expect(hasReason('rapidWeightChange', { measurements, birthDate })).toBe(expected);
  });
});

describe('goalReversing', () => {
  test('measures a relapse from the previous reading', () => {
    const measurements = buildWeights({ '2027-02-01': 75, '2027-03-01': 76 });
    expect(listReasons({ goals: [LOSS_GOAL], measurements })).toEqual([
      { kind: 'goalReversing', metric: 'weightKg', change: 1, date: '2027-02-01' },
    ]);
  });

  test("measures slow drift from the goal's start", () => {
    const measurements = buildWeights({ '2027-02-01': 80.6, '2027-03-01': 81.2 });
    expect(listReasons({ goals: [LOSS_GOAL], measurements })).toMatchObject([{ change: 1.2, date: '2027-01-01' }]);
  });

  test.each([
    ['a loss against a gain goal', { startValue: 50 }, { '2027-02-01': 53, '2027-03-01': 52 }, true],
    ['a gain towards a gain goal', { startValue: 50 }, { '2027-02-01': 52, '2027-03-01': 53 }, false],
    ['a regain of 0.9 kg', {}, { '2027-02-01': 75, '2027-03-01': 75.9 }, false],
    ['a recovery that is still behind the start', {}, { '2027-02-01': 83, '2027-03-01': 82 }, false],
    ['a gain before the goal was set', {}, { '2026-12-01': 75, '2027-01-01': 80 }, false],
    ['a dropped goal', { status: 'dropped' }, { '2027-02-01': 75, '2027-03-01': 78 }, false],
  ])('for %s (%o, %o) is %s', (_name, goal, weights, expected) => {
    const facts = { goals: [{ ...LOSS_GOAL, ...goal }], measurements: buildWeights(weights) };
    expect(hasReason('goalReversing', facts)).toBe(expected);
  });
});

describe('goalOverdue', () => {
  test.each([
    [{ deadline: '2027-03-30' }, true],
    [{ deadline: TODAY }, false],
    [{ deadline: '2027-03-30', status: 'achieved' }, false],
  ])('for %o is %s', (goal, expected) => {
    expect(hasReason('goalOverdue', { goals: [{ ...LOSS_GOAL, ...goal }] })).toBe(expected);
  });
});

describe('goalReached', () => {
  const achievedGoal = { ...LOSS_GOAL, status: 'achieved', achievedDate: '2027-03-01' };

  test('applies for 30 days', () => {
    expect(listReasons({ goals: [achievedGoal] })).toEqual([
      { kind: 'goalReached', metric: 'weightKg', date: '2027-03-01' },
    ]);
  });

  test.each([
    ['after 31 days', [{ ...achievedGoal, achievedDate: '2027-02-28' }]],
    ['once the metric has a newer goal', [achievedGoal, LOSS_GOAL]],
  ])('does not apply %s', (_name, goals) => {
    expect(hasReason('goalReached', { goals })).toBe(false);
  });
});
