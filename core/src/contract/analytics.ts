import { z } from 'zod';
import { RISKS } from '../training/risk';
import { endpoint } from './endpoint';
import { byId, id, listOf, paging, queryNumber, whole } from './fields';
import { sport } from './sessions';

const dailyLoad = z.object({ date: z.string(), tss: z.number(), ctl: z.number(), atl: z.number(), tsb: z.number() });
const trend = z.object({ rampRate: z.number(), rampFlagged: z.boolean(), injuryRisk: z.enum(RISKS).nullable() });

const analytics = trend.extend({
  today: dailyLoad,
  days: z.array(dailyLoad),
  /** The day of the first session ever. */
  firstDay: z.string().nullable(),
  loadRatio: z.number().nullable(),
  riskInDays: z.number(),
  vo2max: z.number().nullable(),
  vo2maxSource: z.object({ sessionId: id, date: z.string(), watts: z.number() }).nullable(),
  /** From today on, if the open plans are trained as written. Empty with no plan and no race ahead. */
  ahead: z.array(dailyLoad.extend(trend.shape)),
  races: z.array(z.object({ competitionId: id, name: z.string(), day: z.string() })),
});
export type Analytics = z.infer<typeof analytics>;

const span = z.enum(['90d', '6m', '1y', 'all']);
export type FormSpan = z.infer<typeof span>;

const weekVolume = z.object({
  monday: z.string(),
  sport,
  durationSec: z.number(),
  distanceM: z.number(),
  tss: z.number(),
  zoneSec: z.array(z.number()),
});
export type WeekVolume = z.infer<typeof weekVolume>;

const raceDayForm = dailyLoad.extend({ userId: id, name: z.string(), plannedUntil: z.string().nullable() });
export type RaceDayForm = z.infer<typeof raceDayForm>;

export const analyticsApi = {
  form: endpoint('GET /athletes/:id/analytics', 'Form, ramp rate, injury risk and VO2max, and form ahead', {
    params: byId,
    query: z.object({ span: span.default('90d') }),
    response: analytics,
  }),
  volume: endpoint('GET /athletes/:id/volume', 'Totals and time in zones, by week and sport', {
    params: byId,
    query: z.object({ weeks: queryNumber(whole(1, 53)).default(12) }),
    response: z.object({ mondays: z.array(z.string()), totals: z.array(weekVolume) }),
  }),
  raceDay: endpoint(
    'GET /competitions/:id/form',
    'Form projected for race day: your own, or for a coach every entrant’s',
    {
      params: byId,
      query: z.object(paging),
      response: listOf(raceDayForm),
    },
  ),
};
