import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { POLL_STATUS_TAGS } from '@/constants/liveLabels';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { useEventPolls } from '@/services/polls';
import { sumCounts } from '@/utils/results';
import { formatCount, joinMetadata } from '@/utils/text';

export function ConsolePollsScreen({ navigation, route }: StackScreenProps<'ConsolePolls'>) {
  const { eventId } = route.params;
  const { getSessionTitle } = useSessionOptions(eventId);
  return (
    <ConsoleListScreen
      title="Polls"
      query={useEventPolls(eventId)}
      getSearchText={({ question, sessionId }) => `${question} ${getSessionTitle(sessionId) ?? ''}`}
      renderItem={({ id: pollId, sessionId, question, status, voteCounts }) => (
        <ListRow
          title={question}
          subtitle={joinMetadata(
            getSessionTitle(sessionId),
            status !== 'draft' && formatCount(sumCounts(voteCounts), 'vote'),
          )}
          trailing={<Tag {...POLL_STATUS_TAGS[status]} />}
          onPress={() =>
            status === 'draft'
              ? navigation.navigate('PollForm', { eventId, pollId })
              : navigation.navigate('PollResults', { eventId, sessionId, pollId })
          }
        />
      )}
      emptyState={{
        icon: 'stats-chart-outline',
        tone: 'secondary',
        title: 'No polls yet',
        message: 'Write them ahead of time, and open each one during its session.',
      }}
      addLabel="Add poll"
      onAdd={() => navigation.navigate('PollForm', { eventId })}
    />
  );
}
