import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, type EmptyStateProps, NoSearchResults } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useTheme } from '@/context/ThemeContext';

interface PagedMemberListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  search: string;
  renderItem(item: Item): ReactElement;
  emptyState: EmptyStateProps;
  header?: ReactElement;
}

/** Search results that load their next page as the end comes into view. */
export function PagedMemberList<Item extends { id: string }>({
  query,
  search,
  renderItem,
  emptyState,
  header,
}: PagedMemberListProps<Item>) {
  const { tw } = useTheme();
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage } =
    query;
  // Offline, the previous search's rows would otherwise pass for this one's.
  const data = query.isPlaceholderData && query.isPaused ? undefined : query.data;

  function renderFooter() {
    if (isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" style={tw`pt-4`} />;
    if (!isFetchNextPageError) return null;
    return <AppButton variant="text" label="Load more" onPress={fetchNextPage} style={tw`mt-3`} />;
  }

  return (
    <QueryContent query={{ ...query, data }}>
      {({ pages }) => (
        <CardList
          // A new search starts at the top.
          key={search}
          data={pages.flatMap(({ items }) => items)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderItem(item)}
          onEndReachedThreshold={1}
          onEndReached={() =>
            hasNextPage && !isFetching && !isFetchNextPageError && fetchNextPage()
          }
          ListHeaderComponent={header}
          ListFooterComponent={renderFooter()}
          ListEmptyComponent={
            search ? <NoSearchResults query={search} /> : <EmptyState {...emptyState} />
          }
        />
      )}
    </QueryContent>
  );
}
