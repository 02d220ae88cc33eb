import { addCalendarDays, getCalendarDate } from '@mesura/domain/dates';
import { createServingEntry, createUsualServing, createWaterEntry, MEAL_NAMES, MEALS } from '@mesura/domain/diary';
import { loadFoodCatalog } from '@mesura/domain/foods';
import { common } from '../../app/src/i18n/messages/common';
import { diary } from '../../app/src/i18n/messages/diary';
import { diaryReview } from '../../app/src/i18n/messages/diaryReview';
import { foods } from '../../app/src/i18n/messages/foods';
import { DISHES } from '../../dev/demo/diaryMenus';
import { addTarget, buildEntry, syncEntries } from '../../server/src/diary/testing/diaryFixtures';
import { auditScreen, getButton, getDialog, getField, getText, test } from '../support';

/** Logs the six previous days in full, and today's breakfast. */
async function seedWeek({ nutritionist, patient, language, timezoneId }) {
  const catalog = await loadFoodCatalog();
  const today = getCalendarDate(new Date(), timezoneId);
  const entries = [0, 1, 2, 3, 4, 5, 6].flatMap((daysAgo) => {
    const date = addCalendarDays(today, -daysAgo);
    return (daysAgo === 0 ? ['breakfast'] : MEALS).flatMap((meal) =>
      Object.keys(DISHES[meal][daysAgo % DISHES[meal].length]).map((foodId) =>
        createServingEntry(createUsualServing(catalog.findFood(foodId)), { date, meal }, language),
      ),
    );
  });
  await syncEntries(patient, [...entries, createWaterEntry(today, 'Water')].map(buildEntry));
  await addTarget(nutritionist, patient.patientId, { dailyKcal: 1700, proteinG: 105, carbsG: 190, fatG: 57 });
}

test.beforeEach(seedWeek);

test('Diary', async ({ openPage, patient, language }) => {
  const page = await openPage(patient, '/diary');
  await getButton(page, diary.repeatYesterday[language]).first().waitFor();
  await auditScreen(page, 'diary');
  await getText(page, / · \d+ g$/)
    .first()
    .click();
  await auditScreen(page, 'diary-edit');
  await page.context().setOffline(true);
  await getButton(page, common.save[language]).click();
  await getText(page, diary.pending[language]).waitFor();
  await auditScreen(page, 'diary-pending');
});

test('Logging a food', async ({ openPage, patient, language }) => {
  const page = await openPage(patient, '/diary');
  await getButton(page, foods.addToMeal[language].replace('{{meal}}', MEAL_NAMES.breakfast[language])).click();
  await auditScreen(page, 'diary-recent');
  await getField(page, foods.search[language]).fill({ en: 'rice', es: 'arroz' }[language]);
  await getText(getDialog(page), / · \d+ g$/)
    .first()
    .click();
  await auditScreen(page, 'diary-portion');
  await getButton(page, foods.add[language]).click();
  await getButton(page, foods.enterManually[language]).click();
  await getButton(page, foods.add[language]).click();
  await auditScreen(page, 'diary-free-text');
});

test('Diary review', async ({ openPage, nutritionist, patient, language }) => {
  await addTarget(nutritionist, patient.patientId, { startDate: '2099-01-01' });
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/diary`);
  await getText(page, diaryReview.averages[language]).waitFor();
  await auditScreen(page, 'diary-review');
});
