import { expect, test } from 'vitest';
import {
  buildShoppingList,
  convertDiaryEntries,
  findLoggedOption,
  findMenuOnDate,
  isLoggableDate,
  planContentSchema,
  refreshFoods,
  upsertMenu,
} from '.';
import { buildMenu, buildServing, getTableFood } from '../../../dev/plans/buildMenu';
import { createFreeTextEntry, createServingEntry, createWaterEntry } from '../diary';

const WORKDAY = buildMenu('Workday', { snack: [['banana', 0.5, ['apple']]] }, { weekdays: ['mon', 'tue', 'wed'] });
const SUNDAY = buildMenu('Sunday', { breakfast: [['banana', 2]] }, { weekdays: ['sun'] });
const PLAN = { notes: '', menus: [WORKDAY, SUNDAY] };
const SLOT = { date: '2027-03-01', meal: 'snack' };

test.each([
  ['2027-03-01', WORKDAY],
  ['2027-03-04', undefined],
  ['2027-03-07', SUNDAY],
])('%s has the menu of its weekday', (date, expectedMenu) => {
  expect(findMenuOnDate(PLAN, date)).toBe(expectedMenu);
});

test('assigning a weekday to a menu removes it from the other menu', () => {
  expect(upsertMenu(PLAN, { ...SUNDAY, weekdays: ['sun', 'mon'] }).menus[0].weekdays).toEqual(['tue', 'wed']);
});

test('a plan cannot have two menus on one weekday', () => {
  expect(planContentSchema.safeParse({ menus: [WORKDAY, { ...SUNDAY, weekdays: ['mon'] }] }).success).toBe(false);
});

test('the shopping list sums a food over the week and rounds its units up', () => {
  expect(buildShoppingList(PLAN, 'en')).toEqual([
    { group: 'fruit', items: [{ foodId: 'banana', name: 'Banana', amount: '4 medium · 413 g' }] },
  ]);
});

test('a food from the diary regains its allergens from the table', () => {
  const items = convertDiaryEntries([createServingEntry(buildServing(['peanuts', 1]), SLOT, 'en')]);
  const { menus } = refreshFoods({ menus: [{ ...SUNDAY, items }] }, getTableFood);
  expect(menus[0].items[0].food.allergens).toEqual(['peanut']);
});

test.each([
  ['water', createWaterEntry(SLOT.date, 'Water')],
  [
    'free text with 800 kcal in 1 g',
    createFreeTextEntry({ foodName: 'Pizza', grams: 1, kcal: 800, proteinG: null, carbsG: null, fatG: null }, SLOT),
  ],
])('a diary entry of %s does not become a plan item', (_description, entry) => {
  expect(convertDiaryEntries([entry])).toEqual([]);
});

test('an item counts as logged when its swap is in that meal', () => {
  const [item] = WORKDAY.items;
  expect(findLoggedOption(item, [createServingEntry(item.swaps[0], SLOT, 'en')])).toBe(item.swaps[0]);
});

test.each([
  ['before the plan', '2027-03-01', '2027-03-05', false],
  ['since the plan', '2027-03-02', '2027-03-05', true],
  ['in the future', '2027-03-06', '2027-03-05', false],
  ["today in a time zone behind the practice's", '2027-03-01', '2027-03-01', true],
])('a date %s (%s, on %s) is loggable: %s', (_description, date, today, expected) => {
  expect(isLoggableDate({ startDate: '2027-03-02' }, date, today)).toBe(expected);
});
