import { z } from 'zod';
import { ATTENTION_LEVELS } from '../planning/attention';
import { ABSENCE_KINDS } from '../planning/outcome';
import { RISKS } from '../training/risk';
import { endpoint } from './endpoint';
import { byId, id } from './fields';

const count = z.number();

const squadAthlete = z.object({
  userId: id,
  name: z.string(),
  level: z.enum(ATTENTION_LEVELS),
  reasons: z.array(z.string()),
  /** Null once uploads have stopped, so that nobody is called fresh for that. */
  load: z
    .object({ form: z.number(), rampRate: z.number(), rampFlagged: z.boolean(), injuryRisk: z.enum(RISKS).nullable() })
    .nullable(),
  week: z.object({ onTarget: count, partly: count, missed: count, skipped: count, planned: count }),
  daysSinceSession: count.nullable(),
  absence: z.enum(ABSENCE_KINDS).nullable(),
  nextRace: z.object({ name: z.string(), day: z.string() }).nullable(),
  sharesHealth: z.boolean(),
});
export type SquadAthlete = z.infer<typeof squadAthlete>;

const squadBoard = z.object({ week: z.object({ from: z.string(), to: z.string() }), athletes: z.array(squadAthlete) });
export type SquadBoard = z.infer<typeof squadBoard>;

export const squadApi = {
  board: endpoint('GET /clubs/:id/squad', 'How each athlete stands, those who need attention first', {
    params: byId,
    query: z.object({ groupId: id.optional() }),
    response: squadBoard,
  }),
};
