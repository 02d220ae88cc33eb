import { common } from '../../app/src/i18n/messages/common';
import { evaluations } from '../../app/src/i18n/messages/evaluations';
import { goals } from '../../app/src/i18n/messages/goals';
import { measurements } from '../../app/src/i18n/messages/measurements';
import { recommendations } from '../../app/src/i18n/messages/recommendations';
import { addEvaluation } from '../../server/src/evaluations/testing/addEvaluation';
import { addGoal } from '../../server/src/goals/testing/addGoal';
import { addMeasurement } from '../../server/src/measurements/testing/addMeasurement';
import { addRecommendation } from '../../server/src/recommendations/testing/addRecommendation';
import { auditScreen, getButton, getText, test } from '../support';

const READINGS = [
  { date: '2023-09-24', weightKg: 80, waistCm: 92, hipCm: 108 },
  { date: '2023-10-08', weightKg: 78.9, waistCm: 91 },
  { date: '2023-10-22', weightKg: 78.2, waistCm: 90, hipCm: 107 },
  { date: '2023-11-19', weightKg: 76.6, waistCm: 88 },
  { date: '2023-12-03', weightKg: 76.9 },
  { date: '2024-01-07', weightKg: 75, waistCm: 86, hipCm: 104 },
];

test.beforeEach(async ({ nutritionist, patient: { patientId } }) => {
  for (const reading of READINGS) {
    await addMeasurement(nutritionist, patientId, { ...reading, heightCm: 165 });
  }
  await addGoal(nutritionist, patientId, { deadline: '2024-04-30' });
  await addGoal(nutritionist, patientId, { metric: 'waistCm', startValue: 92, targetValue: 88 });
  await addGoal(nutritionist, patientId, { metric: 'bodyFatPct', startValue: 35, targetValue: 30 });
  await addEvaluation(nutritionist, patientId);
  await addEvaluation(nutritionist, patientId, { date: '2024-04-01', habits: { mealsPerDay: 5, smoking: 'former' } });
  await addRecommendation(nutritionist, patientId);
});

test('Measurements', async ({ openPage, nutritionist, patient, language }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/measurements`);
  await getText(page, measurements.matrix[language]).waitFor();
  await auditScreen(page, 'measurements');
  await getButton(page, measurements.add[language]).click();
  await auditScreen(page, 'measurement-form');
  await getButton(page, measurements.skinfolds.title[language]).click();
  await auditScreen(page, 'skinfolds');
});

for (const [tab, action] of Object.entries({
  goals: goals.add,
  evaluation: evaluations.update,
  recommendations: recommendations.write,
})) {
  test(`The ${tab} tab and its form`, async ({ openPage, nutritionist, patient, language }) => {
    const page = await openPage(nutritionist, `/patients/${patient.patientId}/${tab}`);
    await getButton(page, action[language]).waitFor();
    await auditScreen(page, tab);
    await getButton(page, action[language]).click();
    await getButton(page, common.close[language]).waitFor();
    await auditScreen(page, `${tab}-form`);
  });
}

test('My File', async ({ openPage, patient, language }) => {
  const page = await openPage(patient, '/file');
  await getText(page, measurements.indicators.title[language]).scrollIntoViewIfNeeded();
  await auditScreen(page, 'my-file');
});

test("The patient's recommendations", async ({ openPage, patient, language }) => {
  const page = await openPage(patient, '/home');
  await getButton(page, recommendations.readAll[language]).click();
  await auditScreen(page, 'patient-recommendations');
});
