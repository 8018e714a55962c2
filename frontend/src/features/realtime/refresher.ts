import type { QueryClient } from '@tanstack/react-query';

const REST_MS = 1000;

export interface Refresher {
  /** Reads again what is on screen of the endpoints whose paths match, and marks the rest of them stale. */
  refresh(paths: RegExp): void;
  stop(): void;
}

/** The first request is served at once. Those that come during it, or in the rest after it, are served together. */
export function createRefresher(queries: QueryClient): Refresher {
  const waiting = new Set<RegExp>();
  let busy = false;
  let rest: ReturnType<typeof setTimeout> | undefined;

  async function serve(): Promise<void> {
    const patterns = [...waiting];
    waiting.clear();
    busy = patterns.length > 0;
    if (!busy) return;
    const predicate = ({ queryKey }: { queryKey: readonly unknown[] }): boolean =>
      patterns.some((pattern) => pattern.test(String(queryKey[0])));
    // A read that is under way may have been answered before the change. It is left to finish, and then repeated.
    if (queries.isFetching({ predicate }) > 0)
      await queries.refetchQueries({ predicate, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await queries.invalidateQueries({ predicate }, { cancelRefetch: false });
    rest = setTimeout(() => void serve(), REST_MS);
  }

  return {
    refresh(paths) {
      waiting.add(paths);
      if (!busy) void serve();
    },
    stop() {
      waiting.clear();
      clearTimeout(rest);
    },
  };
}
