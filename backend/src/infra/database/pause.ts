import { once } from 'node:events';
import { constants } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import type pg from 'pg';

// Only one process can open the embedded database. So a backup asks that process to hold still for the moment
// that it takes to copy the folder, and then reads the copy at leisure.

const addressFile = (dataDir: string): string => join(dataDir, 'database.address');

/** Lets a backup pause the database, by keeping its only connection for as long as the backup stays connected. */
export async function offerPause(pool: pg.Pool, dataDir: string, socketPath: string): Promise<() => Promise<void>> {
  async function hold(socket: Socket): Promise<void> {
    const ended = new Promise((resolve) => socket.on('close', resolve).on('error', resolve).resume());
    const client = await pool.connect();
    try {
      await client.query('checkpoint');
      socket.write('paused');
      await ended;
    } finally {
      client.release();
    }
  }
  const server = createServer((socket) => void hold(socket).catch(() => socket.destroy()));
  await once(server.listen(socketPath), 'listening');
  await writeFile(addressFile(dataDir), socketPath);
  return async () => void (await once(server.close(), 'close'));
}

/** Copies the embedded database that another process is serving into a data folder of its own. */
export async function copyWhileServed(dataDir: string, copyDir: string): Promise<void> {
  const socket = connect(await readFile(addressFile(dataDir), 'utf8'));
  const lost = once(socket, 'close').then(() =>
    Promise.reject(new Error('The server stopped during the backup. Run it again.')),
  );
  const copy = (): Promise<void> =>
    cp(join(dataDir, 'database'), join(copyDir, 'database'), { recursive: true, mode: constants.COPYFILE_FICLONE });
  await Promise.race([lost, once(socket, 'data').then(copy)]).finally(() => socket.destroy());
}
