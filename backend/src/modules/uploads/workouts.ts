import { buffer } from 'node:stream/consumers';
import { WORKOUT_LIMIT, type Uploaded, type WorkoutFields } from '@club/core/contract/media';
import type { Upload } from '../../http/upload';
import type { Services } from '../../services';
import { readWorkoutFile, refusalOf } from '../../workout-files';
import { claimKey, roomLeft } from '../media';
import { sportOfPlan } from '../plans';
import { keepWorkout, sessionsOfFile } from './keep-workout';

export async function uploadWorkout(
  services: Services,
  userId: string,
  upload: Upload<WorkoutFields>,
): Promise<Uploaded> {
  const { db } = services;
  const { id, clubId = null, sport, plannedSessionId } = upload.fields;
  const bytes = await buffer(upload.chunks(WORKOUT_LIMIT));
  const [{ key, stored }, room] = await Promise.all([claimKey(db, userId, id), roomLeft(services, userId)]);
  if (stored) return { key, sessions: await sessionsOfFile(db, key), duplicates: [] };

  const plannedSport = plannedSessionId ? await sportOfPlan(db, userId, plannedSessionId) : null;
  const reading = readWorkoutFile(bytes, plannedSport ?? sport);
  const file = { key, userId, fileName: upload.fileName, bytes, reading, clubId, share: true, plannedSessionId, room };
  return keepWorkout(services, file).catch((error: unknown) => Promise.reject(refusalOf(error)));
}
