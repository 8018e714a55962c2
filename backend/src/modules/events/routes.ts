import { eventsApi } from '@club/core/contract/events';
import { athleteOrCoach, inClub, inClubOf } from '../../http/access';
import { slicePage } from '../../http/paging';
import { route, type Module } from '../../http/route';
import { eventViewer } from './access';
import { calendarFile } from './calendar-file';
import { addEvent, removeEvent, updateEvent } from './events';
import { listEvents, listRsvps, readEvent } from './queries';
import { answer, fillFreedPlaces, waitlistJob } from './waitlist';

const eventStaff = inClubOf('events', 'staff');

export const eventsModule: Module = {
  routes: [
    route(eventsApi.create, inClub('staff'), ({ grant, body }, services) => addEvent(services, grant, body)),
    route(eventsApi.list, inClub('member'), ({ grant: { userId, clubId }, query }, { db, clock }) =>
      listEvents(db, clock.now(), userId, { clubId }, query),
    ),
    route(eventsApi.get, eventViewer, async ({ grant, params }, services) => {
      await fillFreedPlaces(services, params.id);
      return readEvent(services.db, grant.userId, params.id);
    }),
    route(eventsApi.update, eventStaff, ({ grant, params, body }, services) =>
      updateEvent(services, grant, params.id, body),
    ),
    route(eventsApi.remove, eventStaff, ({ params, query }, { db }) => removeEvent(db, params.id, query.scope)),
    route(eventsApi.answer, eventViewer, ({ caller, params, body }, services) =>
      answer(services, caller.id, params.id, body.status),
    ),
    route(eventsApi.rsvps, eventViewer, async ({ params, query }, services) => {
      await fillFreedPlaces(services, params.id);
      return slicePage(await listRsvps(services.db, params.id), query);
    }),
    route(eventsApi.ics, eventViewer, ({ caller, params, query }, services) =>
      calendarFile(services, caller.id, params.id, query.scope),
    ),
    route(eventsApi.attended, athleteOrCoach, ({ caller, grant, query }, { db, clock }) =>
      listEvents(db, clock.now(), caller.id, { athleteId: grant.id }, query),
    ),
  ],
  jobs: [waitlistJob],
  setUp(app, { bus, jobs }) {
    const stop = bus.subscribe(({ type }) => void (type === 'access.changed' && jobs.wake(waitlistJob)));
    app.addHook('onClose', async () => stop());
  },
};
