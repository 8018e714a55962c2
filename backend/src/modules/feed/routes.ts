import { feedApi } from '@club/core/contract/feed';
import { inClub } from '../../http/access';
import { slicePage } from '../../http/paging';
import { route, type Module } from '../../http/route';
import { onPost, onReply } from './access';
import { remove } from './changes';
import { createPost, updatePost } from './posts';
import { findSessionPost, listFeed, listReplies, readPost } from './queries';
import { dismissReports, listKudos, report, setKudos } from './reactions';
import { createReply, updateReply } from './replies';

export const feedModule: Module = {
  routes: [
    route(feedApi.feed, inClub('member'), ({ grant, query }, services) =>
      listFeed(services, grant, query.filter, query),
    ),
    route(feedApi.unanswered, inClub('staff'), ({ grant, query }, services) =>
      listFeed(services, grant, 'unanswered', query),
    ),
    route(feedApi.reported, inClub('admin'), ({ grant, query }, services) =>
      listFeed(services, grant, 'reported', query),
    ),
    route(feedApi.sessionPost, inClub('member'), async ({ grant, query }, services) => ({
      post: await findSessionPost(services, grant, query.sessionId),
    })),

    route(feedApi.createPost, inClub('member'), ({ grant, body }, services) => createPost(services, grant, body)),
    route(feedApi.post, onPost('see'), ({ grant }, services) => readPost(services, grant.member, grant.post.id)),
    route(feedApi.updatePost, onPost('see'), ({ grant, body }, services) => updatePost(services, grant, body)),
    route(feedApi.deletePost, onPost('remove'), ({ grant }, services) => remove(services, grant)),
    route(feedApi.kudos, onPost('see'), async ({ grant, query }, { db }) =>
      slicePage(await listKudos(db, grant), query),
    ),
    route(feedApi.giveKudos, onPost('see'), ({ grant }, { db }) => setKudos(db, grant, true)),
    route(feedApi.takeBackKudos, onPost('see'), ({ grant }, { db }) => setKudos(db, grant, false)),
    route(feedApi.reportPost, onPost('report'), ({ grant, body }, services) => report(services, grant, body.reason)),
    route(feedApi.dismissPostReports, onPost('moderate'), ({ grant }, { db }) => dismissReports(db, grant)),

    route(feedApi.replies, onPost('see'), ({ grant, query }, { db }) =>
      listReplies(db, grant.member, grant.post.id, query),
    ),
    route(feedApi.createReply, onPost('see'), ({ grant, body }, services) => createReply(services, grant, body)),
    route(feedApi.updateReply, onReply('see'), ({ grant, body }, services) => updateReply(services, grant, body)),
    route(feedApi.deleteReply, onReply('remove'), ({ grant }, services) => remove(services, grant)),
    route(feedApi.reportReply, onReply('report'), ({ grant, body }, services) => report(services, grant, body.reason)),
    route(feedApi.dismissReplyReports, onReply('moderate'), ({ grant }, { db }) => dismissReports(db, grant)),
  ],
};
