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
  pressControl,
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

test('an entry added in airplane mode is pending, then reaches the nutritionist', async () => {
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

test('closing an entry after changing only its meal asks first', async () => {
  await addFreeTextFood('rice');
  await pressButton(/^rice/);
  await pressControl('radio', 'Dinner');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a glass of water is stored as a diary entry', async () => {
  await pressButton('Add a glass of water');
  await setAirplaneMode(false);
  await waitFor(async () => {
    expect(await fetchEntries(patient)).toMatchObject([{ sourceId: 'water', grams: 250, kcal: 0 }]);
  });
});

test('undo restores a deleted entry', async () => {
  await addFreeTextFood('rice');
  await pressButton(/^rice/);
  await pressButton('Delete');

  await pressButton('Undo');

  await setAirplaneMode(false);
  await waitFor(async () => expect(await fetchEntries(patient)).toMatchObject([{ foodName: 'rice', kcal: 195 }]));
});

test('a favourite is still offered after a restart', async () => {
  await addFreeTextFood('rice');
  await pressButton('Add to Dinner');
  await pressButton('Mark rice as a favourite');
  await screen.findByRole('button', { name: 'Remove rice from favourites' });
  await quitApp();

  await launchApp({ url: DIARY_URL });
  await pressButton('Add to Dinner');
  await pressControl('radio', 'Favourites');

  expect(await screen.findByRole('button', { name: 'Add rice' })).toBeOnTheScreen();
});
