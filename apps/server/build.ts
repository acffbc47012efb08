import { build } from 'esbuild';
import manifest from './package.json';

const installed = Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies });

await build({
  entryPoints: [
    { in: 'src/main.ts', out: 'main' },
    { in: 'src/adapters/split-worker.ts', out: 'split-thread' },
  ],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The domain is TypeScript source, so it is the one dependency that Node cannot load itself.
  external: installed.filter((name) => name !== '@fleet/domain'),
});
