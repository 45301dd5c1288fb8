import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAgenda } from '@/services/agenda';
import { useSessions } from '@/services/sessions';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { formatTime, getTimeStatus } from '@/utils/time';

/** Joins a session that is streaming now with one tap. A starred session takes precedence. */
export function LiveStreamCard({ eventId }: { eventId: string }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const starredIds = new Set(useAgenda(eventId).data);
  const liveSessions = (useSessions(eventId).data ?? []).filter(
    (session) =>
      session.virtualRoomId && !session.isCancelled && getTimeStatus(session, nowMs) === 'live',
  );
  const session = liveSessions.find(({ id }) => starredIds.has(id)) ?? liveSessions[0];
  if (!session) return null;

  const params = { eventId, sessionId: session.id };
  const endText = `Until ${formatTime(session.endsAt, timeZone)}`;
  return (
    <Card style={tw`flex-row items-center gap-3 border-primary py-3.5`}>
      <Touchable
        label={`Live now: ${session.title}, ${endText}`}
        onPress={() => navigation.navigate('SessionDetail', params)}
        style={tw`flex-1 gap-1`}
      >
        <View style={tw`flex-row items-center gap-1.5`}>
          <View style={tw`h-2 w-2 rounded-full bg-error`} />
          <AppText variant="overline" color="error">
            Live now
          </AppText>
        </View>
        <AppText variant="rowTitle" numberOfLines={2}>
          {session.title}
        </AppText>
        <AppText variant="metadata">{endText}</AppText>
      </Touchable>
      <AppButton
        size="small"
        icon="videocam"
        label="Join"
        accessibilityLabel={`Join ${session.title}`}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('VirtualRoom', params)}
      />
    </Card>
  );
}
