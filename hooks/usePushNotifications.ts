import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { NotificationTarget } from '@/adapters/localNotifier';
import { getAdapters } from '@/adapters/registry';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { useRealtimeClient } from '@/context/RealtimeContext';
import { openNotificationTarget } from '@/navigators/deepLinks';
import { claimAlert } from '@/services/notificationAlerts';
import { addFeedItem, useMarkNotificationsRead } from '@/services/notifications';
import { showToast } from '@/utils/toast';

/** Registers the device, shows what arrives and follows taps. */
export function usePushNotifications(): void {
  const queryClient = useQueryClient();
  const client = useRealtimeClient();
  const markRead = useMarkNotificationsRead();
  const { createPushGateway, localNotifier, backgroundTask } = getAdapters();
  const [gateway] = useState(() => createPushGateway(client, localNotifier));
  const [openedTarget, setOpenedTarget] = useState<NotificationTarget>();

  // A query, so that it waits for the network and is retried until it has succeeded once.
  useQuery({
    queryKey: ['deviceRegistration'],
    async queryFn() {
      await requestApi('put', '/me/device', { body: { pushToken: await gateway.register() } });
      await backgroundTask.register();
      return null;
    },
    staleTime: ({ state }) => (state.status === 'success' ? 'static' : 0),
  });

  const handleNotification = useEffectEvent(async (notification: ApiSchema<'Notification'>) => {
    addFeedItem(queryClient, notification);
    const alert = claimAlert(notification);
    // The celebration already shows a completed challenge to a member who has the app open.
    if (!alert || (notification.kind === 'challenge' && focusManager.isFocused())) return;
    if ((await localNotifier.getPermission()) === 'granted') await localNotifier.schedule(alert);
    else showToast('info', alert.title, alert.body, () => setOpenedTarget(alert.target));
  });

  useEffect(
    () => gateway.onReceive((notification) => void handleNotification(notification)),
    [gateway],
  );
  useEffect(() => gateway.onOpen(setOpenedTarget), [gateway]);

  // A cold start's tap is reported before the navigator has mounted; this runs one render later.
  useEffect(() => {
    if (!openedTarget) return;
    const { eventId, notificationId } = openedTarget;
    if (notificationId) markRead({ eventId, ids: [notificationId] });
    openNotificationTarget(openedTarget);
  }, [openedTarget, markRead]);
}
