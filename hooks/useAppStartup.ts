import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getAdapters } from '@/adapters/registry';
import { getApiUrl } from '@/api/client';
import { FONT_ASSETS } from '@/constants/typography';
import { restoreCredentials } from '@/store/credentials';
import { startDeviceTimeUpdates } from '@/store/deviceTime';
import { useSettingsStore } from '@/store/settings';

void SplashScreen.preventAutoHideAsync();

/** TanStack Query's defaults listen to browser events that a phone never fires. */
function connectQueryManagersToDevice(): void {
  onlineManager.setEventListener((setOnline) =>
    getAdapters().networkMonitor.subscribe(getApiUrl('/health'), setOnline),
  );
  focusManager.setEventListener((setFocused) => {
    // iOS may render the app in the background, to run the background task.
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}

/** Loads fonts, settings and credentials behind the splash screen. */
export function useAppStartup() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [storageStatus, setStorageStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  const restoreStoredState = useCallback(() => {
    Promise.all([restoreCredentials(), useSettingsStore.persist.rehydrate()]).then(
      () => setStorageStatus('ready'),
      () => setStorageStatus('failed'),
    );
  }, []);

  useEffect(restoreStoredState, [restoreStoredState]);
  useEffect(connectQueryManagersToDevice, []);
  useEffect(() => startDeviceTimeUpdates(), []);

  const status = areFontsLoaded || fontError ? storageStatus : 'loading';
  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  return { status, retry: restoreStoredState };
}
