import { accountApi } from '@club/core/contract/account';
import { signedIn, signedInOrLeaving } from '../../http/access';
import { route, type Module } from '../../http/route';
import { readUser, updateProfile } from './service';

export const accountModule: Module = {
  routes: [
    route(accountApi.me, signedInOrLeaving, ({ caller }, { db, clock }) => readUser(db, caller.id, clock.now())),
    route(accountApi.update, signedIn, ({ caller, body }, services) => updateProfile(services, caller, body)),
    route(accountApi.timeZones, signedIn, async () => ({ names: ['UTC', ...Intl.supportedValuesOf('timeZone')] })),
  ],
};
