import { createLogger, type Logger } from '@mesura/server/logging/logger';
import { createSmtpMailer } from '@mesura/server/mail/mailer';
import { type RunningServer, startServer } from '@mesura/server/server';
import { parseSettings, settingsSchema } from '@mesura/server/settings';
import { type Inbox, startInbox } from '../inbox/inbox';
import { type AdjustableClock, createAdjustableClock } from './adjustableClock';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database';
import { localBillingPlugin } from './localBilling';

export interface DevServer extends RunningServer {
  clock: AdjustableClock;
  inbox: Inbox;
}

interface DevServerOptions {
  /** Overrides the dev defaults of the server's settings. */
  environment: NodeJS.ProcessEnv;
  logger?: Logger;
  webDirectory?: string;
}

/** Starts the real server with local billing, a local SMTP inbox and an adjustable clock. */
export async function startDevServer({ environment, logger, webDirectory }: DevServerOptions): Promise<DevServer> {
  const databaseUrl = environment.DATABASE_URL || getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const inbox = await startInbox();
  const settings = parseSettings(settingsSchema, {
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Mesura <hello@mesura.test>',
    PUBLIC_URL: 'http://127.0.0.1:5173',
    LOG_LEVEL: 'warn',
    ...environment,
    DATABASE_URL: databaseUrl,
  });
  const clock = createAdjustableClock();
  const server = await startServer({
    settings,
    clock,
    webDirectory,
    logger: logger ?? createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    taskWorkerUrl: new URL('./taskWorker.js', import.meta.url),
    billing: localBillingPlugin,
  });

  async function stop() {
    await server.stop();
    await inbox.stop();
  }
  return { ...server, clock, inbox, stop };
}
