import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Services } from '../http/services';
import type { Logger } from '../logging/logger';
import type { Mailer } from '../mail/mailer';

/** graphile-worker caps its exponential backoff at about 6 hours, so this retries for years. */
const MAX_ATTEMPT_COUNT = 10_000;

export interface JobContext extends Services {
  mailer: Mailer;
  logger: Logger;
}

export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  schedule?: string;
  run(payload: Payload, context: JobContext): Promise<void>;
}

/** Queues `job`. When `db` is a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(db: Database, job: Job<Payload>, payload: Payload): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts := ${MAX_ATTEMPT_COUNT}
    )
  `.execute(db);
}
