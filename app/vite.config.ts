import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { createIconSubsetPlugin } from './web/plugins/iconSubsetPlugin.ts';
import { createServiceWorkerPlugin } from './web/plugins/serviceWorkerPlugin.ts';

// React Native libraries ship their browser builds as `.web.js` files, some of them with untranspiled JSX.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ command }) => {
  const define = { __DEV__: String(command === 'serve'), global: 'globalThis' };
  return {
    root: resolvePath('web'),
    publicDir: resolvePath('web/public'),
    plugins: [
      react(),
      createIconSubsetPlugin(resolvePath('src')),
      createServiceWorkerPlugin(),
      compression({ logLevel: 'silent' }),
    ],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    build: {
      outDir: resolvePath('dist'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { bundlerTimings: false } },
    },
  };
});
