import { plansApi } from '@club/core/contract/plans';
import { inClub, inClubOf, ownerOf, signedIn } from '../../http/access';
import { Download } from '../../http/download';
import { slicePage } from '../../http/paging';
import { found } from '../../http/refusal';
import { route, type Module } from '../../http/route';
import { dayIn } from '../../infra/clock';
import { addAbsence } from './absences';
import { plannedAthlete, plannedAthleteOrStaff, sessionAthleteOrCoach } from './access';
import { copyWeek, undoBatch } from './batches';
import { changeFor, createPlan, deletePlan, setDropped, updatePlan } from './editing';
import { importPlan, planTemplate } from './importing';
import { libraryRoutes } from './library';
import { chooseLink, plansNear, sportOfPlan } from './links';
import { setPhase } from './phases';
import { listPlanMembers, listPlans, readCalendar, readPlan } from './reading';
import { setState } from './rows';
import { watchFile } from './watch-file';

const planner = inClubOf('plannedSessions', 'staff');

export const plansModule: Module = {
  routes: [
    route(plansApi.list, inClub('member'), async ({ grant, query }, services) =>
      slicePage(await listPlans(services, grant, query), query),
    ),
    route(plansApi.calendar, inClub('member'), ({ grant, query }, services) => readCalendar(services, grant, query)),
    route(plansApi.get, plannedAthleteOrStaff, ({ grant, params, query }, services) =>
      readPlan(services, grant, params.id, query.athleteId),
    ),
    route(plansApi.members, planner, async ({ grant, params, query }, services) =>
      slicePage(await listPlanMembers(services, grant, params.id), query),
    ),

    route(plansApi.create, inClub('staff'), async ({ grant, body }, services) =>
      readPlan(services, grant, await createPlan(services, grant, body)),
    ),
    route(plansApi.update, planner, async ({ grant, params, body }, services) => {
      await updatePlan(services, grant, params.id, body);
      return readPlan(services, grant, params.id);
    }),
    route(plansApi.remove, planner, ({ grant, params }, services) => deletePlan(services, grant, params.id)),
    route(plansApi.changeFor, planner, async ({ grant, params, body }, services) =>
      readPlan(services, grant, await changeFor(services, grant, params, body)),
    ),
    route(plansApi.dropFor, planner, ({ grant, params }, services) => setDropped(services, grant, params, true)),
    route(plansApi.restoreFor, planner, ({ grant, params }, services) => setDropped(services, grant, params, false)),
    route(plansApi.copyWeek, inClub('staff'), ({ grant, body }, services) => copyWeek(services, grant, body)),
    route(plansApi.importCsv, inClub('staff'), ({ grant, request }, services) => importPlan(services, grant, request)),
    route(plansApi.template, inClub('staff'), async ({ grant }, { clock }) =>
      planTemplate(dayIn(grant.clubTimeZone, clock.now())),
    ),
    route(plansApi.undoBatch, inClub('staff'), ({ grant, params }, services) =>
      undoBatch(services, grant, params.batchId),
    ),
    route(plansApi.setPhase, inClub('staff'), ({ grant, body }, { db }) => setPhase(db, grant.clubId, body)),
    ...libraryRoutes,

    route(plansApi.watchFile, plannedAthlete, async ({ grant, params }, services) => {
      const plan = await readPlan(services, grant, params.id);
      return new Download('application/vnd.ant.fit', watchFile(plan, services.clock.now()), `${plan.date}.fit`);
    }),
    route(plansApi.skip, plannedAthlete, ({ caller, params, body }, { db }) =>
      setState(db, params.id, caller.id, { skipReason: body.reason }),
    ),
    route(plansApi.unskip, plannedAthlete, ({ caller, params }, { db }) =>
      setState(db, params.id, caller.id, { skipReason: null }),
    ),
    route(plansApi.near, sessionAthleteOrCoach, async ({ caller, params, query }, services) =>
      slicePage(await plansNear(services, caller.id, params.id), query),
    ),
    route(plansApi.link, ownerOf('sessions'), ({ caller, params, body: { plannedSessionId } }, { db }) =>
      db.transaction().execute(async (tx) => {
        if (plannedSessionId) found(await sportOfPlan(tx, caller.id, plannedSessionId), 'planned session');
        await chooseLink(tx, { id: params.id, userId: caller.id }, plannedSessionId);
      }),
    ),
    route(plansApi.addAbsence, signedIn, ({ caller, body }, { db }) => addAbsence(db, { ...body, userId: caller.id })),
    route(plansApi.removeAbsence, ownerOf('absences'), async ({ params }, { db }) => {
      await db.deleteFrom('absences').where('id', '=', params.id).execute();
    }),
  ],
};
