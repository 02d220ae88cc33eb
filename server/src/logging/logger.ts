import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Omits `message` and every other field: PostgreSQL and SMTP errors quote row values and addresses. */
function serializeError(error: Error & { code?: unknown }) {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, code: error.code, stack: frames?.join('\n') };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
