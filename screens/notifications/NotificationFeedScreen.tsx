import { useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { IconAction } from '@/components/buttons/IconAction';
import { SectionCardList } from '@/components/ui/SectionCardList';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { openNotificationTarget } from '@/navigators/deepLinks';
import type { StackScreenProps } from '@/navigators/types';
import { useAnnouncements } from '@/services/announcements';
import { useMarkNotificationsRead, useNotificationFeed } from '@/services/notifications';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { convertToNotification } from '@/utils/notifications';
import { getDayDifference } from '@/utils/time';

type Notification = ApiSchema<'Notification'>;

const TABS = [
  { value: 'all', label: 'All' },
  { value: 'announcements', label: 'Announcements' },
];

export function NotificationFeedScreen({ route }: StackScreenProps<'Notifications'>) {
  const { eventId } = route.params;
  const [tab, setTab] = useState<string>(route.params.tab ?? 'all');
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const feedQuery = useNotificationFeed(eventId);
  const announcementsQuery = useAnnouncements(eventId);
  const markRead = useMarkNotificationsRead();
  const unreadIds = new Set(feedQuery.data?.items.flatMap(({ id, readAt }) => (readAt ? [] : id)));

  function openNotification({ id, payload: { link } }: Notification) {
    if (unreadIds.has(id)) markRead({ eventId, ids: [id] });
    if (link) openNotificationTarget({ eventId, link });
  }

  const listProps = {
    getSectionLabel: ({ createdAt }: Notification) =>
      getDayDifference(createdAt, nowMs, timeZone) > 0 ? 'Earlier' : 'Today',
    renderItem: (item: Notification) => (
      <NotificationCard
        notification={item}
        isUnread={unreadIds.has(item.id)}
        onPress={() => openNotification(item)}
      />
    ),
  };
  const markAllAction = !!feedQuery.data?.unreadCount && (
    <IconAction
      icon="checkmark-done"
      label="Mark all as read"
      color="primary"
      onPress={() => markRead({ eventId })}
    />
  );

  return (
    <Screen title="Notifications" actions={markAllAction}>
      <SectionTabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'all' ? (
        <QueryContent key={tab} query={feedQuery}>
          {({ items }) => (
            <SectionCardList
              {...listProps}
              items={items}
              onEndReached={() =>
                feedQuery.hasNextPage && void feedQuery.fetchNextPage({ cancelRefetch: false })
              }
              ListFooterComponent={
                feedQuery.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null
              }
              emptyState={{
                icon: 'notifications-outline',
                title: "You're all caught up",
                message: 'Announcements, reminders and requests from brothers arrive here.',
              }}
            />
          )}
        </QueryContent>
      ) : (
        <QueryContent key={tab} query={announcementsQuery}>
          {(announcements) => (
            <SectionCardList
              {...listProps}
              items={announcements.map(convertToNotification)}
              emptyState={{
                icon: 'megaphone-outline',
                title: 'No announcements yet',
                message: 'News from the organizers arrives here as it happens.',
              }}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
