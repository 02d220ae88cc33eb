import type { Food } from '../foods/food';
import type { Language } from '../language';
import { formatShortNumber } from '../numbers';
import { MACRONUTRIENTS, type Nutrients, scaleNutrients, sumNutrients } from '../nutrients';
import { normalizeSearchText } from '../text';
import type { DiaryEntry, FreeTextFood } from './schemas';
import type { Serving } from './servings';

export const WATER_SOURCE_ID = 'water';

export const WATER_GLASS_ML = 250;

const FREE_TEXT_ID_PREFIX = 'text:';

export type EntrySlot = Pick<DiaryEntry, 'date' | 'meal'>;

/** An entry before the device gives it an id and an edit time. */
export type NewDiaryEntry = Omit<DiaryEntry, 'id' | 'editedAt'>;

export function calculateEntryAmounts(per100g: Nutrients, grams: number): Omit<FreeTextFood, 'foodName'> {
  const { kcal, proteinG, carbsG, fatG } = scaleNutrients(per100g, grams);
  return { grams, kcal, proteinG, carbsG, fatG };
}

export function createFreeTextEntry(food: FreeTextFood, { date, meal }: EntrySlot): NewDiaryEntry {
  return { ...food, date, meal, sourceId: null, per100g: null, portion: null };
}

export function createServingEntry(
  { food, grams, portion }: Serving,
  slot: EntrySlot,
  language: Language,
): NewDiaryEntry {
  const entry = createFreeTextEntry(
    { foodName: food.name[language], ...calculateEntryAmounts(food.per100g, grams) },
    slot,
  );
  return food.id.startsWith(FREE_TEXT_ID_PREFIX)
    ? entry
    : { ...entry, sourceId: food.id, per100g: food.per100g, portion };
}

export function createWaterEntry(date: DiaryEntry['date'], foodName: string): NewDiaryEntry {
  const glass = { foodName, grams: WATER_GLASS_ML, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  return { ...createFreeTextEntry(glass, { date, meal: 'snack' }), sourceId: WATER_SOURCE_ID };
}

export function isWaterEntry({ sourceId }: Pick<DiaryEntry, 'sourceId'>): boolean {
  return sourceId === WATER_SOURCE_ID;
}

export function formatWaterVolume(millilitres: number, language: Language): string {
  return `${formatShortNumber(millilitres / 1000, language, 2)} L`;
}

/** Identifies the food of an entry. Free-text entries with the same name are one food. */
export function getEntryFoodId({ sourceId, foodName }: Pick<DiaryEntry, 'sourceId' | 'foodName'>): string {
  return sourceId ?? FREE_TEXT_ID_PREFIX + normalizeSearchText(foodName);
}

export function getEntryNutrients(entry: NewDiaryEntry): Nutrients {
  return entry.per100g ? scaleNutrients(entry.per100g, entry.grams) : sumNutrients([entry]);
}

/** The result is not rounded, so scaling it to `entry.grams` gives the typed amounts again. */
function derivePer100g(entry: NewDiaryEntry): Nutrients {
  const per100g = { ...getEntryNutrients(entry), kcal: (entry.kcal * 100) / entry.grams };
  for (const macronutrient of MACRONUTRIENTS) {
    const amount = entry[macronutrient];
    per100g[macronutrient] = amount === null ? null : (amount * 100) / entry.grams;
  }
  return per100g;
}

/** Rebuilds a serving from the values that the entry holds, without the food table. */
export function getEntryServing(entry: NewDiaryEntry): Serving {
  const { foodName, grams, portion } = entry;
  const food: Food = {
    id: getEntryFoodId(entry),
    name: { en: foodName, es: foodName },
    group: 'other',
    per100g: entry.per100g ?? derivePer100g(entry),
    portions: portion ? [portion] : [],
    allergens: null,
  };
  return { food, grams, portion };
}
