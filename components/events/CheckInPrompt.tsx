import { useNavigation } from '@react-navigation/native';
import type { ApiSchema } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentTime } from '@/store/deviceTime';
import { getDayDifference, getTimeStatus } from '@/utils/time';

/** Tells an in-person member how to check in, from the event's first day until he has. */
export function CheckInPrompt({ event }: { event: ApiSchema<'Event'> }) {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const { registration, startsAt, timeZone } = event;
  const needsCheckIn = registration?.attendanceMode === 'in_person' && !registration.checkedInAt;
  const isEventDay =
    getDayDifference(nowMs, startsAt, timeZone) <= 0 && getTimeStatus(event, nowMs) !== 'ended';
  if (!needsCheckIn || !isEventDay) return null;
  return (
    <ListRow
      icon="qr-code-outline"
      tone="tertiary"
      title="Check in when you arrive"
      subtitle="Show your badge at the desk, or scan the code posted there."
      onPress={() => navigation.navigate('MyBadge', { eventId: event.id })}
    />
  );
}
