import { authRoutes } from '@mesura/domain/accounts';
import { waitForMail } from '../../../../dev/testing';

export async function requestResetCode(server, email) {
  await server.anonymous.call(authRoutes.requestPasswordReset, { body: { email } });
  const [message] = await waitForMail(server.inbox, email);
  return message.text.match(/^[A-Z2-9]{8}$/m)[0];
}
