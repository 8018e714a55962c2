import { build } from 'esbuild';
import { filesIn, inRoot } from './project.mjs';

/** Bundles the server with `core`. Other packages stay outside, as the root package's dependencies. */
export async function buildServer() {
  const workers = filesIn(inRoot('backend/src')).filter((path) => path.endsWith('.worker.ts'));
  await build({
    entryPoints: [inRoot('backend/src/main.ts'), inRoot('backend/src/demo/demo.ts'), ...workers],
    entryNames: '[name]',
    outdir: inRoot('dist/server'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    alias: { '@club/core': inRoot('core/src') },
    logLevel: 'warning',
  });
}
