import { DownloadRow } from '@/components/console/DownloadRow';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { StackScreenProps } from '@/navigators/types';
import { useStaffChallenges } from '@/services/challenges';
import { useEvent } from '@/services/events';
import { useEventOverview } from '@/services/members';
import { formatCount } from '@/utils/text';

export function ConsolePrintScreen({ route }: StackScreenProps<'ConsolePrint'>) {
  const { eventId } = route.params;
  const basePath = `/events/${eventId}/printouts`;
  const query = combineQueries(useEventOverview(eventId), useStaffChallenges(eventId));
  const isVirtual = useEvent(eventId).data?.mode === 'virtual';
  if (isVirtual) {
    return (
      <Screen title="Print">
        <EmptyState
          icon="print-outline"
          tone="secondary"
          title="Nothing to print"
          message="Badges, signs and posters are for events that members attend in person."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Print">
      <QueryContent query={query}>
        {([{ inPersonCount, sessionCount }, challenges]) => {
          const posterCount = challenges.items.filter(({ kind }) => kind === 'qr_scan').length;
          return (
            <ScrollContent>
              <AppText color="onSurfaceVariant">
                Each is a PDF for Letter paper, to print from this phone or send to a print shop.
              </AppText>
              <DownloadRow
                format="pdf"
                path={`${basePath}/badges`}
                icon="id-card-outline"
                title="Badge sheets"
                subtitle={
                  inPersonCount > 0
                    ? `${formatCount(inPersonCount, 'badge')}, 4 × 3 in, six to a sheet`
                    : 'No in-person members yet'
                }
                isDisabled={inPersonCount === 0}
              />
              <DownloadRow
                format="pdf"
                path={`${basePath}/check-in-sign`}
                icon="qr-code-outline"
                tone="secondary"
                title="Check-in sign"
                subtitle="Members scan it to check themselves in"
              />
              <DownloadRow
                format="pdf"
                path={`${basePath}/session-signs`}
                icon="enter-outline"
                tone="secondary"
                title="Session door signs"
                subtitle={
                  sessionCount > 0 ? 'One for each session, sorted by room' : 'No sessions yet'
                }
                isDisabled={sessionCount === 0}
              />
              <DownloadRow
                format="pdf"
                path={`${basePath}/challenge-posters`}
                icon="trophy-outline"
                tone="tertiary"
                title="Challenge posters"
                subtitle={
                  posterCount > 0 ? formatCount(posterCount, 'poster') : 'No QR challenges yet'
                }
                isDisabled={posterCount === 0}
              />
            </ScrollContent>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
