import addressparser from 'nodemailer/lib/addressparser';
import { type BillingPlugin, buildApp } from './app';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import type { Clock, Services } from './http/services';
import { startJobRunner } from './jobs/runner';
import type { Logger } from './logging/logger';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import { createTaskPool } from './tasks/taskPool';

const IDLE_CHECK_INTERVAL_MS = 100;

export interface ServerOptions {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  /** The module that a worker thread loads: `tasks/worker.ts`, compiled or behind a TypeScript loader. */
  taskWorkerUrl: URL;
  billing?: BillingPlugin;
  webDirectory?: string;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Completes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** Migrates the database, starts the job runner and listens. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger, clock, mailer, billing, webDirectory } = options;
  const pool = createPool(settings.DATABASE_URL, logger, settings.DATABASE_POOL_SIZE);
  const db = createDatabase(pool);
  await migrateDatabase(db);

  const services: Services = {
    db,
    clock,
    taskPool: createTaskPool(options.taskWorkerUrl),
    publicUrl: settings.PUBLIC_URL,
    supportEmail:
      settings.SUPPORT_EMAIL ?? addressparser(settings.MAIL_FROM, { flatten: true })[0]?.address ?? settings.MAIL_FROM,
  };
  const jobRunner = await startJobRunner(pool, { ...services, mailer, logger });
  const app = await buildApp({ services, logger, billing, webDirectory, trustProxy: settings.TRUST_PROXY });
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });

  async function stop() {
    // A keep-alive connection that becomes idle after `close` starts would hold the server open.
    const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await app.close();
    clearInterval(idleTimer);
    await jobRunner.stop();
    await services.taskPool.close();
    await db.destroy();
  }
  return { url, services, stop };
}
