import { useState } from 'react';
import { AttendeeDirectory } from '@/components/people/AttendeeDirectory';
import { ConnectionList } from '@/components/people/ConnectionList';
import { Screen } from '@/components/ui/Screen';
import { SectionTabs } from '@/components/ui/SectionTabs';
import type { EventTabProps, StackScreenProps } from '@/navigators/types';
import { useIncomingRequestCount } from '@/services/connections';
import { joinMetadata } from '@/utils/text';

type PeopleView = 'attendees' | 'connections';

function PeopleBrowser({ eventId, initialView }: { eventId: string; initialView: PeopleView }) {
  const [view, setView] = useState(initialView);
  const requestCount = useIncomingRequestCount(eventId);
  return (
    <>
      <SectionTabs<PeopleView>
        value={view}
        onChange={setView}
        options={[
          { value: 'attendees', label: 'Attendees' },
          {
            value: 'connections',
            label: joinMetadata('Connections', requestCount > 0 && `${requestCount} new`),
          },
        ]}
      />
      {view === 'attendees' ? (
        <AttendeeDirectory eventId={eventId} />
      ) : (
        <ConnectionList eventId={eventId} onBrowse={() => setView('attendees')} />
      )}
    </>
  );
}

export function PeopleScreen({ route }: EventTabProps<'People'>) {
  return (
    <Screen title="People" isTopLevel>
      <PeopleBrowser eventId={route.params.eventId} initialView="attendees" />
    </Screen>
  );
}

export function ConnectionsScreen({ route }: StackScreenProps<'Connections'>) {
  return (
    <Screen title="People">
      <PeopleBrowser eventId={route.params.eventId} initialView="connections" />
    </Screen>
  );
}
