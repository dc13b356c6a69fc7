import { generateSW } from 'workbox-build';
import { expo } from './expo.mjs';

expo(['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)]);

const { count, warnings } = await generateSW({
  swDest: 'dist/service-worker.js',
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}'],
  // The default leaves out node_modules, which is in the path of the fonts and of SQLite.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
  navigateFallback: '/index.html',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files for offline use.`);
