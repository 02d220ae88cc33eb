import { patientRoutes } from '@mesura/domain/patients';
import { buildEntry, syncEntries } from '../server/src/diary/testing/diaryFixtures';
import { expect, getButton, getField, getText, openTab, readBrowserStorage, test } from './support';
import { loadScreen, seedDemo } from './support/demo';

async function confirmTransfer(patientPage, code) {
  await patientPage.getByRole('button', { name: /^Link nutritionist/ }).click();
  await getField(patientPage, 'Invite code').fill(code);
  await getButton(patientPage, 'Continue').click();
  await expect(getText(patientPage, 'Clínica Soler')).toBeVisible();
  await getButton(patientPage, 'Confirm transfer').click();
  await expect(getText(patientPage, 'Your file is now with Diego Soler.')).toBeVisible();
}

test('after a transfer, the new nutritionist sees the history and the old one sees "Transferred"', async ({
  server,
  openPage,
}) => {
  const { ana, laura, diego, transferCode } = await seedDemo(server);
  const measurementsPath = `/patients/${ana.patientId}/measurements`;
  const oldPage = await openPage(laura, measurementsPath);
  await expect(oldPage.getByRole('img', { name: 'Weight chart, 6 points' })).toBeVisible();

  await confirmTransfer(await openPage(ana, '/settings'), transferCode);

  const newPage = await openPage(diego, measurementsPath);
  await expect(newPage.getByRole('img', { name: /peso, 6 puntos/i })).toBeVisible();
  await openTab(oldPage, 'Goals');
  await expect(getText(oldPage, 'You do not have access to this record.')).toBeVisible();
  await oldPage.goto('/patients');
  await getField(oldPage, 'Search by name').fill('Ana Ruiz');
  await expect(getText(oldPage, 'Transferred')).toHaveCount(1);
});

test("after a transfer, the old nutritionist's browser storage holds only the list row", async ({
  server,
  openPage,
}) => {
  const { ana, laura, transferCode, filePaths } = await seedDemo(server);
  const oldPage = await openPage(laura);
  for (const path of [...filePaths, '/notices', '/agenda', '/settings']) {
    await loadScreen(oldPage, path);
  }
  const countMentions = async (text) => (await readBrowserStorage(oldPage)).split(text).length - 1;
  expect(await countMentions(ana.patientId)).toBeGreaterThan(filePaths.length);

  await confirmTransfer(await openPage(ana, '/settings'), transferCode);
  await oldPage.reload();

  await expect.poll(() => countMentions(ana.patientId)).toBe(1);
  expect(await countMentions(ana.user.email)).toBe(0);
});

test('an unlinked patient who is invited again keeps their diary', async ({ openPage, nutritionist, patient }) => {
  const params = { id: patient.patientId };
  const entry = buildEntry();
  await syncEntries(patient, [entry]);
  await nutritionist.call(patientRoutes.unlink, { params });
  const { inviteCode } = await nutritionist.call(patientRoutes.invite, { params });
  const page = await openPage(patient, `/join?code=${inviteCode}`);

  await getButton(page, 'Continue').click();
  await getButton(page, 'Confirm transfer').click();

  await expect(page).toHaveURL('/home');
  await page.goto(`/diary?date=${entry.date}`);
  await expect(getText(page, entry.foodName)).toBeVisible();
});
