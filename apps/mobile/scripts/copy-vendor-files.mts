import { cp } from 'node:fs/promises';
import { basename } from 'node:path';

/** What libraries load by address at run time. We serve them, so that the app needs no CDN. */
const files = [
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl-shared.mjs',
  'zxing-wasm/reader/zxing_reader.wasm',
];

for (const file of files) {
  await cp(new URL(import.meta.resolve(file)), `public/vendor/${basename(file)}`);
}
