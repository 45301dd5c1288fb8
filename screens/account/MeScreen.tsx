import { AccountOverview } from '@/components/account/AccountOverview';
import { AttendanceRow } from '@/components/account/AttendanceRow';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { EventTabProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useIsStaff } from '@/services/profile';

export function MeScreen({ navigation, route }: EventTabProps<'Me'>) {
  const { eventId } = route.params;
  const event = useEvent(eventId).data;
  const isStaff = useIsStaff();
  const registration = event?.registration;
  return (
    <Screen title="Me" isTopLevel>
      <AccountOverview>
        <SectionLabel>At this event</SectionLabel>
        {isStaff && (
          <ListRow
            icon="shield-checkmark-outline"
            tone="tertiary"
            title="Organizer console"
            onPress={() => navigation.navigate('Console', { eventId })}
          />
        )}
        {event && !registration && (
          <ListRow
            icon="enter-outline"
            title="Join as an attendee"
            subtitle="To get a badge, vote and earn points"
            onPress={() => navigation.navigate('JoinEvent', { code: event.code })}
          />
        )}
        {registration?.attendanceMode === 'in_person' && (
          <ListRow
            icon="qr-code-outline"
            title="My badge"
            onPress={() => navigation.navigate('MyBadge', { eventId })}
          />
        )}
        <ListRow
          icon="clipboard-outline"
          tone="tertiary"
          title="Surveys"
          onPress={() => navigation.navigate('Surveys', { eventId })}
        />
        {registration && event.mode === 'hybrid' && <AttendanceRow registration={registration} />}
      </AccountOverview>
    </Screen>
  );
}
