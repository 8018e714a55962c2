import type { Page } from '@club/core/contract/fields';
import type { FileOutcome, HistoryImport, ImportedFile } from '@club/core/contract/imports';
import { sql } from 'kysely';
import { z } from 'zod';
import { keysetPage, readCursor, slicePage, type PageRequest } from '../../http/paging';
import { found } from '../../http/refusal';
import type { Db } from '../../infra/database/database';

const countOf = (outcome: FileOutcome) => sql<number>`count(*) filter (where outcome = ${outcome})`;

function importsWhere(db: Db, column: 'id' | 'userId', value: string): Promise<HistoryImport[]> {
  return db
    .selectFrom('imports')
    .leftJoin('importFiles', 'importId', 'id')
    .select([
      'id',
      'fileName',
      'createdAt',
      'status',
      sql<number>`file_count - ${countOf('skipped')}`.as('total'),
      countOf('imported').as('imported'),
      countOf('duplicate').as('duplicates'),
      countOf('failed').as('failed'),
      countOf('skipped').as('skipped'),
    ])
    .where(column, '=', value)
    .groupBy('id')
    .orderBy('createdAt', 'desc')
    .execute();
}

export const readImport = async (db: Db, id: string): Promise<HistoryImport> =>
  found((await importsWhere(db, 'id', id))[0], 'import');

export const listImports = async (db: Db, userId: string, page: PageRequest): Promise<Page<HistoryImport>> =>
  slicePage(await importsWhere(db, 'userId', userId), page);

export async function listFiles(
  db: Db,
  importId: string,
  { cursor, limit, outcome }: PageRequest & { outcome?: FileOutcome },
): Promise<Page<ImportedFile>> {
  const rows = await db
    .selectFrom('importFiles')
    .selectAll()
    .where('importId', '=', importId)
    .where('position', '>', readCursor(z.int32(), cursor) ?? -1)
    .$if(outcome !== undefined, (query) => query.where('outcome', '=', outcome!))
    .orderBy('position')
    .limit(limit + 1)
    .execute();
  return keysetPage(rows, limit, (row) => row.position);
}
