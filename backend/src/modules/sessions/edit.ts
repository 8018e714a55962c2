import { readFile } from 'node:fs/promises';
import { wallTimeAt } from '@club/core/calendar/days';
import type { SessionChanges } from '@club/core/contract/session-detail';
import { isSameKind } from '@club/core/training/sports';
import { conflict, invalid } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { refusalOf, rereadLeg, type PackedLeg } from '../../workout-files';
import { takeAthlete, type LockedAthlete } from './athlete';
import { activeSpansOf, twinsOf } from './duplicates';
import { measuredIn, replaceRecording } from './recording';
import { followingTitle, legsOf, readSession, rewriteSession, type SessionRecord } from './rows';
import { announceChange, requireOwnClubs, setShares, sharedClubIds } from './shares';
import { correctedStart, startOf, type Start } from './start';

interface Editing {
  tx: Db;
  now: Date;
  athlete: LockedAthlete;
  changes: SessionChanges;
}

type Kind = Pick<SessionRecord, 'sport' | 'sportGuessed' | 'ebike' | 'liftServed'>;

/** Naming the sport, even the same one, confirms a guess. */
function kindAfter(before: SessionRecord, changes: SessionChanges): Kind {
  const { sport = before.sport, ebike = before.ebike } = changes;
  const liftServed = sport === 'alpine' || (changes.liftServed ?? (before.liftServed && before.sport !== 'alpine'));
  return { sport, ebike, liftServed, sportGuessed: before.sportGuessed && !changes.sport };
}

/** The sport and its flags decide what counts as a GPS jump and which records apply, so the file is read again. */
async function reanalysed(
  { db, files }: Services,
  before: SessionRecord,
  changes: SessionChanges,
): Promise<PackedLeg | null> {
  const kind = kindAfter(before, changes);
  if (!before.fileKey || Object.entries(kind).every(([name, value]) => before[name as keyof Kind] === value))
    return null;
  const { legIndex } = await db
    .selectFrom('sessionRecordings')
    .select('legIndex')
    .where('sessionId', '=', before.id)
    .executeTakeFirstOrThrow();
  const leg = await rereadLeg(await readFile(files.pathOf(before.fileKey)), legIndex, kind).catch((error: unknown) => {
    throw refusalOf(error);
  });
  return kind.sportGuessed ? { ...leg, distanceBests: [] } : leg;
}

function typedFigures(before: SessionRecord, changes: SessionChanges, hrMeasured: boolean): Partial<SessionRecord> {
  const {
    durationSec = before.durationSec,
    distanceM = before.distanceM,
    elevGainM = before.elevGainM,
    avgHr = before.avgHr,
  } = changes;
  if (avgHr !== before.avgHr && hrMeasured) throw invalid('avgHr', 'This session’s heart rate was measured');
  const heartRate = avgHr === before.avgHr ? {} : { avgHr, hrTyped: avgHr !== null };
  const totals = { durationSec, distanceM, elevGainM };
  if (before.source === 'manual') return { ...totals, elapsedSec: durationSec, ...heartRate };
  const changed = Object.entries(totals).find(([name, value]) => before[name as keyof typeof totals] !== value);
  if (changed) throw invalid(changed[0], 'This figure comes from the file');
  return heartRate;
}

function startAfter(athlete: LockedAthlete, before: SessionRecord, { startAt, date }: SessionChanges): Start {
  const shown = wallTimeAt(Date.parse(before.startAt), before.utcOffsetMin);
  const typed = startAt ?? (date ? date + shown.slice(10) : shown);
  return typed === shown
    ? startOf(Date.parse(before.startAt), before.utcOffsetMin)
    : correctedStart(athlete.timeZone, before, typed);
}

/** Scores and saves one leg, unless that would make it the same as another session. */
async function saveLeg(
  { tx, now, athlete }: Editing,
  before: SessionRecord,
  next: SessionRecord,
): Promise<SessionRecord> {
  const { secondsByBpm, activeSpans } = await tx
    .selectFrom('sessions')
    .leftJoin('sessionHeartRates as rates', 'rates.sessionId', 'id')
    .leftJoin('sessionRecordings as recording', 'recording.sessionId', 'id')
    .select(['secondsByBpm', 'activeSpans'])
    .where('id', '=', next.id)
    .executeTakeFirstOrThrow();
  if (next.startAt !== before.startAt || next.sport !== before.sport || next.elapsedSec !== before.elapsedSec) {
    const twins = await twinsOf(tx, athlete.id, { ...next, activeSpans: activeSpansOf(next.elapsedSec, activeSpans) });
    const twin = twins.find(
      ({ id, multisportId }) => id !== next.id && (!multisportId || multisportId !== next.multisportId),
    );
    if (twin) throw conflict('duplicate', `You already have “${twin.title}” at that time`);
  }
  return rewriteSession(tx, now, before, { ...next, ...athlete.score({ ...next, secondsByBpm }, next.date) });
}

/** Null leaves the clubs as they are. */
async function audienceAfter({ tx, athlete, changes }: Editing, session: SessionRecord): Promise<string[] | null> {
  if (changes.private) return [];
  if (changes.clubIds) return requireOwnClubs(athlete.clubIds, changes.clubIds);
  if (changes.private === undefined || (await sharedClubIds(tx, session.id)).length > 0) return null;
  const home = athlete.clubIds.find((id) => id === session.clubId || athlete.clubIds.length === 1);
  if (!home) throw invalid('clubIds', 'Choose the clubs that see it');
  return athlete.audienceOf(home);
}

async function editOwnFields(editing: Editing, before: SessionRecord, leg: PackedLeg | null): Promise<SessionRecord> {
  const { tx, athlete, changes } = editing;
  const { notes = before.notes, effort = before.effort, indoor = before.indoor } = changes;
  const measuredHr = await tx
    .selectFrom('sessionHeartRates')
    .select('sessionId')
    .where('sessionId', '=', before.id)
    .executeTakeFirst();
  const next = {
    ...{ ...before, notes, effort, indoor },
    ...startAfter(athlete, before, changes),
    ...kindAfter(before, changes),
    ...(leg && measuredIn(leg, before)),
    ...(before.hrTyped && { avgHr: before.avgHr, hrTyped: true }),
    ...typedFigures(before, changes, measuredHr !== undefined),
  };
  if (leg) {
    await replaceRecording(tx, before.id, leg);
  } else if (!isSameKind(next.sport, before.sport)) {
    // Without a file to read again, the records of the old sport must not pass for the new one's.
    await tx.deleteFrom('sessionRecords').where('sessionId', '=', before.id).execute();
  }
  return saveLeg(editing, before, { ...next, title: followingTitle(before, next, changes.title) });
}

/** The start, the clubs and the hidden route hold for all legs of a multisport day. */
async function editDay(editing: Editing, before: SessionRecord, edited: SessionRecord): Promise<void> {
  const { tx, now, changes } = editing;
  const shiftMs = Date.parse(edited.startAt) - Date.parse(before.startAt);
  const legs: SessionRecord[] = [];
  for (const leg of await legsOf(tx, edited)) {
    const { routeHidden = leg.routeHidden } = changes;
    const moved =
      leg.id !== edited.id && shiftMs !== 0 && startOf(Date.parse(leg.startAt) + shiftMs, edited.utcOffsetMin);
    legs.push(
      moved
        ? await saveLeg(editing, leg, { ...leg, ...moved, routeHidden })
        : await rewriteSession(tx, now, leg, { ...leg, routeHidden }),
    );
  }
  const audience = await audienceAfter(editing, edited);
  if (audience) await setShares(tx, now, legs, audience);
}

export async function editSession(services: Services, id: string, changes: SessionChanges): Promise<void> {
  const { db, clock } = services;
  const read = await readSession(db, id);
  const leg = await reanalysed(services, read, changes);
  await db.transaction().execute(async (tx) => {
    const editing = { tx, changes, now: clock.now(), athlete: await takeAthlete(tx, read.userId) };
    const before = await readSession(tx, id);
    if (before.fileKey !== read.fileKey) throw conflict('changed', 'This session just got a new file. Save again.');
    await editDay(editing, before, await editOwnFields(editing, before, leg));
    await announceChange(tx, editing.athlete.clubIds);
  });
}
