import { useNavigation } from '@react-navigation/native';
import { IconAction } from '@/components/buttons/IconAction';
import { useNotificationFeed } from '@/services/notifications';

export function NotificationBell({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  const unreadCount = useNotificationFeed(eventId).data?.unreadCount ?? 0;
  return (
    <IconAction
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications', { eventId })}
    />
  );
}
