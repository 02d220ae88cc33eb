import { screen } from '@testing-library/react-native';
import {
  createLinkedPatient,
  createNutritionist,
  launchApp,
  pressButton,
  pressControl,
  SERVER_URL,
} from './testing/phone';

let nutritionist;

beforeEach(async () => {
  nutritionist = await createNutritionist(SERVER_URL, { timeZone: 'Atlantic/Cape_Verde' });
  await createLinkedPatient(nutritionist);
});

test('a visit booked at a free time appears in the agenda', async () => {
  await launchApp({ account: nutritionist });

  await pressButton('Book visit');
  await pressControl('radio', 'Ana Ruiz');
  await pressControl('radio', '+1 week');
  await pressControl('radio', '09:30');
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
