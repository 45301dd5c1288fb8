import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { useSpeakers } from '@/services/speakers';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { joinMetadata } from '@/utils/text';
import { formatDate, formatEventTimeLine, formatTimeRange, getTimeStatus } from '@/utils/time';
import { getSessionTags, SessionTags } from './SessionTags';
import { SpeakerRow } from './SpeakerRow';

function FactRow({ icon, text, detail }: { icon: IconName; text: string; detail?: string }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconDisc name={icon} size={36} />
      <View style={tw`flex-1`}>
        <AppText variant="label">{text}</AppText>
        {detail && <AppText variant="metadata">{detail}</AppText>}
      </View>
    </View>
  );
}

interface SessionSummaryProps {
  event: ApiSchema<'Event'>;
  session: ApiSchema<'Session'>;
}

/** A session's tags, title, time, room, description and speakers. */
export function SessionSummary({ event, session }: SessionSummaryProps) {
  const { tw } = useTheme();
  const timeZone = useDeviceTimeZone();
  const isLive = getTimeStatus(session, useCurrentTime()) === 'live';
  const allSpeakers = useSpeakers(event.id).data;
  const speakers = session.speakerIds.flatMap(
    (id) => allSpeakers?.find((speaker) => speaker.id === id) ?? [],
  );
  return (
    <View style={tw`gap-3`}>
      <SessionTags tags={getSessionTags(session, isLive)} />
      <AppText variant="title" role="heading" selectable>
        {session.title}
      </AppText>
      <FactRow
        icon="time-outline"
        text={joinMetadata(
          formatDate(session.startsAt, timeZone),
          formatTimeRange(session, timeZone),
        )}
        detail={formatEventTimeLine(session, event.timeZone, timeZone)}
      />
      {session.room ? (
        <FactRow
          icon="location-outline"
          text={session.room}
          detail={session.isVirtual ? 'Also streaming' : undefined}
        />
      ) : (
        session.isVirtual && <FactRow icon="videocam-outline" text="Online only" />
      )}
      {session.description !== '' && (
        <AppText color="onSurfaceVariant" selectable>
          {session.description}
        </AppText>
      )}
      {speakers.map((speaker) => (
        <SpeakerRow key={speaker.id} speaker={speaker} />
      ))}
    </View>
  );
}
