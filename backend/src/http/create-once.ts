import { randomUUID } from 'node:crypto';
import { sql, type Insertable, type InsertObject } from 'kysely';
import type { Db } from '../infra/database/database';
import type { Tables } from '../infra/database/schema';
import { conflict } from './refusal';

export const idTaken = (): Error => conflict('id_taken', 'This id is already in use');

/**
 * Inserts a row under the client's id, or a new one. When the same user sends the id again, nothing changes and
 * `created` is false, which tells the caller to skip its side effects. Anyone else gets a 409.
 */
export async function createOnce<T extends keyof Tables>(
  db: Db,
  table: T,
  owner: keyof Tables[T] & string,
  values: Omit<Insertable<Tables[T]>, 'id'> & { id?: string },
): Promise<{ id: string; created: boolean }> {
  const row: Record<string, unknown> & { id: string } = { ...values, id: values.id?.toLowerCase() ?? randomUUID() };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto(table)
    .values(row as unknown as InsertObject<Tables, T>)
    .onConflict((clash) => clash.expression(sql`id`).doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return { id: row.id, created: true };
  const own =
    await sql`select from ${sql.table(table)} where id = ${row.id} and ${sql.ref(owner)} = ${row[owner]}`.execute(db);
  if (own.rows.length === 0) throw idTaken();
  return { id: row.id, created: false };
}
