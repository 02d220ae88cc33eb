import { measurementRoutes } from '@mesura/domain/measurements';
import { screen } from '@testing-library/react-native';
import {
  createNutritionist,
  fillFields,
  invitePatient,
  launchApp,
  pressButton,
  pressControl,
  SERVER_URL,
} from './testing/phone';

const ENERGY_LABEL = 'Daily energy (kcal)';

/** The patient is a woman of 30 years, 65 kg and 165 cm. */
async function openTargetSheet() {
  const account = await createNutritionist(SERVER_URL);
  const birthDate = new Date(Date.now() - 30.5 * 365.25 * 86_400_000).toISOString().slice(0, 10);
  const { id } = await invitePatient(account, { birthDate, sex: 'female' });
  await account.call(measurementRoutes.create, {
    params: { id },
    body: { date: '2024-03-01', weightKg: 65, heightCm: 165 },
  });
  await launchApp({ account, url: `mesura://patients/${id}/plan` });
  await pressButton(/Blank plan/);
  await pressButton('Set target');
  await pressControl('radio', 'Low active');
}

test('the equation and the adjustment fill in the energy', async () => {
  await openTargetSheet();
  await fillFields({ 'Adjustment (kcal)': '-300' });
  expect(screen.getByLabelText(ENERGY_LABEL)).toHaveDisplayValue('1584');
});

test('pregnancy clears the estimate of an equation that no longer applies', async () => {
  await openTargetSheet();
  await pressControl('radio', 'Pregnant');
  expect(screen.getByLabelText(ENERGY_LABEL)).toHaveDisplayValue('');
});

test('a typed energy remains when the equation lacks an input', async () => {
  await openTargetSheet();
  await fillFields({ [ENERGY_LABEL]: '1750' });
  await pressControl('radio', 'Katch-McArdle');
  expect(screen.getByText(/This equation needs: body fat/)).toBeOnTheScreen();
  expect(screen.getByLabelText(ENERGY_LABEL)).toHaveDisplayValue('1750');
});
