import { authRoutes } from '@mesura/domain/accounts';
import { screen, waitFor } from '@testing-library/react-native';
import { fetchEntries } from '../../server/src/diary/testing/diaryFixtures';
import {
  createLinkedPatient,
  createNutritionist,
  DEV_PASSWORD,
  fillFields,
  launchApp,
  pressButton,
  quitApp,
  SERVER_URL,
  setAirplaneMode,
} from './testing/phone';

const DIARY_URL = 'mesura://diary';

let nutritionist;
let patient;

beforeEach(async () => {
  nutritionist = await createNutritionist(SERVER_URL);
  patient = await createLinkedPatient(nutritionist);
  await launchApp({ account: patient, url: DIARY_URL });
  await screen.findByText('No target yet');
  await setAirplaneMode(true);
});

async function addFreeTextFood(foodName) {
  await pressButton('Add to Lunch');
  await pressButton('Enter manually');
  await fillFields({ Food: foodName, 'Amount (g)': '150', 'Energy (kcal)': '195' });
  await pressButton('Add');
  await waitFor(() => expect(screen.queryByLabelText('Amount (g)')).toBeNull());
  await pressButton('Done');
}

test('acceptance 9: an entry added in airplane mode is pending, then reaches the nutritionist', async () => {
  await addFreeTextFood('rice');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await setAirplaneMode(false);

  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  expect(await fetchEntries(nutritionist, patient.patientId)).toMatchObject([
    { foodName: 'rice', grams: 150, kcal: 195 },
  ]);
});

test('a pending entry is still shown after a restart in airplane mode', async () => {
  await addFreeTextFood('rice');
  await quitApp();

  await launchApp({ url: DIARY_URL });

  expect(await screen.findByText('rice')).toBeOnTheScreen();
});

test('a day that was never fetched takes an entry in airplane mode', async () => {
  await quitApp();
  await launchApp({ url: `${DIARY_URL}?date=2024-03-01` });
  await screen.findByText('This day could not be loaded. You can still add to it.');

  await addFreeTextFood('rice');

  expect(await screen.findByText('rice')).toBeOnTheScreen();
});

test('three entries added offline sync once after the session expires and the patient signs in again', async () => {
  const foodNames = ['rice', 'beans', 'salad'];
  for (const foodName of foodNames) {
    await addFreeTextFood(foodName);
  }
  await quitApp();
  await setAirplaneMode(false);
  await patient.call(authRoutes.signOut);

  await launchApp();
  await fillFields({ Email: patient.user.email, Password: DEV_PASSWORD });
  await pressButton('Sign in');

  await waitFor(async () => {
    const entries = await fetchEntries(nutritionist, patient.patientId);
    expect(entries.map(({ foodName }) => foodName)).toEqual(foodNames);
  });
});
