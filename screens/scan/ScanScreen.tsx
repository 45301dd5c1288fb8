import { useIsFocused } from '@react-navigation/native';
import { BADGE_SCAN_REFUSAL } from '@/api/errorMessages';
import { IconAction } from '@/components/buttons/IconAction';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { ScanResultSheet } from '@/components/scan/ScanResultSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useScanSession } from '@/hooks/useScanSession';
import type { EventTabProps } from '@/navigators/types';
import { useConnections } from '@/services/connections';
import { useEvent } from '@/services/events';
import { useIsStaff } from '@/services/profile';
import { describeConnection } from '@/utils/scanOutcomes';

function AttendeeScanner({ eventId, isCheckedIn }: { eventId: string; isCheckedIn: boolean }) {
  const { result, outcome, isPending, submitCode, retryLastCode, clearOutcome } = useScanSession({
    eventId,
  });
  const isFocused = useIsFocused();
  // The sheet follows the request, so that it shows the other member accepting.
  const pendingId =
    result?.outcome === 'connection' &&
    result.connection.status === 'pending' &&
    result.connection.id;
  const acceptedConnection = useConnections(eventId).data?.find(
    ({ id, status }) => id === pendingId && status === 'accepted',
  );
  return (
    <>
      <CodeScanner
        hint={
          isCheckedIn
            ? 'Point at a badge, a challenge code or a door sign'
            : "Scan the event's check-in code to get started"
        }
        isPending={isPending}
        isPaused={outcome !== undefined}
        onScan={submitCode}
      />
      {outcome && isFocused && (
        <ScanResultSheet
          eventId={eventId}
          result={result}
          outcome={acceptedConnection ? describeConnection(acceptedConnection, false) : outcome}
          onRetry={retryLastCode}
          onClose={clearOutcome}
        />
      )}
    </>
  );
}

export function ScanScreen({ navigation, route }: EventTabProps<'Scan'>) {
  const { eventId } = route.params;
  const eventQuery = useEvent(eventId);
  const isStaff = useIsStaff();
  const openCheckIn = () => navigation.navigate('CheckInScanner', { eventId });

  const actions = (
    <>
      {isStaff && (
        <IconAction icon="shield-checkmark-outline" label="Staff check-in" onPress={openCheckIn} />
      )}
      {eventQuery.data?.registration?.attendanceMode === 'in_person' && (
        <IconAction
          icon="qr-code-outline"
          label="My badge"
          onPress={() => navigation.navigate('MyBadge', { eventId })}
        />
      )}
    </>
  );

  return (
    <Screen title="Scan" isTopLevel actions={actions}>
      <QueryContent query={eventQuery}>
        {({ registration }) => {
          if (!registration) {
            return (
              <EmptyState
                icon="shield-checkmark-outline"
                title="You're here as staff"
                message="Scan badges to check members in. To connect with them, join with the event code."
                action={{ label: 'Check members in', onPress: openCheckIn }}
              />
            );
          }
          if (registration.attendanceMode === 'remote') {
            return (
              <EmptyState
                icon="videocam-outline"
                tone="secondary"
                title="You're attending remotely"
                message={BADGE_SCAN_REFUSAL}
                action={{
                  label: 'Find brothers in People',
                  onPress: () => navigation.navigate('People', { eventId }),
                }}
              />
            );
          }
          return (
            <AttendeeScanner eventId={eventId} isCheckedIn={registration.checkedInAt !== null} />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
