import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Card, TouchableCard } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { useTheme } from '@/context/ThemeContext';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { formatDisplayUrl } from '@/utils/links';
import { getNotificationBody } from '@/utils/notifications';
import { joinMetadata } from '@/utils/text';
import { formatTimeAgo } from '@/utils/time';

type Notification = ApiSchema<'Notification'>;

const KINDS = {
  announcement: { label: 'Announcement', icon: 'megaphone-outline', tone: 'primary' },
  reminder: { label: 'Reminder', icon: 'alarm-outline', tone: 'tertiary' },
  schedule_change: { label: 'Schedule change', icon: 'calendar-outline', tone: 'error' },
  connection: { label: 'Connection', icon: 'people-outline', tone: 'secondary' },
  challenge: { label: 'Challenge', icon: 'trophy-outline', tone: 'tertiary' },
  drawing: { label: 'Prize drawing', icon: 'gift-outline', tone: 'tertiary' },
} as const satisfies Record<Notification['kind'], object>;

const LINK_LABELS = {
  session: 'View session',
  attendee: 'View profile',
  page: 'Read more',
  sponsor: 'View sponsor',
  connections: 'View connections',
  challenges: 'View challenges',
  surveys: 'View surveys',
};

interface NotificationCardProps {
  notification: Pick<Notification, 'kind' | 'payload' | 'createdAt'>;
  isUnread?: boolean;
  onPress?(): void;
}

export function NotificationCard({
  notification: { kind, payload, createdAt },
  isUnread,
  onPress,
}: NotificationCardProps) {
  const { tw } = useTheme();
  const timeZone = useDeviceTimeZone();
  const { label, icon, tone } = KINDS[kind];
  const { title, imageUrl, link } = payload;
  const body = getNotificationBody(payload, timeZone);
  const timeText = formatTimeAgo(createdAt, useCurrentTime(), timeZone);
  const isAnnouncement = kind === 'announcement';

  const content = (
    <View style={tw`flex-row gap-3`}>
      <View>
        <IconDisc name={icon} tone={tone} />
        {imageUrl && !isAnnouncement && (
          <RemoteImage url={imageUrl} isThumbnail style={tw`absolute h-10 w-10 rounded-full`} />
        )}
      </View>
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`flex-row gap-2`}>
          <AppText variant="rowTitle" style={tw`flex-1`}>
            {title}
          </AppText>
          {isUnread && <View style={tw`mt-1.5 h-2.5 w-2.5 rounded-full bg-primary`} />}
        </View>
        {body !== '' && <AppText style={tw`leading-5`}>{body}</AppText>}
        {imageUrl && isAnnouncement && (
          <RemoteImage
            url={imageUrl}
            contentFit="contain"
            style={[tw`my-1 rounded-xl bg-surfaceVariant`, { aspectRatio: 2 }]}
          />
        )}
        {link && isAnnouncement && (
          <View style={tw`flex-row items-center gap-1`}>
            <AppText variant="label" color="primary" numberOfLines={1} style={tw`shrink`}>
              {link.type === 'url' ? formatDisplayUrl(link.url) : LINK_LABELS[link.type]}
            </AppText>
            <Icon
              name={link.type === 'url' ? 'open-outline' : 'arrow-forward'}
              size={14}
              color="primary"
            />
          </View>
        )}
        <AppText variant="metadata">{timeText}</AppText>
      </View>
    </View>
  );

  if (!onPress) return <Card>{content}</Card>;
  return (
    <TouchableCard
      label={joinMetadata(isUnread && 'Unread', title, body, label, timeText)}
      onPress={() => onPress()}
    >
      {content}
    </TouchableCard>
  );
}
