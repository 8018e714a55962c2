import { CURVE_GRID_VERSION, packCurve } from '@club/core/training/curve-grid';
import { sql } from 'kysely';
import type { Db } from '../../infra/database/database';
import type { PackedLeg } from '../../workout-files';
import type { SessionRecord } from './rows';

type Measured = Pick<
  SessionRecord,
  | 'durationSec'
  | 'elapsedSec'
  | 'distanceM'
  | 'elevGainM'
  | 'elevLossM'
  | 'avgHr'
  | 'hrTyped'
  | 'maxHr'
  | 'avgPowerW'
  | 'normPowerW'
  | 'hasRoute'
>;

/** The columns of `sessions` that the file decides. An average heart rate stays until a file brings another. */
export function measuredIn(leg: PackedLeg, before?: SessionRecord): Measured {
  const { durationSec, elapsedSec, distanceM, elevGainM, elevLossM, maxHr, avgPowerW, normPowerW } = leg;
  const heartRate =
    leg.avgHr === null && before?.avgHr
      ? { avgHr: before.avgHr, hrTyped: before.hrTyped }
      : { avgHr: leg.avgHr, hrTyped: false };
  return {
    durationSec,
    elapsedSec,
    distanceM,
    elevGainM,
    elevLossM,
    maxHr,
    avgPowerW,
    normPowerW,
    ...heartRate,
    hasRoute: leg.outline !== null,
  };
}

export const spansOf = (leg: PackedLeg): PackedLeg['activeSpans'] => (leg.startMs === null ? [] : leg.activeSpans);

/** Writes what a file gives besides the session's own row. It is one statement, since an import runs it by the thousand. */
export async function saveRecording(tx: Db, sessionId: string, leg: PackedLeg): Promise<void> {
  const { legIndex, maxPowerW, avgCadence, pool, outline, secondsByBpm, curve, distanceBests } = leg;
  const inserts = [
    tx.insertInto('sessionRecordings').values({
      sessionId,
      legIndex,
      maxPowerW,
      avgCadence,
      remarks: leg.notes,
      activeSpans: JSON.stringify(spansOf(leg)),
      laps: JSON.stringify(leg.laps),
      pool: pool && JSON.stringify(pool),
      outline: outline && JSON.stringify(outline),
      samples: leg.packedSamples,
    }),
    secondsByBpm && tx.insertInto('sessionHeartRates').values({ sessionId, secondsByBpm }),
    curve &&
      tx.insertInto('sessionCurves').values({ sessionId, gridVersion: CURVE_GRID_VERSION, watts: packCurve(curve) }),
    distanceBests.length > 0 &&
      tx.insertInto('sessionRecords').values(distanceBests.map((best) => ({ ...best, sessionId }))),
  ];
  const steps = inserts.flatMap((insert, index) => (insert ? sql`${sql.id(`step${index}`)} as (${insert})` : []));
  await sql`with ${sql.join(steps)} select`.execute(tx);
}

/** Records that the athlete has struck out stay so. */
export async function replaceRecording(tx: Db, sessionId: string, leg: PackedLeg): Promise<void> {
  const before = await tx
    .deleteFrom('sessionRecords')
    .where('sessionId', '=', sessionId)
    .returning(['distanceM', 'excluded'])
    .execute();
  for (const table of ['sessionRecordings', 'sessionHeartRates', 'sessionCurves'] as const) {
    await tx.deleteFrom(table).where('sessionId', '=', sessionId).execute();
  }
  const distanceBests = leg.distanceBests.map((best) => ({
    ...best,
    excluded: before.some((old) => old.excluded && old.distanceM === best.distanceM),
  }));
  await saveRecording(tx, sessionId, { ...leg, distanceBests });
}

/** Forgets those of the files that no session names any more, and gives their keys. */
export async function releaseFiles(tx: Db, keys: (string | null)[]): Promise<string[]> {
  const stored = keys.filter((key) => key !== null);
  if (stored.length === 0) return [];
  const rows = await tx
    .deleteFrom('media')
    .where('id', 'in', stored)
    .where((row) =>
      row.not(row.exists(row.selectFrom('sessions').select('sessions.id').whereRef('fileKey', '=', 'media.id'))),
    )
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}
