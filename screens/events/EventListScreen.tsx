import { AppButton } from '@/components/buttons/AppButton';
import { IconAction } from '@/components/buttons/IconAction';
import { Touchable } from '@/components/buttons/Touchable';
import { EventListItem } from '@/components/events/EventListItem';
import { Avatar } from '@/components/ui/Avatar';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ImageCardsSkeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { useEvents } from '@/services/events';
import { useProfile } from '@/services/profile';
import { useCurrentTime } from '@/store/deviceTime';
import { sortEvents } from '@/utils/events';

export function EventListSkeleton() {
  return <ImageCardsSkeleton imageClasses="h-34" />;
}

export function EventListScreen({ navigation }: StackScreenProps<'EventList'>) {
  const { tw } = useTheme();
  const nowMs = useCurrentTime();
  const profile = useProfile().data;
  const eventsQuery = useEvents();
  const isStaff = profile?.role === 'staff';
  const openEventForm = () => navigation.navigate('EventForm', {});

  const actions = (
    <>
      {isStaff && (
        <IconAction
          icon="add-circle-outline"
          label="Create an event"
          size={28}
          onPress={openEventForm}
        />
      )}
      <Touchable
        label="Profile and settings"
        onPress={() => navigation.navigate('Account')}
        style={tw`mr-1.5 p-0.5`}
      >
        <Avatar name={profile?.displayName ?? ''} photoUrl={profile?.photoUrl} size={40} />
      </Touchable>
    </>
  );

  return (
    <Screen
      title="My events"
      isTopLevel
      actions={actions}
      footer={
        <AppButton
          size="large"
          label="Join with event code"
          onPress={() => navigation.navigate('JoinEvent')}
        />
      }
    >
      <QueryContent query={eventsQuery} skeleton={<EventListSkeleton />}>
        {(events) => (
          <CardList
            data={sortEvents(events, nowMs)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <EventListItem
                event={item}
                onPress={() => navigation.navigate('EventTabs', { eventId: item.id })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="ticket-outline"
                title="Welcome, brother"
                message="No events yet – enter an event code."
                action={
                  isStaff ? { label: 'Create your first event', onPress: openEventForm } : undefined
                }
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
