import { isUpcoming } from '@mesura/domain/appointments';
import type { AppointmentNoticeKind } from '@mesura/domain/notices';
import type { Database } from '../db/database';
import { enqueueJob, type Job, type JobContext } from '../jobs/job';
import { sendMailJob } from '../mail/queue';
import { getVisitParticipants, type Participant } from './participants';
import { findAppointment } from './queries';
import { renderVisitMail, type VisitMail } from './renderVisitMail';

function sendVisitMail(mail: VisitMail, context: JobContext): Promise<void> {
  return sendMailJob.run(renderVisitMail(mail, context), context);
}

/** After an SMTP outage the oldest message has the longest backoff, so a booking can arrive after its cancellation. */
export const sendChangeMailJob: Job<VisitMail> = {
  name: 'sendChangeMail',
  async run(mail, context) {
    const current = await findAppointment(context.db, mail.visit.id);
    const isStillBooked = current?.startsAt === mail.visit.startsAt && current.status !== 'cancelled';
    await sendVisitMail({ ...mail, isOutdated: mail.kind !== 'appointmentCancelled' && !isStillBooked }, context);
  },
};

/** Does nothing for a `recipient` without an email address. */
export async function enqueueChangeMail(
  db: Database,
  kind: AppointmentNoticeKind,
  { id, revision, startsAt, durationMin, practiceName, timeZone }: VisitMail['visit'],
  recipient: Participant,
): Promise<void> {
  if (recipient.email) {
    const visit = { id, revision, startsAt, durationMin, practiceName, timeZone };
    await enqueueJob(db, sendChangeMailJob, { kind, visit, recipient, to: recipient.email });
  }
}

/** Reads the visit at each attempt, so that a retry after an SMTP outage sends no stale reminder. */
export const sendReminderMailJob: Job<{ id: string; revision: number }> = {
  name: 'sendReminderMail',
  async run({ id, revision }, context) {
    const appointment = await findAppointment(context.db, id);
    if (!appointment || !isUpcoming(appointment, context.clock.now())) {
      return;
    }
    const { visit, patient } = await getVisitParticipants(context.db, id);
    if (visit.revision === revision && patient.email) {
      await sendVisitMail({ kind: 'appointmentReminder', visit, recipient: patient, to: patient.email }, context);
    }
  },
};

export const enqueueDueRemindersJob: Job = {
  name: 'enqueueDueReminders',
  schedule: '* * * * *',
  run: (_payload, { db, clock }) =>
    db.transaction().execute(async (transaction) => {
      // A visit that another transaction is changing waits for the next run; waiting for its lock could deadlock.
      const dueIds = transaction
        .selectFrom('appointments')
        .select('id')
        .where('reminderMailDueAt', '<=', clock.now().toISOString())
        .forNoKeyUpdate()
        .skipLocked();
      const dueVisits = await transaction
        .updateTable('appointments')
        .set({ reminderMailDueAt: null })
        .where('id', 'in', dueIds)
        .returning(['id', 'revision'])
        .execute();
      for (const visit of dueVisits) {
        await enqueueJob(transaction, sendReminderMailJob, visit);
      }
    }),
};

export const appointmentJobs: Job[] = [sendChangeMailJob, sendReminderMailJob, enqueueDueRemindersJob];
