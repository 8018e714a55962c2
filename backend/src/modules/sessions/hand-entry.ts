import type { HandEntry } from '@club/core/contract/sessions';
import { defaultTitle } from '@club/core/training/titles';
import { createOnce } from '../../http/create-once';
import type { Services } from '../../services';
import { linkSessionToPlan } from '../plans';
import { takeAthlete } from './athlete';
import { activeSpansOf, twinsOf } from './duplicates';
import { readSession, type SessionRecord } from './rows';
import { announceChange, requireOwnClubs, share } from './shares';
import { typedStart } from './start';

export function addByHand(
  { db, clock }: Services,
  userId: string,
  entry: HandEntry,
): Promise<SessionRecord & { duplicate?: boolean }> {
  const { sport, durationSec, distanceM = 0, elevGainM = 0, avgHr = null, effort = null, ebike = false } = entry;
  const now = clock.now();
  return db.transaction().execute(async (tx) => {
    const athlete = await takeAthlete(tx, userId);
    const usualAudience = athlete.audienceOf(entry.clubId ?? null);
    const start = typedStart(athlete.timeZone, entry.startAt);
    const sentBefore =
      entry.id && (await tx.selectFrom('sessions').select('id').where('id', '=', entry.id).executeTakeFirst());
    const [twin] = sentBefore
      ? []
      : await twinsOf(tx, userId, { sport, sportGuessed: false, ...start, activeSpans: activeSpansOf(durationSec) });
    if (twin) return { ...twin, duplicate: true };
    const facts = { sport, ebike, durationSec, avgHr, effort, normPowerW: null, powerExcluded: false };
    const { id, created } = await createOnce(tx, 'sessions', 'userId', {
      ...facts,
      ...start,
      ...athlete.score({ ...facts, secondsByBpm: null }, start.date),
      id: entry.id,
      userId,
      clubId: entry.clubId,
      source: 'manual',
      title: entry.title || defaultTitle({ sport, ...start }),
      notes: entry.notes,
      indoor: entry.indoor,
      liftServed: entry.liftServed || sport === 'alpine',
      elapsedSec: durationSec,
      distanceM,
      elevGainM,
      hrTyped: avgHr !== null,
      createdAt: now,
    });
    const session = await readSession(tx, id);
    if (!created) return session;
    await share(tx, now, [session], entry.clubIds ? requireOwnClubs(athlete.clubIds, entry.clubIds) : usualAudience);
    await linkSessionToPlan(tx, session, entry.plannedSessionId);
    await announceChange(tx, athlete.clubIds);
    return session;
  });
}
