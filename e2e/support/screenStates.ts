import { expect } from '@playwright/test';
import { common } from '../../app/src/i18n/messages/common';
import { auditScreen } from './auditScreen';
import { test as base } from './fixtures';
import { interceptRoute, REFUSAL } from './interceptRoute';

/** Locates a message by its text before the first placeholder. */
function getMessage(page, template) {
  return page.getByText(template.split('{{')[0]).filter({ visible: true }).first();
}

export const test = base.extend({
  /** `auditState(page, name, message)` audits the screen once it shows `message`, an `{ en, es }` pair. */
  auditState: ({ language }, provide) =>
    provide(async (page, name, message) => {
      await expect(getMessage(page, message[language])).toBeVisible();
      await auditScreen(page, name);
    }),

  /** `auditOffline(page, name, message)` disconnects the page first. `message` defaults to the offline banner. */
  auditOffline: ({ auditState }, provide) =>
    provide(async (page, name, message = common.offlineBanner) => {
      await page.context().setOffline(true);
      await auditState(page, `${name}-offline`, message);
    }),

  /**
   * Opens `path`, and audits it while the request to `route` is pending and once it is refused. Resolves to the page
   * after a reload whose request reaches the server.
   */
  auditLoadingAndError: ({ openPage, auditState, language }, provide) =>
    provide(async ({ name, account, path, route }) => {
      const page = await openPage(account, '/icon.svg');
      const interception = await interceptRoute(page, route);
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      await expect(page.getByRole('progressbar', { name: common.loading[language] })).toHaveCount(1);
      await auditScreen(page, `${name}-loading`);
      interception.refuse();
      await auditState(page, `${name}-error`, REFUSAL.message);
      interception.restore();
      await page.reload();
      return page;
    }),
});
