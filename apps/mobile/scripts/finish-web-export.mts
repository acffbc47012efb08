import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

const root = 'dist/web';

// The service worker lets a browser start the app with no connection.
await generateSW({
  globDirectory: root,
  globPatterns: ['**/*.{html,js,mjs,css,ttf,png,ico,wasm}'],
  globIgnores: [],
  // These names hold a hash. Stored under its plain address, a script starts fully compiled.
  dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
  swDest: join(root, 'service-worker.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(trpc|photos|exports|healthz|readyz|metrics|\.well-known)\b/],
  maximumFileSizeToCacheInBytes: 20_000_000,
  inlineWorkboxRuntime: true,
  skipWaiting: true,
  clientsClaim: true,
  sourcemap: false,
});

for (const file of await readdir(root, { recursive: true })) {
  if (!/\.(m?js|css|ttf|wasm)$/.test(file)) continue;
  await writeFile(join(root, `${file}.gz`), gzipSync(await readFile(join(root, file))));
}
