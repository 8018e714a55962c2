import { z } from 'zod';
import { THRESHOLD_KINDS } from '../training/thresholds';
import { thresholdValues } from './account';
import { endpoint } from './endpoint';
import { byId, day, listOf, paging } from './fields';

const kind = z.enum(THRESHOLD_KINDS);
const entry = z.object({
  kind,
  effectiveFrom: z.string(),
  value: z.number().nullable(),
  enteredByName: z.string().nullable(),
});
export type ThresholdRow = z.infer<typeof entry>;

export const testResult = thresholdValues.extend({ effectiveFrom: day }).partial();

export const thresholdsApi = {
  history: endpoint('GET /athletes/:id/thresholds', 'Every dated value, newest first', {
    params: byId,
    query: z.object(paging),
    response: listOf(entry),
  }),
  record: endpoint('POST /athletes/:id/thresholds', 'Enter new values, such as a test result', {
    params: byId,
    body: testResult,
  }),
  remove: endpoint('DELETE /athletes/:id/thresholds/:kind/:effectiveFrom', 'Take a value out of the history', {
    params: byId.extend({ kind, effectiveFrom: day }),
  }),
};
