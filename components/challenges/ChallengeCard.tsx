import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Tag } from '@/components/ui/Tag';
import { CHALLENGE_KIND_ICONS } from '@/constants/challenges';
import { useTheme } from '@/context/ThemeContext';
import type { StackNavigation } from '@/navigators/types';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { formatCount, formatNumber } from '@/utils/text';
import { formatDayAndTime } from '@/utils/time';

type Challenge = ApiSchema<'Challenge'>;

const TAB_BY_KIND = {
  qr_scan: 'Scan',
  meet_brothers: 'People',
  attend_session: 'Schedule',
} as const;

export function PointsTag({ points }: { points: number }) {
  return <Tag label={`+${formatNumber(points)}`} tone="tertiary" />;
}

function describeProgress({ kind, count, targetCount, sessionTitle }: Challenge): string {
  if (kind === 'qr_scan') return 'Scan the code on site';
  if (kind === 'meet_brothers') return `${count} of ${targetCount} connected`;
  return sessionTitle ? `Attend ${sessionTitle}` : `${count} of ${targetCount} attended`;
}

/** An open challenge leads to the screen where it can be done. */
export function ChallengeCard({ challenge }: { challenge: Challenge }) {
  const { tw } = useTheme();
  const navigation = useNavigation<StackNavigation>();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const { eventId, kind, title, description, points, count, targetCount, sessionId, completedAt } =
    challenge;

  if (completedAt) {
    return (
      <ListRow
        icon="checkmark"
        title={title}
        subtitle={formatDayAndTime(completedAt, nowMs, timeZone)}
        trailing={<PointsTag points={points} />}
      />
    );
  }

  function openChallengeScreen() {
    if (sessionId) navigation.navigate('SessionDetail', { eventId, sessionId });
    else navigation.navigate('EventTabs', { eventId, screen: TAB_BY_KIND[kind] }, { pop: true });
  }

  const progressText = describeProgress(challenge);
  return (
    <TouchableCard
      label={[title, progressText, formatCount(points, 'point'), description]
        .filter(Boolean)
        .join(', ')}
      onPress={openChallengeScreen}
      style={tw`gap-3`}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <IconDisc name={CHALLENGE_KIND_ICONS[kind]} tone="secondary" />
        <View style={tw`flex-1 gap-0.5`}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="metadata">{progressText}</AppText>
          {description !== '' && (
            <AppText variant="metadata" style={tw`mt-1`}>
              {description}
            </AppText>
          )}
        </View>
        <PointsTag points={points} />
      </View>
      {targetCount > 1 && <ProgressTrack label={progressText} progress={count / targetCount} />}
    </TouchableCard>
  );
}
