import { fireEvent, screen } from '@testing-library/react-native';
import { addGoal } from '../../server/src/goals/testing/addGoal';
import { addMeasurement } from '../../server/src/measurements/testing/addMeasurement';
import { addRecommendation } from '../../server/src/recommendations/testing/addRecommendation';
import {
  createNutritionist,
  fillFields,
  invitePatient,
  launchApp,
  pressButton,
  pressControl,
  SERVER_URL,
} from './testing/phone';

let nutritionist;
let patientId;

beforeEach(async () => {
  nutritionist = await createNutritionist(SERVER_URL);
  patientId = (await invitePatient(nutritionist, { birthDate: '1994-01-01', sex: 'female' })).id;
  await addMeasurement(nutritionist, patientId, { date: '2024-03-01', weightKg: 95, heightCm: 175 });
});

function openProfileTab(tab) {
  return launchApp({ account: nutritionist, url: `mesura://patients/${patientId}/${tab}` });
}

async function submitWeight(text) {
  await openProfileTab('measurements');
  await pressButton('Add measurement');
  await fillFields({ 'Weight (kg)': text });
  await pressButton('Save');
}

test.each(['93,5', '93.5'])('a weight typed as %s gives BMI 30.5 at the prefilled height', async (text) => {
  await submitWeight(text);
  expect(await screen.findByText('BMI 30.5 · Height 175 cm')).toBeOnTheScreen();
});

test('an implausible weight is saved only after a confirmation', async () => {
  await submitWeight('195');
  expect(await screen.findByText('Weight: 195 kg, against 95 kg on 1 Mar 2024.')).toBeOnTheScreen();
  await pressButton('Save anyway');
  expect(await screen.findByLabelText(/^Weight chart, 2 points/)).toBeOnTheScreen();
});

test('touching the chart reads out the nearest value', async () => {
  await addMeasurement(nutritionist, patientId, { date: '2024-04-01', weightKg: 93 });
  await openProfileTab('measurements');
  const chart = await screen.findByLabelText(/^Weight chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 50 } });
  expect(screen.getByText('95.0 kg · 1 Mar 2024')).toBeOnTheScreen();
});

test("the skinfold calculator fills body fat for the patient's age on the measurement's date", async () => {
  await openProfileTab('measurements');
  await pressButton(/^1 Mar 2024/);
  await pressButton('Body fat from skinfolds');
  await fillFields({ 'Biceps (mm)': '9' });
  await pressControl('radio', 'Jackson-Pollock 3');
  await fillFields({ 'Triceps (mm)': '20', 'Suprailiac (mm)': '15', 'Thigh (mm)': '25' });
  await pressButton('Use this estimate');
  expect(await screen.findByDisplayValue('24.1')).toBeOnTheScreen();
});

test('removing the only measurement shows the empty state', async () => {
  await openProfileTab('measurements');
  await pressButton(/^1 Mar 2024/);
  await pressButton('Remove measurement');
  await pressButton('Remove');
  expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
});

test('the start of a goal is blank for a metric that was never measured', async () => {
  await openProfileTab('goals');
  await pressButton('Add goal');
  await pressControl('radio', 'Waist');
  expect(screen.getByLabelText('Start value (cm)')).toHaveDisplayValue('');
});

test('dropping a goal moves it to the past goals', async () => {
  await addGoal(nutritionist, patientId);
  await openProfileTab('goals');
  await pressButton('Drop');
  expect(await screen.findByText('Past goals')).toBeOnTheScreen();
});

test('withdrawing the only recommendation shows the empty state', async () => {
  await addRecommendation(nutritionist, patientId);
  await openProfileTab('recommendations');
  await pressButton('Withdraw');
  await pressButton('Yes, withdraw');
  expect(await screen.findByText('No recommendations yet')).toBeOnTheScreen();
});
