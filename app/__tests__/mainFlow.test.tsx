import { screen, waitFor } from '@testing-library/react-native';
import { DEV_PASSWORD, fillFields, generateEmail, launchApp, pressButton, pressControl } from './testing/phone';

async function createAccount(role, fields) {
  await pressButton('Create account');
  await pressControl('radio', new RegExp(`I am a ${role}`));
  await fillFields({ ...fields, Password: DEV_PASSWORD });
  await pressButton('Create account');
}

async function expectBmiAndChart() {
  expect(await screen.findByRole('img', { name: /^Weight chart, 1 point/ })).toBeOnTheScreen();
  expect(screen.getAllByText('22.9')[0]).toBeOnTheScreen();
}

test('a nutritionist subscribes, invites and measures, and the patient links and sees the result', async () => {
  const patientFields = { 'Full name': 'Ana Ruiz', Email: generateEmail() };
  await launchApp();

  await createAccount('nutritionist', { 'Full name': 'Laura Vega', Email: generateEmail() });
  await pressButton('Buy monthly plan');
  await pressButton('Go to patients');

  await pressButton('+ Invite patient');
  await fillFields(patientFields);
  await pressButton('Send invite');
  const inviteCode = (await screen.findByText(/^[A-Z2-9]{6}$/)).props.children;

  await pressButton('Open file');
  await pressButton('Add measurement');
  await fillFields({ 'Weight (kg)': '70', 'Height (cm)': '175' });
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Weight (kg)')).toBeNull());
  await expectBmiAndChart();

  await pressButton('Back');
  await pressControl('tab', 'Settings');
  await pressButton('Sign out');

  await createAccount('patient', { ...patientFields, 'Invite code': inviteCode });
  await screen.findByText('Hello, Ana');
  await pressControl('tab', 'My File');
  await expectBmiAndChart();
});
