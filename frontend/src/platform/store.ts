import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DeviceStore } from './types';

let opened: Promise<SQLiteDatabase> | undefined;

const database = (): Promise<SQLiteDatabase> =>
  (opened ??= openDatabaseAsync('club-training.db').then(async (db) => {
    await db.execAsync(`
      pragma journal_mode = wal;
      pragma secure_delete = on;
      create table if not exists entries (key text primary key, value text not null)`);
    return db;
  }));

/** A phone runs one copy of the app, so updates only have to take turns within it. */
let lastUpdate = Promise.resolve();

const HAS_PREFIX = 'key >= ? and key < ?';
const bounds = (prefix: string): string[] => [prefix, `${prefix}\uffff`];

export const deviceStore: DeviceStore = {
  async get<T>(key: string) {
    const row = await (
      await database()
    ).getFirstAsync<{ value: string }>('select value from entries where key = ?', [key]);
    return row ? (JSON.parse(row.value) as T) : undefined;
  },
  async set(key, value) {
    await (await database()).runAsync('insert or replace into entries values (?, ?)', [key, JSON.stringify(value)]);
  },
  update<T>(key: string, change: (value: T | undefined) => T | undefined) {
    const run = async (): Promise<void> => {
      const value = change(await deviceStore.get<T>(key));
      await (value === undefined ? deviceStore.remove(key) : deviceStore.set(key, value));
    };
    return (lastUpdate = lastUpdate.then(run, run));
  },
  async remove(key) {
    await (await database()).runAsync('delete from entries where key = ?', [key]);
  },
  async list<T>(prefix: string) {
    const query = `select value from entries where ${HAS_PREFIX} order by key`;
    const rows = await (await database()).getAllAsync<{ value: string }>(query, bounds(prefix));
    return rows.map((row) => JSON.parse(row.value) as T);
  },
  async clear(prefix) {
    await (await database()).runAsync(`delete from entries where ${HAS_PREFIX}`, bounds(prefix));
  },
};
