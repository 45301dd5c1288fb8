import { useNavigation } from '@react-navigation/native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { formatDayAndTime, getTimeStatus, MINUTE_MS } from '@/utils/time';

const JOIN_LEAD_MS = 10 * MINUTE_MS;

/** Enabled from 10 minutes before the start until the end. Otherwise it says why not. */
export function JoinButton({ session }: { session: ApiSchema<'Session'> }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const { id: sessionId, eventId } = session;

  function getDisabledReason(): string | undefined {
    const opensAtMs = Date.parse(session.startsAt) - JOIN_LEAD_MS;
    if (getTimeStatus(session, nowMs) === 'ended') return 'This session has ended';
    if (nowMs < opensAtMs) {
      const opensAt = formatDayAndTime(opensAtMs, nowMs, timeZone);
      return `Opens ${opensAt.replace(/^(Today|Tomorrow)/, (day) => day.toLowerCase())}`;
    }
    if (!session.virtualRoomId) return "Staff haven't added the stream yet";
    return isOnline ? undefined : 'Connect to join';
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      <AppButton
        size="large"
        icon="videocam"
        label="Join"
        isDisabled={disabledReason !== undefined}
        onPress={() => navigation.navigate('VirtualRoom', { eventId, sessionId })}
      />
      {disabledReason && (
        <AppText variant="metadata" style={tw`text-center`}>
          {disabledReason}
        </AppText>
      )}
    </>
  );
}
