import { patientRoutes } from '@mesura/domain/patients';
import Clipboard from '@react-native-clipboard/clipboard';
import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createNutritionist, invitePatient, launchApp, pressButton, SERVER_URL } from './testing/phone';
import { confirmPicker } from './testing/picker';

let nutritionist;
let record;

beforeEach(async () => {
  nutritionist = await createNutritionist(SERVER_URL);
  record = await invitePatient(nutritionist);
  await launchApp({ account: nutritionist, url: `mesura://patients/${record.id}/details` });
});

test("the system's date picker sets the local calendar date", async () => {
  await pressButton('Edit');
  await confirmPicker('Date of birth', () => new Date(1990, 4, 14, 23, 30));
  await pressButton('Save');

  await waitFor(async () => {
    expect((await nutritionist.call(patientRoutes.get, { params: { id: record.id } })).birthDate).toBe('1990-05-14');
  });
});

test('Copy puts the invite code on the clipboard', async () => {
  await pressButton('Copy');
  expect(Clipboard.setString).toHaveBeenLastCalledWith(record.inviteCode);
});

test('Share opens the share sheet with the invite link', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await pressButton('Share');
  expect(Share.share).toHaveBeenLastCalledWith({ message: expect.stringContaining(`/join?code=${record.inviteCode}`) });
});
