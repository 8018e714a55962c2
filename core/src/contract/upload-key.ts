import { z } from 'zod';
import { endpoint } from './endpoint';

export const uploadKeyApi = {
  read: endpoint('GET /me/upload-key', 'Whether I have an upload key', {
    response: z.object({ key: z.object({ createdAt: z.string(), lastUsedAt: z.string() }).nullable() }),
  }),
  make: endpoint('POST /me/upload-key', 'Make an upload key, which replaces any earlier one and is shown once', {
    response: z.object({ token: z.string() }),
  }),
  revoke: endpoint('DELETE /me/upload-key', 'Revoke my upload key', {}),
};
