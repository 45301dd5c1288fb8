import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceAdapters } from '@/adapters';
import { defineBackgroundTask } from '@/adapters/backgroundTask';
import { createApp } from '@/App';
import { presentUnseenNotifications } from '@/services/notificationAlerts';
import { createBrowserAdapters } from './browser';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

function createDevAdapters() {
  if (Platform.OS === 'web') {
    // The journeys run their own server, and store its port here.
    const port = localStorage.getItem('dev.apiPort') ?? API_PORT;
    return createBrowserAdapters(createDeviceAdapters(`http://${location.hostname}:${port}`));
  }
  // The phone reaches the API on the machine that served it the bundle.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return createDeviceAdapters(`http://${host}:${API_PORT}`);
}

registerRootComponent(createApp(createDevAdapters()));
if (Platform.OS !== 'web') defineBackgroundTask(presentUnseenNotifications);
