import { View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { ConsoleMenu } from '@/components/console/ConsoleMenu';
import { EventCodeCard } from '@/components/console/EventCodeCard';
import { OverviewCard } from '@/components/console/OverviewCard';
import { countMembers, SetupChecklist } from '@/components/console/SetupChecklist';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useEventOverview } from '@/services/members';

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
        <ConsoleMenu eventId={eventId} overview={overviewQuery.data} />
      </ScrollContent>
    </Screen>
  );
}
