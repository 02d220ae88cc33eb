import { extractText } from 'unpdf';
import { DEV_PASSWORD, expect, fillFields, getButton, getDialog, getText, openTab } from '../support';
import { expectPrintPreview, PRINTING_BROWSER } from '../support/printing';
import { grantSubscription, test } from './support';

const EMAIL = 'laura@mesura.test';

test.use(PRINTING_BROWSER);

test('the production build takes a new practice from sign-up to a printed report', async ({
  browser,
  server,
  openPage,
}) => {
  const page = await openPage(null, '/join');
  await page.getByRole('radio', { name: 'I am a nutritionist' }).click();
  await fillFields(page, { 'Full name': 'Laura Vega', Email: EMAIL, Password: DEV_PASSWORD });
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'Purchases are not available here')).toBeVisible();

  await grantSubscription(server, EMAIL);
  await page.goto('/patients');
  await getButton(page, '+ Invite patient').click();
  await fillFields(page, { 'Full name': 'Ana Ruiz', Email: 'ana@mesura.test' });
  await getButton(page, 'Send invite').click();
  await getButton(page, 'Open file').click();
  await getButton(page, 'Add measurement').last().click();
  await fillFields(page, { 'Weight (kg)': '70', 'Height (cm)': '175' });
  await getButton(page, 'Save').click();
  await expect(getDialog(page)).toBeHidden();

  await openTab(page, 'Reports');
  const reportRequest = page.waitForRequest(/\/report\?/);
  await getButton(page, 'Print').first().click();

  await expectPrintPreview(browser);
  const report = await page.request.fetch(await reportRequest);
  const { text } = await extractText(new Uint8Array(await report.body()), { mergePages: true });
  expect(text).toMatch(/Ana Ruiz.*22\.9/s);
});
