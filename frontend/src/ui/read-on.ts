import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Reads a list's next page. A refresh that is under way answers in its place, so the page is asked for after it. */
export function readOn({ hasNextPage, isRefetching, fetchNextPage }: UseInfiniteQueryResult): void {
  const next = (): Promise<unknown> => fetchNextPage({ cancelRefetch: false });
  if (hasNextPage) void (isRefetching ? next().then(next) : next());
}
