import { INVITE_CODE_LENGTH, INVITE_TTL_DAYS } from '@mesura/domain/invites';
import { addHours } from 'date-fns';
import { generateCode } from '../crypto/secrets';
import type { DatabaseTransaction } from '../db/database';
import type { Caller } from '../http/caller';
import { ApiError } from '../http/errors';
import type { MailMessage } from '../mail/mailer';
import { enqueueMail } from '../mail/queue';
import { renderMail } from '../mail/renderMail';
import type { LockedPatient } from '../patients/patientAccess';
import { EMAIL_REQUIRED, PATIENT_HAS_ACCOUNT } from './errors';

/** The column values of a record without an open invite. */
export const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

interface InviteContext {
  caller: Caller;
  publicUrl: string;
  now: Date;
}

/** The recipient has no account yet, so the message uses the nutritionist's language. */
function renderInviteMail(to: string, code: string, { caller, publicUrl }: InviteContext): MailMessage {
  const url = `${publicUrl}/join?code=${code}`;
  const text = {
    en: {
      subject: `${caller.name} invites you to Mesura`,
      paragraphs: [
        `${caller.name} invites you to follow your progress, visits and food diary in Mesura.`,
        `Use this email address and the code below. The code works once and lasts ${INVITE_TTL_DAYS} days.`,
      ],
      link: { label: 'Accept the invite', url },
    },
    es: {
      subject: `${caller.name} te invita a Mesura`,
      paragraphs: [
        `${caller.name} te invita a seguir tu progreso, tus citas y tu diario de comidas en Mesura.`,
        `Usa este correo y el código de abajo. El código sirve una vez y dura ${INVITE_TTL_DAYS} días.`,
      ],
      link: { label: 'Aceptar la invitación', url },
    },
  };
  return renderMail(to, { ...text[caller.language], code });
}

async function generateUnusedCode(db: DatabaseTransaction): Promise<string> {
  const code = generateCode(INVITE_CODE_LENGTH);
  const collision = await db.selectFrom('patients').select('id').where('inviteCode', '=', code).executeTakeFirst();
  return collision ? generateUnusedCode(db) : code;
}

/** Replaces the record's invite code and queues the email that carries it. */
export async function issueInvite(
  db: DatabaseTransaction,
  patient: LockedPatient,
  context: InviteContext,
): Promise<void> {
  if (patient.userId) {
    throw new ApiError(PATIENT_HAS_ACCOUNT);
  }
  if (!patient.email) {
    throw new ApiError(EMAIL_REQUIRED);
  }
  const inviteCode = await generateUnusedCode(db);
  const inviteExpiresAt = addHours(context.now, INVITE_TTL_DAYS * 24);
  await db.updateTable('patients').set({ inviteCode, inviteExpiresAt }).where('id', '=', patient.id).execute();
  await enqueueMail(db, renderInviteMail(patient.email, inviteCode, context));
}
