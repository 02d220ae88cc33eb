import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildWebApp.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    {
      name: 'phone',
      testIgnore: '{screens,release}/**',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    { name: 'desktop', testIgnore: '{screens,release}/**', use: { viewport: { width: 1440, height: 900 } } },
    { name: 'screens-en', testDir: 'e2e/screens' },
    { name: 'screens-es', testDir: 'e2e/screens', use: { locale: 'es-ES' } },
    { name: 'release', testDir: 'e2e/release' },
  ],
});
