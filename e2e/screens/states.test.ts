import { accountRoutes } from '@mesura/domain/accounts';
import { auditScreen, expireSubscription, test } from '../support';
import { loadScreen, PATIENT_PATHS, PRACTICE_PATHS, seedDemo } from '../support/demo';

const MAIN_PRACTICE_PATHS = ['/agenda', '/patients', '/notices'];
const MAIN_FILE_SECTIONS = ['measurements', 'diary', 'brief', 'plan'];
const MAIN_PATIENT_PATHS = ['/home', '/diary', '/plan', '/file'];

/** Matches every API URL but those of the account and the patient's details, without which no screen mounts. */
const SCREEN_DATA_URL = /\/api\/v1\/(?!me$|patients\/[\w-]+$)/;

function listNutritionistPaths(patientId) {
  return [...MAIN_PRACTICE_PATHS, ...MAIN_FILE_SECTIONS.map((section) => `/patients/${patientId}/${section}`)];
}

function getScreenName(path) {
  return path.split('/').at(-1).replace(/\W/g, '-');
}

async function auditPaths(page, paths, stateName) {
  for (const path of paths) {
    await loadScreen(page, path);
    await auditScreen(page, `${stateName}-${getScreenName(path)}`);
  }
}

async function openWithFailingRequests(openPage, account) {
  const page = await openPage(account, '/icon.svg');
  await page.route(SCREEN_DATA_URL, (route) => route.abort());
  return page;
}

test('A practice with an expired subscription', async ({ server, openPage, language }) => {
  const { laura, filePaths } = await seedDemo(server);
  await laura.call(accountRoutes.update, { body: { language } });
  await expireSubscription(laura);
  await auditPaths(await openPage(laura), [...PRACTICE_PATHS, ...filePaths], 'expired');
});

test("A nutritionist's screens that fail to load", async ({ openPage, nutritionist, patient }) => {
  const page = await openWithFailingRequests(openPage, nutritionist);
  await auditPaths(page, listNutritionistPaths(patient.patientId), 'failed-nutritionist');
});

test("A patient's screens that fail to load", async ({ openPage, patient }) => {
  await auditPaths(await openWithFailingRequests(openPage, patient), PATIENT_PATHS, 'failed-patient');
});

test('Screens that are still loading', async ({ openPage, nutritionist, patient }) => {
  for (const [account, paths] of [
    [nutritionist, listNutritionistPaths(patient.patientId)],
    [patient, MAIN_PATIENT_PATHS],
  ]) {
    const page = await openPage(account, '/icon.svg');
    // The handler never responds, so each request stays pending.
    await page.route(SCREEN_DATA_URL, () => {});
    for (const path of paths) {
      await page.goto(path);
      await page.getByRole('progressbar').first().waitFor();
      await auditScreen(page, `loading-${account.user.role}-${getScreenName(path)}`);
    }
  }
});
