import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from '@/adapters';
import { installAdapters } from '@/adapters/registry';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { ToastHost } from '@/components/ui/ToastHost';
import { ThemeProvider } from '@/context/ThemeContext';
import { AccountGate } from '@/navigators/AccountGate';

/** Returns the root component. Each entry point passes its own adapters. */
export function createApp(adapters: Adapters) {
  installAdapters(adapters);
  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <AccountGate />
            <ConfirmationDialog />
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
