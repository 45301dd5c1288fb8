import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { AUDIENCE_LABELS } from '@/constants/content';
import type { StackScreenProps } from '@/navigators/types';
import { useAnnouncements } from '@/services/announcements';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { formatCount, joinMetadata } from '@/utils/text';
import { formatTimeAgo } from '@/utils/time';

export function ConsoleAnnouncementsScreen({
  navigation,
  route,
}: StackScreenProps<'ConsoleAnnouncements'>) {
  const { eventId } = route.params;
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  return (
    <ConsoleListScreen
      title="Announcements"
      query={useAnnouncements(eventId)}
      getSearchText={({ title, body }) => `${title} ${body}`}
      renderItem={({ id, title, targetType, recipientCount, sentAt }) => (
        <ListRow
          icon="megaphone-outline"
          title={title}
          subtitle={`${joinMetadata(AUDIENCE_LABELS[targetType], recipientCount !== undefined && formatCount(recipientCount, 'member'))}\n${formatTimeAgo(sentAt, nowMs, timeZone)}`}
          onPress={() => navigation.navigate('AnnouncementForm', { eventId, announcementId: id })}
        />
      )}
      emptyState={{
        icon: 'megaphone-outline',
        title: 'Nothing sent yet',
        message: 'Reach everyone at once, or only the members it concerns.',
      }}
      addLabel="New announcement"
      onAdd={() => navigation.navigate('AnnouncementForm', { eventId })}
    />
  );
}
