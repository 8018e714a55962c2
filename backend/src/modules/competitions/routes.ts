import { competitionsApi } from '@club/core/contract/competitions';
import { resultsApi } from '@club/core/contract/results';
import { athleteOrCoach, inClub, inClubOf } from '../../http/access';
import { slicePage } from '../../http/paging';
import { route, type Module } from '../../http/route';
import { raceEditor, raceViewer } from './access';
import { addCompetition, approveProposal, removeCompetition, updateCompetition } from './competitions';
import { historyOf } from './history';
import { listCompetitions, listProposals, readCompetition, startListOf } from './queries';
import { changeRegistration, register, startListCsv } from './registrations';
import { changeResults, resultsOf } from './results';
import { startsOf } from './starts';

const raceAdmin = inClubOf('competitions', 'admin');

export const competitionsModule: Module = {
  routes: [
    route(competitionsApi.create, inClub('admin'), ({ grant, body }, services) =>
      addCompetition(services, grant, body, 'scheduled'),
    ),
    route(competitionsApi.list, inClub('member'), ({ grant, query }, { db, clock }) =>
      listCompetitions(db, clock.now(), grant, query),
    ),
    route(competitionsApi.propose, inClub('member'), ({ grant, body }, services) =>
      addCompetition(services, grant, body, 'proposed'),
    ),
    route(competitionsApi.proposals, inClub('member'), async ({ grant, query }, { db }) =>
      slicePage(await listProposals(db, grant), query),
    ),
    route(competitionsApi.get, raceViewer, ({ caller, params }, { db }) => readCompetition(db, caller.id, params.id)),
    route(competitionsApi.update, raceEditor, ({ grant, params, body }, services) =>
      updateCompetition(services, grant, params.id, body),
    ),
    route(competitionsApi.approve, raceAdmin, ({ grant, params }, services) =>
      approveProposal(services, grant, params.id),
    ),
    route(competitionsApi.remove, raceEditor, ({ grant, params }, services) =>
      removeCompetition(services, grant, params.id),
    ),

    route(competitionsApi.register, raceViewer, ({ caller, params, body }, services) =>
      register(services, caller.id, params.id, body.distance),
    ),
    route(competitionsApi.updateRegistration, raceViewer, ({ caller, params, body }, services) =>
      changeRegistration(services, caller.id, params.id, body),
    ),
    route(competitionsApi.cancelRegistration, raceViewer, ({ caller, params }, services) =>
      changeRegistration(services, caller.id, params.id, { status: 'cancelled' }),
    ),
    route(competitionsApi.entrants, raceViewer, async ({ params, query }, { db }) =>
      slicePage(await startListOf(db, params.id), query),
    ),
    route(competitionsApi.startListCsv, raceAdmin, ({ grant, params }, { db }) => startListCsv(db, grant, params.id)),
    route(competitionsApi.starts, athleteOrCoach, async ({ caller, grant, query }, { db }) =>
      slicePage(await startsOf(db, [grant.id], query, caller.id), query),
    ),

    route(resultsApi.put, raceAdmin, async ({ grant, params: { id, userId }, body }, services) => {
      const [result] = await changeResults(services, grant, id, { save: [{ ...body, userId }], remove: [] });
      return result!;
    }),
    route(resultsApi.change, raceAdmin, async ({ grant, params, body }, services) => {
      await changeResults(services, grant, params.id, body);
    }),
    route(resultsApi.table, raceViewer, async ({ params, query }, { db }) =>
      slicePage(await resultsOf(db, params.id), query),
    ),
    route(resultsApi.history, athleteOrCoach, async ({ caller, grant, query }, { db }) =>
      slicePage(await historyOf(db, grant.id, caller.id), query),
    ),
  ],
};
