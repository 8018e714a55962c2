import { z } from 'zod';
import { LOAD_FORMULAS } from '../training/load';
import { SPORTS } from '../training/sports';
import { id } from './fields';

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
