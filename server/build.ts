import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

// The domain is TypeScript source. Bundling the other two keeps their unused modules out of each thread's memory.
const BUNDLED_PACKAGES = ['@mesura/domain', 'date-fns', 'zod'];

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts', worker: 'src/tasks/worker.ts' },
  outdir: 'dist',
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
