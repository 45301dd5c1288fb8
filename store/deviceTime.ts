import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { MINUTE_MS } from '@/utils/time';

// The zone comes from the OS: Hermes keeps the zone it started in after the phone changes zone.
function readDeviceTime() {
  return { nowMs: Date.now(), timeZone: getCalendars()[0].timeZone ?? 'UTC' };
}

const useDeviceTimeStore = create(readDeviceTime);

/** Refreshes the time on every minute boundary and on return to the foreground. */
export function startDeviceTimeUpdates(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function updateDeviceTime() {
    clearTimeout(timer);
    useDeviceTimeStore.setState(readDeviceTime());
    timer = setTimeout(updateDeviceTime, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  updateDeviceTime();
  const subscription = AppState.addEventListener('change', updateDeviceTime);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Epoch milliseconds, updated once a minute. */
export function useCurrentTime(): number {
  return useDeviceTimeStore((state) => state.nowMs);
}

export function useDeviceTimeZone(): string {
  return useDeviceTimeStore((state) => state.timeZone);
}

export function getDeviceTimeZone(): string {
  return useDeviceTimeStore.getState().timeZone;
}
