import type { ApiSchema } from '@/api/types';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useConnections } from '@/services/connections';
import { formatNumber } from '@/utils/text';
import { AttendeeRow } from './AttendeeRow';

const SECTIONS = [
  { status: 'incoming', label: 'Want to connect' },
  { status: 'requested', label: 'Sent' },
  { status: 'connected', label: 'Connected' },
] as const;

/** Each non-empty section's heading, followed by its members. */
function listRows(connections: ApiSchema<'Connection'>[]) {
  return SECTIONS.flatMap(({ status, label }) => {
    const attendees = connections
      .map(({ attendee }) => attendee)
      .filter(({ connectionStatus }) => connectionStatus === status);
    return attendees.length > 0
      ? [`${label} · ${formatNumber(attendees.length)}`, ...attendees]
      : [];
  });
}

export function ConnectionList({ eventId, onBrowse }: { eventId: string; onBrowse(): void }) {
  return (
    <QueryContent query={useConnections(eventId)}>
      {(connections) => (
        <CardList
          data={listRows(connections)}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <SectionLabel>{item}</SectionLabel>
            ) : (
              <AttendeeRow eventId={eventId} attendee={item} isGrouped />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="people-outline"
              title="No connections yet"
              message="Connect with a brother to share your links with each other."
              action={{ label: 'Browse attendees', onPress: onBrowse }}
            />
          }
        />
      )}
    </QueryContent>
  );
}
