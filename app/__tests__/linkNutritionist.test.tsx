import { patientRoutes } from '@mesura/domain/patients';
import { screen, waitFor } from '@testing-library/react-native';
import { bookVisitInHours } from '../../dev/api/appointments';
import { addRecommendation } from '../../server/src/recommendations/testing/addRecommendation';
import {
  createLinkedPatient,
  createNutritionist,
  invitePatient,
  launchApp,
  pressButton,
  quitApp,
  readStoredCache,
  returnToForeground,
  SERVER_URL,
} from './testing/phone';

async function relaunchApp() {
  await quitApp();
  await launchApp();
}

/** Prevents a 403, so that only the account reports the change. */
function failRecordRequests() {
  const onlineFetch = globalThis.fetch;
  globalThis.fetch = async (url, options) =>
    url.includes('/patients/')
      ? Response.json({ code: 'internal', message: 'Server error' }, { status: 500 })
      : onlineFetch(url, options);
}

test.each([
  ['foreground', returnToForeground],
  ['launch', relaunchApp],
])('an unlinked record is purged from the cache when the account is fetched at %s', async (_event, fetchAccount) => {
  const nutritionist = await createNutritionist(SERVER_URL);
  const patient = await createLinkedPatient(nutritionist);
  await addRecommendation(nutritionist, patient.patientId, { title: 'Less salt' });
  await launchApp({ account: patient });
  await waitFor(async () => expect(await readStoredCache()).toContain('Less salt'));
  const unlinkRequest = nutritionist.call(patientRoutes.unlink, { params: { id: patient.patientId } });
  failRecordRequests();
  await unlinkRequest;

  await fetchAccount();

  await screen.findByLabelText('Invite code');
  await waitFor(async () => expect(await readStoredCache()).not.toContain(patient.patientId));
});

test("the transfer preview names the zone of a visit when it is not the device's", async () => {
  const nutritionist = await createNutritionist(SERVER_URL, { timeZone: 'America/Cancun' });
  const patient = await createLinkedPatient(nutritionist);
  await bookVisitInHours(nutritionist, patient.patientId, 48);
  const { inviteCode } = await invitePatient(await createNutritionist(SERVER_URL), { email: patient.user.email });
  await launchApp({ account: patient, url: `mesura://join?code=${inviteCode}` });

  await pressButton('Continue');

  expect(await screen.findByText(/\d\d:\d\d \(Cancun time\)$/)).toBeOnTheScreen();
});
