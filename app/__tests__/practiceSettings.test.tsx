import { accountRoutes } from '@mesura/domain/accounts';
import { formatTime } from '@mesura/domain/dates';
import { practiceRoutes } from '@mesura/domain/practices';
import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { createNutritionist, launchApp, pressButton, SERVER_URL } from './testing/phone';
import { confirmPicker } from './testing/picker';

const MORNING_BREAK = ['11:00', '11:30'];
const LUNCH_BREAK = ['14:00', '15:00'];

let nutritionist;

beforeEach(async () => {
  nutritionist = await createNutritionist(SERVER_URL);
  await nutritionist.call(practiceRoutes.update, { body: { breaks: [MORNING_BREAK] } });
  await launchApp({ account: nutritionist, url: 'mesura://settings/practice' });
});

test('the picked time is kept when the native picker and the JavaScript engine use different UTC offsets', async () => {
  await pressButton('Add break');

  await confirmPicker('Break: start', ({ value, timeZoneName = 'America/Cancun' }) =>
    addHours(value, 10 - parseInt(formatTime(value, timeZoneName), 10)),
  );

  expect(screen.getByRole('button', { name: 'Break: start' })).toHaveAccessibilityValue({ text: '10:00' });
});

test('undoing the removal of a break keeps a break that was added since', async () => {
  await pressButton('Remove 11:00–11:30');
  await screen.findByText('Removed 11:00–11:30');
  await nutritionist.call(practiceRoutes.update, { body: { breaks: [LUNCH_BREAK] } });

  await pressButton('Undo');

  await screen.findByText('11:00–11:30');
  expect((await nutritionist.call(accountRoutes.get)).practice.breaks).toEqual([MORNING_BREAK, LUNCH_BREAK]);
});

test('adding time off keeps a range that was added on another device', async () => {
  const earlierRange = { from: '2020-08-01', to: '2020-08-15' };
  await pressButton('Add time off');
  await confirmPicker('First day', () => new Date(2030, 0, 7, 12));
  await nutritionist.call(practiceRoutes.update, { body: { timeOff: [earlierRange] } });

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Remove 7 Jan 2030' });
  const { practice } = await nutritionist.call(accountRoutes.get);
  expect(practice.timeOff).toEqual([{ from: '2030-01-07', to: '2030-01-07' }, earlierRange]);
});
