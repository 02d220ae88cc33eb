import { measurementRoutes } from '@mesura/domain/measurements';
import {
  DEV_PASSWORD,
  expect,
  fillFields,
  getButton,
  getDialog,
  getField,
  getText,
  invitePatient,
  openTab,
  signUpUser,
  submitSignIn,
  test,
  waitForLatestMail,
} from './support';

test('a new nutritionist buys the monthly plan, which enables inviting', async ({ openPage }) => {
  const page = await openPage(null);
  await getButton(page, 'Create account').click();
  await page.getByRole('radio', { name: 'I am a nutritionist' }).click();
  await fillFields(page, { 'Full name': 'Laura Vega', Email: 'laura@mesura.test', Password: DEV_PASSWORD });
  await getButton(page, 'Create account').click();
  await expect(page).toHaveURL('/subscription');
  await getButton(page, 'Back').click();
  await openTab(page, 'Patients');
  await expect(getButton(page, '+ Invite patient')).toBeDisabled();

  await getButton(page, 'See plans').click();
  await getButton(page, 'Buy monthly plan').click();
  await getButton(page, 'Go to patients').click();

  await expect(getButton(page, '+ Invite patient')).toBeEnabled();
});

test('an invited patient signs up with the emailed code and appears as linked', async ({
  server,
  openPage,
  nutritionist,
}) => {
  const nutritionistPage = await openPage(nutritionist, '/patients');
  await getButton(nutritionistPage, '+ Invite patient').click();
  await fillFields(nutritionistPage, { 'Full name': 'Ana Ruiz', Email: 'ana@mesura.test' });
  await getButton(nutritionistPage, 'Send invite').click();
  const [code] = (await waitForLatestMail(server, 'ana@mesura.test')).text.match(/^[A-Z2-9]{6}$/m);
  await expect(getDialog(nutritionistPage)).toContainText(code);

  const patientPage = await openPage(null);
  await getButton(patientPage, 'Create account').click();
  await patientPage.getByRole('radio', { name: 'I am a patient' }).click();
  await fillFields(patientPage, {
    'Full name': 'Ana Ruiz',
    Email: 'ana@mesura.test',
    Password: DEV_PASSWORD,
    'Invite code': code,
  });
  await patientPage.keyboard.press('Enter');

  await expect(getText(patientPage, 'Hello, Ana')).toBeVisible();
  await nutritionistPage.reload();
  await expect(nutritionistPage.getByRole('button', { name: /^Ana Ruiz/ }).first()).toContainText('Linked');
});

test('an invite link to a record with clinical data asks for the birth date', async ({ openPage, nutritionist }) => {
  const { id, email, inviteCode } = await invitePatient(nutritionist, { birthDate: '1990-05-14' });
  await nutritionist.call(measurementRoutes.create, {
    params: { id },
    body: { date: '2024-03-01', weightKg: 70, heightCm: 175 },
  });
  const page = await openPage(null, `/join?code=${inviteCode}`);
  await fillFields(page, { 'Full name': 'Ana Ruiz', Email: email, Password: DEV_PASSWORD });
  await getButton(page, 'Create account').click();

  await getField(page, 'Date of birth').fill('1990-05-14');
  await getButton(page, 'Create account').click();

  await expect(getText(page, 'Hello, Ana')).toBeVisible();
});

test('a patient with an account but no record follows the invite link and links', async ({
  server,
  openPage,
  nutritionist,
}) => {
  const { user } = await signUpUser(server.url);
  const { inviteCode } = await invitePatient(nutritionist);
  const page = await openPage(null, `/join?code=${inviteCode}`);
  await getButton(page, 'I already have an account').click();
  await submitSignIn(page, user.email);

  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Hello, Ana')).toBeVisible();
});
