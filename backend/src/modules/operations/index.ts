import { operationsApi } from '@club/core/contract/operations';
import { sql } from 'kysely';
import { publicRoute, type Module } from '../../http/route';
import { sweepMediaJob, tendDatabaseJob } from './housekeeping';

export const operationsModule: Module = {
  routes: [
    publicRoute(operationsApi.health, async (_input, { db }) => {
      await sql`select 1`.execute(db);
      return { ok: true };
    }),
  ],
  jobs: [tendDatabaseJob, sweepMediaJob],
};
export { tendDatabaseJob };
