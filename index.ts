import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './adapters';
import { createApp } from './App';
import { parseApiUrl } from './utils/apiUrl';

registerRootComponent(
  createApp(createDeviceAdapters(parseApiUrl(process.env.EXPO_PUBLIC_API_URL))),
);
