import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for the Chromium named by CHROMIUM_PATH, or the first one on PATH. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath || !existsSync(executablePath)) {
    console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
