import type { ApiSchema } from '@/api/types';
import { IconAction } from '@/components/buttons/IconAction';
import { PointsTag } from '@/components/challenges/ChallengeCard';
import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { CHALLENGE_KIND_ICONS, CHALLENGE_KIND_LABELS } from '@/constants/challenges';
import type { StackScreenProps } from '@/navigators/types';
import { useStaffChallenges } from '@/services/challenges';
import { useEvent } from '@/services/events';
import { formatNumber } from '@/utils/text';

const AUDIENCE_NAMES = { in_person: 'In-person attendees', remote: 'Remote attendees' };

function describeChallenge({
  completionCount,
  isSessionUnavailable,
}: ApiSchema<'StaffChallenge'>): string {
  if (isSessionUnavailable) return 'Hidden: its session was cancelled or deleted';
  return `${formatNumber(completionCount)} completed`;
}

export function ConsoleChallengesScreen({
  navigation,
  route,
}: StackScreenProps<'ConsoleChallenges'>) {
  const { eventId } = route.params;
  const query = useStaffChallenges(eventId);
  const threshold = formatNumber(useEvent(eventId).data?.drawingThreshold ?? 0);
  const { items, shortfalls = [] } = query.data ?? {};
  const warnings = shortfalls.map(({ attendanceMode, maxPoints }) => (
    <Notice
      key={attendanceMode}
      tone="tertiary"
      icon="warning-outline"
      message={`${AUDIENCE_NAMES[attendanceMode]} can earn only ${formatNumber(maxPoints)} of the ${threshold} points that enter the drawing. Add a challenge they can do, or ask for fewer points in Event details.`}
    />
  ));

  return (
    <ConsoleListScreen
      title="Challenges"
      query={{ ...query, data: items }}
      getSearchText={({ title }) => title}
      getSectionLabel={({ kind }) => CHALLENGE_KIND_LABELS[kind]}
      header={items?.length && warnings.length > 0 ? <>{warnings}</> : undefined}
      renderItem={(challenge) => (
        <ListRow
          icon={
            challenge.isSessionUnavailable
              ? 'warning-outline'
              : CHALLENGE_KIND_ICONS[challenge.kind]
          }
          tone={challenge.isSessionUnavailable ? 'error' : 'secondary'}
          title={challenge.title}
          subtitle={describeChallenge(challenge)}
          trailing={<PointsTag points={challenge.points} />}
          trailingIcon={null}
          onPress={() =>
            navigation.navigate('ChallengeForm', { eventId, challengeId: challenge.id })
          }
        />
      )}
      actions={
        <IconAction
          icon="podium-outline"
          label="Leaderboard"
          onPress={() => navigation.navigate('Leaderboard', { eventId })}
        />
      }
      emptyState={{
        icon: 'trophy-outline',
        tone: 'tertiary',
        title: 'No challenges yet',
        message: 'Reward members for finding a code, meeting brothers or attending sessions.',
      }}
      addLabel="Add challenge"
      onAdd={() => navigation.navigate('ChallengeForm', { eventId })}
    />
  );
}
