import { sql } from 'kysely';
import type { Db } from './database';

/** Every table of ours, as the database names it, with the columns that can be written. */
export async function listTables(db: Db): Promise<{ name: string; columns: string[] }[]> {
  const query = sql<{ name: string; columns: string[] }>`
    select c.relname::text as name, array_agg(a.attname::text order by a.attnum) as columns
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = current_schema()::regnamespace and c.relkind = 'r'
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
    group by c.relname order by c.relname`;
  return (await query.execute(db)).rows;
}
