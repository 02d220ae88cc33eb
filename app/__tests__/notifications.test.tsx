import { authRoutes } from '@mesura/domain/accounts';
import { appointmentRoutes } from '@mesura/domain/appointments';
import { AndroidNotificationSetting, AuthorizationStatus, device, emitPress, resetDevice } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { bookVisitInHours } from '../../dev/api/appointments';
import {
  createLinkedPatient,
  createNutritionist,
  launchApp,
  pressButton,
  quitApp,
  returnToForeground,
  SERVER_URL,
  setAirplaneMode,
} from './testing/phone';

let nutritionist;
let patient;
let visit;

beforeEach(async () => {
  resetDevice();
  nutritionist = await createNutritionist(SERVER_URL);
  patient = await createLinkedPatient(nutritionist);
  visit = await bookVisitInHours(nutritionist, patient.patientId, 48, { note: 'Review insulin dose' });
});

function openNotices(account = patient) {
  return launchApp({ account, url: 'mesura://notices' });
}

async function enableReminders(account = patient) {
  await openNotices(account);
  await pressButton('Turn on');
  await waitFor(() => expect(device.triggers.size).toBe(2));
  return [...device.triggers.values()];
}

async function reconnectNetwork() {
  await setAirplaneMode(true);
  await setAirplaneMode(false);
}

async function relaunchApp(account) {
  await quitApp();
  await openNotices(account);
}

test.each(['ENABLED', 'DISABLED'])('with exact alarms %s, reminders fall 24 and 2 hours before', async (setting) => {
  device.alarm = AndroidNotificationSetting[setting];
  const timestamps = (await enableReminders()).map(({ trigger }) => trigger.timestamp);
  expect(timestamps).toEqual([24, 2].map((hours) => subHours(visit.startsAt, hours).getTime()));
});

test("a reminder shows neither the patient's name nor the note", async () => {
  expect(JSON.stringify(await enableReminders(nutritionist))).not.toMatch(/Ana|insulin/);
});

test.each([
  ['patient', 'launch', relaunchApp],
  ['patient', 'foreground', returnToForeground],
  ['nutritionist', 'reconnect', reconnectNetwork],
])("a visit cancelled elsewhere loses its reminders on the %s's phone at %s", async (role, _event, triggerSync) => {
  const account = { patient, nutritionist }[role];
  await enableReminders(account);
  await nutritionist.call(appointmentRoutes.cancel, { params: { id: visit.id } });

  await triggerSync(account);

  // The timeout is shorter than the polling interval, which would also remove them.
  await waitFor(() => expect(device.triggers.size).toBe(0), { timeout: 20_000 });
});

test('a new notice is shown once, also after a relaunch', async () => {
  await enableReminders();
  await bookVisitInHours(nutritionist, patient.patientId, 96);
  await returnToForeground();
  await waitFor(() => expect(device.displayed).toHaveLength(1));
  device.triggers.clear();

  await relaunchApp(patient);
  await waitFor(() => expect(device.triggers.size).toBe(4));

  expect(device.displayed).toMatchObject([{ title: 'Visit booked' }]);
});

test('with the permission refused, notices appear in the app only', async () => {
  device.permissionAnswer = AuthorizationStatus.DENIED;
  await openNotices();

  await pressButton('Turn on');

  expect(await screen.findByText(/reminders appear only here/)).toBeOnTheScreen();
  expect(await screen.findByText('Visit booked')).toBeOnTheScreen();
  expect(device.triggers.size).toBe(0);
});

test('pressing a reminder opens the visit', async () => {
  const [{ notification }] = await enableReminders();
  await act(async () => emitPress(notification));
  expect(await screen.findByRole('heading', { name: 'Visits' })).toBeOnTheScreen();
});

test('the end of the session removes the reminders', async () => {
  await enableReminders();
  await patient.call(authRoutes.signOut);

  await returnToForeground();

  await screen.findByRole('button', { name: 'Sign in' });
  expect(device.triggers.size).toBe(0);
});
