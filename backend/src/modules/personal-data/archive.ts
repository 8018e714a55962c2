import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { sql, type RawBuilder } from 'kysely';
import { ZipFile } from 'yazl';
import { Download } from '../../http/download';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';

/** The columns that make a row someone's own. Others, such as `entered_by`, point at people from another's record. */
const OWNER_COLUMNS = ['user_id', 'athlete_id', 'author_id', 'session_id'];
/** Large, and nothing but a reading of the original files. */
const DERIVED_TABLES = ['session_curves', 'session_heart_rates', 'session_recordings'];
const SECRET_FIELDS = ['hash', 'routeSecret'];

/** Read from the catalog, so that a table added later is in the download without anyone thinking of it. */
async function ownedTables(db: Db): Promise<{ name: string; owners: string[] }[]> {
  const { rows } = await sql<{ name: string; owners: string[] }>`
    select t.relname as name, array_agg(a.attname::text) as owners
    from pg_constraint c
    join pg_class t on t.oid = c.conrelid
    join pg_attribute a on a.attrelid = c.conrelid and a.attnum = c.conkey[1]
    where c.contype = 'f' and a.attname = any(${OWNER_COLUMNS}) and t.relname != all(${DERIVED_TABLES})
    group by t.relname order by t.relname`.execute(db);
  return [{ name: 'users', owners: ['id'] }, ...rows];
}

async function recordsAsJson(db: Db, table: string, owners: string[], userId: string): Promise<Buffer> {
  const isOwn = (owner: string): RawBuilder<boolean> =>
    owner === 'session_id'
      ? sql`session_id in (select id from sessions where user_id = ${userId})`
      : sql`${sql.ref(owner)} = ${userId}`;
  const { rows } = await sql`select * from ${sql.table(table)} where ${sql.join(owners.map(isOwn), sql` or `)}`.execute(
    db,
  );
  return Buffer.from(
    JSON.stringify(rows, (key, value: unknown) => (SECRET_FIELDS.includes(key) ? undefined : value), 2),
  );
}

/** An uploaded file's name is the user's text, and must not steer where it is unpacked. */
const safeName = (fileName: string): string => fileName.replace(/[^\p{L}\p{N}._-]+/gu, '_').slice(-80);

export async function zipOfUser({ db, files }: Services, userId: string): Promise<Download> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));
  for (const { name, owners } of await ownedTables(db)) {
    zip.addBuffer(await recordsAsJson(db, name, owners, userId), `records/${name}.json`);
  }
  const media = await db
    .selectFrom('media')
    .selectAll()
    .where('userId', '=', userId)
    .where('kind', '!=', 'archive')
    .execute();
  let reading: Readable | undefined;
  output.on('close', () => reading?.destroy());
  for (const { id, kind, fileName } of media) {
    const path = kind === 'photo' ? `photos/${id}.jpg` : `workouts/${id}-${safeName(fileName)}`;
    // Each file is opened only when its turn comes, however many there are.
    zip.addReadStreamLazy(path, { compress: kind === 'workout' }, (use) => {
      reading = createReadStream(files.pathOf(id)).on('error', (error) => output.destroy(error));
      use(null, reading);
    });
  }
  zip.end();
  return new Download('application/zip', output, 'my-training-data.zip');
}
