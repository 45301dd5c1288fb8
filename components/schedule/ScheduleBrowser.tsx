import { memo, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { SearchField } from '@/components/inputs/SearchField';
import { useTheme } from '@/context/ThemeContext';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { findCurrentSession, groupSessionsByDay, listTracks } from '@/utils/schedule';
import { formatWeekday, getDayKey } from '@/utils/time';
import { ScheduleResults } from './ScheduleResults';

interface ScheduleBrowserProps {
  event: ApiSchema<'Event'>;
  sessions: ApiSchema<'Session'>[];
}

interface TrackFilterProps {
  tracks: string[];
  selectedTrack?: string;
  onChange(track: string | undefined): void;
}

/** "Fri 16" for "2027-07-16" */
function formatDayTab(dayKey: string): string {
  return `${formatWeekday(dayKey, 'UTC')} ${Number(dayKey.slice(-2))}`;
}

const TrackFilter = memo(function TrackFilter({
  tracks,
  selectedTrack,
  onChange,
}: TrackFilterProps) {
  const { tw } = useTheme();
  return (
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
            isSelected={name === selectedTrack}
            onPress={() => onChange(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
});

/** The schedule by day and track. A search covers every day. */
export function ScheduleBrowser({ event, sessions }: ScheduleBrowserProps) {
  const { tw } = useTheme();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const [query, setQuery] = useState('');
  const [selectedTrack, setSelectedTrack] = useState<string>();
  const [selectedDayKey, setSelectedDayKey] = useState(() => {
    const currentSession = findCurrentSession(sessions, nowMs);
    return currentSession && getDayKey(currentSession.startsAt, timeZone);
  });

  const tracks = useMemo(() => listTracks(sessions), [sessions]);
  const sessionsByDay = useMemo(() => groupSessionsByDay(sessions, timeZone), [sessions, timeZone]);

  // An edit by staff can remove the selected day or track.
  const dayKeys = [...sessionsByDay.keys()];
  const dayKey = dayKeys.find((key) => key === selectedDayKey) ?? dayKeys[0] ?? '';
  const track = tracks.find((name) => name === selectedTrack);
  const searchQuery = useDeferredValue(query).trim();

  return (
    <>
      <View style={tw`gap-2.5 px-5 pb-2`}>
        <SearchField placeholder="Search sessions or speakers" value={query} onChange={setQuery} />
        {searchQuery === '' && (
          <SegmentedControl
            label="Day"
            options={dayKeys.map((value) => ({ value, label: formatDayTab(value) }))}
            value={dayKey}
            onChange={setSelectedDayKey}
          />
        )}
      </View>
      {tracks.length > 1 && (
        <TrackFilter tracks={tracks} selectedTrack={track} onChange={setSelectedTrack} />
      )}
      <ScheduleResults
        event={event}
        sessions={sessions}
        sessionsByDay={sessionsByDay}
        dayKey={dayKey}
        searchQuery={searchQuery}
        track={track}
        onTrackChange={setSelectedTrack}
      />
    </>
  );
}
