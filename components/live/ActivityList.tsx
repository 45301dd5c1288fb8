import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { PollList } from '@/components/polls/PollList';
import { PostMenu } from '@/components/posts/PostMenu';
import { QuestionCard } from '@/components/posts/QuestionCard';
import { SessionFeedback } from '@/components/surveys/SessionFeedback';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useTheme } from '@/context/ThemeContext';
import { useOrderLock } from '@/hooks/useOrderLock';
import type { SessionActivity } from '@/hooks/useSessionActivity';
import type { Post } from '@/services/posts';
import { useToggleUpvote } from '@/services/questions';
import { ActivitySkeleton } from './ActivitySkeleton';

/** Everything but question cards: the other tabs, and the Q&A tab's loading and empty states. */
function TabContent({ activity }: { activity: SessionActivity }) {
  const { session, tab, questionsQuery, pollsQuery } = activity;
  if (tab === 'feedback') return <SessionFeedback session={session} />;
  if (tab === 'polls') {
    return (
      <QueryContent isCompact query={pollsQuery} skeleton={<ActivitySkeleton />}>
        {(polls) => <PollList session={session} polls={polls} />}
      </QueryContent>
    );
  }
  return (
    <QueryContent isCompact query={questionsQuery} skeleton={<ActivitySkeleton />}>
      {() => (
        <EmptyState
          isCompact
          icon="chatbubbles-outline"
          title="No questions yet"
          message="Ask the first one. The most upvoted rise to the top."
        />
      )}
    </QueryContent>
  );
}

interface ActivityListProps {
  activity: SessionActivity;
  header?: ReactElement;
  listRef?: Ref<FlashListRef<ApiSchema<'Question'>>>;
}

/** The selected tab's content as one virtualized list, which scrolls together with `header`. */
export function ActivityList({ activity, header, listRef }: ActivityListProps) {
  const { tw } = useTheme();
  const { session, tab, questionsQuery } = activity;
  const { orderedItems, lockOrder, unlockOrder } = useOrderLock(questionsQuery.data ?? []);
  const toggleUpvote = useToggleUpvote(session);
  const [menuPost, setMenuPost] = useState<Post>();

  return (
    // Android cancels a touch when it becomes a scroll, so the drag events lock as well.
    <View
      style={tw`flex-1`}
      onTouchStart={lockOrder}
      onTouchEnd={unlockOrder}
      onTouchCancel={unlockOrder}
    >
      <CardList
        ref={listRef}
        data={tab === 'questions' ? orderedItems : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <QuestionCard
            question={item}
            onOpenMenu={setMenuPost}
            onToggleUpvote={toggleUpvote.mutate}
          />
        )}
        ListHeaderComponent={header ?? <View />}
        ListEmptyComponent={<TabContent activity={activity} />}
        onScrollBeginDrag={lockOrder}
        onScrollEndDrag={unlockOrder}
      />
      <PostMenu eventId={session.eventId} post={menuPost} onClose={() => setMenuPost(undefined)} />
    </View>
  );
}
