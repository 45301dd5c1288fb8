import { View } from 'react-native';
import { getErrorMessage } from '@/api/errorMessages';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { BarChart } from '@/components/polls/BarChart';
import { PollStatusButton } from '@/components/polls/PollStatusButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { POLL_STATUS_TAGS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { useDeletePoll, useLivePolls } from '@/services/polls';
import { requestConfirmation } from '@/store/confirmation';
import { sumCounts } from '@/utils/results';
import { formatCount, formatNumber } from '@/utils/text';
import { showToast } from '@/utils/toast';

export function PollResultsScreen({ navigation, route }: StackScreenProps<'PollResults'>) {
  const { tw } = useTheme();
  const { eventId, sessionId, pollId } = route.params;
  const isOnline = useIsOnline();
  const pollsQuery = useLivePolls({ eventId, sessionId });
  const poll = pollsQuery.data && (pollsQuery.data.find(({ id }) => id === pollId) ?? null);
  const totalCount = sumCounts(poll?.voteCounts ?? null);
  const sessionTitle = useSessionOptions(eventId).getSessionTitle(sessionId);
  const deletePoll = useDeletePoll();

  async function confirmDeletion(poll: ApiSchema<'Poll'>) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this poll?',
      message: `Its ${formatCount(totalCount, 'vote')} will be deleted too.`,
      confirmLabel: 'Delete poll',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletePoll.mutate(poll, {
      onSuccess: () => navigation.goBack(),
      onError: (error) => showToast('error', getErrorMessage(error)),
    });
  }

  return (
    <Screen title="Poll results" footer={poll && <PollStatusButton isMainAction poll={poll} />}>
      <QueryContent query={{ ...pollsQuery, data: poll }} skeleton={<DetailSkeleton />}>
        {(poll) => (
          <ScrollContent>
            <TagRow>
              <Tag {...POLL_STATUS_TAGS[poll.status]} />
              {sessionTitle && <Tag label={sessionTitle} />}
            </TagRow>
            <AppText variant="title" role="heading">
              {poll.question}
            </AppText>
            <Card style={tw`gap-4`}>
              <View style={tw`flex-row items-baseline gap-2`}>
                <AppText variant="figure">{formatNumber(totalCount)}</AppText>
                <AppText color="onSurfaceVariant">{totalCount === 1 ? 'vote' : 'votes'}</AppText>
              </View>
              <BarChart labels={poll.options} counts={poll.voteCounts ?? []} />
            </Card>
            <AppButton
              variant="destructive"
              icon="trash-outline"
              label="Delete poll"
              isPending={deletePoll.isPending}
              isDisabled={!isOnline}
              onPress={() => confirmDeletion(poll)}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
