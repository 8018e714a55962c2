import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { DeviceStore } from './types';

// IndexedDB, because expo-sqlite's web build fails in a second tab and over plain http.
const entries = createStore('club-training', 'entries');
const withPrefix = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const deviceStore: DeviceStore = {
  get: (key) => get(key, entries),
  set: (key, value) => set(key, value, entries),
  update: <T>(key: string, change: (value: T | undefined) => T | undefined) =>
    entries('readwrite', (store) => {
      const reading = store.get(key) as IDBRequest<T | undefined>;
      reading.onsuccess = () => {
        const value = change(reading.result);
        if (value === undefined) store.delete(key);
        else store.put(value, key);
      };
      return promisifyRequest(store.transaction);
    }),
  remove: (key) => del(key, entries),
  list: <T>(prefix: string) =>
    entries('readonly', (store) => promisifyRequest(store.getAll(withPrefix(prefix)) as IDBRequest<T[]>)),
  clear: (prefix) => del(withPrefix(prefix) as unknown as IDBValidKey, entries),
};
