import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev}/**/*.test.ts'],
    setupFiles: ['dev/testing/seedPropertyTests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    // A zone with daylight saving exposes code that depends on the server's own time zone.
    env: { TZ: 'Europe/Madrid' },
  },
});
