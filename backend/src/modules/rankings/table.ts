import type { Day, DayRange } from '@club/core/calendar/days';
import { byValue, periodOf } from '@club/core/club/rankings';
import type { RankingChoice } from '@club/core/contract/rankings';
import type { Member } from '../../http/access';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { requireGroups } from '../clubs';
import { tallies, type Tally } from './queries';
import { fieldOf, readRoster, type Entrant } from './roster';

/** A choice of table, tied to a club and to days. */
export interface Scope extends RankingChoice {
  clubId: string;
  today: Day;
  range: DayRange;
}

export async function scopeOf({ db, clock }: Services, viewer: Member, choice: RankingChoice): Promise<Scope> {
  if (choice.groupId) await requireGroups(db, viewer.clubId, [choice.groupId]);
  const today = dayIn(viewer.clubTimeZone, clock.now());
  return { ...choice, clubId: viewer.clubId, today, range: periodOf(choice.period, choice.date ?? today) };
}

export interface TableRow extends Tally {
  name: string;
  entrant: Entrant;
  place: number;
}

const NO_SESSIONS = { value: 0, sessions: 0, byHand: false, sportAmounts: [] };

/** The whole table, best first, and the roster that it was drawn from. */
export async function readTable(
  db: Db,
  scope: Scope,
  withGroups = scope.groupId !== undefined,
): Promise<{ table: TableRow[]; roster: Entrant[] }> {
  const [roster, found] = await Promise.all([
    readRoster(db, scope.clubId, withGroups),
    tallies(db, scope, scope.range),
  ]);
  const byUser = new Map(found.map((tally) => [tally.userId, tally]));
  const rows = fieldOf(roster, scope, scope.range, scope.today).map((entrant) => {
    const { value, sessions, byHand, sportAmounts } = byUser.get(entrant.userId) ?? NO_SESSIONS;
    return { userId: entrant.userId, name: entrant.name, entrant, value, sessions, byHand, sportAmounts };
  });
  return { table: byValue(scope.metric, rows), roster };
}

/** The table of another period, from each athlete's value in it. */
export function standingsIn(
  roster: Entrant[],
  scope: Scope,
  range: DayRange,
  valueOf: (userId: string) => number,
): Pick<TableRow, 'userId' | 'name' | 'place' | 'value'>[] {
  const field = fieldOf(roster, scope, range, scope.today);
  return byValue(
    scope.metric,
    field.map(({ userId, name }) => ({ userId, name, value: valueOf(userId) })),
  );
}
