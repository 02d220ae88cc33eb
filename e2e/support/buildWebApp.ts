import { fileURLToPath } from 'node:url';
import { DEV_WEB_CONFIG } from '../../dev/webConfig';

export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/** Builds the web app as for production, but from the dev entry point, which adds local billing. */
export default async function buildWebApp() {
  const { build } = await import('vite');
  await build({ ...DEV_WEB_CONFIG, build: { outDir: WEB_BUILD_DIRECTORY } });
}
