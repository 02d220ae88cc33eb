import type { Database } from '../db/database';
import { enqueueJob, type Job } from '../jobs/job';
import type { MailMessage } from './mailer';

/** The enhanced SMTP status codes 5.1.1 to 5.1.3 mean that the address does not exist, which no retry changes. */
function isUnknownRecipientError(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[123]\b/.test(response);
}

export const sendMailJob: Job<MailMessage> = {
  name: 'sendMail',
  async run(message, { mailer, logger }) {
    try {
      await mailer.send(message);
    } catch (error) {
      if (!isUnknownRecipientError(error)) {
        throw error;
      }
      logger.warn({ err: error }, 'Message discarded: the SMTP server reports an unknown recipient');
    }
  },
};

/** Queues `message` in the transaction of `db`. It is retried until the SMTP server accepts it. */
export function enqueueMail(db: Database, message: MailMessage): Promise<void> {
  return enqueueJob(db, sendMailJob, message);
}
