import { useNavigation } from '@react-navigation/native';
import { Touchable } from '@/components/buttons/Touchable';
import { ScheduleBrowser } from '@/components/schedule/ScheduleBrowser';
import { EmptyState } from '@/components/ui/EmptyState';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import type { EventTabProps } from '@/navigators/types';
import { useAgenda } from '@/services/agenda';
import { useEvent } from '@/services/events';
import { useSessions } from '@/services/sessions';
import { joinMetadata } from '@/utils/text';

/** A component of its own, so that a star re-renders the count and not the schedule. */
function AgendaLink({ eventId }: { eventId: string }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const starCount = useAgenda(eventId).data?.length ?? 0;
  const label = joinMetadata('My agenda', starCount > 0 && String(starCount));
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Agenda', { eventId })}
      style={tw`min-h-11 justify-center px-2`}
    >
      <Tag label={label} icon="star" tone="tertiary" />
    </Touchable>
  );
}

function ScheduleSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock classes="h-[46px] rounded-full" />
      <SkeletonBlock classes="h-12 rounded-[14px]" />
      <SkeletonBlock classes="mt-2 h-4 w-20" />
      <SkeletonRows rowCount={5} hasAvatar={false} />
    </SkeletonGroup>
  );
}

export function ScheduleScreen({ route }: EventTabProps<'Schedule'>) {
  const { eventId } = route.params;
  const query = combineQueries(useEvent(eventId), useSessions(eventId));
  return (
    <Screen title="Schedule" isTopLevel actions={<AgendaLink eventId={eventId} />}>
      <QueryContent query={query} skeleton={<ScheduleSkeleton />}>
        {([event, sessions]) =>
          sessions.length > 0 ? (
            <ScheduleBrowser event={event} sessions={sessions} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="calendar-outline"
                title="No sessions yet"
                message="They'll appear here as soon as the organizers add them."
              />
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
