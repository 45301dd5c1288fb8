import { memo, useMemo } from 'react';
import type { ApiSchema } from '@/api/types';
import { EmptyState, NoSearchResults } from '@/components/ui/EmptyState';
import { useSpeakerNames } from '@/services/speakers';
import { createSessionSearch, getTrackNames } from '@/utils/schedule';
import { SessionList } from './SessionList';

type Session = ApiSchema<'Session'>;

interface ScheduleResultsProps {
  event: ApiSchema<'Event'>;
  sessions: Session[];
  sessionsByDay: Map<string, Session[]>;
  /** Ignored during a search. */
  dayKey: string;
  searchQuery: string;
  track?: string;
  onTrackChange(track: string | undefined): void;
}

/** Memoized, so that a keystroke shows in the search field before the list has caught up. */
export const ScheduleResults = memo(function ScheduleResults({
  event,
  sessions,
  sessionsByDay,
  dayKey,
  searchQuery,
  track,
  onTrackChange,
}: ScheduleResultsProps) {
  const speakerNames = useSpeakerNames(event.id);
  const searchSessions = useMemo(
    () => createSessionSearch(sessions, speakerNames),
    [sessions, speakerNames],
  );
  const isSearching = searchQuery !== '';
  const candidates = isSearching ? searchSessions(searchQuery) : (sessionsByDay.get(dayKey) ?? []);
  const visibleSessions = track
    ? candidates.filter((session) => getTrackNames(session).includes(track))
    : candidates;

  const emptyState = track ? (
    <EmptyState
      isCompact
      icon="funnel-outline"
      title={`Nothing in ${track}`}
      message={
        isSearching
          ? 'No session in this track matches your search.'
          : 'This track has no sessions on this day.'
      }
      action={{ label: 'Show all tracks', onPress: () => onTrackChange(undefined) }}
    />
  ) : (
    <NoSearchResults query={searchQuery} />
  );

  return (
    <SessionList
      // A remount opens another day at the current time. Keystrokes recycle the rows instead.
      key={`${isSearching ? 'search' : dayKey}/${track}`}
      scrollResetKey={searchQuery}
      event={event}
      sessions={visibleSessions}
      hasDayHeaders={isSearching}
      opensAtCurrentTime={!isSearching}
      emptyState={emptyState}
    />
  );
});
