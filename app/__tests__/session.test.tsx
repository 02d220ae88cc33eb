import { authRoutes } from '@mesura/domain/accounts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createLinkedPatient,
  createNutritionist,
  DEV_PASSWORD,
  fillFields,
  invitePatient,
  launchApp,
  pressButton,
  quitApp,
  SERVER_URL,
  services,
  setAirplaneMode,
} from './testing/phone';

async function cachePatientList() {
  const nutritionist = await createNutritionist(SERVER_URL);
  await invitePatient(nutritionist, { name: 'Begoña Muñoz' });
  await launchApp({ account: nutritionist, url: 'mesura://patients' });
  await screen.findByText('Begoña Muñoz');
  await waitFor(async () =>
    expect(await services.cacheStorage.getAllKeys()).toContainEqual(expect.stringContaining('/patients"')),
  );
  await quitApp();
}

test('a cold start in airplane mode shows the cached patients under the banner', async () => {
  await cachePatientList();
  await setAirplaneMode(true);

  await launchApp({ url: 'mesura://patients' });

  expect(await screen.findByText('Begoña Muñoz')).toBeOnTheScreen();
  expect(await screen.findByText('Offline. Showing saved data.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '+ Invite patient' })).toBeDisabled();
});

test('a token that the keychain kept through a reinstall is discarded', async () => {
  await cachePatientList();
  await Promise.all([services.deviceStorage.clear(), services.cacheStorage.clear()]);

  await launchApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('sign-out empties the read cache', async () => {
  await cachePatientList();
  await launchApp({ url: 'mesura://settings' });

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await services.cacheStorage.getAllKeys()).toEqual([]);
});

test('after a 401, the next patient to sign in sees nothing of the first', async () => {
  const nutritionist = await createNutritionist(SERVER_URL);
  const firstPatient = await createLinkedPatient(nutritionist, { name: 'Ana Ruiz' });
  const secondPatient = await createLinkedPatient(nutritionist, { name: 'Tom Becker' });
  await launchApp({ account: firstPatient });
  await screen.findByText('Hello, Ana');
  await quitApp();
  await firstPatient.call(authRoutes.signOut);

  await launchApp();
  await screen.findByText('Your session has ended. Sign in again.');
  await fillFields({ Email: secondPatient.user.email, Password: DEV_PASSWORD });
  await pressButton('Sign in');

  expect(await screen.findByText('Hello, Tom')).toBeOnTheScreen();
  expect(screen.queryByText(/Ana/, { includeHiddenElements: true })).toBeNull();
});
