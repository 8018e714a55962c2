import { z } from 'zod';
import { endpoint } from './endpoint';

export const operationsApi = {
  health: endpoint('GET /health', 'Whether the server and its database are ready', {
    response: z.object({ ok: z.boolean() }),
  }),
};
