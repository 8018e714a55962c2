import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, clientMadeId, id, listOf, paging, queryFlag } from './fields';

export const ARCHIVE_LIMIT = { bytes: 2 * 1024 ** 3, message: 'A history archive can be at most 2 GB' };

const FILE_OUTCOMES = ['imported', 'duplicate', 'failed', 'skipped'] as const;
export type FileOutcome = (typeof FILE_OUTCOMES)[number];

/** Counts of files. One that turns out to be no workout moves from `total` to `skipped`. */
const historyImport = z.object({
  id,
  fileName: z.string(),
  createdAt: z.string(),
  status: z.enum(['running', 'done']),
  total: z.number(),
  imported: z.number(),
  duplicates: z.number(),
  failed: z.number(),
  skipped: z.number(),
});
export type HistoryImport = z.infer<typeof historyImport>;

const importedFile = z.object({
  position: z.number(),
  name: z.string(),
  outcome: z.enum(FILE_OUTCOMES),
  reason: z.string().nullable(),
  sessionId: id.nullable(),
});
export type ImportedFile = z.infer<typeof importedFile>;

const importFields = z.object({ ...clientMadeId, clubId: id.optional(), share: queryFlag.default(false) });
export type ImportFields = z.infer<typeof importFields>;

export const importsApi = {
  start: endpoint('POST /imports', 'Import a zip of workout files in the background', {
    form: importFields,
    response: historyImport,
  }),
  list: endpoint('GET /imports', 'My imports, newest first', {
    query: z.object(paging),
    response: listOf(historyImport),
  }),
  read: endpoint('GET /imports/:id', 'How far an import is', { params: byId, response: historyImport }),
  files: endpoint('GET /imports/:id/files', 'What became of each file of an import', {
    params: byId,
    query: z.object({ ...paging, outcome: z.enum(FILE_OUTCOMES).optional() }),
    response: listOf(importedFile),
  }),
};
