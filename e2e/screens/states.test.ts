import { accountRoutes } from '@mesura/domain/accounts';
import { auditScreen, expireSubscription, test } from '../support';
import { loadScreen, seedDemo } from '../support/demo';

const PRACTICE_PATHS = ['/agenda', '/patients', '/notices'];
const FILE_SECTIONS = ['measurements', 'diary', 'brief', 'plan'];
const PATIENT_PATHS = ['/home', '/diary', '/plan', '/file'];

function listNutritionistPaths(patientId) {
  return [...PRACTICE_PATHS, ...FILE_SECTIONS.map((section) => `/patients/${patientId}/${section}`)];
}

async function auditPaths(page, paths, stateName) {
  for (const path of paths) {
    await loadScreen(page, path);
    await auditScreen(page, `${stateName}-${path.split('/').at(-1)}`);
  }
}

/** Fails every request but those for the account and the patient's details, without which no screen mounts. */
async function openWithFailingRequests(openPage, account) {
  const page = await openPage(account, '/icon.svg');
  await page.route(/\/api\/v1\/(?!me$|patients\/[\w-]+$)/, (route) => route.abort());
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
