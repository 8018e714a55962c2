import type { Page } from '@club/core/contract/fields';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { Button } from './Button';
import { readOn } from './read-on';
import { column, usePullToRefresh } from './Screen';
import { Loaded, Spinner } from './states';
import { SPACE } from './tokens';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** The items of all pages read so far, and none once the server refuses the list. */
export function useItems<Item>({ data, error }: PagedQuery<Item>): Item[] {
  const status = (error as { status?: number } | null)?.status;
  const pages = status === 403 || status === 404 ? undefined : data?.pages;
  return useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
}

interface PagedListProps<Item> extends Pick<FlatListProps<Item>, 'onScroll' | 'maintainVisibleContentPosition'> {
  query: PagedQuery<Item>;
  items: Item[];
  header?: ReactNode;
  empty: ReactNode;
  ref?: Ref<FlatList<Item>>;
  children: (item: Item) => ReactElement;
}

/** A virtualised list that fills the screen, reads on as its end comes near, and refreshes when pulled. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  header,
  empty,
  children,
  ...list
}: PagedListProps<Item>): ReactElement {
  const { hasNextPage, isFetching, isError } = query;
  return (
    <FlatList
      {...list}
      {...usePullToRefresh()}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{children(item)}</View>}
      ListHeaderComponent={<View style={column(true)}>{header}</View>}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={
        <View style={styles.row}>
          {hasNextPage &&
            (isError && !isFetching ? (
              <Button label="Show older" onPress={() => readOn(query)} />
            ) : (
              <Spinner label="Fetching older ones" />
            ))}
        </View>
      }
      onEndReached={() => readOn(query)}
      windowSize={5}
      initialNumToRender={6}
      scrollEventThrottle={50}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ row: { ...column(true), paddingBottom: SPACE.m } });
