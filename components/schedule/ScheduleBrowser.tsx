import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { SearchField } from '@/components/inputs/SearchField';
import { EmptyState, NoSearchResults } from '@/components/ui/EmptyState';
import { useTheme } from '@/context/ThemeContext';
import { useSpeakerNames } from '@/services/speakers';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import {
  createSessionSearch,
  findCurrentSession,
  getTrackNames,
  groupSessionsByDay,
  listTracks,
} from '@/utils/schedule';
import { formatWeekday, getDayKey } from '@/utils/time';
import { SessionList } from './SessionList';

interface ScheduleBrowserProps {
  event: ApiSchema<'Event'>;
  sessions: ApiSchema<'Session'>[];
}

/** "Fri 16" for "2027-07-16" */
function formatDayTab(dayKey: string): string {
  return `${formatWeekday(dayKey, 'UTC')} ${Number(dayKey.slice(-2))}`;
}

/** The schedule by day and track. A search covers every day. */
export function ScheduleBrowser({ event, sessions }: ScheduleBrowserProps) {
  const { tw } = useTheme();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const speakerNames = useSpeakerNames(event.id);
  const [query, setQuery] = useState('');
  const [selectedTrack, setSelectedTrack] = useState<string>();
  const [selectedDayKey, setSelectedDayKey] = useState(() => {
    const currentSession = findCurrentSession(sessions, nowMs);
    return currentSession && getDayKey(currentSession.startsAt, timeZone);
  });

  const tracks = useMemo(() => listTracks(sessions), [sessions]);
  const sessionsByDay = useMemo(() => groupSessionsByDay(sessions, timeZone), [sessions, timeZone]);
  const searchSessions = useMemo(
    () => createSessionSearch(sessions, speakerNames),
    [sessions, speakerNames],
  );

  // An edit by staff can remove the selected day or track.
  const dayKeys = [...sessionsByDay.keys()];
  const dayKey = dayKeys.find((key) => key === selectedDayKey) ?? dayKeys[0] ?? '';
  const track = tracks.find((name) => name === selectedTrack);
  const searchQuery = useDeferredValue(query).trim();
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
      action={{ label: 'Show all tracks', onPress: () => setSelectedTrack(undefined) }}
    />
  ) : (
    <NoSearchResults query={searchQuery} />
  );

  return (
    <>
      <View style={tw`gap-2.5 px-5 pb-2`}>
        <SearchField placeholder="Search sessions or speakers" value={query} onChange={setQuery} />
        {!isSearching && (
          <SegmentedControl
            label="Day"
            options={dayKeys.map((value) => ({ value, label: formatDayTab(value) }))}
            value={dayKey}
            onChange={setSelectedDayKey}
          />
        )}
      </View>
      {tracks.length > 1 && (
        <View role="radiogroup" aria-label="Track" style={tw`pb-2`}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-1.5 px-5`}
          >
            {[undefined, ...tracks].map((name) => (
              <ChoiceChip
                key={name ?? ''}
                label={name ?? 'All tracks'}
                isSelected={name === track}
                onPress={() => setSelectedTrack(name)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <SessionList
        key={`${isSearching ? searchQuery : dayKey}/${track}`}
        event={event}
        sessions={visibleSessions}
        hasDayHeaders={isSearching}
        opensAtCurrentTime={!isSearching}
        emptyState={emptyState}
      />
    </>
  );
}
