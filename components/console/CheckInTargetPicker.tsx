import { useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { OptionRow } from '@/components/inputs/OptionRow';
import { SearchField } from '@/components/inputs/SearchField';
import { SelectBox } from '@/components/inputs/SelectBox';
import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { useSessions } from '@/services/sessions';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { filterBySearch } from '@/utils/search';
import { joinMetadata } from '@/utils/text';
import { formatDayAndTime, getTimeStatus } from '@/utils/time';

const EVENT_DESK_LABEL = 'Event desk';
/** The sheet is not virtualized, so later sessions are reached by searching. */
const MAX_VISIBLE_SESSION_COUNT = 12;

type Session = ApiSchema<'Session'>;

interface CheckInTargetPickerProps {
  eventId: string;
  /** Undefined is the event's own desk. */
  session: Session | undefined;
  onChange(session: Session | undefined): void;
}

export function CheckInTargetPicker({ eventId, session, onChange }: CheckInTargetPickerProps) {
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const sessions = (useSessions(eventId).data ?? []).filter(({ isCancelled }) => !isCancelled);
  const matches = search
    ? filterBySearch(sessions, search, ({ title, room }) => joinMetadata(title, room))
    : sessions.filter((candidate) => getTimeStatus(candidate, nowMs) !== 'ended');

  function selectTarget(target: Session | undefined) {
    setIsOpen(false);
    onChange(target);
  }

  return (
    <>
      <SelectBox
        label="Checking in at"
        value={session?.title ?? EVENT_DESK_LABEL}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Where are you?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionRow
          label={EVENT_DESK_LABEL}
          description="Checks members in to the event"
          isSelected={!session}
          onPress={() => selectTarget(undefined)}
        />
        <SectionLabel>{"At a session's door"}</SectionLabel>
        <SearchField placeholder="Search sessions or rooms" value={search} onChange={setSearch} />
        {matches.slice(0, MAX_VISIBLE_SESSION_COUNT).map((match) => (
          <OptionRow
            key={match.id}
            label={match.title}
            description={joinMetadata(
              formatDayAndTime(match.startsAt, nowMs, timeZone),
              match.room,
            )}
            isSelected={match.id === session?.id}
            onPress={() => selectTarget(match)}
          />
        ))}
        {matches.length === 0 && (
          <AppText variant="metadata">
            {search ? 'No session matches.' : 'No sessions are coming up.'}
          </AppText>
        )}
        {matches.length > MAX_VISIBLE_SESSION_COUNT && (
          <AppText variant="metadata">Search to see more.</AppText>
        )}
      </Sheet>
    </>
  );
}
