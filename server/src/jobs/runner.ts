import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import { deleteExpiredRowsJob } from '../accounts/deleteExpiredRows';
import { sendMailJob } from '../mail/queue';
import { noticeJobs } from '../notices/jobs';
import type { Job, JobContext } from './job';

const JOB_CONCURRENCY = 2;

const JOBS: Job[] = [sendMailJob, deleteExpiredRowsJob, ...noticeJobs];

export function startJobRunner(pool: Pool, context: JobContext): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => job.run(payload, context)])),
    parsedCronItems: parseCronItems(cronItems),
    // graphile-worker's own message quotes the error, which may contain an email address.
    logger: new WorkerLogger((scope) => (level, _message, metadata) => {
      if (level === 'error') {
        context.logger.warn({ job: scope.taskIdentifier, err: metadata?.error }, 'Job runner reported an error');
      }
    }),
  });
}
