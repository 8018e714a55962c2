import type { Page } from '@club/core/contract/fields';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { formatMonth } from './format';
import { Stack } from './layout';
import { Loaded } from './states';
import { Text } from './Text';

/** A dated list under the names of its months, with a button for its next page. */
export function PagedCards<T extends { id: string }>({
  query,
  dayOf,
  empty,
  children,
}: {
  query: UseInfiniteQueryResult<InfiniteData<Page<T>>>;
  dayOf: (item: T) => string;
  empty: ReactNode;
  children: (item: T) => ReactNode;
}): ReactElement {
  const monthOf = (item?: T): string | undefined => item && formatMonth(dayOf(item));
  return (
    <Loaded query={query}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) return empty;
        return (
          <>
            {items.map((item, index) => (
              <Stack key={item.id} gap="s">
                {monthOf(item) !== monthOf(items[index - 1]) && <Text variant="caption">{monthOf(item)}</Text>}
                {children(item)}
              </Stack>
            ))}
            {query.hasNextPage && (
              <Button label="Show more" onPress={() => query.fetchNextPage({ throwOnError: true })} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
