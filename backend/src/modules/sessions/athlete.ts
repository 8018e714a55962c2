import type { Day } from '@club/core/calendar/days';
import { scoreSession, type LoadFacts, type Score } from '@club/core/training/load';
import { thresholdsOn } from '@club/core/training/thresholds';
import type { Db } from '../../infra/database/database';
import { lockAthlete, thresholdHistory } from '../thresholds';
import { clubIdsOf, requireOwnClubs } from './shares';

export interface LockedAthlete {
  id: string;
  timeZone: string;
  clubIds: string[];
  /** Load and zones with the thresholds of that day. */
  score(facts: LoadFacts, day: Day): Score;
  /** The clubs that a new session goes to when this one is active. */
  audienceOf(clubId: string | null): string[];
}

/** Every change to an athlete's sessions begins with this, so that two at once can neither double nor misscore. */
export async function takeAthlete(tx: Db, id: string): Promise<LockedAthlete> {
  await lockAthlete(tx, id);
  const { timeZone, shareToAllClubs } = await tx
    .selectFrom('users')
    .select(['timeZone', 'shareToAllClubs'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const [history, clubIds] = [await thresholdHistory(tx, id), await clubIdsOf(tx, id)];
  return {
    id,
    timeZone,
    clubIds,
    score: (facts, day) => scoreSession(facts, thresholdsOn(history, day)),
    audienceOf(clubId) {
      const active = requireOwnClubs(clubIds, clubId ? [clubId] : []);
      return shareToAllClubs ? clubIds : active;
    },
  };
}
