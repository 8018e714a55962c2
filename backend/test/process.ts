import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { packagePath } from '../src/paths';
import { client } from './client';
import { people } from './people';

export async function until(what, probe, seconds = 90) {
  for (const end = Date.now() + seconds * 1000; Date.now() < end; await sleep(20)) {
    const found = await probe();
    if (found) return found;
  }
  throw new Error(`No ${what} within ${seconds} s`);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((closed) => probe.close(closed));
  return port;
}

/** Runs the built server, or the demo, as a process of its own, and reads its mail from what it prints. */
export async function startProcess(environment = {}, program = packagePath('dist/server/main.js')) {
  const PORT = environment.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const env = { PATH: process.env.PATH, PORT, PUBLIC_URL: url, ...environment };
  const child = spawn(process.execPath, [program], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  const printed = (text, seconds = undefined) =>
    until(
      `"${text}" from the server`,
      () => {
        if (child.exitCode !== null) throw new Error(`The server ended: ${output}`);
        return output.includes(text);
      },
      seconds,
    );
  await printed('Ready');

  const read = new Map();
  /** The next mail to the address that no earlier call returned. */
  async function mailTo(email) {
    const index = read.get(email) ?? 0;
    read.set(email, index + 1);
    return until(
      `mail to ${email}`,
      () =>
        output
          .split('\n')
          .slice(0, -1)
          .filter((line) => line.startsWith(`Mail to ${email}`))[index],
      15,
    );
  }

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, port: PORT, pid: child.pid, output: () => output, printed, mailTo, stop, ...people(url, mailTo) };
}

/** The demo. `as(role)` signs in as one of its three members. */
export async function startDemoProcess() {
  const demo = await startProcess({}, packagePath('dist/server/demo.js'));
  async function as(role) {
    const { token, user } = await demo.anonymous.post('/auth/demo', { role });
    return { ...client(demo.url, token), id: user.id };
  }
  return { ...demo, as };
}
