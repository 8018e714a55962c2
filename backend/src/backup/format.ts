import { z } from 'zod';

// A backup is a zip of manifest.json, tables/<name>.ndjson with one row a line, and media/<name>.

export const MANIFEST = 'manifest.json';
export const tableEntry = (table: string): string => `tables/${table}.ndjson`;
export const MEDIA_ENTRY = /^media\/([0-9a-f-]{36}(?:\.\w+)?)$/;

export const manifest = z.object({
  format: z.literal(1),
  /** The schema that the rows fit. A restore builds it, loads the rows, and migrates on from there. */
  migrations: z.array(z.string()),
  rows: z.record(z.string(), z.number()),
});
export type Manifest = z.infer<typeof manifest>;
