import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { notify } from '../inbox';
import type { Target } from './access';
import { announceChange, clear } from './changes';
import { pathOf } from './notices';

export async function setKudos(db: Db, target: Target, given: boolean): Promise<void> {
  const row = { postId: target.post.id, userId: target.member.userId };
  if (given)
    await db
      .insertInto('kudos')
      .values(row)
      .onConflict((clash) => clash.doNothing())
      .execute();
  else
    await db
      .deleteFrom('kudos')
      .where((each) => each.and(row))
      .execute();
  await announceChange(db, target);
}

export const listKudos = (db: Db, { member, post }: Target): Promise<{ userId: string; name: string }[]> =>
  db
    .selectFrom('kudos as k')
    .innerJoin('currentMembers as m', 'm.userId', 'k.userId')
    .select(['m.userId', 'm.name'])
    .where('k.postId', '=', post.id)
    .where('m.clubId', '=', member.clubId)
    .orderBy('m.name')
    .orderBy('m.userId')
    .execute();

/** Tells the admins, once per member. Nobody is shown who reported. */
export function report({ db, clock }: Services, target: Target, reason: string): Promise<void> {
  const {
    member: { clubId, userId },
    post,
    replyId,
  } = target;
  return db.transaction().execute(async (tx) => {
    const fresh = await tx
      .insertInto('reports')
      .values({ postId: post.id, replyId, userId, reason })
      .onConflict((clash) => clash.doNothing())
      .returning('postId')
      .executeTakeFirst();
    if (!fresh) return;
    const admins = await tx
      .selectFrom('currentMembers')
      .select('userId')
      .where('clubId', '=', clubId)
      .where('role', '=', 'admin')
      .execute();
    await notify(tx, clock.now(), {
      clubId,
      userIds: admins.map((admin) => admin.userId),
      actorId: userId,
      kind: 'report',
      title: `A ${replyId ? 'reply' : 'post'} was reported`,
      body: reason || 'No reason given',
      path: pathOf(target),
    });
    await announceChange(tx, target);
  });
}

export async function dismissReports(db: Db, target: Target): Promise<void> {
  await clear(db, 'reports', target);
  await announceChange(db, target);
}
