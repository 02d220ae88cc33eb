import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';

/** The production Vite configuration, applied to the dev entry point. */
export const DEV_WEB_CONFIG: InlineConfig = {
  configFile: fileURLToPath(new URL('../app/vite.config.ts', import.meta.url)),
  root: fileURLToPath(new URL('app', import.meta.url)),
  logLevel: 'warn',
  clearScreen: false,
};
