import { exists, readFile } from '@dr.pogodin/react-native-fs';
import { patientRoutes } from '@mesura/domain/patients';
import { keepLocalCopy, setNextDocument } from '@react-native-documents/picker';
import { screen } from '@testing-library/react-native';
import { createNutritionist, launchApp, pressButton, SERVER_URL, services, setAirplaneMode } from './testing/phone';

const DOCUMENT = { name: 'pacientes.csv', content: 'Nombre;Fecha;Peso;Talla\nBegoña Muñoz;15/01/2024;70,5;165\n' };

beforeEach(() => {
  keepLocalCopy.mockClear();
  setNextDocument(DOCUMENT);
});

async function openPreview() {
  const account = await createNutritionist(SERVER_URL);
  await launchApp({ account, url: 'mesura://import' });
  await pressButton('Choose a file');
  await screen.findByText('Preview');
  return account;
}

describe('the file picker', () => {
  test('reports a cancellation', async () => {
    setNextDocument(null);
    expect(await services.filePicker.pickFile(1000)).toBe('cancelled');
  });

  test('does not read a file over the limit', async () => {
    expect(await services.filePicker.pickFile(10)).toBe('tooLarge');
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('deletes its copy of the file', async () => {
    await services.filePicker.pickFile(1000);
    expect(await exists(readFile.mock.lastCall[0])).toBe(false);
  });

  test('rejects when the file cannot be copied', async () => {
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space left on device' }]);
    await expect(services.filePicker.pickFile(1000)).rejects.toThrow('No space left on device');
  });
});

test('a picked file is imported', async () => {
  const account = await openPreview();

  await pressButton('Import');
  await screen.findByText('Import complete');

  const { items } = await account.call(patientRoutes.list, { query: {} });
  expect(items).toMatchObject([{ name: 'Begoña Muñoz', lastVisit: '2024-01-15' }]);
});

test('a preview cannot be imported offline', async () => {
  await openPreview();
  await setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});
