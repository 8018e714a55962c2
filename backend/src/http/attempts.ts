import { sql } from 'kysely';
import { sha256 } from '../infra/secrets';
import type { Services } from '../services';
import { tooMany } from './refusal';

const WINDOW_MS = 15 * 60_000;

/** Counts an attempt in the database, where all server processes see it, and refuses those past `max` in 15 minutes. */
export async function countAttempt({ db, clock }: Services, key: string, max: number, what: string): Promise<void> {
  const now = clock.now();
  const lapsed = sql<boolean>`attempts.resets_at <= ${now}`;
  const { count, resetsAt } = await db
    .insertInto('attempts')
    .values({ keyHash: sha256(key), count: 1, resetsAt: new Date(now.getTime() + WINDOW_MS) })
    .onConflict((clash) =>
      clash.column('keyHash').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count <= max) return;
  const minutes = Math.ceil((Date.parse(resetsAt) - now.getTime()) / 60_000);
  throw tooMany(`The limit is ${max} ${what} in 15 minutes. Try again in ${minutes} min.`);
}

/** Takes back an attempt that turned out not to count. Counting first keeps parallel guesses within the limit. */
export async function forgiveAttempt({ db }: Services, key: string): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ count: sql`count - 1` })
    .where('keyHash', '=', sha256(key))
    .execute();
}
