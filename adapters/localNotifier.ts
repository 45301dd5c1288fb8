import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ApiSchema } from '@/api/types';

const CHANNEL_ID = 'event-updates';
const PROMPT_MARKER_KEY = 'conclave.wasNotificationPromptShown';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Where a tap leads. Without a link it is the event's feed. */
export type NotificationTarget = {
  eventId: string;
  link?: ApiSchema<'Announcement'>['link'];
  /** The feed item to mark as read. */
  notificationId?: string;
};

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** The operating system's notifications. */
export interface LocalNotifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Shows the notification at `fireAtMs`, or at once without it. */
  schedule(notification: LocalNotification, fireAtMs?: number): Promise<void>;
  listScheduled(): Promise<LocalNotification[]>;
  /** Removes the notification, whether it is scheduled or already shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns a function that unsubscribes. */
  onOpen(listener: (target: NotificationTarget) => void): () => void;
}

const openedResponseKeys = new Set<string>();

// Android 13 reports "denied" before the first prompt and allows a second one, so neither `status`
// nor `canAskAgain` alone tells whether the member has answered.
async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // "undetermined" outranks the marker, which an iOS backup restores without the permission.
  if (status !== 'denied') return status;
  const wasAsked = (await AsyncStorage.getItem(PROMPT_MARKER_KEY)) !== null;
  return canAskAgain && !wasAsked ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and announcements',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const deviceLocalNotifier: LocalNotifier = {
  getPermission,

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(PROMPT_MARKER_KEY, 'true');
    return getPermission();
  },

  async schedule({ id, title, body, target }, fireAtMs) {
    await createAndroidChannel();
    const immediateTrigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger:
        fireAtMs === undefined
          ? immediateTrigger
          : {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: fireAtMs,
              channelId: CHANNEL_ID,
            },
    });
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      target: content.data as NotificationTarget,
    }));
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  },

  onOpen(listener) {
    // Without a handler, a notification that fires while the app is open is dropped.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    // The tap that launched the app can arrive both as the last response and as an event.
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      const { request, date } = response.notification;
      const key = `${request.identifier}/${date}`;
      if (openedResponseKeys.has(key)) return;
      openedResponseKeys.add(key);
      Notifications.clearLastNotificationResponse();
      listener(request.content.data as NotificationTarget);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
