import type { User } from '@mesura/domain/accounts';
import { cancelFutureAppointments } from '../appointments/cancelFutureAppointments';
import { recordAuditEntry } from '../audit/auditEntries';
import type { DatabaseTransaction } from '../db/database';
import type { Caller } from '../http/caller';
import type { MailMessage } from '../mail/mailer';
import { enqueueMail } from '../mail/queue';
import { renderMail } from '../mail/renderMail';
import { createNotice } from '../notices/createNotice';
import { deletePracticeOnlyRows } from '../patients/patientTables';
import { getUser } from './users';

function renderPracticeClosedMail(patientUser: User, nutritionistName: string): MailMessage {
  const text = {
    en: {
      subject: `${nutritionistName} no longer uses Mesura`,
      paragraphs: [
        `${nutritionistName} has closed their Mesura account, and your upcoming visits with them are cancelled.`,
        'You keep your file and your diary, and you can link them to another nutritionist with an invite code.',
      ],
    },
    es: {
      subject: `${nutritionistName} ya no usa Mesura`,
      paragraphs: [
        `${nutritionistName} ha cerrado su cuenta de Mesura y tus próximas citas se han cancelado.`,
        'Conservas tu expediente y tu diario, y puedes vincularlos a otro nutricionista con un código de invitación.',
      ],
    },
  };
  return renderMail(patientUser.email, text[patientUser.language]);
}

/** Leaves the record with its practice, or deletes it when no practice holds it. */
async function releasePatientRecord(db: DatabaseTransaction, caller: Caller, now: Date): Promise<void> {
  const patient = await db
    .selectFrom('patients')
    .select(['id', 'name', 'nutritionistId'])
    .where('userId', '=', caller.userId)
    .forUpdate()
    .executeTakeFirst();
  if (!patient) {
    return;
  }
  if (!patient.nutritionistId) {
    await db.deleteFrom('patients').where('id', '=', patient.id).execute();
    return;
  }
  await cancelFutureAppointments(db, { patientId: patient.id, changedBy: 'patient', now });
  await recordAuditEntry(db, { patientId: patient.id, actor: caller, action: 'unlinked', at: now });
  await createNotice(db, {
    userId: patient.nutritionistId,
    patientId: patient.id,
    content: { kind: 'patientAccountDeleted', personName: patient.name },
    dueAt: now,
  });
}

/** Leaves each linked record with its patient, and deletes the other records. */
async function closePractice(db: DatabaseTransaction, caller: Caller, now: Date): Promise<void> {
  const patients = await db
    .selectFrom('patients')
    .select(['id', 'userId'])
    .where('nutritionistId', '=', caller.userId)
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const { id: patientId, userId } of patients) {
    await cancelFutureAppointments(db, { patientId, changedBy: 'nutritionist', now });
    if (userId) {
      await deletePracticeOnlyRows(db, patientId);
      await createNotice(db, {
        userId,
        patientId,
        content: { kind: 'practiceClosed', personName: caller.name },
        dueAt: now,
      });
      await enqueueMail(db, renderPracticeClosedMail(await getUser(db, userId), caller.name));
    }
  }
  await db.deleteFrom('patients').where('nutritionistId', '=', caller.userId).where('userId', 'is', null).execute();
}

export async function deleteAccount(db: DatabaseTransaction, caller: Caller, now: Date): Promise<void> {
  if (caller.role === 'nutritionist') {
    await closePractice(db, caller, now);
  } else {
    await releasePatientRecord(db, caller, now);
  }
  await db.deleteFrom('users').where('id', '=', caller.userId).execute();
}
