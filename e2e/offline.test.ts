import { expect, getButton, getField, getText, openTab, test } from './support';
import { loadScreen, PATIENT_PATHS, PRACTICE_PATHS, seedDemo } from './support/demo';

const BANNER = 'Offline. Showing saved data.';

async function openWithServiceWorker(openPage, account) {
  const page = await openPage(account, '/', { serviceWorkers: 'allow' });
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  return page;
}

async function listScreenLines(page) {
  const lines = (await page.getByRole('main').innerText()).split('\n');
  // The other lines are icon glyphs.
  return lines.filter((line) => /\w/.test(line));
}

async function expectScreensToLoadOffline(page, server, paths) {
  test.slow();
  const linesByPath = new Map();
  for (const path of paths) {
    await loadScreen(page, path);
    linesByPath.set(path, await listScreenLines(page));
  }

  await server.stop();
  // The banner must not push a row of a virtualized list out of the page.
  await page.setViewportSize({ ...page.viewportSize(), height: 2 * page.viewportSize().height });

  for (const [path, onlineLines] of linesByPath) {
    await page.goto(path);
    await expect(getText(page, BANNER).last(), path).toBeVisible();
    const listMissingLines = async () => {
      const offlineLines = await listScreenLines(page);
      return onlineLines.filter((line) => !offlineLines.includes(line));
    };
    await expect.poll(listMissingLines, { message: path }).toEqual([]);
  }
}

test("with the server stopped, a nutritionist's screens reload with their data under the banner", async ({
  server,
  openPage,
}) => {
  const { laura, filePaths } = await seedDemo(server);
  await expectScreensToLoadOffline(await openWithServiceWorker(openPage, laura), server, [
    ...PRACTICE_PATHS,
    ...filePaths,
  ]);
});

test("with the server stopped, a patient's screens reload with their data under the banner", async ({
  server,
  openPage,
}) => {
  const { ana } = await seedDemo(server);
  await expectScreensToLoadOffline(await openWithServiceWorker(openPage, ana), server, PATIENT_PATHS);
});

test('food search works after a reload with the server stopped', async ({ server, openPage, patient }) => {
  const page = await openWithServiceWorker(openPage, patient);
  await server.stop();
  await page.goto('/diary');

  await getButton(page, 'Add to Snacks').click();
  await getField(page, 'Search foods').fill('apple');

  await expect(getButton(page, 'Add Apple')).toBeVisible();
});

test('editing is disabled until the server returns', async ({ server, openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/goals`);
  await expect(getButton(page, 'Add goal')).toBeEnabled();
  await openTab(page, 'Evaluation');

  await server.stop();
  await openTab(page, 'Goals');
  await expect(getButton(page, 'Add goal')).toBeDisabled();

  await server.restart();
  await expect(getButton(page, 'Add goal')).toBeEnabled();
});
