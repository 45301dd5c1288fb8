import { useMemo } from 'react';
import { AgendaSyncNotice } from '@/components/schedule/AgendaSyncNotice';
import { SessionList } from '@/components/schedule/SessionList';
import { ShareAgendaButton } from '@/components/schedule/ShareAgendaButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { StackScreenProps } from '@/navigators/types';
import { useAgenda } from '@/services/agenda';
import { useEvent } from '@/services/events';
import { useSessions } from '@/services/sessions';
import { findOverlaps } from '@/utils/schedule';

export function AgendaScreen({ navigation, route }: StackScreenProps<'Agenda'>) {
  const { eventId } = route.params;
  const sessionsQuery = useSessions(eventId);
  const agendaQuery = useAgenda(eventId);
  const eventQuery = useEvent(eventId);
  const query = combineQueries(eventQuery, combineQueries(sessionsQuery, agendaQuery));

  const starredSessions = useMemo(() => {
    const starredIds = new Set(agendaQuery.data);
    return sessionsQuery.data?.filter(({ id }) => starredIds.has(id)) ?? [];
  }, [sessionsQuery.data, agendaQuery.data]);
  const overlaps = useMemo(() => findOverlaps(starredSessions), [starredSessions]);

  const emptyState = (
    <EmptyState
      icon="star-outline"
      tone="tertiary"
      title="Nothing planned yet"
      message="Star sessions to build your agenda."
      action={{
        label: 'Browse the schedule',
        onPress: () => navigation.popTo('EventTabs', { eventId, screen: 'Schedule' }),
      }}
    />
  );

  return (
    <Screen
      title="My agenda"
      actions={
        eventQuery.data &&
        starredSessions.length > 0 && <ShareAgendaButton event={eventQuery.data} />
      }
    >
      <AgendaSyncNotice />
      <QueryContent query={query} skeleton={<ListSkeleton hasAvatar={false} />}>
        {([event]) => (
          <SessionList
            event={event}
            sessions={starredSessions}
            overlaps={overlaps}
            hasDayHeaders
            emptyState={emptyState}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
