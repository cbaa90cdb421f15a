import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Node 20 runs no TypeScript, and a worker thread needs a file of its own, so each becomes one file in dist/. */
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  external: Object.keys(manifest.dependencies),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});
