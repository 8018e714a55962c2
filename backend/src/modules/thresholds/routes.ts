import { thresholdsApi, type ThresholdRow } from '@club/core/contract/thresholds';
import { athleteOrCoach } from '../../http/access';
import { slicePage } from '../../http/paging';
import { route, type Module } from '../../http/route';
import { dayIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import { notify } from '../inbox';
import { recordThresholds, removeThreshold } from './service';

/** A name is given only where someone else entered the value. */
const listEntries = (db: Db, userId: string): Promise<ThresholdRow[]> =>
  db
    .selectFrom('thresholds')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'enteredBy').on('users.id', '!=', userId).on('deletionRequestedAt', 'is', null),
    )
    .select(['kind', 'effectiveFrom', 'value', 'users.name as enteredByName'])
    .where('userId', '=', userId)
    .orderBy('effectiveFrom', 'desc')
    .orderBy('kind')
    .execute();

/** An athlete always learns when a coach has changed their numbers. */
async function tellAthlete(tx: Db, now: Date, coachId: string, athleteId: string): Promise<void> {
  if (coachId === athleteId) return;
  const { clubId, name } = await tx
    .selectFrom('currentMembers as coach')
    .innerJoin('currentMembers as athlete', 'athlete.clubId', 'coach.clubId')
    .select(['coach.clubId', 'coach.name'])
    .where('coach.userId', '=', coachId)
    .where('athlete.userId', '=', athleteId)
    .orderBy('coach.coaches', 'desc')
    .executeTakeFirstOrThrow();
  const [title, body] = [`${name} updated your thresholds`, 'Your zones, targets and load follow the new values.'];
  await notify(tx, now, {
    clubId,
    userIds: [athleteId],
    actorId: coachId,
    kind: 'threshold',
    title,
    body,
    path: '/thresholds',
  });
}

export const thresholdsModule: Module = {
  routes: [
    route(thresholdsApi.history, athleteOrCoach, async ({ grant, query }, { db }) =>
      slicePage(await listEntries(db, grant.id), query),
    ),
    route(thresholdsApi.record, athleteOrCoach, ({ caller, grant, body }, { db, clock }) =>
      db.transaction().execute(async (tx) => {
        const today = dayIn(grant.timeZone, clock.now());
        const changed = await recordThresholds(tx, {
          userId: grant.id,
          enteredBy: caller.id,
          today,
          effectiveFrom: body.effectiveFrom,
          values: body,
        });
        if (changed) await tellAthlete(tx, clock.now(), caller.id, grant.id);
      }),
    ),
    route(thresholdsApi.remove, athleteOrCoach, ({ caller, grant, params }, { db, clock }) =>
      db.transaction().execute(async (tx) => {
        await removeThreshold(tx, grant.id, params);
        await tellAthlete(tx, clock.now(), caller.id, grant.id);
      }),
    ),
  ],
};
