import type { ReactElement } from 'react';
import { AppButton } from '@/components/buttons/AppButton';
import { ChallengeCard } from '@/components/challenges/ChallengeCard';
import { DrawingRow } from '@/components/challenges/DrawingRow';
import { PointsCard } from '@/components/challenges/PointsCard';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { useChallenges, usePoints } from '@/services/challenges';
import { useDrawings } from '@/services/drawings';
import { useEvent } from '@/services/events';
import { compareStrings } from '@/utils/collections';

function ChallengesSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock classes="h-40 rounded-3xl" />
      <SkeletonRows rowCount={5} />
    </SkeletonGroup>
  );
}

function CardSection({ title, children }: { title: string; children: ReactElement[] }) {
  const { tw } = useTheme();
  if (children.length === 0) return null;
  return (
    <>
      <AppText variant="subheading" role="heading" style={tw`mt-1`}>
        {title}
      </AppText>
      {children}
    </>
  );
}

export function ChallengesScreen({ navigation, route }: StackScreenProps<'Challenges'>) {
  const { eventId } = route.params;
  const query = combineQueries(
    combineQueries(useEvent(eventId), usePoints(eventId)),
    useChallenges(eventId),
  );
  const drawings = useDrawings(eventId).data ?? [];
  return (
    <Screen
      title="Challenges"
      actions={
        <AppButton
          size="small"
          variant="text"
          icon="podium-outline"
          label="Leaderboard"
          onPress={() => navigation.navigate('Leaderboard', { eventId })}
        />
      }
    >
      <QueryContent query={query} skeleton={<ChallengesSkeleton />}>
        {([[event, points], challenges]) => (
          <ScrollContent>
            <PointsCard event={event} points={points} />
            {challenges.length === 0 && (
              <EmptyState
                isCompact
                icon="trophy-outline"
                tone="tertiary"
                title="No challenges yet"
                message="They appear here as soon as the organizers add them."
              />
            )}
            <CardSection title="To do">
              {challenges
                .filter(({ completedAt }) => !completedAt)
                .map((challenge) => (
                  <ChallengeCard key={challenge.id} challenge={challenge} />
                ))}
            </CardSection>
            <CardSection title="Completed">
              {challenges
                .filter(({ completedAt }) => completedAt)
                .sort((left, right) =>
                  compareStrings(right.completedAt ?? '', left.completedAt ?? ''),
                )
                .map((challenge) => (
                  <ChallengeCard key={challenge.id} challenge={challenge} />
                ))}
            </CardSection>
            <CardSection title="Prize drawings">
              {drawings.map((drawing) => (
                <DrawingRow key={drawing.id} drawing={drawing} />
              ))}
            </CardSection>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
