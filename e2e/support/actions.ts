import { expect } from '@playwright/test';
import { DEV_PASSWORD } from '../../dev/api/accounts';

// The navigators keep earlier screens in the page, so every locator is limited to visible elements.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).and(scope.locator('input, textarea')).filter({ visible: true });
}

export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getDialog(page) {
  return page.getByRole('dialog').last();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
}

export async function submitSignIn(page, email, password = DEV_PASSWORD) {
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Sign in').click();
}

export async function waitForLatestMail(server, recipient) {
  const findMessage = () => server.inbox.messages.findLast(({ recipients }) => recipients.includes(recipient));
  await expect.poll(findMessage).toBeDefined();
  return findMessage();
}

/** Returns sessionStorage, localStorage and IndexedDB as one string. */
export async function readBrowserStorage(page) {
  const persistentState = await page.context().storageState({ indexedDB: true });
  return JSON.stringify([persistentState, await page.evaluate(() => ({ ...sessionStorage }))]);
}
