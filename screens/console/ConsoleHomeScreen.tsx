import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { ConsoleMenu } from '@/components/console/ConsoleMenu';
import { EventCodeCard } from '@/components/console/EventCodeCard';
import { OverviewCard } from '@/components/console/OverviewCard';
import { countMembers, SetupChecklist } from '@/components/console/SetupChecklist';
import { AppText } from '@/components/ui/AppText';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useEventOverview } from '@/services/members';
import { useEventPolls } from '@/services/polls';
import { useModerationQueue } from '@/services/posts';
import { formatNumber } from '@/utils/text';

function WaitingReportsTag({ eventId }: { eventId: string }) {
  const { data: posts = [], hasNextPage } = useModerationQueue(eventId, 'reported');
  return (
    posts.length > 0 && (
      <Tag tone="error" label={`${posts.length}${hasNextPage ? '+' : ''} waiting`} />
    )
  );
}

function LivePollsTag({ eventId }: { eventId: string }) {
  const liveCount =
    useEventPolls(eventId).data?.filter(({ status }) => status === 'live').length ?? 0;
  return liveCount > 0 && <Tag label={`${liveCount} live`} />;
}

function renderMenuCounts(overview: ApiSchema<'EventOverview'>) {
  const renderCount = (count: number) =>
    count > 0 && <AppText variant="metadata">{formatNumber(count)}</AppText>;
  return {
    ConsoleMembers: renderCount(countMembers(overview)),
    ConsoleDrawings: renderCount(overview.drawingCount),
    ConsoleSessions: renderCount(overview.sessionCount),
    ConsoleSpeakers: renderCount(overview.speakerCount),
    ConsolePages: renderCount(overview.pageCount),
    ConsoleChallenges: renderCount(overview.challengeCount),
  };
}

export function ConsoleHomeScreen({ navigation, route }: StackScreenProps<'Console'>) {
  const { tw } = useTheme();
  const { eventId } = route.params;
  const event = useEvent(eventId).data;
  const overviewQuery = useEventOverview(eventId);
  const isVirtual = event?.mode === 'virtual';
  const skeleton = (
    <SkeletonGroup hasGutter={false}>
      <SkeletonBlock classes="h-44 rounded-3xl" />
    </SkeletonGroup>
  );
  return (
    <Screen title="Organizer console">
      <ScrollContent>
        <QueryContent query={overviewQuery} skeleton={skeleton} isCompact>
          {(overview) => (
            <>
              <SetupChecklist eventId={eventId} overview={overview} />
              {countMembers(overview) > 0 && (
                <OverviewCard overview={overview} isVirtual={isVirtual} />
              )}
            </>
          )}
        </QueryContent>
        <View style={tw`flex-row flex-wrap gap-3`}>
          {!isVirtual && (
            <AppButton
              icon="scan"
              label="Check in"
              style={tw`grow`}
              onPress={() => navigation.navigate('CheckInScanner', { eventId })}
            />
          )}
          <AppButton
            variant="tonal"
            icon="megaphone-outline"
            label="Announce"
            style={tw`grow`}
            onPress={() => navigation.navigate('AnnouncementForm', { eventId })}
          />
        </View>
        {event?.code && (
          <EventCodeCard eventId={eventId} eventName={event.name} code={event.code} />
        )}
        <ConsoleMenu
          eventId={eventId}
          trailingByScreen={{
            Moderation: <WaitingReportsTag eventId={eventId} />,
            ConsolePolls: <LivePollsTag eventId={eventId} />,
            ...(overviewQuery.data && renderMenuCounts(overviewQuery.data)),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
