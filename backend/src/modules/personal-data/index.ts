import { accountApi } from '@club/core/contract/account';
import { signedIn, signedInOrLeaving } from '../../http/access';
import { route, type Module } from '../../http/route';
import { zipOfUser } from './archive';
import { cancelDeletion, requestDeletion } from './deletion';
import { purgeJob } from './purge';

export const personalDataModule: Module = {
  routes: [
    route(accountApi.download, signedInOrLeaving, ({ caller }, services) => zipOfUser(services, caller.id)),
    route(accountApi.requestDeletion, signedIn, ({ caller }, services) => requestDeletion(services, caller.id)),
    route(accountApi.cancelDeletion, signedInOrLeaving, ({ caller }, services) => cancelDeletion(services, caller.id)),
  ],
  jobs: [purgeJob],
};
