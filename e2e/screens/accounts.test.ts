import { auth } from '../../app/src/i18n/messages/auth';
import { common } from '../../app/src/i18n/messages/common';
import { link } from '../../app/src/i18n/messages/link';
import { settings } from '../../app/src/i18n/messages/settings';
import { subscription } from '../../app/src/i18n/messages/subscription';
import {
  auditScreen,
  createNutritionist,
  getButton,
  getField,
  getText,
  invitePatient,
  signUpUser,
  test,
} from '../support';

test('Welcome', async ({ openPage, language }) => {
  const page = await openPage(null);
  await getButton(page, auth.signIn[language]).waitFor();
  await auditScreen(page, 'welcome');
  await getButton(page, auth.signIn[language]).click();
  await auditScreen(page, 'welcome-errors');
});

test('Create account', async ({ openPage, language }) => {
  const page = await openPage(null, '/join?code=ABC234');
  await getField(page, link.code[language]).waitFor();
  await auditScreen(page, 'sign-up');
});

test('Reset password', async ({ openPage, language }) => {
  const page = await openPage(null, '/forgot-password');
  await getField(page, common.email[language]).fill('ana@mesura.test');
  await getButton(page, auth.reset.sendCode[language]).click();
  await getField(page, auth.reset.code[language]).waitFor();
  await auditScreen(page, 'reset-password');
});

for (const status of ['none', 'active', 'expired']) {
  test(`Subscription with status ${status}`, async ({ server, openPage, language }) => {
    const page = await openPage(
      await createNutritionist(server.url, { subscription: status, language }),
      '/subscription',
    );
    await getText(page, subscription.plans.monthly.name[language]).waitFor();
    await auditScreen(page, `subscription-${status}`);
  });
}

test('Settings', async ({ openPage, nutritionist, language }) => {
  const page = await openPage(nutritionist, '/settings');
  await getButton(page, settings.signOut[language]).waitFor();
  await auditScreen(page, 'settings');
  await getButton(page, settings.changePassword[language]).click();
  await auditScreen(page, 'change-password');
  await page.keyboard.press('Escape');
  await getButton(page, settings.deleteAccount[language]).click();
  await auditScreen(page, 'delete-account');
});

test('Link nutritionist', async ({ server, openPage, language }) => {
  const page = await openPage(await signUpUser(server.url, { language }));
  await getField(page, link.code[language]).fill('AAAAAA');
  await getButton(page, common.continue[language]).click();
  await page.getByRole('alert').waitFor();
  await auditScreen(page, 'link');
});

test('Transfer preview', async ({ server, openPage, patient, language }) => {
  const { inviteCode } = await invitePatient(
    await createNutritionist(server.url, { name: 'Diego Soler', practiceName: 'Clínica Soler' }),
  );
  const page = await openPage(patient, `/join?code=${inviteCode}`);
  await getButton(page, common.continue[language]).click();
  await getText(page, 'Diego Soler').waitFor();
  await auditScreen(page, 'transfer');
});
