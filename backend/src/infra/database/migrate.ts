import { sql } from 'kysely';
import { SetupError } from '../../settings';
import type { Db } from './database';
import { MIGRATIONS } from './schema';

const MIGRATION_LOCK = 7_140_001;

/** Applies those of the named migrations that are missing, under a lock, so that servers may start together. */
export async function applyMigrations(tx: Db, names = Object.keys(MIGRATIONS)): Promise<void> {
  await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
  await sql`create table if not exists migrations (name text primary key)`.execute(tx);
  const applied = (await tx.selectFrom('migrations').select('name').execute()).map((row) => row.name);
  const newer = [...applied, ...names].find((name) => !(name in MIGRATIONS));
  if (newer) throw new SetupError(`This data comes from a newer release (it has migration ${newer}). Upgrade first.`);
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    if (applied.includes(name) || !names.includes(name)) continue;
    await sql.raw(statements).execute(tx);
    await tx.insertInto('migrations').values({ name }).execute();
  }
}

export const migrate = (db: Db): Promise<void> => db.transaction().execute((tx) => applyMigrations(tx));
