import { squadApi } from '@club/core/contract/squad';
import { inClub } from '../../http/access';
import { route, type Module } from '../../http/route';
import { squadBoard } from './board';

export const squadModule: Module = {
  routes: [
    route(squadApi.board, inClub('coach'), ({ grant, query }, services) => squadBoard(services, grant, query.groupId)),
  ],
};
