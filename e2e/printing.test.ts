import { getChromiumLaunchOptions } from '../dev/chromium';
import { expect, getButton, test } from './support';

const launchOptions = getChromiumLaunchOptions();

// Headless Chromium has no print dialog, and crashes on printing a PDF. This flag runs the full browser without a display.
test.use({
  headless: false,
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--ozone-platform=headless'] },
});

test("Print opens the browser's print preview", async ({ browser, openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/reports`);
  const session = await browser.newBrowserCDPSession();
  const listTargetUrls = async () => (await session.send('Target.getTargets')).targetInfos.map(({ url }) => url);

  await getButton(page, 'Print').click();

  await expect
    .poll(listTargetUrls, { timeout: 60_000 })
    .toContainEqual(expect.stringMatching(/^chrome-untrusted:\/\/print\/.*\.pdf$/));
});
