import { IconAction } from '@/components/buttons/IconAction';
import { CheckInPrompt } from '@/components/events/CheckInPrompt';
import { EventHero } from '@/components/events/EventHero';
import { EventTiles, isAttendingRemotely } from '@/components/events/EventTiles';
import { LiveStreamCard } from '@/components/events/LiveStreamCard';
import { UpNextCard } from '@/components/events/UpNextCard';
import { OfflineContentLoader } from '@/components/notifications/ContentListeners';
import { LatestAnnouncement } from '@/components/notifications/LatestAnnouncement';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import type { EventTabProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useProfile } from '@/services/profile';

function EventHomeSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock classes="h-42 rounded-[28px]" />
      <SkeletonRows rowCount={4} />
    </SkeletonGroup>
  );
}

export function EventHomeScreen({ navigation, route }: EventTabProps<'Home'>) {
  const { eventId } = route.params;
  const eventQuery = useEvent(eventId);
  const profile = useProfile().data;
  const firstName = profile?.displayName.split(' ').find((word) => !word.endsWith('.'));

  const actions = (
    <>
      {profile?.role === 'staff' && (
        <IconAction
          icon="shield-checkmark-outline"
          label="Organizer console"
          onPress={() => navigation.navigate('Console', { eventId })}
        />
      )}
      {eventQuery.data?.registration?.attendanceMode === 'in_person' && (
        <IconAction
          icon="qr-code-outline"
          label="My badge"
          onPress={() => navigation.navigate('MyBadge', { eventId })}
        />
      )}
      <NotificationBell eventId={eventId} />
    </>
  );

  return (
    <Screen title={firstName ? `Welcome, ${firstName}` : 'Welcome'} actions={actions}>
      <OfflineContentLoader eventId={eventId} />
      <QueryContent query={eventQuery} skeleton={<EventHomeSkeleton />}>
        {(event) => (
          <ScrollContent>
            <EventHero event={event} />
            <CheckInPrompt event={event} />
            <LatestAnnouncement eventId={eventId} />
            {isAttendingRemotely(event) && <LiveStreamCard eventId={eventId} />}
            <UpNextCard eventId={eventId} />
            <EventTiles event={event} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
