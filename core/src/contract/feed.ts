import { z } from 'zod';
import { ANNOUNCEMENT_KINDS, MAX_PHOTOS, MAX_POST_LENGTH, POST_TYPES } from '../club/posts';
import { endpoint } from './endpoint';
import { byId, clientMadeId, id, listOf, paging, text } from './fields';
import { sessionCard } from './sessions';

const written = {
  id,
  /** Null for a deleted user and for the club's own announcements. */
  authorId: id.nullable(),
  authorName: z.string(),
  text: z.string(),
  photoKeys: z.array(id),
  hidden: z.boolean(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
  /** The reasons given in open reports. Only for admins. */
  reports: z.array(z.string()).nullable(),
};

export const reply = z.object({ ...written, postId: id, isExpertOpinion: z.boolean() });
export type Reply = z.infer<typeof reply>;

const announcement = z.object({
  kind: z.enum(ANNOUNCEMENT_KINDS),
  path: z.string(),
  lines: z.array(z.object({ place: z.number().nullable(), name: z.string().nullable(), text: z.string() })),
});

export const post = z.object({
  ...written,
  clubId: id,
  type: z.enum(POST_TYPES),
  sessionId: id.nullable(),
  session: sessionCard.nullable(),
  pinned: z.boolean(),
  replyCount: z.number(),
  /** How many of its replies have open reports. Only for admins. */
  reportedReplies: z.number().nullable(),
  kudosCount: z.number(),
  gaveKudos: z.boolean(),
  /** The thread's first expert opinion. */
  opinion: reply.pick({ id: true, authorName: true, text: true }).nullable(),
  announcement: announcement.nullable(),
});
export type Post = z.infer<typeof post>;

const words = text(MAX_POST_LENGTH);
const photoKeys = z.array(id).max(MAX_PHOTOS, `Attach at most ${MAX_PHOTOS} photos`);

export const NOTHING_WRITTEN = 'Write something, or add a photo';
export const saysSomething = (message: { text: string; photoKeys?: string[] }): boolean =>
  message.text !== '' || Boolean(message.photoKeys?.length);

export const newReply = z
  .object({ ...clientMadeId, text: words, photoKeys: photoKeys.optional() })
  .refine(saysSomething, { path: ['text'], error: NOTHING_WRITTEN });
export type NewReply = z.infer<typeof newReply>;

export const newPost = newReply.safeExtend({ type: z.enum(['post', 'question'], 'Choose post or question') });
export type NewPost = z.infer<typeof newPost>;

const changes = z.object({ text: words, photoKeys, hidden: z.boolean() });
export const postChanges = changes.extend({ pinned: z.boolean() }).partial();
export type PostChanges = z.infer<typeof postChanges>;
export const replyChanges = changes.extend({ isExpertOpinion: z.boolean() }).partial();
export type ReplyChanges = z.infer<typeof replyChanges>;

export const newReport = z.object({ reason: text(300).default('') });

const filter = z.enum(['all', 'posts', 'questions', 'opinions', 'pinned']);
export type FeedFilter = z.infer<typeof filter> | 'unanswered' | 'reported';

const postList = { params: byId, query: z.object(paging), response: listOf(post) };

export const feedApi = {
  feed: endpoint('GET /clubs/:id/feed', 'Sessions and posts, newest first', {
    ...postList,
    query: postList.query.extend({ filter: filter.default('all') }),
  }),
  unanswered: endpoint('GET /clubs/:id/feed/unanswered', 'Questions that nobody else has replied to', postList),
  reported: endpoint('GET /clubs/:id/feed/reported', 'Threads with open reports', postList),
  sessionPost: endpoint('GET /clubs/:id/feed/session', 'The post that holds a session’s comments, if it is shared', {
    params: byId,
    query: z.object({ sessionId: id }),
    response: z.object({ post: post.nullable() }),
  }),
  createPost: endpoint('POST /clubs/:id/posts', 'Post or ask', { params: byId, body: newPost, response: post }),
  post: endpoint('GET /posts/:id', 'A post', { params: byId, response: post }),
  updatePost: endpoint('PATCH /posts/:id', 'Edit (its author), pin (coaches and admins) or hide (admins) a post', {
    params: byId,
    body: postChanges,
    response: post,
  }),
  deletePost: endpoint('DELETE /posts/:id', 'Delete a post with its replies and photos', { params: byId }),
  kudos: endpoint('GET /posts/:id/kudos', 'Who gave kudos, by name', {
    params: byId,
    query: z.object(paging),
    response: listOf(z.object({ userId: id, name: z.string() })),
  }),
  giveKudos: endpoint('PUT /posts/:id/kudos', 'Give kudos', { params: byId }),
  takeBackKudos: endpoint('DELETE /posts/:id/kudos', 'Take kudos back', { params: byId }),
  reportPost: endpoint('POST /posts/:id/reports', 'Report a post to the admins', { params: byId, body: newReport }),
  dismissPostReports: endpoint('DELETE /posts/:id/reports', 'Dismiss the reports of a post', { params: byId }),
  replies: endpoint('GET /posts/:id/replies', 'A post’s replies, oldest first', {
    params: byId,
    query: z.object(paging),
    response: listOf(reply),
  }),
  createReply: endpoint('POST /posts/:id/replies', 'Reply', { params: byId, body: newReply, response: reply }),
  updateReply: endpoint('PATCH /replies/:id', 'Edit (its author), mark (coaches and admins) or hide (admins) a reply', {
    params: byId,
    body: replyChanges,
    response: reply,
  }),
  deleteReply: endpoint('DELETE /replies/:id', 'Delete a reply', { params: byId }),
  reportReply: endpoint('POST /replies/:id/reports', 'Report a reply to the admins', { params: byId, body: newReport }),
  dismissReplyReports: endpoint('DELETE /replies/:id/reports', 'Dismiss the reports of a reply', { params: byId }),
};
