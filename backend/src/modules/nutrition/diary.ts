import type { Day } from '@club/core/calendar/days';
import type { FoodEntry, FoodFields, NewFoodEntry, RecentFood } from '@club/core/contract/nutrition';
import { intakeOf, type Intake } from '@club/core/nutrition/food';
import { createOnce } from '../../http/create-once';
import { found } from '../../http/refusal';
import type { Db } from '../../infra/database/database';
import type { Services } from '../../services';
import { deleteMedia, requireOwnPhotos } from '../media';

const withIntake = (row: Omit<FoodEntry, keyof Intake>): FoodEntry => ({ ...row, ...intakeOf(row) });

const readFood = async (db: Db, id: string): Promise<FoodEntry> =>
  withIntake(found(await db.selectFrom('foodEntries').selectAll().where('id', '=', id).executeTakeFirst(), 'entry'));

export async function foodOn(db: Db, userId: string, date: Day): Promise<FoodEntry[]> {
  const rows = await db
    .selectFrom('foodEntries')
    .selectAll()
    .where('userId', '=', userId)
    .where('date', '=', date)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(withIntake);
}

export async function addFood({ db, clock }: Services, userId: string, entry: NewFoodEntry): Promise<FoodEntry> {
  if (entry.photoKey) await requireOwnPhotos(db, userId, [entry.photoKey]);
  const row = { ...entry, source: entry.source ?? 'manual', userId, createdAt: clock.now() };
  return readFood(db, (await createOnce(db, 'foodEntries', 'userId', row)).id);
}

export async function updateFood(db: Db, id: string, changes: Partial<FoodFields>): Promise<FoodEntry> {
  if (Object.keys(changes).length > 0) await db.updateTable('foodEntries').set(changes).where('id', '=', id).execute();
  return readFood(db, id);
}

export async function deleteFood(services: Services, id: string): Promise<void> {
  const { db } = services;
  const key = (await db.deleteFrom('foodEntries').where('id', '=', id).returning('photoKey').executeTakeFirst())
    ?.photoKey;
  if (!key) return;
  const stillShown = await db
    .selectFrom('foodEntries')
    .select('photoKey')
    .where('photoKey', '=', key)
    .unionAll(db.selectFrom('postPhotos').select('photoKey').where('photoKey', '=', key))
    .executeTakeFirst();
  if (!stillShown) await deleteMedia(services, [key]);
}

const RECENT_ENTRIES = 500;

/** Each name once, with the values that it had last. */
export async function recentFoods(db: Db, userId: string): Promise<RecentFood[]> {
  const rows = await db
    .selectFrom('foodEntries')
    .select(['name', 'grams', 'kcalPer100', 'carbsPer100'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_ENTRIES)
    .execute();
  const newest = new Map<string, RecentFood>();
  for (const row of rows) if (!newest.has(row.name.toLowerCase())) newest.set(row.name.toLowerCase(), row);
  return [...newest.values()];
}
