import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { deleteExpiredRowsJob } from '../accounts/deleteExpiredRows';
import { appointmentJobs } from '../appointments/mailJobs';
import { sendMailJob } from '../mail/queue';
import { deleteExpiredNoticesJob } from '../notices/jobs';
import type { Job, JobContext } from './job';

const JOB_CONCURRENCY = 2;

/** Longer than any job runs. */
const LOCK_TIMEOUT_SECONDS = 60;

const SUPERVISION_INTERVAL_MS = 5000;

const JOBS: Job[] = [sendMailJob, deleteExpiredRowsJob, deleteExpiredNoticesJob, ...appointmentJobs];

export interface JobRunner {
  stop(): Promise<void>;
}

/** Releases the jobs of a server that died, which graphile-worker would leave locked for 4 hours. */
async function unlockAbandonedJobs({ db }: JobContext): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${LOCK_TIMEOUT_SECONDS})
  `.execute(db);
}

function startWorker(pool: Pool, context: JobContext): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => job.run(payload, context)])),
    parsedCronItems: parseCronItems(cronItems),
    // graphile-worker retries the recording of a job's result after a dropped connection only when it is batched.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // graphile-worker's own message quotes the error, which may contain an email address.
    logger: new WorkerLogger((scope) => (level, _message, metadata) => {
      if (level === 'error') {
        context.logger.warn({ job: scope.taskIdentifier, err: metadata?.error }, 'Job runner reported an error');
      }
    }),
  });
}

/** Runs the jobs. graphile-worker stops itself after some database errors, so it is restarted when it does. */
export async function startJobRunner(pool: Pool, context: JobContext): Promise<JobRunner> {
  let worker: Runner | undefined;
  let latestSupervision = Promise.resolve();

  async function superviseWorker() {
    if (!worker) {
      worker = await startWorker(pool, context);
      worker.events.once('stop', () => {
        worker = undefined;
      });
    }
    await unlockAbandonedJobs(context);
  }

  await superviseWorker();
  const timer = setInterval(() => {
    latestSupervision = latestSupervision
      .then(superviseWorker)
      .catch((error) => context.logger.warn({ err: error }, 'Job supervision failed'));
  }, SUPERVISION_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await latestSupervision;
      await worker?.stop();
    },
  };
}
