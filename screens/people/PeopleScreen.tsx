import { useState } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { AttendeeDirectory } from '@/components/people/AttendeeDirectory';
import { ConnectionList } from '@/components/people/ConnectionList';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';
import type { EventTabProps, StackScreenProps } from '@/navigators/types';
import { useIncomingRequestCount } from '@/services/connections';
import { joinMetadata } from '@/utils/text';

type PeopleView = 'attendees' | 'connections';

function PeopleBrowser({ eventId, initialView }: { eventId: string; initialView: PeopleView }) {
  const { tw } = useTheme();
  const [view, setView] = useState(initialView);
  const requestCount = useIncomingRequestCount(eventId);
  return (
    <>
      <View style={tw`px-5 pb-3`}>
        <SegmentedControl<PeopleView>
          label="People"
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
      </View>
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
