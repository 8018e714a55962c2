import { z } from 'zod';
import { OUTCOMES } from '../races/results';
import { distanceName, raceSport, raceTime } from './competitions';
import { endpoint } from './endpoint';
import { byId, byIdAndUser, id, listOf, paging, requiredText, whole } from './fields';

const status = z.enum(OUTCOMES, 'Choose finished, dnf or dns');
const split = z.object({ name: z.string(), sec: z.number() });
export type Split = z.infer<typeof split>;

const result = z.object({
  competitionId: id,
  userId: id,
  distance: z.string(),
  status,
  finishSec: z.number().nullable(),
  place: z.number().nullable(),
  fieldSize: z.number().nullable(),
  categoryPlace: z.number().nullable(),
  splits: z.array(split),
});

const clubResult = result.extend({ name: z.string() });
export type ClubResult = z.infer<typeof clubResult>;

const earlierRace = z.object({ competitionId: id, name: z.string(), day: z.string() });

/** See `Compared` in races/history for the comparisons. */
const pastResult = result.extend({
  clubId: id,
  name: z.string(),
  date: z.string(),
  day: z.string(),
  sport: raceSport,
  targetSec: z.number().nullable(),
  sessionId: id.nullable(),
  series: z.string(),
  measure: z.enum(['time', 'field']),
  score: z.number().nullable(),
  trend: earlierRace.extend({ change: z.number() }).nullable(),
  personalBest: z.boolean(),
  splitsAgainst: earlierRace.nullable(),
  splits: z.array(split.extend({ previousSec: z.number().nullable() })),
});
export type PastResult = z.infer<typeof pastResult>;

export const MAX_SPLITS = 30;
export const splitName = requiredText(40);
const position = whole(1, 200_000).nullish();

export const resultEntry = z
  .object({
    distance: distanceName,
    status,
    finishSec: raceTime.nullish(),
    place: position,
    fieldSize: position,
    categoryPlace: position,
    splits: z
      .array(z.object({ name: splitName, sec: raceTime }))
      .max(MAX_SPLITS, `At most ${MAX_SPLITS} splits`)
      .optional(),
  })
  .superRefine(({ status, finishSec, place, fieldSize, categoryPlace }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (status !== 'finished') return;
    if (!finishSec && !place) refuse('finishSec', 'Enter a time or a place');
    if (place && fieldSize && place > fieldSize) refuse('place', 'Larger than the field');
    if (place && categoryPlace && categoryPlace > place) refuse('categoryPlace', 'Behind the overall place');
  });

const resultKey = z.object({ userId: id, distance: distanceName });
const resultChanges = z.object({
  save: z.array(resultEntry.safeExtend({ userId: id })).max(2000),
  remove: z.array(resultKey).max(2000).default([]),
});
export type ResultChanges = z.infer<typeof resultChanges>;

export const resultsApi = {
  put: endpoint('PUT /competitions/:id/results/:userId', 'Enter or correct a member’s result over one distance', {
    params: byIdAndUser,
    body: resultEntry,
    response: clubResult,
  }),
  change: endpoint('PATCH /competitions/:id/results', 'Save and remove many results, all or none', {
    params: byId,
    body: resultChanges,
  }),
  table: endpoint('GET /competitions/:id/results', 'The club’s results, by distance and time', {
    params: byId,
    query: z.object(paging),
    response: listOf(clubResult),
  }),
  history: endpoint('GET /athletes/:id/results', 'An athlete’s results with their trend, newest first', {
    params: byId,
    query: z.object(paging),
    response: listOf(pastResult),
  }),
};
