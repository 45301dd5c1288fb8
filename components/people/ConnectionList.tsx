import type { ApiSchema } from '@/api/types';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionCardList } from '@/components/ui/SectionCardList';
import { useConnections } from '@/services/connections';
import { formatNumber } from '@/utils/text';
import { AttendeeRow } from './AttendeeRow';

const SECTIONS = [
  { status: 'incoming', label: 'Want to connect' },
  { status: 'requested', label: 'Sent' },
  { status: 'connected', label: 'Connected' },
] as const;

/** The members in section order, each with the label of his section. */
function groupByStatus(connections: ApiSchema<'Connection'>[]) {
  return SECTIONS.flatMap(({ status, label }) => {
    const group = connections.filter(({ attendee }) => attendee.connectionStatus === status);
    const sectionLabel = `${label} · ${formatNumber(group.length)}`;
    return group.map(({ attendee }) => ({ id: attendee.id, attendee, sectionLabel }));
  });
}

export function ConnectionList({ eventId, onBrowse }: { eventId: string; onBrowse(): void }) {
  return (
    <QueryContent query={useConnections(eventId)}>
      {(connections) => (
        <SectionCardList
          items={groupByStatus(connections)}
          getSectionLabel={({ sectionLabel }) => sectionLabel}
          renderItem={({ attendee }) => (
            <AttendeeRow eventId={eventId} attendee={attendee} isGrouped />
          )}
          emptyState={{
            icon: 'people-outline',
            title: 'No connections yet',
            message: 'Connect with a brother to share your links with each other.',
            action: { label: 'Browse attendees', onPress: onBrowse },
          }}
        />
      )}
    </QueryContent>
  );
}
