import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { FIELD_LIMITS } from '@/api/generated/limits';
import { isRefusal } from '@/api/requestError';
import type { ApiSchema } from '@/api/types';
import { PostCard } from '@/components/posts/PostCard';
import { PostComposer } from '@/components/posts/PostComposer';
import { PostMenu } from '@/components/posts/PostMenu';
import { PostPageList } from '@/components/posts/PostPageList';
import { Screen } from '@/components/ui/Screen';
import type { StackScreenProps } from '@/navigators/types';
import { useComments, useCreateComment } from '@/services/comments';
import type { Post } from '@/services/posts';

export function PageCommentsScreen({ route }: StackScreenProps<'PageComments'>) {
  const { eventId, pageId } = route.params;
  const query = useComments(eventId, pageId);
  const createComment = useCreateComment(eventId, pageId);
  const [menuPost, setMenuPost] = useState<Post>();
  const listRef = useRef<FlashListRef<Post>>(null);

  async function postComment(input: ApiSchema<'CommentInput'>) {
    await createComment.mutateAsync(input);
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  return (
    <Screen
      title="Comments"
      footer={
        !isRefusal(query.error) && (
          <PostComposer
            parentId={pageId}
            label="Add a comment"
            maxLength={FIELD_LIMITS.CommentInput.body}
            onSubmit={postComment}
          />
        )
      }
    >
      <PostPageList
        listRef={listRef}
        query={query}
        renderPost={(post) => <PostCard post={post} onOpenMenu={() => setMenuPost(post)} />}
        emptyState={{
          icon: 'chatbubble-outline',
          title: 'No comments yet',
          message: 'Share a tip or ask about this page.',
        }}
      />
      <PostMenu eventId={eventId} post={menuPost} onClose={() => setMenuPost(undefined)} />
    </Screen>
  );
}
