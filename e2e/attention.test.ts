import { expect, getButton, getField, getText, test } from './support';
import { seedPreviousVisit } from './support/followUp';

async function openAttentionList(openPage, nutritionist) {
  const page = await openPage(nutritionist, '/patients');
  await page.getByRole('radio', { name: 'Needs attention (1)' }).click();
  return page;
}

test.beforeEach(({ nutritionist, patient }) => seedPreviousVisit(nutritionist, patient));

test('booking from a reason removes that reason', async ({ openPage, nutritionist }) => {
  const page = await openAttentionList(openPage, nutritionist);

  await getButton(page, 'Book next visit').click();
  await page.getByRole('radio', { name: '+2 weeks' }).click();
  await page.getByRole('radio', { name: '10:30' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^No next visit is booked/)).toHaveCount(0);
  await expect(getText(page, 'No food logged for 9 days.')).toBeVisible();
});

test('a snoozed reason is hidden until it is shown again', async ({ openPage, nutritionist }) => {
  const page = await openAttentionList(openPage, nutritionist);
  const reason = getText(page, 'No food logged for 9 days.');

  await getButton(page, 'Snooze: No diary 9 d').click();
  await expect(reason).toBeHidden();
  await getButton(page, 'Show now').click();

  await expect(reason).toBeVisible();
});

test('an archived patient is found by search and restored', async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/goals`);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: /^Archive patient/ }).click();
  await getText(page, 'Patient archived').waitFor();

  await page.goto('/patients');
  await page.getByRole('radio', { name: 'Archived (1)' }).waitFor();
  await expect(getText(page, 'Ana Ruiz')).toBeHidden();
  await getField(page, 'Search by name').fill('ana');
  await getText(page, 'Ana Ruiz').click();
  await getButton(page, 'Restore').click();

  await expect(getText(page, 'Patient archived')).toBeHidden();
});
