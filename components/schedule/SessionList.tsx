import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { useTheme } from '@/context/ThemeContext';
import { useSpeakerNames } from '@/services/speakers';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import {
  createScheduleRows,
  findCurrentSession,
  formatSpeakerNames,
  type ScheduleRow,
} from '@/utils/schedule';
import { formatEventTimeLine, formatLongDate, formatTime } from '@/utils/time';
import { SessionCard } from './SessionCard';

type Session = ApiSchema<'Session'>;

interface SessionListProps {
  event: ApiSchema<'Event'>;
  /** In start order. */
  sessions: Session[];
  hasDayHeaders?: boolean;
  opensAtCurrentTime?: boolean;
  /** The list returns to its top whenever this changes to a value that is not empty. */
  scrollResetKey?: string;
  overlaps?: Map<string, Session[]>;
  header?: ReactElement;
  emptyState?: ReactElement;
}

function describeOverlap(otherSessions: Session[] = []): string | undefined {
  const [first, ...rest] = otherSessions;
  return (
    first && `Overlaps with ${first.title}${rest.length > 0 ? ` and ${rest.length} more` : ''}`
  );
}

/** Sessions under start-time headers in the device's zone, with the event's time as a second line. */
export function SessionList({
  event,
  sessions,
  hasDayHeaders,
  opensAtCurrentTime,
  scrollResetKey,
  overlaps,
  header,
  emptyState,
}: SessionListProps) {
  const { tw } = useTheme();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const speakerNames = useSpeakerNames(event.id);
  const rows = useMemo(
    () => createScheduleRows(sessions, hasDayHeaders ? timeZone : undefined),
    [sessions, hasDayHeaders, timeZone],
  );
  const [initialScrollIndex] = useState(() => {
    const currentSession = opensAtCurrentTime ? findCurrentSession(sessions, nowMs) : undefined;
    const index = rows.findIndex(({ key }) => key === currentSession?.startsAt);
    return index > 1 ? index : undefined;
  });

  const listRef = useRef<FlashListRef<ScheduleRow>>(null);
  useLayoutEffect(() => {
    if (scrollResetKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderRow(row: ScheduleRow) {
    if (row.type === 'session') {
      return (
        <SessionCard
          session={row.session}
          speakerNames={formatSpeakerNames(row.session, speakerNames)}
          overlapMessage={describeOverlap(overlaps?.get(row.key))}
        />
      );
    }
    if (row.type === 'day') {
      return (
        <AppText variant="overline" color="primary" role="heading" style={tw`pt-2`}>
          {formatLongDate(row.startsAt, timeZone)}
        </AppText>
      );
    }
    const eventTimeLine = formatEventTimeLine(row, event.timeZone, timeZone);
    return (
      <View accessible role="heading">
        <AppText variant="rowTitle">{formatTime(row.startsAt, timeZone)}</AppText>
        {eventTimeLine && <AppText variant="metadata">{eventTimeLine}</AppText>}
      </View>
    );
  }

  return (
    <CardList
      ref={listRef}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
      initialScrollIndex={initialScrollIndex}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
