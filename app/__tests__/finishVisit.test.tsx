import { measurementRoutes } from '@mesura/domain/measurements';
import { screen } from '@testing-library/react-native';
import { bookVisitInHours } from '../../dev/api/appointments';
import { createNutritionist, fillFields, invitePatient, launchApp, pressButton, SERVER_URL } from './testing/phone';

test('a first visit is finished from the brief', async () => {
  const account = await createNutritionist(SERVER_URL);
  const { id } = await invitePatient(account);
  await bookVisitInHours(account, id, -1);
  await launchApp({ account, url: `mesura://patients/${id}/brief` });

  await pressButton('Finish visit');
  await fillFields({ 'Weight (kg)': '70', 'Height (cm)': '175' });
  await pressButton('Save and mark done');

  expect(await screen.findByText('Visit finished')).toBeOnTheScreen();
  expect((await account.call(measurementRoutes.list, { params: { id } })).items).toMatchObject([{ bmi: 22.9 }]);
});
