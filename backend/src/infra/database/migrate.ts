import { sql } from 'kysely';
import { SetupError } from '../../settings';
import type { Db } from './database';
import { MIGRATIONS } from './schema';

const MIGRATION_LOCK = 7_140_001;

/** Applies what is missing, in one transaction and under a lock, so that servers may start together. */
export async function migrate(db: Db, names = Object.keys(MIGRATIONS)): Promise<void> {
  const unknownTo = (list: string[]) => (name: string) => !list.includes(name);
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await sql`create table if not exists migrations (name text primary key)`.execute(tx);
    const applied = (await tx.selectFrom('migrations').select('name').execute()).map((row) => row.name);
    const newer = [...applied, ...names].find(unknownTo(Object.keys(MIGRATIONS)));
    if (newer) throw new SetupError(`This data comes from a newer release (it has migration ${newer}). Upgrade first.`);
    for (const name of names.filter(unknownTo(applied))) {
      await sql.raw(MIGRATIONS[name]!).execute(tx);
      await tx.insertInto('migrations').values({ name }).execute();
    }
  });
}
