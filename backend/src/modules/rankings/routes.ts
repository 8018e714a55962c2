import { rankingsApi } from '@club/core/contract/rankings';
import { inClub } from '../../http/access';
import { slicePage } from '../../http/paging';
import { route, type Module } from '../../http/route';
import { exportTable } from './export';
import { setExclusion, setStayingOut } from './fairness';
import { podiumJob } from './podium';
import { readBoard, readBreakdown, readGroupTable, readHistory } from './service';
import { scopeOf } from './table';

export const rankingsModule: Module = {
  jobs: [podiumJob],
  routes: [
    route(rankingsApi.board, inClub('member'), async ({ grant, query }, services) =>
      readBoard(services.db, grant.userId, await scopeOf(services, grant, query), query),
    ),
    route(rankingsApi.csv, inClub('member'), async ({ grant, query }, services) =>
      exportTable(services.db, await scopeOf(services, grant, query)),
    ),
    route(rankingsApi.groups, inClub('member'), async ({ grant, query }, services) => ({
      ...query,
      ...slicePage(await readGroupTable(services.db, await scopeOf(services, grant, query), query.by), query),
    })),
    route(rankingsApi.history, inClub('member'), async ({ grant, query }, services) => ({
      ...query,
      periods: await readHistory(services.db, grant.userId, await scopeOf(services, grant, query)),
    })),
    route(rankingsApi.breakdown, inClub('member'), async ({ grant, params, query }, services) =>
      readBreakdown(services.db, grant, await scopeOf(services, grant, query), params.userId, query),
    ),
    route(rankingsApi.stayOut, inClub('member'), ({ grant, body }, { db }) =>
      setStayingOut(db, grant, body.stayingOut),
    ),
    route(rankingsApi.exclude, inClub('admin'), ({ grant, params, body }, services) =>
      setExclusion(services, grant, params.sessionId, body.reason),
    ),
    route(rankingsApi.restore, inClub('admin'), ({ grant, params }, services) =>
      setExclusion(services, grant, params.sessionId, null),
    ),
  ],
};
