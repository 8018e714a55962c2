import { accountApi } from '@club/core/contract/account';
import { signedIn, signedInOrLeaving } from '../../http/access';
import { slicePage } from '../../http/paging';
import { route, type Module } from '../../http/route';
import { comingReminders, registerDevice } from './reminders';
import { readUser, updateProfile } from './service';

export const accountModule: Module = {
  routes: [
    route(accountApi.me, signedInOrLeaving, ({ caller }, { db, clock }) => readUser(db, caller.id, clock.now())),
    route(accountApi.update, signedIn, ({ caller, body }, services) => updateProfile(services, caller, body)),
    route(accountApi.registerDevice, signedIn, ({ caller, body }, { db }) => registerDevice(db, caller, body)),
    route(accountApi.reminders, signedIn, async ({ caller, query }, services) =>
      slicePage(await comingReminders(services, caller), query),
    ),
    route(accountApi.timeZones, signedIn, async () => ({ names: ['UTC', ...Intl.supportedValuesOf('timeZone')] })),
  ],
};
