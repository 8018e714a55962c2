import { z } from 'zod';
import { thresholdValues } from './account';
import { endpoint } from './endpoint';
import { byId, day, decimal, id, listOf, paging, whole } from './fields';

const healthValues = z.object({
  weightKg: thresholdValues.shape.weightKg.nullable(),
  // A fever can raise a morning's pulse above any value that makes sense as a threshold.
  restingHr: whole(25, 150).nullable(),
  sleepH: decimal(0, 24).nullable(),
  wellbeing: whole(1, 5).nullable(),
});
export type HealthValues = z.infer<typeof healthValues>;

/** A value that is left out stays as it is, and null clears it. */
export const checkIn = healthValues.extend({ useAsProfileWeight: z.boolean() }).partial();
export type CheckIn = z.infer<typeof checkIn>;

const healthEntry = healthValues.extend({ userId: id, date: day });
export type HealthEntry = z.infer<typeof healthEntry>;

export const healthApi = {
  put: endpoint('PUT /health-entries/:date', "Record a day's health values", {
    params: z.object({ date: day }),
    body: checkIn,
    response: healthEntry,
  }),
  list: endpoint('GET /athletes/:id/health-entries', 'Health entries, newest first', {
    params: byId,
    query: z.object(paging),
    response: listOf(healthEntry),
  }),
};
