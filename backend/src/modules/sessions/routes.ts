import { sessionApi } from '@club/core/contract/session-detail';
import { sessionsApi } from '@club/core/contract/sessions';
import { figuresBetween } from '@club/core/training/stretch';
import { thinSamples } from '@club/core/training/thinning';
import { athleteOrCoach, ownerOf, signedIn } from '../../http/access';
import { route, type Module } from '../../http/route';
import { describeSession } from './detail';
import { editSession } from './edit';
import { giveFeedback, sessionCoach } from './feedback';
import { addByHand } from './hand-entry';
import { listSessions } from './list';
import { removeSession } from './remove';
import { visibleLaps, visibleSamples } from './samples';
import { sessionViewer, viewOf } from './views';

export const sessionsModule: Module = {
  routes: [
    route(sessionsApi.create, signedIn, ({ caller, body }, services) => addByHand(services, caller.id, body)),
    route(sessionsApi.list, athleteOrCoach, ({ caller, grant, query }, { db }) =>
      listSessions(db, grant.id, grant.id === caller.id ? 'owner' : 'coach', query),
    ),
    route(sessionApi.read, sessionViewer, ({ caller, grant }, services) => describeSession(services, caller.id, grant)),
    route(sessionApi.update, ownerOf('sessions'), async ({ caller, params, body }, services) => {
      await editSession(services, params.id, body);
      return describeSession(services, caller.id, await viewOf(services.db, caller.id, params.id));
    }),
    route(sessionApi.remove, ownerOf('sessions'), ({ caller, params, query }, services) =>
      removeSession(services, caller.id, params.id, query.allLegs),
    ),
    route(sessionApi.samples, sessionViewer, async ({ grant }, services) => {
      const columns = thinSamples(await visibleSamples(services, grant));
      return { ...columns, t: columns.t.length > 0 ? columns.t : null };
    }),
    route(sessionApi.laps, sessionViewer, ({ grant }, services) => visibleLaps(services, grant)),
    route(sessionApi.stretch, sessionViewer, async ({ grant, query }, services) =>
      figuresBetween(await visibleSamples(services, grant), query.from, query.to),
    ),
    route(sessionApi.giveFeedback, sessionCoach, ({ caller, grant, body }, services) =>
      giveFeedback(services, caller.id, grant, body),
    ),
    route(sessionApi.removeFeedback, ownerOf('sessionFeedback'), async ({ params }, { db }) => {
      await db.deleteFrom('sessionFeedback').where('id', '=', params.id).execute();
    }),
    route(sessionApi.map, signedIn, async (_input, { settings }) => ({ token: settings.mapboxToken })),
  ],
};
