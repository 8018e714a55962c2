import { sessionsApi } from '@club/core/contract/sessions';
import { athleteOrCoach, signedIn } from '../../http/access';
import { route, type Module } from '../../http/route';
import { addByHand } from './hand-entry';
import { listSessions } from './list';

export const sessionsModule: Module = {
  routes: [
    route(sessionsApi.create, signedIn, ({ caller, body }, services) => addByHand(services, caller.id, body)),
    route(sessionsApi.list, athleteOrCoach, ({ caller, grant, query }, { db }) =>
      listSessions(db, grant.id, grant.id === caller.id ? 'owner' : 'coach', query),
    ),
  ],
};
