import { setTimeout as delay } from 'node:timers/promises';
import { noticeRoutes } from '@mesura/domain/notices';
import { recommendationRoutes } from '@mesura/domain/recommendations';
import { emitPress } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { bookVisitInHours } from '../../dev/api/appointments';
import { addRecommendation } from '../../server/src/recommendations/testing/addRecommendation';
import {
  createLinkedPatient,
  createNutritionist,
  fillFields,
  launchApp,
  pressButton,
  readStoredCache,
  returnToForeground,
  SERVER_URL,
  transferPatient,
} from './testing/phone';

/** Long enough for React to render a query's pending state. */
const LATENCY_MS = 500;

let nutritionist;
let patient;

beforeEach(async () => {
  nutritionist = await createNutritionist(SERVER_URL);
  patient = await createLinkedPatient(nutritionist);
});

function openProfileTab(tab) {
  return launchApp({ account: nutritionist, url: `mesura://patients/${patient.patientId}/${tab}` });
}

async function createReminder() {
  await bookVisitInHours(nutritionist, patient.patientId, 48);
  return (await nutritionist.call(noticeRoutes.list)).reminders[0];
}

async function createOtherPatientNotice() {
  const { patientId } = await createLinkedPatient(nutritionist, { name: 'Tom Becker' });
  return (await nutritionist.call(noticeRoutes.list)).items.find((notice) => notice.patientId === patientId);
}

describe.each([
  ['the agenda', createReminder, 'tab', 'Agenda'],
  ['another patient', createOtherPatientNotice, 'heading', 'Tom Becker'],
])('a notification that opens %s while a form is dirty', (_target, createNotice, targetRole, targetName) => {
  beforeEach(async () => {
    const notice = await createNotice();
    await openProfileTab('recommendations');
    await pressButton('Write recommendation');
    await fillFields({ Title: 'More fibre' });
    await act(async () => emitPress(notice));
  });

  test('leaves the form open after "Keep editing"', async () => {
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('More fibre');
  });

  test('navigates after "Discard"', async () => {
    await pressButton('Discard');
    expect(await screen.findByRole(targetRole, { name: targetName })).toBeOnTheScreen();
  });
});

describe('a correction that is refused with no_access', () => {
  let params;

  beforeEach(async () => {
    const recommendation = await addRecommendation(nutritionist, patient.patientId, { title: 'Less salt' });
    params = { id: patient.patientId, recommendationId: recommendation.id };
    await openProfileTab('recommendations');
    await pressButton('Correct');
    await fillFields({ Title: 'More fibre' });
  });

  test('keeps its text when only the recommendation was deleted', async () => {
    await nutritionist.call(recommendationRoutes.delete, { params });
    const onlineFetch = globalThis.fetch;
    globalThis.fetch = async (url, options) => delay(LATENCY_MS, await onlineFetch(url, options));

    await pressButton('Save');

    await screen.findByText('No recommendations yet');
    expect(screen.getByText('You do not have access to this record.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('More fibre');
  });

  test('purges the file when the patient was transferred', async () => {
    expect(await readStoredCache()).toContain('Less salt');
    await transferPatient(patient, await createNutritionist(SERVER_URL));

    await pressButton('Save');

    await waitFor(async () => expect(await readStoredCache()).not.toContain('Less salt'));
  });
});

test.each([
  ['goals', 'Add goal', 'Target value (kg)', '70'],
  ['diary', 'Set target', 'Daily energy (kcal)', '900'],
])('on the %s tab, "%s" keeps its text while a failed read is retried', async (tab, buttonName, label, text) => {
  const onlineFetch = globalThis.fetch;
  const fetchMeasurements = jest.fn(() =>
    delay(LATENCY_MS, Response.json({ code: 'internal', message: 'Server error' }, { status: 500 })),
  );
  globalThis.fetch = (url, options) =>
    url.endsWith('/measurements') ? fetchMeasurements() : onlineFetch(url, options);
  await openProfileTab(tab);
  await pressButton(buttonName);
  await fillFields({ [label]: text });
  fetchMeasurements.mockClear();

  await returnToForeground();
  await waitFor(() => fetchMeasurements.mock.results[0].value);

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
});
