import { SessionSummary } from '@/components/schedule/SessionSummary';
import { StarButton } from '@/components/schedule/StarButton';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useSession } from '@/services/sessions';

export function SessionDetailScreen({ route }: StackScreenProps<'SessionDetail'>) {
  const { eventId, sessionId } = route.params;
  const sessionQuery = useSession(eventId, sessionId);
  const query = combineQueries(useEvent(eventId), sessionQuery);
  return (
    <Screen
      title="Session"
      actions={sessionQuery.data && <StarButton session={sessionQuery.data} />}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {([event, session]) => (
          <ScrollContent>
            <SessionSummary event={event} session={session} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
