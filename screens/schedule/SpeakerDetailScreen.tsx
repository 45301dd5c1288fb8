import { SessionList } from '@/components/schedule/SessionList';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ProfileHeader } from '@/components/ui/ProfileHeader';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ProfileSkeleton } from '@/components/ui/Skeleton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useSessions } from '@/services/sessions';
import { useSpeaker } from '@/services/speakers';

export function SpeakerDetailScreen({ route }: StackScreenProps<'SpeakerDetail'>) {
  const { tw } = useTheme();
  const { eventId, speakerId } = route.params;
  const scheduleQuery = combineQueries(useEvent(eventId), useSessions(eventId));
  const query = combineQueries(useSpeaker(eventId, speakerId), scheduleQuery);
  return (
    <Screen title="Speaker">
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {([speaker, [event, sessions]]) => (
          <SessionList
            event={event}
            sessions={sessions.filter(({ speakerIds }) => speakerIds.includes(speakerId))}
            hasDayHeaders
            header={
              <>
                <ProfileHeader
                  picture={<Avatar name={speaker.name} photoUrl={speaker.photoUrl} size={96} />}
                  name={speaker.name}
                  metadata={speaker.title}
                >
                  {speaker.featured && (
                    <TagRow isCentered>
                      <Tag label="Featured speaker" icon="star" tone="tertiary" />
                    </TagRow>
                  )}
                </ProfileHeader>
                {speaker.bio !== '' && (
                  <AppText color="onSurfaceVariant" selectable>
                    {speaker.bio}
                  </AppText>
                )}
                <AppText variant="subheading" role="heading" style={tw`-mb-2 mt-2`}>
                  Sessions
                </AppText>
              </>
            }
            emptyState={
              <AppText color="onSurfaceVariant" style={tw`pt-2`}>
                None scheduled yet.
              </AppText>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
