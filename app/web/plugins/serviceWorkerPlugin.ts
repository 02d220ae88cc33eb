import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { colors } from '../../src/constants/theme.ts';

const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;

/** Precaches the shell and the food table. API responses never enter the service worker's cache. */
export function createServiceWorkerPlugin(): Plugin[] {
  return VitePWA({
    injectRegister: false,
    manifest: {
      name: 'Mesura',
      short_name: 'Mesura',
      description: 'One app for nutritionists and their patients.',
      background_color: colors.background,
      theme_color: colors.background,
      icons: [{ src: '/icon-512.png', sizes: '512x512', type: 'image/png' }],
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,json,svg,woff2}'],
      maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
      navigateFallbackDenylist: [/^\/api\//],
      skipWaiting: true,
      clientsClaim: true,
    },
  });
}
