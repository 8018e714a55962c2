import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/api';
import { deviceStore } from '@/platform/store';

/** Raise this when a release changes the shape of an answer, so that it does not show what an older one kept. */
const CACHE_FORMAT = 1;
const MOST_KEPT = 300;
const PAGES_KEPT = 2;

interface KeptRead {
  key: string;
  format: number;
  queryKey: readonly unknown[];
  data: unknown;
  updatedAt: number;
}

const prefixOf = (userId: string): string => `${userId}/cache/`;

function dataToKeep({ queryKey, state }: Query): unknown {
  if (queryKey[1] !== 'pages') return state.data;
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}

/** Fills the query cache with what this account last saw. All of it counts as stale. */
export async function restoreCache(queries: QueryClient, userId: string): Promise<void> {
  const kept = (await deviceStore.list<KeptRead>(prefixOf(userId))).sort((a, b) => b.updatedAt - a.updatedAt);
  for (const [index, { key, format, queryKey, data, updatedAt }] of kept.entries()) {
    if (index < MOST_KEPT && format === CACHE_FORMAT) queries.setQueryData(queryKey, data, { updatedAt });
    else void deviceStore.remove(key);
  }
  await queries.invalidateQueries({ refetchType: 'none' });
}

/** Keeps each answer on the device. One that fails to refresh stays, unless the server now refuses it. */
export function keepCache(queries: QueryClient, userId: string): () => void {
  return queries.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type !== 'updated' || !String(query.queryKey[0]).startsWith('/')) return;
    const key = prefixOf(userId) + query.queryHash;
    if (event.action.type === 'success') {
      const read: KeptRead = {
        key,
        format: CACHE_FORMAT,
        queryKey: query.queryKey,
        data: dataToKeep(query),
        updatedAt: query.state.dataUpdatedAt,
      };
      // A full device costs only the offline copy.
      void deviceStore.set(key, read).catch(() => {});
    } else if (
      event.action.type === 'error' &&
      event.action.error instanceof ApiError &&
      [403, 404].includes(event.action.error.status)
    ) {
      void deviceStore.remove(key);
    }
  });
}

export const forgetCache = (userId: string): Promise<void> => deviceStore.clear(prefixOf(userId));
