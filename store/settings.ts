import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

/** Device preferences. They belong to no account and survive a sign-out. */
export const useSettingsStore = create<{ appearance: Appearance }>()(
  persist(() => ({ appearance: 'system' as Appearance }), {
    name: 'conclave.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setAppearance(appearance: Appearance): void {
  useSettingsStore.setState({ appearance });
}
