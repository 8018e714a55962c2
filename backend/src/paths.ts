import { fileURLToPath } from 'node:url';

/** A path from the package's root, which is two folders up both from this file and from the bundle in dist/server. */
export const packagePath = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Every `<name>.worker.ts` is bundled by itself, because worker threads cannot load TypeScript. */
export const workerPath = (name: string): string => packagePath(`dist/server/${name}.worker.js`);
