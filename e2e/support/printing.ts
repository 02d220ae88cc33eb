import { expect } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../dev/chromium';

const launchOptions = getChromiumLaunchOptions();

/** Headless Chromium has no print dialog, and crashes on printing a PDF. This runs the full browser without a display. */
export const PRINTING_BROWSER = {
  headless: false,
  launchOptions: { ...launchOptions, args: [...launchOptions.args, '--ozone-platform=headless'] },
};

export async function expectPrintPreview(browser) {
  const session = await browser.newBrowserCDPSession();
  const listTargetUrls = async () => (await session.send('Target.getTargets')).targetInfos.map(({ url }) => url);
  await expect
    .poll(listTargetUrls, { timeout: 60_000 })
    .toContainEqual(expect.stringMatching(/^chrome-untrusted:\/\/print\/.*\.pdf$/));
}
