import { execFileSync } from 'node:child_process';
import { exists, readFile } from '@dr.pogodin/react-native-fs';
import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { addMeasurement } from '../../server/src/measurements/testing/addMeasurement';
import { createNativeServices } from '../src/platform/native/services';
import {
  createLinkedPatient,
  createNutritionist,
  launchApp,
  pressButton,
  quitApp,
  returnToForeground,
  SERVER_URL,
  services,
  setAirplaneMode,
} from './testing/phone';

// PDF.js is an ES module that Jest cannot load, so it runs in a child process.
const EXTRACT_TEXT_SCRIPT = `
  import { readFileSync } from 'node:fs';
  import { extractText } from 'unpdf';
  console.log((await extractText(new Uint8Array(readFileSync(0)))).text.join(' '));
`;

// React Native has a global FileReader, and Node has none.
globalThis.FileReader = class {
  async readAsDataURL(blob) {
    this.result = `data:application/octet-stream;base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
};

beforeEach(() => {
  Share.open.mockClear();
  RNPrint.print.mockClear();
});

async function openReportsTab() {
  const nutritionist = await createNutritionist(SERVER_URL);
  const { patientId } = await createLinkedPatient(nutritionist);
  for (const date of ['2024-01-15', '2024-02-12', '2024-03-11']) {
    await addMeasurement(nutritionist, patientId, { date });
  }
  await launchApp({ account: nutritionist, url: `mesura://patients/${patientId}/reports` });
}

async function waitForOptions(nativeMethod) {
  await waitFor(() => expect(nativeMethod).toHaveBeenCalledTimes(1));
  return nativeMethod.mock.calls[0][0];
}

async function waitForSharedPath() {
  return (await waitForOptions(Share.open)).url.match(/^file:\/\/(.+)/)[1];
}

async function readCachedPdfText(path) {
  const input = Buffer.from(await readFile(path, 'base64'), 'base64');
  return execFileSync(process.execPath, ['--input-type=module', '--eval', EXTRACT_TEXT_SCRIPT], { input }).toString();
}

test('the share sheet gets a PDF with the three measurement dates', async () => {
  await openReportsTab();
  await pressButton('Export PDF');
  expect(await readCachedPdfText(await waitForSharedPath())).toMatch(/15 Jan 2024.*12 Feb 2024.*11 Mar 2024/s);
});

test.each([
  ['Print', 'Nutrition report'],
  ['Print progress matrix', 'Progress matrix'],
])('"%s" gives the print dialog the PDF "%s"', async (buttonName, expectedTitle) => {
  await openReportsTab();
  await pressButton(buttonName);
  const { filePath } = await waitForOptions(RNPrint.print);
  expect(await readCachedPdfText(filePath)).toContain(`Ana Ruiz · ${expectedTitle}`);
});

test('a share sheet that fails is reported', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity found'));
  await openReportsTab();
  await pressButton('Export CSV');
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('exporting is disabled offline', async () => {
  await openReportsTab();
  await screen.findByRole('button', { name: 'Print progress matrix' });
  await setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

test('a practice with an expired subscription shares its zip', async () => {
  await launchApp({
    account: await createNutritionist(SERVER_URL, { subscription: 'expired' }),
    url: 'mesura://settings',
  });
  await pressButton(/Export the practice/);
  expect(await waitForOptions(Share.open)).toMatchObject({
    type: 'application/zip',
    url: expect.stringMatching(/\/mesura-vega-nutrition-[\d-]+\.zip$/),
  });
});

async function exportPractice() {
  await launchApp({ account: await createNutritionist(SERVER_URL), url: 'mesura://settings' });
  await pressButton(/Export the practice/);
  return waitForSharedPath();
}

test('a cold start deletes the exported files', async () => {
  const path = await exportPractice();
  await quitApp();

  await launchApp({ files: createNativeServices(SERVER_URL).files });

  await waitFor(async () => expect(await exists(path)).toBe(false));
});

test.each([
  [55, 'keeps', true],
  [65, 'deletes', false],
])('returning to the app %i minutes after an export %s the file', async (minutes, _outcome, isKept) => {
  const path = await exportPractice();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(addMinutes(new Date(), minutes).getTime());

  await returnToForeground();
  clock.mockRestore();

  expect(await exists(path)).toBe(isKept);
});

test('signing out deletes the exported files', async () => {
  const path = await exportPractice();

  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  await waitFor(async () => expect(await exists(path)).toBe(false));
});

test('a file of several chunks reaches the cache intact', async () => {
  const text = 'Jamón;70,5\r\n'.repeat(200_000);
  await services.files.share({ name: 'diary.csv', mimeType: 'text/csv', content: new Blob([text]) });
  expect(await readFile(await waitForSharedPath(), 'utf8')).toBe(text);
});
