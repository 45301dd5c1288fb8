import { AppButton } from '@/components/buttons/AppButton';
import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useSessions } from '@/services/sessions';
import { joinMetadata } from '@/utils/text';
import { formatDate, formatTimeRange } from '@/utils/time';

export function ConsoleSessionsScreen({ navigation, route }: StackScreenProps<'ConsoleSessions'>) {
  const { eventId } = route.params;
  const timeZone = useEvent(eventId).data?.timeZone ?? 'UTC';
  const openImport = () => navigation.navigate('ScheduleImport', { eventId });
  return (
    <ConsoleListScreen
      title="Sessions"
      query={useSessions(eventId)}
      actions={
        <AppButton
          size="small"
          variant="text"
          icon="cloud-upload-outline"
          label="Import"
          onPress={openImport}
        />
      }
      getSearchText={({ title, room, track }) => joinMetadata(title, room, track)}
      getSectionLabel={({ startsAt }) => formatDate(startsAt, timeZone)}
      renderItem={(session) => (
        <ListRow
          title={session.title}
          subtitle={joinMetadata(formatTimeRange(session, timeZone), session.room)}
          trailing={session.isCancelled && <Tag label="Cancelled" tone="error" />}
          onPress={() => navigation.navigate('SessionForm', { eventId, sessionId: session.id })}
        />
      )}
      emptyState={{
        icon: 'calendar-outline',
        title: 'No sessions yet',
        message: 'Add them one by one, or bring in the spreadsheet you already have.',
        action: { label: 'Import a spreadsheet', onPress: openImport },
      }}
      addLabel="Add session"
      onAdd={() => navigation.navigate('SessionForm', { eventId })}
    />
  );
}
