import { randomUUID } from 'node:crypto';
import type { AnnouncementKind } from '@club/core/club/posts';
import { announce } from '../../infra/bus';
import type { Db } from '../../infra/database/database';

/** Shown as place, name and text. Keep names out of `text`, so that a deleted account's name goes with it. */
export interface AnnouncementLine {
  /** Without one, the line is a heading, such as a distance. */
  userId?: string | null;
  place?: number | null;
  text: string;
}

export interface Announcement {
  clubId: string;
  /** Names what is announced, such as `results/<competition id>`. */
  key: string;
  kind: AnnouncementKind;
  title: string;
  lines: AnnouncementLine[];
  /** The screen that it opens. */
  path: string;
}

/** Posts in the club's name, once per key. A repeat rewrites the post, and one without lines takes it back. */
export async function postAnnouncement(tx: Db, now: Date, announcement: Announcement): Promise<void> {
  const { clubId, key, kind, title, lines, path } = announcement;
  const freshId = randomUUID();
  await tx.insertInto('posts').values({ id: freshId, clubId, type: 'post', createdAt: now }).execute();
  // The unique key decides between two transactions that announce the same thing at once.
  const { postId } = await tx
    .insertInto('announcements')
    .values({ postId: freshId, clubId, key, kind, path })
    .onConflict((clash) => clash.columns(['clubId', 'key']).doUpdateSet({ kind, path }))
    .returning('postId')
    .executeTakeFirstOrThrow();
  const created = postId === freshId;
  if (!created) await tx.deleteFrom('posts').where('id', '=', freshId).execute();
  if (lines.length === 0) {
    await tx.deleteFrom('posts').where('id', '=', postId).execute();
    return announce(tx, { type: 'feed.changed', clubId });
  }
  await tx.updateTable('posts').set({ text: title }).where('id', '=', postId).execute();
  await tx.deleteFrom('announcementLines').where('postId', '=', postId).execute();
  await tx
    .insertInto('announcementLines')
    .values(lines.map(({ userId, place, text }, position) => ({ postId, position, userId, place, text })))
    .execute();
  await announce(tx, created ? { type: 'post.created', clubId, id: postId } : { type: 'feed.changed', clubId });
}
