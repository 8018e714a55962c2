import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { packagePath } from '../src/paths';
import { startProcess } from './process';
import { scratchSettings } from './scratch';

/** Settings with an empty folder and database, which go when the test ends. */
export async function emptyHost(postgres = undefined) {
  const { env, remove } = await scratchSettings(postgres);
  onTestFinished(remove);
  return env;
}

/** A server process that is stopped when the test ends. */
export async function serveOn(env) {
  const server = await startProcess(env);
  onTestFinished(() => server.stop());
  return server;
}

/** Runs the `club-training` command to its end. */
export const command = (words, env = {}) =>
  promisify(execFile)(process.execPath, [packagePath('dist/server/main.js'), ...words], { env }).then(
    ({ stdout }) => ({ code: 0, output: stdout }),
    ({ code, stderr }) => ({ code, output: stderr }),
  );
