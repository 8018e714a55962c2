import { z } from 'zod';
import { AGE_GROUPS } from '../club/age-groups';
import { GROUP_MEASURES } from '../club/group-table';
import { METRICS, PERIODS } from '../club/rankings';
import { TRAINING_SPORTS } from '../training/sports';
import { sex } from './account';
import { endpoint } from './endpoint';
import { byId, byIdAndUser, day, id, listOf, paging, queryFlag, requiredText } from './fields';

const rankedSport = z.enum(TRAINING_SPORTS, 'Choose a sport');

/** Which table is meant. */
export const rankingChoice = z.object({
  period: z.enum(PERIODS, 'Choose week, month or year').default('week'),
  metric: z.enum(METRICS, `Choose one of ${METRICS.join(', ')}`).default('hours'),
  /** Any day in the period. Without it, today in the club's time zone. */
  date: day.optional(),
  groupId: id.optional(),
  sport: rankedSport.optional(),
  sex: sex.optional(),
  ageGroup: z.enum(AGE_GROUPS).optional(),
  recordedOnly: queryFlag.optional(),
});
export type RankingChoice = z.infer<typeof rankingChoice>;

const metric = z.enum(METRICS);
const range = { from: z.string(), to: z.string() };

/** `value` is exact, in metres, hours, load or days. `place` comes from the value as shown. */
const standing = z.object({ userId: id, name: z.string(), place: z.number(), value: z.number() });

const rankingRow = standing.extend({
  sessions: z.number(),
  bySport: z.array(z.object({ sport: rankedSport, value: z.number() })),
  /** Whether a session entered by hand adds to the value. */
  byHand: z.boolean(),
  /** Null for someone who had nothing in the period before. */
  previousPlace: z.number().nullable(),
});
export type RankingRow = z.infer<typeof rankingRow>;

const ownRow = rankingRow.extend({ rival: z.object({ place: z.number(), gap: z.number() }).nullable() });
export type OwnRow = z.infer<typeof ownRow>;

const board = listOf(rankingRow).extend({
  metric,
  ...range,
  /** In the club's time zone. */
  today: z.string(),
  members: z.number(),
  activeMembers: z.number(),
  total: z.number(),
  /** While the period runs, the one before counts only for as many days. */
  previousTotal: z.number(),
  /** The caller's row, whatever page it is on. Null when they stay out or the filters leave them out. */
  me: ownRow.nullable(),
  stayingOut: z.boolean(),
});
export type Board = z.infer<typeof board>;

const groupRow = z.object({
  groupId: id,
  name: z.string(),
  place: z.number(),
  members: z.number(),
  activeMembers: z.number(),
  total: z.number(),
  perMember: z.number(),
  activePercent: z.number(),
});
export type GroupRow = z.infer<typeof groupRow>;

const pastPeriod = z.object({
  ...range,
  total: z.number(),
  winners: z.array(standing),
  /** Null where the caller had nothing. */
  me: standing.nullable(),
});
export type PastPeriod = z.infer<typeof pastPeriod>;

const history = z.object({ metric, period: z.enum(PERIODS), periods: z.array(pastPeriod) });
export type History = z.infer<typeof history>;

const countedSession = z.object({
  id,
  sport: rankedSport,
  title: z.string(),
  date: z.string(),
  byHand: z.boolean(),
  /** An e-bike, a lift or a shuttle did some of the work. */
  assisted: z.boolean(),
  value: z.number(),
  /** Rounded so that the sessions add up to the total as shown. */
  shownValue: z.number(),
  /** Why an admin took it out. Only its owner and admins get such a session. */
  exclusionReason: z.string().nullable(),
});
export type CountedSession = z.infer<typeof countedSession>;

const breakdown = listOf(countedSession).extend({ ...range, name: z.string(), value: z.number() });
export type Breakdown = z.infer<typeof breakdown>;

export const exclusion = z.object({ reason: requiredText(300) });
const bySession = byId.extend({ sessionId: id });

export const rankingsApi = {
  board: endpoint('GET /clubs/:id/rankings', 'The members, best first', {
    params: byId,
    query: rankingChoice.extend(paging),
    response: board,
  }),
  csv: endpoint('GET /clubs/:id/rankings/export', 'The whole table as CSV', { params: byId, query: rankingChoice }),
  groups: endpoint('GET /clubs/:id/rankings/groups', 'Group against group', {
    params: byId,
    query: rankingChoice.omit({ groupId: true }).extend({ ...paging, by: z.enum(GROUP_MEASURES).default('perMember') }),
    response: listOf(groupRow).extend({ metric, by: z.enum(GROUP_MEASURES) }),
  }),
  history: endpoint('GET /clubs/:id/rankings/history', 'Winners and own place up to this period, oldest first', {
    params: byId,
    query: rankingChoice,
    response: history,
  }),
  breakdown: endpoint('GET /clubs/:id/rankings/members/:userId', 'The sessions that make up a row, newest first', {
    params: byIdAndUser,
    query: rankingChoice.extend(paging),
    response: breakdown,
  }),
  stayOut: endpoint('PUT /clubs/:id/rankings/me', 'Stay out of the rankings, or come back', {
    params: byId,
    body: z.object({ stayingOut: z.boolean() }),
  }),
  exclude: endpoint('PUT /clubs/:id/rankings/exclusions/:sessionId', 'Take a session out of the rankings', {
    params: bySession,
    body: exclusion,
  }),
  restore: endpoint('DELETE /clubs/:id/rankings/exclusions/:sessionId', 'Count a session again', { params: bySession }),
};
