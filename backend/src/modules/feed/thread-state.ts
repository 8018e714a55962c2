import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';

/** Makes changes to one thread take turns, so that each summary sees the ones before it. */
export async function lockThread(tx: Db, postId: string): Promise<void> {
  await tx.selectFrom('posts').select('id').where('id', '=', postId).forNoKeyUpdate().execute();
}

/**
 * Notes on posts what their replies add up to. Call it after any change to replies. Working this out on reading
 * would have the Unanswered and Opinions filters visit every question that a club ever asked.
 */
export async function summariseThreads(tx: Db, postIds: string[]): Promise<void> {
  const shown = sql`select from replies r where r.post_id = p.id and not r.hidden`;
  await sql`
    update posts p set
      answered = exists (${shown} and r.author_id is distinct from p.author_id),
      has_opinion = exists (${shown} and r.is_expert_opinion)
    where id = any(${postIds}::uuid[])
  `.execute(tx);
}
