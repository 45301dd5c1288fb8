import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { useAnnouncements } from '@/services/announcements';
import { useDocuments } from '@/services/documents';
import { useEventPolls } from '@/services/polls';
import { useModerationQueue } from '@/services/posts';
import { useSponsors } from '@/services/sponsors';
import { useSurveys } from '@/services/surveys';
import { formatNumber } from '@/utils/text';
import { countMembers } from './SetupChecklist';

function WaitingReportsTag({ eventId }: { eventId: string }) {
  const { data: posts = [], hasNextPage } = useModerationQueue(eventId, 'reported');
  return (
    posts.length > 0 && (
      <Tag tone="error" label={`${posts.length}${hasNextPage ? '+' : ''} waiting`} />
    )
  );
}

function LivePollsTag({ eventId }: { eventId: string }) {
  const liveCount =
    useEventPolls(eventId).data?.filter(({ status }) => status === 'live').length ?? 0;
  return liveCount > 0 && <Tag label={`${liveCount} live`} />;
}

function renderCount(count = 0) {
  return count > 0 && <AppText variant="metadata">{formatNumber(count)}</AppText>;
}

/** The count or tag on each row of the console menu, by the screen that the row opens. */
export function useMenuBadges(eventId: string, overview?: ApiSchema<'EventOverview'>) {
  return {
    Moderation: <WaitingReportsTag eventId={eventId} />,
    ConsolePolls: <LivePollsTag eventId={eventId} />,
    ConsoleDrawings: renderCount(overview?.drawingCount),
    ConsoleAnnouncements: renderCount(useAnnouncements(eventId).data?.length),
    ConsoleMembers: renderCount(overview && countMembers(overview)),
    ConsoleSessions: renderCount(overview?.sessionCount),
    ConsoleSpeakers: renderCount(overview?.speakerCount),
    ConsoleSponsors: renderCount(useSponsors(eventId).data?.length),
    ConsolePages: renderCount(overview?.pageCount),
    ConsoleDocuments: renderCount(useDocuments(eventId).data?.length),
    ConsoleChallenges: renderCount(overview?.challengeCount),
    ConsoleSurveys: renderCount(useSurveys(eventId).data?.length),
  };
}
