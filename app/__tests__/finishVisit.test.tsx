import { measurementRoutes } from '@mesura/domain/measurements';
import { screen } from '@testing-library/react-native';
import { bookVisitInHours } from '../../dev/api/appointments';
import { createNutritionist, fillFields, invitePatient, launchApp, pressButton, SERVER_URL } from './testing/phone';

async function openFinishVisit() {
  const account = await createNutritionist(SERVER_URL);
  const { id } = await invitePatient(account);
  await bookVisitInHours(account, id, -1);
  await launchApp({ account, url: `mesura://patients/${id}/brief` });
  await pressButton('Finish visit');
  return { account, id };
}

test('a first visit is finished from the brief', async () => {
  const { account, id } = await openFinishVisit();

  await fillFields({ 'Weight (kg)': '70', 'Height (cm)': '175' });
  await pressButton('Save and mark done');

  expect(await screen.findByText('Visit finished')).toBeOnTheScreen();
  expect((await account.call(measurementRoutes.list, { params: { id } })).items).toMatchObject([{ bmi: 22.9 }]);
});

test('a height typed without a weight is not dropped', async () => {
  await openFinishVisit();

  await fillFields({ 'Height (cm)': '142' });
  await pressButton('Save and mark done');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});
