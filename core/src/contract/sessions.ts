import { z } from 'zod';
import { LOAD_FORMULAS } from '../training/load';
import { SPORTS, TRAINING_SPORTS } from '../training/sports';
import { endpoint } from './endpoint';
import { byId, clientMadeId, day, decimal, id, instant, listOf, paging, text, wallTime, whole } from './fields';

export const sport = z.enum(SPORTS, 'Choose a sport');

/** A session as lists show it. What the viewer may not see is null. */
export const sessionSummary = z.object({
  id,
  userId: id,
  clubId: id.nullable(),
  multisportId: id.nullable(),
  sport,
  sportGuessed: z.boolean(),
  indoor: z.boolean(),
  ebike: z.boolean(),
  liftServed: z.boolean(),
  source: z.enum(['file', 'manual']),
  title: z.string(),
  startAt: z.string(),
  date: z.string(),
  durationSec: z.number(),
  elapsedSec: z.number(),
  distanceM: z.number(),
  elevGainM: z.number(),
  elevLossM: z.number(),
  avgHr: z.number().nullable(),
  maxHr: z.number().nullable(),
  zoneSec: z.array(z.number()).nullable(),
  avgPowerW: z.number().nullable(),
  normPowerW: z.number().nullable(),
  tss: z.number(),
  loadFormula: z.enum(LOAD_FORMULAS),
  fileKey: id.nullable(),
  hasRoute: z.boolean(),
});
export type SessionSummary = z.infer<typeof sessionSummary>;

const A_TIME = 'Enter a time such as 45:00 or 1:30:00';

/** What an athlete can type about a session. */
export const sessionFields = z.object({
  sport: z.enum(TRAINING_SPORTS, 'Choose a sport'),
  title: text(120),
  /** An instant, or a time on the athlete's own clock. */
  startAt: z.union([instant, wallTime], 'Choose a date and time'),
  durationSec: z
    .number(A_TIME)
    .min(1, A_TIME)
    .max(7 * 86_400, 'At most 168 hours')
    .transform(Math.round),
  distanceM: decimal(0, 5_000_000).transform(Math.round),
  elevGainM: decimal(0, 50_000).transform(Math.round),
  avgHr: decimal(30, 240).transform(Math.round).nullable(),
  effort: whole(1, 10).nullable(),
  indoor: z.boolean(),
  ebike: z.boolean(),
  liftServed: z.boolean(),
  notes: text(2000),
  /** The clubs whose feed and rankings hold the session. With none, it is private. */
  clubIds: z.array(id).max(50),
});

export const handEntry = sessionFields
  .partial()
  .extend(sessionFields.pick({ sport: true, startAt: true, durationSec: true }).shape)
  .extend({ ...clientMadeId, clubId: id.optional(), plannedSessionId: id.optional() });
export type HandEntry = z.infer<typeof handEntry>;

export const sessionsApi = {
  create: endpoint('POST /sessions', 'Add a session by hand. One that is already there comes back with `duplicate`', {
    body: handEntry,
    response: sessionSummary.extend({ duplicate: z.boolean().optional() }),
  }),
  list: endpoint('GET /athletes/:id/sessions', 'An athlete’s sessions, newest first', {
    params: byId,
    query: z.object({ ...paging, from: day.optional(), to: day.optional(), sport: sport.optional() }),
    response: listOf(sessionSummary),
  }),
};

/** A session in the feed. `route` holds the unbroken lines of the trimmed route, as `[lat, lon]`. */
export const sessionCard = sessionSummary.extend({
  legs: z.array(sessionSummary),
  route: z.array(z.array(z.tuple([z.number(), z.number()]))),
});
export type SessionCard = z.infer<typeof sessionCard>;
