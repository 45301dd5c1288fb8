import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useTheme } from '@/context/ThemeContext';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { joinMetadata } from '@/utils/text';
import { formatDuration, formatEndTime, formatTime, getTimeStatus, HOUR_MS } from '@/utils/time';
import { getSessionTags, SessionTags } from './SessionTags';
import { StarButton } from './StarButton';

const MAX_DURATION_TEXT_MS = 4 * HOUR_MS;

interface SessionCardProps {
  session: ApiSchema<'Session'>;
  speakerNames: string;
  overlapMessage?: string;
}

export const SessionCard = memo(function SessionCard({
  session,
  speakerNames,
  overlapMessage,
}: SessionCardProps) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const timeZone = useDeviceTimeZone();
  const isLive = getTimeStatus(session, useCurrentTime()) === 'live' && !session.isCancelled;
  const durationMs = Date.parse(session.endsAt) - Date.parse(session.startsAt);
  const lengthText =
    isLive || durationMs > MAX_DURATION_TEXT_MS
      ? `Until ${formatEndTime(session, timeZone)}`
      : formatDuration(durationMs);
  const metadata = joinMetadata(lengthText, session.room, speakerNames);
  const tags = getSessionTags(session, isLive);
  const labelParts = [
    session.title,
    formatTime(session.startsAt, timeZone),
    metadata,
    ...tags.map(({ label }) => label),
    overlapMessage,
  ];

  return (
    <View>
      <TouchableCard
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('SessionDetail', { eventId: session.eventId, sessionId: session.id })
        }
        style={tw.style('gap-1.5', isLive && 'border-primary')}
      >
        <AppText
          variant="rowTitle"
          numberOfLines={3}
          style={tw.style('pr-8', session.isCancelled && 'line-through')}
        >
          {session.title}
        </AppText>
        <AppText variant="metadata" numberOfLines={2}>
          {metadata}
        </AppText>
        <SessionTags tags={tags} />
        {overlapMessage && (
          <View style={tw`mt-1`}>
            <Notice tone="tertiary" icon="warning-outline" message={overlapMessage} />
          </View>
        )}
      </TouchableCard>
      <View style={tw`absolute right-1.5 top-1`}>
        <StarButton session={session} />
      </View>
    </View>
  );
});
