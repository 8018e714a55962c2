import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, listOf, paging } from './fields';

const noticeKind = z.enum([
  'reply',
  'opinion',
  'report',
  'feedback',
  'plan',
  'event',
  'competition',
  'result',
  'ranking',
  'member',
  'threshold',
]);
export type NoticeKind = z.infer<typeof noticeKind>;

export const notice = z.object({
  id,
  clubId: id,
  clubName: z.string(),
  kind: noticeKind,
  title: z.string(),
  body: z.string(),
  /** The screen that it opens, below `/app`. */
  path: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type ReceivedNotice = z.infer<typeof notice>;

export const inboxApi = {
  list: endpoint('GET /notices', 'My notices from all clubs, newest first', {
    query: z.object(paging),
    response: listOf(notice),
  }),
  unread: endpoint('GET /notices/unread', 'How many of my notices are unread', {
    response: z.object({ count: z.number() }),
  }),
  read: endpoint('POST /notices/:id/read', 'Mark a notice as read', { params: byId }),
  readAll: endpoint('POST /notices/read', 'Mark all my notices as read', {}),
};
