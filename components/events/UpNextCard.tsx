import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import { useAgenda } from '@/services/agenda';
import { useSessions } from '@/services/sessions';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { findUpNextSession } from '@/utils/schedule';
import { joinMetadata } from '@/utils/text';
import { formatDuration, formatRelativeDay, formatTime, HOUR_MS } from '@/utils/time';

const MAX_COUNTDOWN_MS = 3 * HOUR_MS;

export function UpNextCard({ eventId }: { eventId: string }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const { data: sessions = [], isLoading } = useSessions(eventId);
  const session = findUpNextSession(sessions, new Set(useAgenda(eventId).data), nowMs);
  // The skeleton reserves the card's height, so that the tiles below it do not move.
  if (isLoading)
    return (
      <SkeletonGroup hasGutter={false}>
        <SkeletonRows rowCount={1} hasAvatar={false} />
      </SkeletonGroup>
    );
  if (!session) return null;

  const remainingMs = Date.parse(session.startsAt) - nowMs;
  const startText =
    remainingMs < MAX_COUNTDOWN_MS
      ? `in ${formatDuration(remainingMs)}`
      : formatRelativeDay(session.startsAt, nowMs, timeZone);
  const metadata = joinMetadata(formatTime(session.startsAt, timeZone), session.room);
  return (
    <TouchableCard
      label={`Up next, ${startText}: ${session.title}, ${metadata}`}
      onPress={() => navigation.navigate('SessionDetail', { eventId, sessionId: session.id })}
      style={tw`flex-row items-center gap-3 py-3.5`}
    >
      <View style={tw`flex-1 gap-1`}>
        <AppText variant="overline" color="tertiary">
          {joinMetadata('Up next', startText)}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={2}>
          {session.title}
        </AppText>
        <AppText variant="metadata" numberOfLines={1}>
          {metadata}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </TouchableCard>
  );
}
