import { DownloadRow } from '@/components/console/DownloadRow';
import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { useSurveys } from '@/services/surveys';
import { joinMetadata } from '@/utils/text';

const EVENT_EXPORTS = [
  {
    name: 'registrations',
    title: 'Registrations',
    subtitle: 'Who joined, and when each checked in',
    icon: 'people-outline',
    tone: 'primary',
  },
  {
    name: 'attendance',
    title: 'Session attendance',
    subtitle: 'At the door and online',
    icon: 'calendar-outline',
    tone: 'secondary',
  },
  {
    name: 'points',
    title: 'Points',
    subtitle: 'Totals, and who qualified',
    icon: 'trophy-outline',
    tone: 'tertiary',
  },
] as const;

export function ConsoleExportsScreen({ route }: StackScreenProps<'ConsoleExports'>) {
  const { eventId } = route.params;
  const { getSessionTitle } = useSessionOptions(eventId);
  const header = (
    <>
      <AppText color="onSurfaceVariant">
        Each is a CSV file that opens in Excel or Google Sheets.
      </AppText>
      {EVENT_EXPORTS.map(({ name, ...row }) => (
        <DownloadRow key={name} {...row} format="csv" path={`/events/${eventId}/exports/${name}`} />
      ))}
      <SectionLabel>Survey answers, without names</SectionLabel>
    </>
  );
  return (
    <Screen title="Export reports">
      <QueryContent query={useSurveys(eventId)}>
        {(surveys) => (
          <CardList
            data={surveys}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <DownloadRow
                key={item.id}
                format="csv"
                path={`/surveys/${item.id}/exports/answers`}
                icon="clipboard-outline"
                title={getSessionTitle(item.sessionId) ?? item.title}
                subtitle={item.sessionId ? item.title : undefined}
                fileTitle={joinMetadata(item.title, getSessionTitle(item.sessionId))}
              />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <AppText color="onSurfaceVariant">This event has no surveys.</AppText>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
