// Builds the web app into dist/, with a service worker that precaches all of it.
import { generateSW } from 'workbox-build';

import { addCompileHints } from './addCompileHints.js';
import { runExpo } from './expoCli.js';

const OUTPUT_DIRECTORY = 'dist';
const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;

await runExpo([
  'export',
  '--platform',
  'web',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...process.argv.slice(2),
]);
await addCompileHints(OUTPUT_DIRECTORY);

const { count, warnings } = await generateSW({
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['**/*'],
  // The default would ignore the fonts, which are exported under assets/node_modules.
  globIgnores: ['metadata.json', '**/*.map'],
  maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  // Hashed files are taken from the HTTP cache instead of being downloaded twice.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  swDest: `${OUTPUT_DIRECTORY}/service-worker.js`,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [/^\/($|\?|projects\/|account$|settings$)/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});

if (warnings.length > 0) {
  throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
}
console.log(`The service worker precaches ${count} files.`);
