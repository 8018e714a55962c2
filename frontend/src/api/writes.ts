import type { Endpoint, InputOf, ResponseOf } from '@club/core/contract/endpoint';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { confirmByTouch } from '@/platform/device';
import { saveRemoteFile } from '@/platform/files';
import { useApi } from './context';
import type { CallInput } from './http';

/** Nearly any write can change nearly any figure, so all that is on screen is read again and the rest marked stale. */
export const refreshAll = (queries: QueryClient): Promise<void> => queries.invalidateQueries();

const LONGEST_WAIT_FOR_REFRESH_MS = 1500;

/** Refreshes, and waits for that unless it is slow. */
export async function refreshBriefly(queries: QueryClient): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    refreshAll(queries),
    new Promise((resolve) => (timer = setTimeout(resolve, LONGEST_WAIT_FOR_REFRESH_MS))),
  ]);
  clearTimeout(timer);
}

/** Rejects with an `ApiError`. Buttons and forms show that by themselves. */
export type Write<E extends Endpoint> = (input: CallInput<E>) => Promise<ResponseOf<E>>;

/**
 * The one way to change something on the server right now. What must survive being offline goes through the outbox.
 * With `refresh: false` nothing is read again, for a caller that updates the cache itself or is about to leave.
 */
export function useWrite<E extends Endpoint>(endpoint: E, { refresh = true } = {}): Write<E> {
  const [api, queries] = [useApi(), useQueryClient()];
  return useMutation({
    mutationFn: (input: CallInput<E>) => api.call(endpoint, input),
    async onSuccess() {
      confirmByTouch();
      if (!refresh) return queries.invalidateQueries({ refetchType: 'none' });
      await refreshBriefly(queries);
    },
  }).mutateAsync;
}

/** Saves what an endpoint answers as a file: a download in a browser, the share sheet on a phone. */
export function useDownload<E extends Endpoint>(endpoint: E): (input: InputOf<E>, fileName: string) => Promise<void> {
  const api = useApi();
  return (input, fileName) =>
    saveRemoteFile(api.remote(endpoint, input), fileName).catch(() => {
      throw new Error('Could not download this. Check your connection and try again.');
    });
}
