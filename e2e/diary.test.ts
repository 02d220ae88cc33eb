import { addTarget, buildEntry, fetchEntries, syncEntries } from '../server/src/diary/testing/diaryFixtures';
import { expect, fillFields, getButton, getDialog, getField, getText, test } from './support';
import { swipeHorizontally } from './support/swipeHorizontally';

const MARCH_1 = '/diary?date=2024-03-01';
const MARCH_2 = '/diary?date=2024-03-02';

function expectStoredEntries(patient, expectedEntries) {
  return expect.poll(() => fetchEntries(patient)).toMatchObject(expectedEntries);
}

function getFoodRow(scope, name) {
  return scope.getByRole('button', { name: new RegExp(`^${name}`) }).first();
}

test('an entry added offline is pending, then the nutritionist sees it', async ({
  openPage,
  nutritionist,
  patient,
}) => {
  const page = await openPage(patient, MARCH_2);
  await getText(page, 'No target yet').waitFor();
  await page.context().setOffline(true);

  await getButton(page, 'Add to Lunch').click();
  await getButton(page, 'Enter manually').click();
  await fillFields(page, { Food: 'rice', 'Amount (g)': '150', 'Energy (kcal)': '195' });
  await getButton(page, 'Add').click();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, 'Pending')).toBeHidden();
  const reviewPage = await openPage(nutritionist, `/patients/${patient.patientId}${MARCH_2}`);
  await expect(getText(reviewPage, 'rice')).toBeVisible();
  await expect(reviewPage.getByRole('radio', { name: 'Saturday 2 March 2024, 195 kcal' })).toBeChecked();
});

test('a searched food is logged in 3 actions, on the day on screen', async ({ openPage, patient }) => {
  const page = await openPage(patient, MARCH_2);
  await getButton(page, 'Previous day').click();

  await getButton(page, 'Add to Snacks').click();
  await getField(page, 'Search foods').fill('apple');
  await getButton(page, 'Add Apple').click();

  await expectStoredEntries(patient, [{ foodName: 'Apple', date: '2024-03-01', meal: 'snack' }]);
});

test('a searched food is logged with exact grams in 5 actions', async ({ openPage, patient }) => {
  const page = await openPage(patient, MARCH_2);

  await getButton(page, 'Add to Lunch').click();
  await getField(page, 'Search foods').fill('white rice');
  await getFoodRow(page, 'White rice').click();
  await getField(page, 'Amount (g)').fill('150');
  await getButton(page, 'Add').click();

  await expect(getText(page, '1 food · 195 kcal')).toBeVisible();
  await expectStoredEntries(patient, [{ grams: 150, kcal: 195 }]);
});

test('a food table that fails to load offers manual entry', async ({ openPage, patient }) => {
  const page = await openPage(patient, MARCH_2);
  await page.route(/foodTable/, (route) => route.abort());
  await page.reload();

  await getButton(page, 'Add to Lunch').click();

  await expect(getText(page, 'Food search unavailable, enter manually')).toBeVisible();
});

test.describe('with rice at lunch on 1 March', () => {
  test.beforeEach(({ patient }) => syncEntries(patient, [buildEntry()]));

  test('a recent food is logged in 2 actions', async ({ openPage, patient }) => {
    const page = await openPage(patient, MARCH_2);

    await getButton(page, 'Add to Dinner').click();
    await getButton(page, 'Add rice').click();

    await expectStoredEntries(patient, [{ meal: 'lunch' }, { meal: 'dinner', grams: 150, kcal: 195 }]);
  });

  test("yesterday's meal is logged in 1 action", async ({ openPage, patient }) => {
    const page = await openPage(patient, MARCH_2);

    await getButton(page, 'Same as yesterday').click();

    await expectStoredEntries(patient, [{ date: '2024-03-01' }, { date: '2024-03-02', meal: 'lunch', kcal: 195 }]);
  });

  test('an entry moves to another meal and day', async ({ openPage, patient }) => {
    const page = await openPage(patient, MARCH_1);

    await getFoodRow(page, 'rice').click();
    await page.getByRole('radio', { name: 'Dinner' }).click();
    await getButton(getDialog(page), 'Next day').click();
    await getButton(page, 'Save').click();

    await expectStoredEntries(patient, [{ date: '2024-03-02', meal: 'dinner', kcal: 195 }]);
  });

  test('a swipe to the right shows the previous day', async ({ openPage, patient }) => {
    const page = await openPage(patient, MARCH_2, { hasTouch: true });
    await getText(page, 'No target yet').waitFor();

    await swipeHorizontally(page.getByRole('heading', { name: 'Breakfast' }), 150);

    await expect(getText(page, 'rice')).toBeVisible();
  });

  test('five quick steps back show only the chosen day when responses arrive out of order', async ({
    openPage,
    patient,
  }) => {
    await syncEntries(patient, [buildEntry({ date: '2024-03-06', foodName: 'soup' })]);
    const page = await openPage(patient, '/settings');
    const delayedRoutes = [];
    await page.route(/from=2024-03-04/, (route) => delayedRoutes.push(route));
    await page.goto('/diary?date=2024-03-06');

    await getButton(page, 'Previous day').click({ clickCount: 5 });
    await getText(page, 'rice').waitFor();
    await Promise.all([page.waitForResponse(/from=2024-03-04/), ...delayedRoutes.map((route) => route.continue())]);

    await expect(getText(page, /^(rice|soup)$/)).toHaveText(['rice']);
  });

  test('a past day keeps its target after the nutritionist sets a new one', async ({
    openPage,
    nutritionist,
    patient,
  }) => {
    await addTarget(nutritionist, patient.patientId, { startDate: '2024-03-01', dailyKcal: 2000 });
    const page = await openPage(nutritionist, `/patients/${patient.patientId}${MARCH_1}`);

    await getButton(page, 'Set target').click();
    await getField(page, 'Daily energy (kcal)').fill('1700');
    await getButton(page, 'Save').click();
    await getText(page, '1,700 kcal').waitFor();

    await expect(page.getByRole('img', { name: '195 of 2,000' })).toBeVisible();
  });
});
