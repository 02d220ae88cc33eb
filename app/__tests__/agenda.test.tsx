import { screen, waitFor } from '@testing-library/react-native';
import { bookVisitInHours } from '../../dev/api/appointments';
import {
  createLinkedPatient,
  createNutritionist,
  fillFields,
  invitePatient,
  launchApp,
  pressButton,
  pressControl,
  SERVER_URL,
  setAirplaneMode,
  signUpUser,
} from './testing/phone';

let nutritionist;
let patient;

beforeEach(async () => {
  nutritionist = await createNutritionist(SERVER_URL, { timeZone: 'Atlantic/Cape_Verde' });
  patient = await createLinkedPatient(nutritionist);
});

async function fillBooking() {
  await launchApp({ account: nutritionist });
  await pressButton('Book visit');
  await pressControl('radio', 'Ana Ruiz');
  await pressControl('radio', '+1 week');
  await pressControl('radio', '09:30');
}

function dropPostResponses() {
  const sendRequest = globalThis.fetch;
  globalThis.fetch = async (url, options) => {
    const response = await sendRequest(url, options);
    return options.method === 'POST' ? Promise.reject(new TypeError('Network request failed')) : response;
  };
}

test('a visit booked at a free time appears in the agenda', async () => {
  await fillBooking();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Actions for Ana Ruiz, 09:30' })).toBeOnTheScreen();
});

test("the practice's time zone is named on a device in another zone", async () => {
  await launchApp({ account: nutritionist });
  expect(await screen.findByText(/Cape Verde time/)).toBeOnTheScreen();
});

test('a link with an invalid date opens the agenda on today', async () => {
  await launchApp({ account: nutritionist, url: 'mesura://agenda?date=2027-13-45' });
  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
});

test('a booking that is changed and saved again after a lost response takes the new time', async () => {
  await fillBooking();
  dropPostResponses();
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Save', disabled: true, busy: false });
  await setAirplaneMode(false);

  await pressControl('radio', '11:00');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Actions for Ana Ruiz, 11:00' })).toBeOnTheScreen();
});

test('a visit is edited from its row', async () => {
  await bookVisitInHours(nutritionist, patient.patientId, 48);
  await launchApp({ account: nutritionist });

  await pressButton(/^Actions for Ana Ruiz/);
  await pressButton('Edit visit');
  await fillFields({ 'Length (min)': '50' });
  await pressButton('Save');

  expect(await screen.findByText('50 min')).toBeOnTheScreen();
});

test('marking a past visit as a no-show can be undone', async () => {
  await bookVisitInHours(nutritionist, patient.patientId, -48);
  await launchApp({ account: nutritionist });
  await pressButton('1 past visit to mark');
  await pressButton('No-show');
  await waitFor(() => expect(screen.queryAllByText('1 past visit to mark').length).toBe(0));

  await pressButton('Undo');

  expect(await screen.findByText('1 past visit to mark')).toBeOnTheScreen();
});

test('a break is added and removed', async () => {
  await launchApp({ account: nutritionist, url: 'mesura://settings/practice' });
  await pressButton('Add break');
  await pressButton('Save');

  await pressButton('Remove 14:00–15:00');

  await waitFor(() => expect(screen.queryAllByText('14:00–15:00').length).toBe(0));
});

test('the notice of an unexpected address opens the screen that unlinks it', async () => {
  const { inviteCode } = await invitePatient(nutritionist);
  const { user } = await signUpUser(SERVER_URL, { inviteCode });
  await launchApp({ account: nutritionist, url: 'mesura://notices' });

  await pressButton(new RegExp(user.email));

  expect(await screen.findByRole('button', { name: /^Unlink/ })).toBeOnTheScreen();
});
