import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createQueryClient, refreshAll, refreshBriefly, useApi, type Api } from '@/api';
import { deviceStore } from '@/platform/store';
import { otherTabs } from '@/platform/tabs';
import { keepCache, restoreCache } from './cache';
import { Outbox } from './outbox';
import { watchConnection } from './reconnect';
import type { StoredWrite } from './types';

interface Offline {
  queries: QueryClient;
  outbox: Outbox;
  deliveryListeners: Set<(write: StoredWrite, answer: unknown) => void>;
  start(): void;
  stop(): void;
}

function createOffline(userId: string, api: Api): Offline {
  const queries = createQueryClient();
  const deliveryListeners: Offline['deliveryListeners'] = new Set();
  const tabs = otherTabs(`outbox of ${userId}`);
  async function onDelivered(write: StoredWrite, answer: unknown): Promise<void> {
    // Each on its own, so that a listener's fault cannot make a saved write look unsent.
    if (!write.dropped) deliveryListeners.forEach((listener) => queueMicrotask(() => listener(write, answer)));
    saved.tell();
    await refreshBriefly(queries);
  }
  const saved = otherTabs(`deliveries of ${userId}`);
  const outbox = new Outbox({ userId, api, store: deviceStore, tabs, onDelivered });
  function resume(): void {
    void outbox.flush();
    void queries.refetchQueries(
      { type: 'active', predicate: (query) => query.isStale() || query.state.status === 'error' },
      { cancelRefetch: false },
    );
  }
  let stops: (() => void)[] = [];
  return {
    queries,
    outbox,
    deliveryListeners,
    start: () =>
      void (stops = [
        keepCache(queries, userId),
        outbox.start(),
        watchConnection(api, resume),
        saved.hear(() => void refreshAll(queries)),
      ]),
    stop: () => stops.splice(0).forEach((stop) => stop()),
  };
}

const OfflineContext = createContext<Offline | null>(null);
export const useOffline = (): Offline => use(OfflineContext)!;

/** Gives one account its cache of reads and its outbox of writes, both kept on the device. */
export function OfflineProvider({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const api = useApi();
  const [offline] = useState(() => createOffline(userId, api));
  const [restored, setRestored] = useState(false);
  useEffect(() => void restoreCache(offline.queries, userId).finally(() => setRestored(true)), [offline, userId]);
  useEffect(() => {
    if (restored) offline.start();
    return offline.stop;
  }, [offline, restored]);
  return (
    restored && (
      <OfflineContext value={offline}>
        <QueryClientProvider client={offline.queries}>{children}</QueryClientProvider>
      </OfflineContext>
    )
  );
}
