import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { POLL_STATUS_TAGS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCastVote } from '@/services/polls';
import { useIsStaff } from '@/services/profile';
import { playHaptic } from '@/utils/haptics';
import { getShare, sumCounts } from '@/utils/results';
import { formatCount } from '@/utils/text';
import { PollOption } from './PollOption';
import { PollStatusButton } from './PollStatusButton';

function getVotingHint(isOnline: boolean, hasVoted: boolean): string {
  if (!isOnline) return 'Connect to vote.';
  return hasVoted ? 'Tap another answer to change your vote.' : 'Vote to see the results.';
}

export function PollCard({ poll }: { poll: ApiSchema<'Poll'> }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isStaff = useIsStaff();
  const castVote = useCastVote(poll);
  const { question, options, status, eventId } = poll;
  const hasVoted = poll.votedOptionIndex !== null;
  // A reopened poll leaves its closing counts in the cache, and they are no longer updated.
  const canSeeResults = status === 'closed' || (status === 'live' && (hasVoted || isStaff));
  const voteCounts = canSeeResults ? poll.voteCounts : null;
  const totalCount = sumCounts(voteCounts);
  const selectedIndex = castVote.isPending ? castVote.variables : poll.votedOptionIndex;

  function selectOption(optionIndex: number) {
    if (optionIndex === selectedIndex) return;
    playHaptic('selection');
    castVote.mutate(optionIndex);
  }

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Tag {...POLL_STATUS_TAGS[status]} />
        {voteCounts && <AppText variant="metadata">{formatCount(totalCount, 'vote')}</AppText>}
      </View>
      <AppText variant="rowTitle" role="heading">
        {question}
      </AppText>
      <View role="radiogroup" aria-label={question} style={tw`gap-2`}>
        {options.map((label, index) => (
          <PollOption
            key={label}
            label={label}
            share={voteCounts ? getShare(voteCounts[index] ?? 0, totalCount) : undefined}
            isSelected={index === selectedIndex}
            isPending={index === selectedIndex && castVote.isPending}
            isDisabled={status !== 'live' || !isOnline}
            onPress={() => selectOption(index)}
          />
        ))}
      </View>
      {status === 'live' && !isStaff && (
        <AppText variant="metadata">{getVotingHint(isOnline, hasVoted)}</AppText>
      )}
      {isStaff && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          <PollStatusButton poll={poll} />
          {status === 'draft' && (
            <AppButton
              label="Edit"
              accessibilityLabel={`Edit: ${question}`}
              size="small"
              variant="neutral"
              onPress={() => navigation.navigate('PollForm', { eventId, pollId: poll.id })}
            />
          )}
        </View>
      )}
    </View>
  );
}
