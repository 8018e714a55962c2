import { workoutsApi, type StoredWorkout } from '@club/core/contract/workouts';
import { sql } from 'kysely';
import { inClub, inClubOf } from '../../http/access';
import { createOnce } from '../../http/create-once';
import { slicePage } from '../../http/paging';
import { found } from '../../http/refusal';
import { route, type Route } from '../../http/route';
import type { Db } from '../../infra/database/database';
import { workoutColumns } from './rows';

const readWorkout = async (db: Db, id: string): Promise<StoredWorkout> =>
  found(await db.selectFrom('workouts').selectAll().where('id', '=', id).executeTakeFirst(), 'workout');

export const libraryRoutes: Route[] = [
  route(workoutsApi.list, inClub('staff'), async ({ grant, query }, { db }) => {
    const all = db.selectFrom('workouts').selectAll().where('clubId', '=', grant.clubId);
    return slicePage(
      await all
        .orderBy(sql`lower(title)`)
        .orderBy('id')
        .execute(),
      query,
    );
  }),
  route(workoutsApi.create, inClub('staff'), async ({ grant, body }, { db }) => {
    const row = { ...workoutColumns(body), id: body.id, clubId: grant.clubId, createdBy: grant.userId };
    return readWorkout(db, (await createOnce(db, 'workouts', 'createdBy', row)).id);
  }),
  route(workoutsApi.replace, inClubOf('workouts', 'staff'), async ({ params, body }, { db }) => {
    await db.updateTable('workouts').set(workoutColumns(body)).where('id', '=', params.id).execute();
    return readWorkout(db, params.id);
  }),
  route(workoutsApi.remove, inClubOf('workouts', 'staff'), async ({ params }, { db }) => {
    await db.deleteFrom('workouts').where('id', '=', params.id).execute();
  }),
];
