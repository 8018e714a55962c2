import { scoreSession } from '@club/core/training/load';
import { SINCE_ALWAYS, thresholdsOn, type DatedThreshold } from '@club/core/training/thresholds';
import { sql, type Expression, type SqlBool } from 'kysely';
import { announce } from '../../infra/bus';
import type { Db } from '../../infra/database/database';

/** Works out load and zones anew for those of an athlete's sessions that `which` picks. Hold `lockAthlete` first. */
export async function rescore(
  tx: Db,
  userId: string,
  history: DatedThreshold[],
  which: Expression<SqlBool>,
): Promise<void> {
  const sessions = await tx
    .selectFrom('sessions')
    .leftJoin('sessionHeartRates', 'sessionId', 'id')
    .select([
      'id',
      'date',
      'sport',
      'ebike',
      'durationSec',
      'normPowerW',
      'powerExcluded',
      'avgHr',
      'effort',
      'secondsByBpm',
    ])
    .where('userId', '=', userId)
    .where(which)
    .execute();
  if (sessions.length === 0) return;
  const scores = sessions.map((session) => ({
    id: session.id,
    ...scoreSession(session, thresholdsOn(history, session.date)),
  }));
  const { rows } = await sql<{ clubId: string }>`
    with changed as (
      update sessions set tss = new.tss, load_formula = new."loadFormula", load_version = new."loadVersion", zone_sec = new."zoneSec"
      from json_to_recordset(${JSON.stringify(scores)}) as new (id uuid, tss float8, "loadFormula" text, "loadVersion" int, "zoneSec" int[])
      where sessions.id = new.id
        and (sessions.tss, load_formula, zone_sec) is distinct from (new.tss, new."loadFormula", new."zoneSec")
      returning sessions.id)
    select distinct club_id from session_shares join changed on changed.id = session_id`.execute(tx);
  await announce(tx, ...rows.map(({ clubId }) => ({ type: 'sessions.changed' as const, clubId })));
}

/** Rescores the sessions on the days for which the two histories give another FTP, max HR or resting HR. */
export async function rescoreChangedDays(
  tx: Db,
  userId: string,
  before: DatedThreshold[],
  after: DatedThreshold[],
): Promise<void> {
  const starts = [...new Set([SINCE_ALWAYS, ...[...before, ...after].map((entry) => entry.effectiveFrom)])].sort();
  const changed = starts.flatMap((from, index) => {
    const [old, now] = [thresholdsOn(before, from), thresholdsOn(after, from)];
    const same = old.ftpW === now.ftpW && old.maxHr === now.maxHr && old.restingHr === now.restingHr;
    return same ? [] : [sql`(date >= ${from} and date < ${starts[index + 1] ?? 'infinity'})`];
  });
  if (changed.length > 0) await rescore(tx, userId, after, sql<boolean>`(${sql.join(changed, sql` or `)})`);
}
