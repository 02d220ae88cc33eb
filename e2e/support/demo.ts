import { accountRoutes } from '@mesura/domain/accounts';
import { expect } from '@playwright/test';
import { signInUser } from '../../dev/api/accounts';
import { LINKED_PATIENTS, NUTRITIONISTS } from '../../dev/demo/people';
import { prepareDemo } from '../../dev/demo/prepareDemo';

const FILE_SECTIONS = [
  'evaluation',
  'measurements',
  'goals',
  'diary',
  'diary?view=plan',
  'recommendations',
  'reports',
  'brief',
  'details',
];

export const PATIENT_PATHS = [
  '/home',
  '/diary',
  '/plan',
  '/file',
  '/recommendations',
  '/visits',
  '/notices',
  '/file/export',
  '/settings',
];

export const PRACTICE_PATHS = ['/agenda', '/patients', '/notices', '/settings', '/settings/practice', '/subscription'];

const LOADING_TEXT = /Loading|Cargando/;

const LOAD_TIMEOUT_MS = 30_000;

export async function seedDemo(server) {
  const { transferCode } = await prepareDemo(server);
  const ana = await signInUser(server.url, LINKED_PATIENTS.ana.email);
  const { patientId } = await ana.call(accountRoutes.get);
  return {
    transferCode,
    ana: { ...ana, patientId },
    laura: await signInUser(server.url, NUTRITIONISTS.laura.email),
    diego: await signInUser(server.url, NUTRITIONISTS.diego.email),
    filePaths: FILE_SECTIONS.map((section) => `/patients/${patientId}/${section}`),
  };
}

/** Loads `path` and waits until no part of the screen is loading. */
export async function loadScreen(page, path) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(async () => {
    const text = await page.getByRole('main').innerText();
    // Deferred content mounts without a spinner, and before the page is idle.
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve())));
    expect(await page.getByRole('progressbar', { name: LOADING_TEXT }).count()).toBe(0);
    expect(await page.getByRole('main').innerText()).toBe(text);
    expect(text).not.toMatch(LOADING_TEXT);
  }).toPass({ timeout: LOAD_TIMEOUT_MS });
}
