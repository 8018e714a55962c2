import { createHash } from 'node:crypto';
import { hiddenAround, type Position } from '@club/core/training/route';
import type { Samples } from '@club/core/training/samples';
import type { Db } from '../../infra/database/database';
import type { View } from './views';

type IsHidden = ReturnType<typeof hiddenAround>;

export interface Outline {
  id: string;
  multisportId: string | null;
  outline: Position[];
}

/** The untrimmed outlines of the sessions and of all other legs of their days, whoever may see those. */
export function outlinesOf(db: Db, views: View[]): Promise<Outline[]> {
  const ids = views.map(({ session }) => session.id);
  const days = views.flatMap(({ session }) => session.multisportId ?? []);
  return db
    .selectFrom('sessions')
    .innerJoin('sessionRecordings', 'sessionId', 'id')
    .select(['id', 'multisportId', 'outline'])
    .where((row) => row.or([row('id', 'in', ids), ...(days.length ? [row('multisportId', 'in', days)] : [])]))
    .where('outline', 'is not', null)
    .$narrowType<{ outline: Position[] }>()
    .execute();
}

/** A leg also hides the ends of its day's other legs: a run may pass the door at which the ride began. */
export function hiddenPartsOf({ session, athlete }: View, outlines: Outline[]): IsHidden {
  const ends = outlines
    .filter(({ id, multisportId }) => id === session.id || (multisportId && multisportId === session.multisportId))
    .flatMap(({ outline }) => [outline[0]!, outline.at(-1)!]);
  const secret = createHash('sha256').update(athlete.routeSecret).digest();
  return hiddenAround(ends, [secret.readUInt32LE(0) / 2 ** 32, secret.readUInt32LE(4) / 2 ** 32]);
}

export interface Trimmed {
  samples: Samples;
  /** The seconds from the first position shown to the last. */
  shown: [fromSec: number, toSec: number];
}

export const untrimmed = (samples: Samples): Trimmed => ({ samples, shown: [0, Infinity] });
export const withoutRoute = (samples: Samples): Trimmed => untrimmed({ ...samples, lat: null, lon: null });

/**
 * Blanks the hidden positions in place. Before the first position shown and after the last, speed, distance and
 * altitude go too: with a street map, they would lead from the visible end back to the door.
 */
export function trim(samples: Samples, isHidden: IsHidden): Trimmed {
  const { t, lat, lon } = samples;
  if (!lat || !lon) return untrimmed(samples);
  for (let row = 0; row < t.length; row++) if (isHidden(lat[row]!, lon[row]!)) lat[row] = lon[row] = NaN;
  const [first, last] = [lat.findIndex(Number.isFinite), lat.findLastIndex(Number.isFinite)];
  if (first < 0) return withoutRoute(samples);
  for (const column of [samples.speedMps, samples.distanceM, samples.altM])
    column?.fill(NaN, 0, first).fill(NaN, last + 1);
  return { samples, shown: [t[first]!, t[last]!] };
}
