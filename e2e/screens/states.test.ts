import { accountRoutes } from '@mesura/domain/accounts';
import { auditScreen, expireSubscription, test } from '../support';
import { loadScreen, seedDemo } from '../support/demo';

const PRACTICE_PATHS = ['/agenda', '/patients', '/notices'];
const FILE_SECTIONS = ['measurements', 'diary', 'brief', 'plan'];
const PATIENT_PATHS = ['/home', '/diary', '/plan', '/file'];

/** Matches every API URL but those of the account and the patient's details, without which no screen mounts. */
const SCREEN_DATA_URL = /\/api\/v1\/(?!me$|patients\/[\w-]+$)/;

function listNutritionistPaths(patientId) {
  return [...PRACTICE_PATHS, ...FILE_SECTIONS.map((section) => `/patients/${patientId}/${section}`)];
}

async function auditPaths(page, paths, stateName) {
  for (const path of paths) {
    await loadScreen(page, path);
    await auditScreen(page, `${stateName}-${path.split('/').at(-1)}`);
  }
}

async function openWithFailingRequests(openPage, account) {
  const page = await openPage(account, '/icon.svg');
  await page.route(SCREEN_DATA_URL, (route) => route.abort());
  return page;
}

test('A practice with an expired subscription', async ({ server, openPage, language }) => {
  const { laura, ana } = await seedDemo(server);
  await laura.call(accountRoutes.update, { body: { language } });
  await expireSubscription(laura);
  await auditPaths(await openPage(laura), listNutritionistPaths(ana.patientId), 'expired');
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
    [patient, PATIENT_PATHS],
  ]) {
    const page = await openPage(account, '/icon.svg');
    // The handler never responds, so each request stays pending.
    await page.route(SCREEN_DATA_URL, () => {});
    for (const path of paths) {
      await page.goto(path);
      await page.getByRole('progressbar').first().waitFor();
      await auditScreen(page, `loading-${account.user.role}-${path.split('/').at(-1)}`);
    }
  }
});
