import type { DayRange } from '@club/core/calendar/days';
import type { Absence } from '@club/core/contract/plans';
import { createOnce } from '../../http/create-once';
import type { Db } from '../../infra/database/database';
import { isAnyOf } from './rows';

const selectAbsences = (db: Db) =>
  db.selectFrom('absences').select(['id', 'userId', 'kind', 'fromDay as from', 'toDay as to', 'note']);

/** The spells of illness, injury or travel that touch the range. */
export const absencesOf = (db: Db, userIds: readonly string[], { from, to }: DayRange): Promise<Absence[]> =>
  selectAbsences(db)
    .where(isAnyOf('userId', userIds))
    .where('toDay', '>=', from)
    .where('fromDay', '<=', to)
    .orderBy('fromDay')
    .execute();

export async function addAbsence(
  db: Db,
  { from, to, ...rest }: Omit<Absence, 'id'> & { id?: string },
): Promise<Absence> {
  const { id } = await createOnce(db, 'absences', 'userId', { ...rest, fromDay: from, toDay: to });
  return selectAbsences(db).where('id', '=', id).executeTakeFirstOrThrow();
}
