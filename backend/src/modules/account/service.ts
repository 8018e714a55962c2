import type { MyClub, ProfileChanges, User } from '@club/core/contract/account';
import { thresholdsOn } from '@club/core/training/thresholds';
import type { Caller } from '../../http/caller';
import { invalid } from '../../http/refusal';
import { checkedTimeZone } from '../../http/validation';
import { dayIn, utcOffsetMin } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { recordThresholds, thresholdHistory } from '../thresholds';

async function clubsOf(db: Db, userId: string): Promise<MyClub[]> {
  const rows = await db
    .selectFrom('memberships as m')
    .innerJoin('clubs', 'clubs.id', 'm.clubId')
    .leftJoin('currentMembers as c', (join) =>
      join.onRef('c.clubId', '=', 'm.clubId').onRef('c.userId', '=', 'm.userId'),
    )
    .select(['clubs.id', 'clubs.name', 'clubs.timeZone', 'm.role', 'm.status', 'c.coaches'])
    .where('m.userId', '=', userId)
    .where('m.status', '!=', 'removed')
    .orderBy('m.joinedAt')
    .execute();
  return rows.map(({ status, coaches, ...club }) => ({
    ...club,
    coaches: coaches === true,
    awaitingApproval: status === 'pending',
  }));
}

export async function readUser(db: Db, id: string, now: Date): Promise<User> {
  const [row, history, clubs] = await Promise.all([
    db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
    thresholdHistory(db, id),
    clubsOf(db, id),
  ]);
  return {
    ...row,
    ...thresholdsOn(history, dayIn(row.timeZone, now)),
    utcOffsetMin: utcOffsetMin(row.timeZone, now),
    clubs,
  };
}

export function updateProfile({ db, clock }: Services, caller: Caller, changes: ProfileChanges): Promise<User> {
  const { name, birthYear, sex, shareToAllClubs, shareHealthWithCoaches, urgentMail, effectiveFrom } = changes;
  const now = clock.now();
  const timeZone = checkedTimeZone(changes.timeZone ?? caller.timeZone);
  if (birthYear && birthYear > now.getUTCFullYear()) throw invalid('birthYear', 'Cannot be in the future');
  return db.transaction().execute(async (tx) => {
    const columns = { name, birthYear, sex, timeZone, shareToAllClubs, shareHealthWithCoaches, urgentMail };
    await tx.updateTable('users').set(columns).where('id', '=', caller.id).execute();
    await recordThresholds(tx, {
      userId: caller.id,
      enteredBy: caller.id,
      today: dayIn(timeZone, now),
      effectiveFrom,
      values: changes,
    });
    return readUser(tx, caller.id, now);
  });
}
