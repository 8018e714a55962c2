import { existsSync, readdirSync } from 'node:fs';

/** The files in a test server's media folder. */
export function storedFiles({ services: { files } }) {
  const entries = existsSync(files.folder) ? readdirSync(files.folder, { recursive: true, withFileTypes: true }) : [];
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
