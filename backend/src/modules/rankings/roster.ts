import type { Day, DayRange } from '@club/core/calendar/days';
import { ageGroupOn } from '@club/core/club/age-groups';
import { groupsOn, type GroupStay } from '@club/core/club/group-table';
import type { Sex } from '@club/core/contract/account';
import type { RankingChoice } from '@club/core/contract/rankings';
import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';

export interface Entrant {
  userId: string;
  name: string;
  sex: Sex | null;
  birthYear: number | null;
  stays?: GroupStay[] | null;
}

const staysIn = (clubId: string) =>
  sql<{ memberId: string; stays: GroupStay[] }>`(
    select user_id as member_id,
      json_agg(json_build_object('groupId', group_id, 'joinedOn', joined_on, 'leftOn', left_on)) as stays
    from group_members join groups on groups.id = group_id where club_id = ${clubId} group by user_id
  )`.as('grouped');

/** The current members who don't stay out of the rankings, by name. */
export function readRoster(db: Db, clubId: string, withGroups: boolean): Promise<Entrant[]> {
  return db
    .selectFrom('currentMembers')
    .select(['userId', 'name', 'sex', 'birthYear'])
    .$if(withGroups, (query) => query.leftJoin(staysIn(clubId), 'memberId', 'userId').select('stays'))
    .where('clubId', '=', clubId)
    .where('userId', 'not in', db.selectFrom('rankingOptOuts').select('userId').where('clubId', '=', clubId))
    .orderBy(sql`lower(name)`)
    .orderBy('userId')
    .execute();
}

/** A period ranks the groups as they were on its last day, or as they are today while it runs. */
export const groupIdsIn = ({ stays }: Entrant, { to }: DayRange, today: Day): string[] =>
  groupsOn(stays ?? [], to < today ? to : today);

/** Those of the roster who are in the chosen table. */
export function fieldOf(
  roster: Entrant[],
  { groupId, sex, ageGroup }: RankingChoice,
  range: DayRange,
  today: Day,
): Entrant[] {
  return roster.filter(
    (entrant) =>
      (!sex || entrant.sex === sex) &&
      (!ageGroup || (entrant.birthYear !== null && ageGroupOn(entrant.birthYear, range.to) === ageGroup)) &&
      (!groupId || groupIdsIn(entrant, range, today).includes(groupId)),
  );
}
