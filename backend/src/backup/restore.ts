import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { listTables } from '../infra/database/catalog';
import { openDatabase, type Db } from '../infra/database/database';
import { applyMigrations } from '../infra/database/migrate';
import { createFileStore } from '../infra/file-store';
import { createLog } from '../infra/log';
import { locationOf, mediaFolderOf } from '../services';
import { SetupError, type Settings } from '../settings';
import { MANIFEST, manifest, MEDIA_ENTRY, tableEntry } from './format';

const BATCH_BYTES = 2 * 1024 ** 2;

async function loadTable(
  tx: Db,
  { name, columns }: { name: string; columns: string[] },
  lines: AsyncIterable<string>,
): Promise<number> {
  const [table, list] = [sql.id(name), sql.join(columns.map((column) => sql.id(column)))];
  let [batch, bytes, count] = [[] as string[], 0, 0];
  async function insert(): Promise<void> {
    await sql`insert into ${table} (${list}) select ${list} from json_populate_recordset(null::${table}, ${`[${batch.join()}]`})`.execute(
      tx,
    );
    [batch, bytes, count] = [[], 0, count + batch.length];
  }
  // The rows already hold whatever the triggers once made of them.
  await sql`truncate ${table}; alter table ${table} disable trigger user`.execute(tx);
  for await (const line of lines) {
    batch.push(line);
    if ((bytes += line.length) > BATCH_BYTES) await insert();
  }
  await insert();
  await sql`alter table ${table} enable trigger user`.execute(tx);
  return count;
}

/** Lets tables load in any order. Putting the keys back checks every reference. */
async function withoutForeignKeys(tx: Db, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(tx);
  for (const { owner, name } of keys) await sql.raw(`alter table ${owner} drop constraint ${name}`).execute(tx);
  await load();
  for (const { owner, name, definition } of keys)
    await sql.raw(`alter table ${owner} add constraint ${name} ${definition}`).execute(tx);
}

async function openBackup(path: string): Promise<{ zip: ZipFile; entries: Map<string, Entry> }> {
  const zip = await openPromise(path, { autoClose: false }).catch((error: Error) => {
    throw new SetupError(`${path} cannot be read as a backup (${error.message})`);
  });
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
  return { zip, entries };
}

/** Loads a backup of this or any earlier release into a database without accounts: all of it, or on any fault none. */
export async function restoreBackup(settings: Settings, path: string): Promise<void> {
  const { zip, entries } = await openBackup(path);
  function read(name: string): ReturnType<ZipFile['openReadStreamPromise']> {
    const entry = entries.get(name);
    if (!entry) throw new SetupError(`${path} is not a whole backup: it has no ${name}`);
    return zip.openReadStreamPromise(entry);
  }
  const { migrations, rows } = manifest.parse(await json(await read(MANIFEST)));
  const files = createFileStore(mediaFolderOf(settings));
  const database = await openDatabase(locationOf(settings), createLog(settings.logLevel));

  async function load(tx: Db): Promise<void> {
    await applyMigrations(tx, migrations);
    const applied = await tx.selectFrom('migrations').select('name').execute();
    if (applied.length > migrations.length || (await tx.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
      throw new SetupError(
        'This database is in use. Restore into a new DATA_DIR, or an empty database at DATABASE_URL.',
      );
    }
    await withoutForeignKeys(tx, async () => {
      for (const table of (await listTables(tx)).filter(({ name }) => name !== 'migrations')) {
        const lines = createInterface(await read(tableEntry(table.name)))[Symbol.asyncIterator]();
        if ((await loadTable(tx, table, lines)) !== rows[table.name])
          throw new SetupError(`${path} is damaged in ${table.name}`);
      }
    });
    for (const name of entries.keys()) {
      const fileName = MEDIA_ENTRY.exec(name)?.[1];
      if (fileName) await files.put(fileName, await read(name));
    }
    await applyMigrations(tx);
  }

  try {
    await database.db.transaction().execute(load);
    await sql`analyze`.execute(database.db);
  } finally {
    zip.close();
    await database.close();
  }
}
