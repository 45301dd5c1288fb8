import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { AppButton } from '@/components/buttons/AppButton';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useTheme } from '@/context/ThemeContext';
import type { Post } from '@/services/posts';

interface PostPageListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderPost(post: Item): ReactElement;
  emptyState: EmptyStateProps;
  listRef?: Ref<FlashListRef<Item>>;
}

/** Posts, newest first. Older pages load on scrolling, or from the button if that fails. */
export function PostPageList<Item extends Post>({
  query,
  renderPost,
  emptyState,
  listRef,
}: PostPageListProps<Item>) {
  const { tw } = useTheme();
  const loadOlderPosts = () => void query.fetchNextPage({ cancelRefetch: false });
  return (
    <QueryContent query={query}>
      {(posts) => (
        <CardList
          ref={listRef}
          data={posts}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderPost(item)}
          onEndReached={query.hasNextPage ? loadOlderPosts : undefined}
          ListEmptyComponent={<EmptyState {...emptyState} />}
          ListFooterComponent={
            query.hasNextPage ? (
              <AppButton
                variant="text"
                label="Show older"
                isPending={query.isFetchingNextPage}
                onPress={loadOlderPosts}
                style={tw`mt-3`}
              />
            ) : null
          }
        />
      )}
    </QueryContent>
  );
}
