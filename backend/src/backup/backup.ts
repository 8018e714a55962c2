import { mkdir, mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { ZipFile } from 'yazl';
import { listTables } from '../infra/database/catalog';
import { openDatabase, type Database, type Db } from '../infra/database/database';
import { FolderInUse } from '../infra/database/embedded';
import { copyWhileServed } from '../infra/database/pause';
import { createLog } from '../infra/log';
import { locationOf, mediaFolderOf } from '../services';
import { SetupError, type Settings } from '../settings';
import { MANIFEST, MEDIA_ENTRY, tableEntry, type Manifest } from './format';

async function openForReading(settings: Settings, scratch: string): Promise<Database> {
  const log = createLog(settings.logLevel);
  try {
    return await openDatabase(locationOf(settings), log);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    await copyWhileServed(settings.dataDir, scratch);
    return openDatabase({ dataDir: scratch }, log);
  }
}

async function* linesOf(tx: Db, table: string, counts: Manifest['rows']): AsyncGenerator<Buffer> {
  await sql`declare dump no scroll cursor for select to_json(t)::text as line from ${sql.id(table)} t`.execute(tx);
  counts[table] = 0;
  for (;;) {
    const { rows } = await sql<{ line: string }>`fetch 500 from dump`.execute(tx);
    if (rows.length === 0) break;
    counts[table] += rows.length;
    yield Buffer.from(rows.map(({ line }) => `${line}\n`).join(''));
  }
  await sql`close dump`.execute(tx);
}

/** All tables as of one moment. */
async function addTables(zip: ZipFile, tx: Db): Promise<Manifest> {
  await sql`set local time zone 'UTC'`.execute(tx);
  const tables = await listTables(tx);
  if (tables.length === 0) throw new SetupError('There is no data here. Check DATA_DIR and DATABASE_URL.');
  const rows: Manifest['rows'] = {};
  for (const { name } of tables.filter((table) => table.name !== 'migrations')) {
    const lines = Readable.from(linesOf(tx, name, rows), { objectMode: false });
    zip.addReadStream(lines, tableEntry(name));
    await finished(lines);
  }
  const applied = await tx.selectFrom('migrations').select('name').orderBy('name').execute();
  return { format: 1, migrations: applied.map(({ name }) => name), rows };
}

/** Read after the tables: a file is written before its row, so every row's file is there unless it was since deleted. */
async function addMedia(zip: ZipFile, folder: string): Promise<number> {
  let count = 0;
  await mkdir(folder, { recursive: true });
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!MEDIA_ENTRY.test(`media/${entry.name}`)) continue;
    const file = await open(join(entry.parentPath, entry.name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (!file) continue;
    const content = file.createReadStream();
    zip.addReadStream(content, `media/${entry.name}`, { compress: false });
    await finished(content);
    count += 1;
  }
  return count;
}

/** Writes the database and the media folder to one file. A server may be running on them meanwhile. */
export async function writeBackup(settings: Settings, path: string): Promise<{ rows: number; files: number }> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const [scratch, partial] = [await mkdtemp(join(settings.dataDir, 'backup-')), `${path}.partial`];

  try {
    const database = await openForReading(settings, scratch);
    const zip = new ZipFile();
    async function fill(): Promise<{ rows: number; files: number }> {
      const manifest = await database.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((tx) => addTables(zip, tx));
      const files = await addMedia(zip, mediaFolderOf(settings));
      zip.addBuffer(Buffer.from(JSON.stringify(manifest, null, 2)), MANIFEST);
      zip.end();
      return { rows: Object.values(manifest.rows).reduce((a, b) => a + b), files };
    }
    const output = (await open(partial, 'w', 0o600)).createWriteStream({ flush: true });
    const [counts] = await Promise.all([fill(), pipeline(zip.outputStream, output)]);
    await rename(partial, path);
    await database.close();
    return counts;
  } finally {
    await Promise.all([scratch, partial].map((leftover) => rm(leftover, { recursive: true, force: true })));
  }
}
