import { expect, getButton, getDialog, getField, getText, invitePatient, openTab, test } from './support';

function getPatientRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).first();
}

test('a profile tab has its own URL and title, and survives a reload', async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, '/patients');
  await getPatientRow(page, 'Ana Ruiz').click();
  await openTab(page, 'Goals');
  await expect(page).toHaveURL(`/patients/${patient.patientId}/goals`);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Goals', selected: true })).toBeVisible();
  await expect(page).toHaveTitle('Goals · Mesura');
});

test("the browser's Back button returns from a profile to the list", async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist);
  await openTab(page, 'Patients');
  await getPatientRow(page, 'Ana Ruiz').click();
  await expect(page).toHaveURL(`/patients/${patient.patientId}/measurements`);

  await page.goBack();

  await expect(page).toHaveURL('/patients');
  await expect(getField(page, 'Search by name')).toBeVisible();
});

test('the patient search ignores accents and case', async ({ openPage, nutritionist }) => {
  await invitePatient(nutritionist, { name: 'Begoña Muñoz' });
  await invitePatient(nutritionist, { name: 'Tom Becker' });
  const page = await openPage(nutritionist, '/patients');

  await getField(page, 'Search by name').fill('MUNOZ');

  await expect(getText(page, 'Begoña Muñoz')).toBeVisible();
  await expect(getText(page, 'Tom Becker')).toBeHidden();
});

test.describe('a list of 3,000 patients', () => {
  const getRowNames = (page) => page.getByText(/^Person \d+$/);

  test.beforeEach(async ({ server, nutritionist }) => {
    const rows = Array.from({ length: 3000 }, (_, index) => ({
      nutritionistId: nutritionist.user.id,
      name: `Person ${1000 + index}`,
      createdAt: new Date(),
    }));
    await server.db.insertInto('patients').values(rows).execute();
  });

  test('stays virtualized while it is hidden, and keeps its position', async ({ openPage, nutritionist }) => {
    const page = await openPage(nutritionist, '/patients');
    await getPatientRow(page, 'Person 1003').hover();
    await page.mouse.wheel(0, 64 * 100);

    await getPatientRow(page, 'Person 1103').click();
    await expect(page.getByRole('heading', { name: 'Person 1103' })).toBeVisible();
    expect(await getRowNames(page).count()).toBeLessThan(100);

    await page.goBack();
    await expect(getPatientRow(page, 'Person 1103')).toBeInViewport();
  });

  test('is virtualized when it mounts under another screen', async ({ openPage, nutritionist }) => {
    const page = await openPage(nutritionist, '/subscription', { viewport: { width: 390, height: 844 } });
    await getRowNames(page).first().waitFor({ state: 'attached' });

    await getButton(page, 'Back').click();
    await openTab(page, 'Patients');

    await expect(getPatientRow(page, 'Person 1007')).toBeInViewport();
    expect(await getRowNames(page).count()).toBeLessThan(100);
  });
});

test('the keyboard cannot reach a hidden tab', async ({ openPage, patient }) => {
  const page = await openPage(patient, '/diary');
  const addButton = page.getByLabel('Add to Breakfast');
  await addButton.waitFor();
  await openTab(page, 'Settings');

  await addButton.focus();

  await expect(addButton).not.toBeFocused();
});

test('Escape asks before it discards typed text', async ({ openPage, nutritionist }) => {
  const page = await openPage(nutritionist, '/patients');
  await getButton(page, '+ Invite patient').click();
  await getField(page, 'Full name').fill('Tom');

  await page.keyboard.press('Escape');
  await getButton(getDialog(page), 'Keep editing').click();

  await expect(getField(page, 'Full name')).toHaveValue('Tom');
});

test.describe("the browser's Back button with a dirty form", () => {
  let page;

  test.beforeEach(async ({ openPage, nutritionist }) => {
    await invitePatient(nutritionist);
    page = await openPage(nutritionist, '/patients');
    await getPatientRow(page, 'Ana Ruiz').click();
    await getButton(page, 'Add measurement').click();
    await getField(page, 'Weight (kg)').fill('70');
    await page.goBack();
  });

  test('keeps the form and its URL after "Keep editing"', async () => {
    await getButton(getDialog(page), 'Keep editing').click();

    await expect(getField(page, 'Weight (kg)')).toHaveValue('70');
    await expect(page).toHaveURL(/\/measurements$/);
  });

  test('returns to the list after "Discard"', async () => {
    await getButton(getDialog(page), 'Discard').click();

    await expect(page).toHaveURL('/patients');
    await expect(getField(page, 'Weight (kg)')).toBeHidden();
  });
});

test('a screen that throws offers a way back', async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/measurements`);
  // React logs the error that this test provokes.
  await page.evaluate(() => Object.assign(console, { error: console.debug }));
  await page.route('**/history', (route) => route.fulfill({ json: { items: [null] } }));
  await getButton(page, 'Patient details').click();
  await expect(getText(page, 'This screen stopped working')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Measurements', selected: true })).toBeVisible();
});
