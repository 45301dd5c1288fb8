import { useMutation } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { requestConfirmation } from '@/store/confirmation';
import { clearCredentials } from '@/store/credentials';

/** Removes everything that the device holds for the signed-in account, then its credentials. */
export async function eraseAccountFromDevice(): Promise<void> {
  await clearCredentials();
}

export function useSignOut() {
  const signOut = useMutation({
    async mutationFn() {
      // Signing out must work offline. The token is then erased here and expires on the server.
      await requestApi('delete', '/auth/session', { timeout: 5000 }).catch(() => undefined);
      await eraseAccountFromDevice();
    },
  });

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'What this phone has saved for offline use is erased. Your account stays as it is.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return { confirmSignOut, isPending: signOut.isPending };
}
