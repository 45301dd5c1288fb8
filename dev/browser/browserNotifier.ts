import { showToast } from '@/utils/toast';
import { FakeLocalNotifier } from '../standIns/fakeLocalNotifier';

const POLL_INTERVAL_MS = 500;

/** Shows notifications as toasts. Journeys read what was shown from `window.localNotifier`. */
export function createBrowserNotifier(): FakeLocalNotifier {
  const localNotifier = new FakeLocalNotifier((notification) =>
    showToast('info', notification.title, notification.body, () =>
      localNotifier.tapNotification(notification),
    ),
  );
  setInterval(() => localNotifier.fireDueNotifications(), POLL_INTERVAL_MS);
  Object.assign(window, { localNotifier });
  return localNotifier;
}
