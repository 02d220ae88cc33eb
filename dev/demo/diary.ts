import type { CalendarDate } from '@mesura/domain/dates';
import {
  calculatePortionGrams,
  createServingEntry,
  createWaterEntry,
  diaryRoutes,
  MAX_SYNC_BATCH_SIZE,
  type Meal,
  MEALS,
  type NewDiaryEntry,
  type Serving,
  type TargetInput,
  targetRoutes,
} from '@mesura/domain/diary';
import { type FoodCatalog, loadFoodCatalog } from '@mesura/domain/foods';
import { v7 as generateOrderedUuid } from 'uuid';
import type { PatientClient } from '../api/accounts';
import type { Demo } from './demo';
import { DISHES, MENU_KCAL } from './diaryMenus';

interface DemoDiary {
  patientKey: keyof Demo['patients'];
  target: Omit<TargetInput, 'startDate'>;
  /** The usual intake of a fully logged day. */
  intakeKcal: number;
  firstDayOffset: number;
  lastDayOffset: number;
}

const DIARIES: DemoDiary[] = [
  {
    patientKey: 'ana',
    target: { dailyKcal: 1700, proteinG: 105, carbsG: 190, fatG: 57 },
    intakeKcal: 1700,
    firstDayOffset: -56,
    lastDayOffset: 0,
  },
  {
    patientKey: 'tom',
    target: { dailyKcal: 2200, proteinG: 135, carbsG: 245, fatG: 75 },
    intakeKcal: 2400,
    firstDayOffset: -56,
    lastDayOffset: -1,
  },
  {
    patientKey: 'grace',
    target: { dailyKcal: 1900, proteinG: 110, carbsG: 220, fatG: 64 },
    intakeKcal: 1850,
    firstDayOffset: -49,
    lastDayOffset: 0,
  },
  { patientKey: 'begona', target: { dailyKcal: 1600 }, intakeKcal: 1700, firstDayOffset: -28, lastDayOffset: -9 },
  { patientKey: 'noor', target: { dailyKcal: 2300 }, intakeKcal: 2100, firstDayOffset: -4, lastDayOffset: -1 },
  { patientKey: 'pablo', target: { dailyKcal: 2100 }, intakeKcal: 2150, firstDayOffset: -4, lastDayOffset: -1 },
];

const PARTIAL_DAY_OFFSETS = [0, -5, -17, -26, -40];

const SKIPPED_DAY_OFFSETS = [-12, -33, -34];

/** Rounds `grams` to a household quantity when one is within a fifth of it. */
function createServing(catalog: FoodCatalog, foodId: string, grams: number): Serving {
  const food = catalog.findFood(foodId);
  if (!food) {
    throw new Error(`The food table has no food with id "${foodId}"`);
  }
  const householdServings = food.portions.map((portion) => {
    const quantity = Math.round(grams / portion.grams / portion.step) * portion.step;
    return { food, portion, grams: calculatePortionGrams(portion, quantity) };
  });
  return (
    householdServings.find((serving) => Math.abs(serving.grams - grams) <= grams / 5) ?? {
      food,
      portion: null,
      grams: Math.round(grams),
    }
  );
}

function createDayEntries(
  catalog: FoodCatalog,
  diary: DemoDiary,
  date: CalendarDate,
  dayOffset: number,
): NewDiaryEntry[] {
  if (SKIPPED_DAY_OFFSETS.includes(dayOffset)) {
    return [];
  }
  const menuIndex = DIARIES.indexOf(diary) - dayOffset;
  const meals: readonly Meal[] = PARTIAL_DAY_OFFSETS.includes(dayOffset) ? ['breakfast', 'lunch'] : MEALS;
  const foodEntries = meals.flatMap((meal) =>
    Object.entries(DISHES[meal][menuIndex % DISHES[meal].length] ?? {}).map(([foodId, grams]) =>
      createServingEntry(createServing(catalog, foodId, (grams * diary.intakeKcal) / MENU_KCAL), { date, meal }, 'en'),
    ),
  );
  const glassCount = meals.length + 1 + (menuIndex % 4);
  return [...foodEntries, ...Array.from({ length: glassCount }, () => createWaterEntry(date, 'Water'))];
}

async function uploadEntries(patient: PatientClient, newEntries: NewDiaryEntry[]): Promise<void> {
  const entries = newEntries.map((entry) => ({
    ...entry,
    id: generateOrderedUuid(),
    editedAt: `${entry.date}T00:00:00Z`,
  }));
  for (let startIndex = 0; startIndex < entries.length; startIndex += MAX_SYNC_BATCH_SIZE) {
    const body = { entries: entries.slice(startIndex, startIndex + MAX_SYNC_BATCH_SIZE) };
    const { results } = await patient.call(diaryRoutes.sync, { body });
    const refusal = results.find(({ status }) => status === 'refused');
    if (refusal) {
      throw new Error(`Demo diary entry ${refusal.id} was refused: ${refusal.reason}`);
    }
  }
}

export async function seedDiary(demo: Demo): Promise<void> {
  const catalog = await loadFoodCatalog();
  for (const diary of DIARIES) {
    const { patientKey, target, firstDayOffset, lastDayOffset } = diary;
    const patient = demo.patients[patientKey];
    const nutritionist = patientKey === 'pablo' ? demo.marta : demo.laura;
    await nutritionist.call(targetRoutes.create, {
      params: { id: patient.patientId },
      body: { ...target, startDate: demo.getDate(firstDayOffset) },
    });
    const dayOffsets = Array.from({ length: lastDayOffset - firstDayOffset + 1 }, (_, index) => firstDayOffset + index);
    await uploadEntries(
      patient,
      dayOffsets.flatMap((dayOffset) => createDayEntries(catalog, diary, demo.getDate(dayOffset), dayOffset)),
    );
  }
}
