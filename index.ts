import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './adapters';
import { defineBackgroundTask } from './adapters/backgroundTask';
import { createApp } from './App';
import { presentUnseenNotifications } from './services/notificationAlerts';
import { parseApiUrl } from './utils/apiUrl';

registerRootComponent(
  createApp(createDeviceAdapters(parseApiUrl(process.env.EXPO_PUBLIC_API_URL))),
);
defineBackgroundTask(presentUnseenNotifications);
