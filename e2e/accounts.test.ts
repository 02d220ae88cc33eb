import { authRoutes } from '@mesura/domain/accounts';
import {
  DEV_PASSWORD,
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  readBrowserStorage,
  signInUser,
  submitSignIn,
  test,
  waitForLatestMail,
} from './support';

async function openNewTab(page) {
  const newTab = await page.context().newPage();
  await newTab.goto('/');
  return newTab;
}

async function changePassword(page) {
  await getButton(page, 'Change password').click();
  await fillFields(page, { 'Current password': DEV_PASSWORD, 'New password': 'a new password' });
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Password changed')).toBeVisible();
}

test('by default a session lasts only as long as its tab', async ({ openPage, patient }) => {
  const page = await openPage(null);
  await submitSignIn(page, patient.user.email);
  await expect(getText(page, 'Hello, Ana')).toBeVisible();

  const newTab = await openNewTab(page);

  await expect(getButton(newTab, 'Sign in')).toBeVisible();
  expect(await readBrowserStorage(newTab)).not.toContain('Ana Ruiz');
});

test('"Stay signed in" keeps the session for a new tab', async ({ openPage, patient }) => {
  const page = await openPage(null);
  await page.getByRole('checkbox', { name: 'Stay signed in' }).press('Space');
  await submitSignIn(page, patient.user.email);
  await expect(getText(page, 'Hello, Ana')).toBeVisible();

  await expect(getText(await openNewTab(page), 'Hello, Ana')).toBeVisible();
});

test("sign-out leaves neither the token nor the user's data in the browser", async ({ openPage, patient }) => {
  const page = await openPage(patient);
  await openTab(page, 'Settings');

  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readBrowserStorage(page)).not.toMatch(new RegExp(`Ana Ruiz|${patient.token}|${patient.patientId}`));
});

test('an offline sign-out ends the session in the other tabs', async ({ server, openPage, patient }) => {
  const page = await openPage(patient, '/settings');
  const otherTab = await openNewTab(page);
  await expect(getText(otherTab, 'Hello, Ana')).toBeVisible();
  await page.context().route(`${server.url}/api/**`, (route) => route.abort());

  await getButton(page, 'Sign out').click();

  await expect(getButton(otherTab, 'Sign in')).toBeVisible();
  expect(await readBrowserStorage(otherTab)).not.toContain(patient.patientId);
});

test('a 401 returns to sign-in with the reason', async ({ openPage, nutritionist }) => {
  const page = await openPage(nutritionist, '/settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await nutritionist.call(authRoutes.signOut);

  await page.getByRole('radio', { name: 'English' }).click();

  await expect(getText(page, 'Your session has ended. Sign in again.')).toBeVisible();
});

test('a forgotten password is reset with the emailed code', async ({ server, openPage, nutritionist }) => {
  const page = await openPage(null);
  await getButton(page, 'Forgot your password?').click();
  await expect(page).toHaveURL('/forgot-password');
  await getField(page, 'Email').fill(nutritionist.user.email);
  await getButton(page, 'Send code').click();
  const [code] = (await waitForLatestMail(server, nutritionist.user.email)).text.match(/^[A-Z2-9]{8}$/m);

  await fillFields(page, { Code: code, 'New password': 'a new password' });
  await getButton(page, 'Save and sign in').click();

  await expect(page).toHaveURL('/agenda');
});

test('changing the password keeps this browser signed in', async ({ server, openPage, patient }) => {
  const page = await openPage(patient, '/settings');
  await changePassword(page);

  await page.goto('/');

  await expect(getText(page, 'Hello, Ana')).toBeVisible();
  await expect(signInUser(server.url, patient.user.email)).rejects.toThrow('401');
});

test('changing the password keeps the other tabs signed in', async ({ openPage, patient }) => {
  const page = await openPage(patient, '/settings');
  const otherTab = await openNewTab(page);
  await openTab(otherTab, 'Settings');
  await changePassword(page);

  const response = otherTab.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await otherTab.getByRole('radio', { name: 'Español' }).click();

  expect((await response).status()).toBe(200);
});

test('the language chosen in Settings survives a reload', async ({ openPage, patient }) => {
  const page = await openPage(patient, '/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(getButton(page, 'Cerrar sesión')).toBeVisible();

  await page.goto('/');

  await expect(getText(page, 'Hola, Ana')).toBeVisible();
});

test('a patient deletes their account', async ({ openPage, patient }) => {
  const page = await openPage(patient, '/settings');
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(DEV_PASSWORD);

  await getButton(page, 'Delete my account').click();

  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
});
