import { useEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame } from '@/components/ui/Screen';
import { AccountProvider } from '@/context/AccountProvider';
import { useAppStartup } from '@/hooks/useAppStartup';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { useCredentialsStore } from '@/store/credentials';
import { AppNavigator } from './AppNavigator';
import { startLinkCapture } from './linking';

/** Shows Sign-in or the signed-in app, whichever the stored credentials call for. */
export function AccountGate() {
  const { status, retry } = useAppStartup();
  const userId = useCredentialsStore((state) => state.credentials?.userId);
  useEffect(() => startLinkCapture(), []);

  if (status === 'loading') return null;
  if (status === 'failed') {
    return (
      <ScreenFrame>
        <EmptyState
          icon="lock-closed-outline"
          tone="error"
          title="Conclave couldn't start"
          message="Your phone's storage couldn't be read. Unlock your phone and try again."
          action={{ label: 'Try again', onPress: retry }}
        />
      </ScreenFrame>
    );
  }
  if (!userId) return <SignInScreen />;
  return (
    <AccountProvider key={userId} userId={userId}>
      <AppNavigator />
    </AccountProvider>
  );
}
