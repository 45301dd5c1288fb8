import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { ActivityList } from '@/components/live/ActivityList';
import { ActivityTabs } from '@/components/live/ActivityTabs';
import { JoinButton } from '@/components/live/JoinButton';
import { QuestionComposer } from '@/components/live/QuestionComposer';
import { SessionSummary } from '@/components/schedule/SessionSummary';
import { StarButton } from '@/components/schedule/StarButton';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useSessionActivity } from '@/hooks/useSessionActivity';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useSession } from '@/services/sessions';

interface SessionDetailProps {
  event: ApiSchema<'Event'>;
  session: ApiSchema<'Session'>;
}

function SessionDetail({ event, session }: SessionDetailProps) {
  const { tw } = useTheme();
  const listRef = useRef<FlashListRef<ApiSchema<'Question'>>>(null);
  const tabsOffset = useRef(0);
  const windowHeight = useWindowDimensions().height;

  function scrollToTabs() {
    // The scroll waits a frame for the tab's content to be laid out.
    requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({ offset: tabsOffset.current, animated: true }),
    );
  }

  /** Below a long summary, the selected tab's content would start off screen. */
  function revealTabContent() {
    if (tabsOffset.current > windowHeight / 2) scrollToTabs();
  }

  const activity = useSessionActivity(session, scrollToTabs);
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasComposer = activity.tab === 'questions' && !session.isCancelled;
  const hasJoinButton = session.isVirtual && !session.isCancelled && !isKeyboardVisible;
  return (
    <Screen
      title="Session"
      actions={<StarButton session={session} />}
      footer={
        (hasComposer || hasJoinButton) && (
          <>
            {hasComposer && <QuestionComposer session={session} />}
            {hasJoinButton && <JoinButton session={session} />}
          </>
        )
      }
    >
      <ActivityList
        listRef={listRef}
        activity={activity}
        header={
          <View style={tw`gap-2`}>
            <SessionSummary event={event} session={session} />
            <View onLayout={({ nativeEvent }) => (tabsOffset.current = nativeEvent.layout.y)}>
              <ActivityTabs activity={activity} onPress={revealTabContent} />
            </View>
          </View>
        }
      />
    </Screen>
  );
}

export function SessionDetailScreen({ route }: StackScreenProps<'SessionDetail'>) {
  const { eventId, sessionId } = route.params;
  const query = combineQueries(useEvent(eventId), useSession(eventId, sessionId));
  if (query.data)
    return <SessionDetail key={sessionId} event={query.data[0]} session={query.data[1]} />;
  return (
    <Screen title="Session">
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
