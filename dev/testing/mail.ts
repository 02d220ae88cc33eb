import { vi } from 'vitest';

export function listMail(inbox, recipient) {
  return inbox.messages.filter(({ recipients }) => recipients.includes(recipient));
}

/** Waits until `recipient` has at least `expectedCount` messages, and returns them. */
export async function waitForMail(inbox, recipient, expectedCount = 1) {
  await vi.waitUntil(() => listMail(inbox, recipient).length >= expectedCount, { timeout: 45_000, interval: 20 });
  return listMail(inbox, recipient);
}
