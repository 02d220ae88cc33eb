import { appointmentRoutes } from '@mesura/domain/appointments';
import { WATER_SOURCE_ID } from '@mesura/domain/diary';
import { visitRoutes } from '@mesura/domain/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { openAllHours } from '../../../dev/api/appointments';
import { createLinkedPatient, createNutritionist, setUpTestServer } from '../../../dev/testing';
import { addTarget, buildEntry, syncEntries } from '../diary/testing/diaryFixtures';
import { addGoal } from '../goals/testing/addGoal';
import { addMeasurement } from '../measurements/testing/addMeasurement';

const LAST_VISIT = '2027-03-01';
const TODAY = '2027-03-11';

const server = setUpTestServer();
let nutritionist;
let patient;

beforeEach(async () => {
  setDate(TODAY);
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
});

function setDate(date) {
  server.clock.set(`${date}T12:00:00Z`);
}

function fetchBrief() {
  return nutritionist.call(visitRoutes.getBrief, { params: { id: patient.patientId } });
}

function addReading(date, values = {}) {
  return addMeasurement(nutritionist, patient.patientId, { date, heightCm: 160, ...values });
}

async function addGoalOnDate(date, goal) {
  setDate(date);
  await addGoal(nutritionist, patient.patientId, goal);
  setDate(TODAY);
}

test('an empty file has no last visit and covers 14 diary days', async () => {
  expect(await fetchBrief()).toEqual({
    lastVisit: null,
    metrics: [],
    goals: [],
    diary: {
      dayCount: 14,
      completeDayCount: 0,
      partialDayCount: 0,
      skippedMeal: null,
      averageKcal: null,
      target: null,
      missedMeals: [],
      topFoods: [],
    },
  });
});

describe('the last visit', () => {
  beforeEach(() => addReading(LAST_VISIT));

  test("is not today's measurement", async () => {
    await addReading(TODAY);
    expect((await fetchBrief()).lastVisit).toBe(LAST_VISIT);
  });

  test("is not a home scale's reading", async () => {
    const { id } = await addReading('2027-03-05');
    await server.db.updateTable('measurements').set({ source: 'scale' }).where('id', '=', id).execute();
    expect((await fetchBrief()).lastVisit).toBe(LAST_VISIT);
  });

  test("is a later done visit, dated in the practice's time zone", async () => {
    await openAllHours(nutritionist);
    const { id } = await nutritionist.call(appointmentRoutes.create, {
      body: { patientId: patient.patientId, startsAt: '2027-03-04T23:30:00Z', durationMin: 30 },
    });
    await nutritionist.call(appointmentRoutes.mark, { params: { id }, body: { status: 'done' } });
    expect((await fetchBrief()).lastVisit).toBe('2027-03-05');
  });
});

describe('measurements and goals', () => {
  beforeEach(async () => {
    await addReading('2027-02-01', { weightKg: 80, waistCm: 92 });
    await addReading(LAST_VISIT, { weightKg: 78, hipCm: 104 });
    await addReading(TODAY, { weightKg: 76.4, waistCm: 89.5, bodyFatPct: 33 });
  });

  test('each change is counted from the latest value at the last visit', async () => {
    const { metrics } = await fetchBrief();
    expect(Object.fromEntries(metrics.map(({ metric, change }) => [metric, change]))).toEqual({
      weightKg: -1.6,
      heightCm: 0,
      // 78 / 2.56 = 30.5 and 76.4 / 2.56 = 29.8.
      bmi: -0.7,
      waistCm: -2.5,
      hipCm: null,
      bodyFatPct: null,
    });
  });

  test('a goal has its progress at the last visit and now', async () => {
    await addGoalOnDate('2027-02-01', { startValue: 80, targetValue: 72 });
    // 2 kg, then 3.6 kg, of 8 kg.
    expect((await fetchBrief()).goals).toMatchObject([{ previousProgressPct: 25, goal: { progressPct: 45 } }]);
  });

  test('a goal set after the last visit has no previous progress', async () => {
    await addGoalOnDate('2027-03-02', { startValue: 80, targetValue: 72 });
    expect((await fetchBrief()).goals).toMatchObject([{ previousProgressPct: null }]);
  });

  test('a goal achieved before the last visit is omitted', async () => {
    await addGoalOnDate('2027-01-01', { startValue: 85, targetValue: 80 });
    expect((await fetchBrief()).goals).toEqual([]);
  });
});

describe('the diary', () => {
  const FOOD_NAMES = { breakfast: 'Oats', lunch: 'Rice', dinner: 'Salmon', snack: 'Apple' };

  const KCAL_BY_DATE = {
    '2027-02-28': { breakfast: 900, lunch: 900, dinner: 900 },
    '2027-03-01': { breakfast: 400, lunch: 900, dinner: 800 },
    '2027-03-02': { breakfast: 300, lunch: 800, dinner: 700, snack: 100 },
    '2027-03-03': { lunch: 600 },
    '2027-03-04': { breakfast: 300, lunch: 700, snack: 100 },
    '2027-03-05': { breakfast: 200, lunch: 400 },
    '2027-03-10': { breakfast: 400, lunch: 600, dinner: 700 },
    [TODAY]: { breakfast: 900 },
  };

  function buildDay([date, kcalByMeal]) {
    return Object.entries(kcalByMeal).map(([meal, kcal]) =>
      buildEntry({ date, meal, kcal, foodName: FOOD_NAMES[meal] }),
    );
  }

  async function fetchDiarySummary() {
    return (await fetchBrief()).diary;
  }

  beforeEach(async () => {
    const water = buildEntry({ date: '2027-03-06', meal: 'snack', sourceId: WATER_SOURCE_ID, kcal: 0 });
    await addReading(LAST_VISIT);
    await syncEntries(patient, [...Object.entries(KCAL_BY_DATE).flatMap(buildDay), water]);
  });

  test('counts complete and partial days from the last visit to yesterday', async () => {
    expect(await fetchDiarySummary()).toMatchObject({ dayCount: 10, completeDayCount: 3, partialDayCount: 3 });
  });

  test('averages only the complete days', async () => {
    // (2100 + 1900 + 1700) / 3
    expect((await fetchDiarySummary()).averageKcal).toBe(1900);
  });

  test('compares each complete day with the target of that day', async () => {
    await addTarget(nutritionist, patient.patientId, { startDate: '2027-03-02', dailyKcal: 2000 });
    await addTarget(nutritionist, patient.patientId, { startDate: '2027-03-08', dailyKcal: 1500 });
    // 1 March has no target, 2 March is 100 kcal under and 10 March is 200 kcal over.
    expect((await fetchDiarySummary()).target).toEqual({ dayCount: 2, averageKcal: 1750, differenceKcal: 50 });
  });

  test('counts a missed meal only on a day with some food', async () => {
    expect((await fetchDiarySummary()).missedMeals).toEqual([
      { meal: 'dinner', dayCount: 3 },
      { meal: 'breakfast', dayCount: 1 },
    ]);
  });

  test('ranks foods by their share of the 8,000 kcal logged', async () => {
    expect((await fetchDiarySummary()).topFoods).toMatchObject([
      { foodName: 'Rice', entryCount: 6, kcal: 4000, sharePct: 50 },
      { foodName: 'Salmon', entryCount: 3, kcal: 2200, sharePct: 27.5 },
      { foodName: 'Oats', entryCount: 5, kcal: 1600, sharePct: 20 },
      { foodName: 'Apple', entryCount: 2, kcal: 200, sharePct: 2.5 },
    ]);
  });

  test('groups free-text foods whatever their case', async () => {
    await syncEntries(patient, [buildEntry({ date: '2027-03-03', foodName: 'RICE', kcal: 500 })]);
    expect((await fetchDiarySummary()).topFoods[0]).toMatchObject({ entryCount: 7, kcal: 4500 });
  });

  test('lists at most five foods', async () => {
    await syncEntries(
      patient,
      ['Pear', 'Plum'].map((foodName) => buildEntry({ date: '2027-03-03', foodName })),
    );
    expect((await fetchDiarySummary()).topFoods).toHaveLength(5);
  });
});
