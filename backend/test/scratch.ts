import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** With TEST_DATABASE_URL the tests run on that PostgreSQL server instead of the embedded one. */
export const onRealPostgres = Boolean(process.env.TEST_DATABASE_URL);

export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'club-test-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true, maxRetries: 5 }) };
}

async function onServer(statement) {
  const connection = new pg.Client(process.env.TEST_DATABASE_URL);
  await connection.connect();
  await connection.query(statement).finally(() => connection.end());
}

/** An empty database on the TEST_DATABASE_URL server. */
export async function scratchDatabase() {
  const url = new URL(process.env.TEST_DATABASE_URL);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  url.pathname = name;
  return { url: url.href, remove: () => onServer(`drop database ${name} with (force)`) };
}

/** The settings for a server process with nothing in it yet, and how to clear up after it. */
export async function scratchSettings(postgres = onRealPostgres) {
  const [folder, database] = [scratchFolder(), postgres ? await scratchDatabase() : null];
  async function remove() {
    await database?.remove();
    folder.remove();
  }
  return {
    env: { DATA_DIR: folder.path, TRUSTED_PROXIES: '127.0.0.1', ...(database && { DATABASE_URL: database.url }) },
    remove,
  };
}
