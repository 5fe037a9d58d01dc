import path from 'node:path';

import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';

const inApp = (file: string): string => path.join(import.meta.dirname, file);

// Babel is the slow step, so it sees only the code that can hold worklets.
const HOLDS_WORKLETS =
  /node_modules\/(react-native-(reanimated|gesture-handler|worklets|zoom-toolkit)|@gorhom)\/|\/App\/app\/(components|features)\/.*\.tsx$/;

const rolldownOptions = { checks: { bundlerTimings: false } };

// Chromium compiles a classic script when the service worker stores it, but a module at every start.
const classicScript: Plugin = {
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    build: {
      cssCodeSplit: false,
      modulePreload: false,
      rolldownOptions: {
        output: { format: 'iife', strict: true },
        // Only the workers' addresses use it, and they start at the root.
        transform: { define: { 'import.meta.url': 'location.href' } },
      },
    },
  }),
  transformIndexHtml: {
    order: 'post',
    handler: html => html.replace('type="module" crossorigin', 'defer'),
  },
};

const earlyDatabase: Plugin = {
  name: 'early-database',
  apply: 'build',
  transformIndexHtml: {
    order: 'post',
    handler(html, { bundle = {} }) {
      const worker = Object.keys(bundle).find(name =>
        /sqlite\.worker-.*\.js$/.test(name),
      );
      if (!worker) throw new Error("The database's worker was not built.");
      return html.replace(
        '<script',
        `<script defer src="/start-database.js" data-worker="/${worker}"></script><script`,
      );
    },
  },
};

export default defineConfig({
  root: inApp('web'),
  cacheDir: inApp('../.cache/vite'),
  logLevel: 'warn',
  plugins: [
    rnw({
      exclude: /\/node_modules\/(?!react-native|@react-native|@expo|@gorhom)/,
      babel: id => ({
        plugins: HOLDS_WORKLETS.test(id)
          ? [
              [
                'react-native-worklets/plugin',
                { disableSourceMaps: true, omitNativeOnlyData: true },
              ],
            ]
          : [],
      }),
    }),
    classicScript,
    earlyDatabase,
    VitePWA({
      injectRegister: 'script-defer',
      manifest: {
        name: 'Home Equipment',
        short_name: 'Equipment',
        description:
          'Your equipment, with its parts, manuals, receipts and service history.',
        background_color: '#F2F2F6',
        theme_color: '#F2F2F6',
        icons: [{ src: 'icon.png', sizes: '512x512', type: 'image/png' }],
      },
      workbox: {
        // The app's own files only, the PDF renderer among them. Nothing under /api is ever cached.
        globPatterns: ['**/*.{html,js,css,wasm,ttf,woff2,png,svg}'],
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        navigateFallbackDenylist: [/^\/api\//],
        // A new version takes over at the next load, and never reloads an open form.
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
  resolve: {
    alias: [
      { find: '@app', replacement: inApp('app') },
      // Paper asks for the entry that loads its font natively; web/fonts.css declares ours.
      {
        find: /^@react-native-vector-icons\/material-design-icons$/,
        replacement: '@react-native-vector-icons/material-design-icons/static',
      },
    ],
  },
  worker: { format: 'es', rolldownOptions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
  },
  build: {
    outDir: inApp('../dist/web'),
    emptyOutDir: true,
    // The server's content security policy allows no inline fonts or scripts.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    license: { fileName: 'licences.md' },
    chunkSizeWarningLimit: 4000,
    rolldownOptions,
  },
});
