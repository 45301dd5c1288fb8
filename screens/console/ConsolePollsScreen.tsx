import { useNavigation } from '@react-navigation/native';
import type { ApiSchema } from '@/api/types';
import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { PollStatusButton } from '@/components/polls/PollStatusButton';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { POLL_STATUS_TAGS } from '@/constants/labels';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { useEventPolls } from '@/services/polls';
import { sumCounts } from '@/utils/results';
import { formatCount, joinMetadata } from '@/utils/text';

function PollRow({ poll, sessionTitle }: { poll: ApiSchema<'Poll'>; sessionTitle?: string }) {
  const navigation = useNavigation();
  const { id: pollId, eventId, sessionId, question, status, voteCounts } = poll;
  if (status === 'draft') {
    return (
      <ListRow
        title={question}
        subtitle={joinMetadata(POLL_STATUS_TAGS.draft.label, sessionTitle)}
        action={<PollStatusButton key={pollId} poll={poll} />}
        onPress={() => navigation.navigate('PollForm', { eventId, pollId })}
      />
    );
  }
  return (
    <ListRow
      title={question}
      subtitle={joinMetadata(formatCount(sumCounts(voteCounts), 'vote'), sessionTitle)}
      trailing={<Tag {...POLL_STATUS_TAGS[status]} />}
      onPress={() => navigation.navigate('PollResults', { eventId, sessionId, pollId })}
    />
  );
}

export function ConsolePollsScreen({ navigation, route }: StackScreenProps<'ConsolePolls'>) {
  const { eventId } = route.params;
  const { getSessionTitle } = useSessionOptions(eventId);
  return (
    <ConsoleListScreen
      title="Polls"
      query={useEventPolls(eventId)}
      getSearchText={({ question, sessionId }) => `${question} ${getSessionTitle(sessionId) ?? ''}`}
      renderItem={(poll) => <PollRow poll={poll} sessionTitle={getSessionTitle(poll.sessionId)} />}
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
