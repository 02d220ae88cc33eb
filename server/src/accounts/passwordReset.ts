import { RESET_CODE_LENGTH, RESET_CODE_TTL_MINUTES, type Session, type User } from '@mesura/domain/accounts';
import { addMinutes } from 'date-fns';
import { generateCode, hashSecret } from '../crypto/secrets';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import type { MailMessage } from '../mail/mailer';
import { enqueueMail } from '../mail/queue';
import { renderMail } from '../mail/renderMail';
import { recordAttempt } from '../throttles/throttle';
import { INVALID_RESET_CODE } from './errors';
import { replacePassword } from './passwords';
import { findUserByEmail } from './users';

const MAX_ATTEMPTS_PER_CODE = 5;

function renderResetMail(user: User, code: string): MailMessage {
  const text = {
    en: {
      subject: 'Your Mesura password reset code',
      paragraphs: [
        `Enter this code in Mesura to choose a new password. It works once, for ${RESET_CODE_TTL_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ],
    },
    es: {
      subject: 'Tu código para restablecer la contraseña de Mesura',
      paragraphs: [
        `Escribe este código en Mesura para elegir una contraseña nueva. Sirve una vez, durante ${RESET_CODE_TTL_MINUTES} minutos.`,
        'Si no lo has pedido, puedes ignorar este correo.',
      ],
    },
  };
  return renderMail(user.email, { ...text[user.language], code });
}

export async function requestPasswordReset(
  db: Database,
  email: string,
  clientAddress: string,
  now: Date,
): Promise<void> {
  const throttles = [
    { key: `reset:address:${clientAddress}`, limit: 30 },
    { key: `reset:account:${email}`, limit: 5 },
  ];
  await recordAttempt(db, throttles, now);
  const user = await findUserByEmail(db, email);
  if (!user) {
    return;
  }
  const code = generateCode(RESET_CODE_LENGTH);
  const reset = { codeHash: hashSecret(code), expiresAt: addMinutes(now, RESET_CODE_TTL_MINUTES), attemptCount: 0 };
  await db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('passwordResets')
      .values({ userId: user.id, ...reset })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
      .execute();
    await enqueueMail(transaction, renderResetMail(user, code));
  });
}

export async function resetPassword(
  db: Database,
  { email, code, password }: { email: string; code: string; password: string },
  now: Date,
): Promise<Session> {
  // A wrong code returns rather than throws, so that the incremented attemptCount is committed.
  const session = await db.transaction().execute(async (transaction) => {
    const reset = await transaction
      .updateTable('passwordResets')
      .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
      .where('userId', '=', transaction.selectFrom('users').select('id').where('email', '=', email))
      .where('expiresAt', '>=', now.toISOString())
      .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
      .returning(['userId', 'codeHash'])
      .executeTakeFirst();
    return reset?.codeHash.equals(hashSecret(code)) ? replacePassword(transaction, reset.userId, password, now) : null;
  });
  if (!session) {
    throw new ApiError(INVALID_RESET_CODE);
  }
  return session;
}
