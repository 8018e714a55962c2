import { healthApi } from '@club/core/contract/health';
import { athleteOrCoach, signedIn, type Access } from '../../http/access';
import { forbidden } from '../../http/refusal';
import { route, type Module } from '../../http/route';
import { listHealth, recordHealth } from './service';

const athleteOrTrustedCoach: Access<{ id: string }, void> = {
  who: 'the athlete, or their coach if they share health entries',
  async check(db, caller, params) {
    const { id } = await athleteOrCoach.check(db, caller, params);
    if (id === caller.id) return;
    const athlete = await db
      .selectFrom('users')
      .select('shareHealthWithCoaches')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!athlete?.shareHealthWithCoaches) throw forbidden('This athlete keeps their health entries private');
  },
};

export const healthModule: Module = {
  routes: [
    route(healthApi.put, signedIn, ({ caller, params, body }, services) =>
      recordHealth(services, caller, params.date, body),
    ),
    route(healthApi.list, athleteOrTrustedCoach, ({ params, query }, { db }) => listHealth(db, params.id, query)),
  ],
};
