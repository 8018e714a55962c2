import { endpoint } from '@club/core/contract/endpoint';
import { sql } from 'kysely';
import { z } from 'zod';
import { publicRoute, type Module } from '../../http/route';

const health = endpoint('GET /health', 'Whether the server and its database are ready', {
  response: z.object({ ok: z.boolean() }),
});

export const operationsModule: Module = {
  routes: [
    publicRoute(health, async (_input, { db }) => {
      await sql`select 1`.execute(db);
      return { ok: true };
    }),
  ],
};
