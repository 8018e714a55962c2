import 'fake-indexeddb/auto';
import { deviceStore as sqlite } from './store';

const { deviceStore: indexedDb } = jest.requireActual('./store.web');

describe.each([
  ['SQLite', sqlite],
  ['IndexedDB', indexedDb],
])('the %s store', (_name, store) => {
  beforeEach(() => store.clear(''));

  test('gives back what was set, until it is replaced or removed', async () => {
    const value = { text: 'it’s "quoted" 🚴', list: [1, null, 2.5] };
    expect(await store.get('a')).toBeUndefined();
    await store.set('a', value);
    expect(await store.get('a')).toEqual(value);
    await store.set('a', false);
    expect(await store.get('a')).toBe(false);
    await store.remove('a');
    expect(await store.get('a')).toBeUndefined();
  });

  test('lists and clears by prefix, in key order, taking the prefix literally', async () => {
    for (const key of ['u_/2', 'u_/10', 'ux/1', 'u_/é', 'u_0']) await store.set(key, key);
    expect(await store.list('u_/')).toEqual(['u_/10', 'u_/2', 'u_/é']);
    await store.clear('u_/');
    expect(await store.list('')).toEqual(['u_0', 'ux/1']);
  });

  test('loses none of many updates made at once, and removes on undefined', async () => {
    await Promise.all(Array.from({ length: 25 }, () => store.update('count', (count = 0) => count + 1)));
    expect(await store.get('count')).toBe(25);
    await store.update('count', () => undefined);
    expect(await store.list('')).toEqual([]);
  });
});
