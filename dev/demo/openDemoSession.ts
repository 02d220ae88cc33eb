import { createSession } from '@mesura/server/accounts/sessions';
import { findUserByEmail } from '@mesura/server/accounts/users';
import { createSignedInClient, type SignedInClient } from '../api/accounts';
import type { DevServer } from '../server/startDevServer';

/** Signs in without the password, which may have been changed. Returns `undefined` if the account was deleted. */
export async function openDemoSession(
  { url, services }: DevServer,
  email: string,
): Promise<SignedInClient | undefined> {
  const user = await findUserByEmail(services.db, email);
  return user && createSignedInClient(url, { user, token: await createSession(services.db, user.id, new Date()) });
}
