import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createLogger } from './logging/logger';
import { createSmtpMailer } from './mail/mailer';
import { runEntryPoint } from './runEntryPoint';
import { startServer } from './server';
import { parseSettings, settingsSchema } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
  const settings = parseSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({
    settings,
    logger,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    taskWorkerUrl: new URL('./worker.js', import.meta.url),
    webDirectory: fileURLToPath(new URL('../../app/dist', import.meta.url)),
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) {
      logger.error({ err }, 'Uncaught error');
    }
    await server.stop();
  });
});
