import { z } from 'zod';
import { endpoint } from './endpoint';
import { clientMadeId, id } from './fields';
import { sessionSummary, sport } from './sessions';

export const WORKOUT_LIMIT = { bytes: 64 * 1024 ** 2, message: 'A workout file can be at most 64 MB unpacked' };

const photoFields = z.object({ ...clientMadeId, kind: z.literal('photo') });

export const workoutFields = z.object({
  ...clientMadeId,
  kind: z.literal('workout'),
  clubId: id.optional(),
  sport: sport.optional(),
  plannedSessionId: id.optional(),
});
export type WorkoutFields = z.infer<typeof workoutFields>;

/** A file's key is the id that it was sent with, so a queued post can name its photos before they are up. */
export const uploaded = z.object({
  key: id,
  sessions: z.array(sessionSummary).optional(),
  duplicates: z.array(id).optional(),
});
export type Uploaded = z.infer<typeof uploaded>;

export const mediaApi = {
  upload: endpoint('POST /media', 'Upload a workout file or a photo', {
    form: z.discriminatedUnion('kind', [photoFields, workoutFields], 'Send kind=workout or kind=photo before the file'),
    response: uploaded,
  }),
  download: endpoint('GET /media/:key', 'A stored file', {
    params: z.object({ key: id }),
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
  }),
};
