import { clubsApi } from '@club/core/contract/clubs';
import { inClub, signedIn } from '../../http/access';
import { slicePage } from '../../http/paging';
import { route, type Module } from '../../http/route';
import { foundClub, readClub } from './clubs';
import { createGroup, listGroups } from './groups';
import { joinClub, listMembers, updateMember } from './members';

export const clubsModule: Module = {
  routes: [
    route(clubsApi.create, signedIn, ({ caller, body }, services) => foundClub(services, caller, body)),
    route(clubsApi.get, inClub('member'), ({ grant }, { db }) => readClub(db, grant.clubId, grant)),
    route(clubsApi.join, signedIn, ({ caller, body }, services) => joinClub(services, caller.id, body.inviteCode)),
    route(clubsApi.members, inClub('member'), async ({ grant, query }, { db }) =>
      slicePage(await listMembers(db, grant), query),
    ),
    route(clubsApi.updateMember, inClub('admin'), ({ grant, params, body }, services) =>
      updateMember(services, grant, params.userId, body),
    ),
    route(clubsApi.groups, inClub('member'), async ({ grant, query }, { db }) =>
      slicePage(await listGroups(db, grant.clubId), query),
    ),
    route(clubsApi.createGroup, inClub('admin'), ({ grant, body }, { db }) => createGroup(db, grant, body)),
  ],
};
