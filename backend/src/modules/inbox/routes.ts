import { inboxApi } from '@club/core/contract/inbox';
import { ownerOf, signedIn } from '../../http/access';
import { route, type Module } from '../../http/route';
import { mailNoticesJob } from './mail';
import { countUnread, listNotices, markRead } from './notices';

export const inboxModule: Module = {
  routes: [
    route(inboxApi.list, signedIn, ({ caller, query }, { db }) => listNotices(db, caller.id, query)),
    route(inboxApi.unread, signedIn, ({ caller }, { db }) => countUnread(db, caller.id)),
    route(inboxApi.read, ownerOf('notices'), ({ caller, params }, services) =>
      markRead(services, caller.id, params.id),
    ),
    route(inboxApi.readAll, signedIn, ({ caller }, services) => markRead(services, caller.id)),
  ],
  jobs: [mailNoticesJob],
};
