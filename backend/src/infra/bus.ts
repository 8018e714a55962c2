import type { RealtimeEvent } from '@club/core/contract/realtime';
import { sql } from 'kysely';
import type { Database, Db } from './database/database';

/** Carries events to every server process on the database. */
export interface Bus {
  subscribe(listener: (event: RealtimeEvent) => void): () => void;
}

const CHANNEL = 'club_events';

/** Inside a transaction, the events go out when it commits, and never if it fails. */
export async function announce(db: Db, ...events: RealtimeEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}

export async function createBus(database: Database): Promise<Bus> {
  const listeners = new Set<(event: RealtimeEvent) => void>();
  await database.listen(CHANNEL, (payload) => {
    const event = JSON.parse(payload) as RealtimeEvent;
    for (const listener of listeners) listener(event);
  });
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
