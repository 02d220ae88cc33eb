import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts', worker: 'src/tasks/worker.ts' },
  outdir: 'dist',
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@mesura/domain'),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
