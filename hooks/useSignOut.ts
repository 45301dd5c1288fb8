import { useMutation } from '@tanstack/react-query';
import { getAdapters } from '@/adapters/registry';
import { requestApi } from '@/api/client';
import { eraseAccountStorage } from '@/store/accountStorage';
import { getAgendaChanges } from '@/store/agendaQueue';
import { requestConfirmation } from '@/store/confirmation';
import { clearCredentials, getCredentials, useCredentialsStore } from '@/store/credentials';
import { formatCount } from '@/utils/text';

// Once the server has revoked the token, a 401 can clear the credentials before the erasure starts.
let previousUserId: string | undefined;
useCredentialsStore.subscribe((_state, previousState) => {
  previousUserId = previousState.credentials?.userId ?? previousUserId;
});

/** Removes the account's credentials, cache, agenda queue, files, images and local reminders. */
export async function eraseAccountFromDevice(): Promise<void> {
  const userId = getCredentials()?.userId ?? previousUserId;
  if (!userId) return;
  const { fileStore, localNotifier, backgroundTask } = getAdapters();
  // The credentials go first, which stops every later write for this account.
  await Promise.all([
    clearCredentials(),
    eraseAccountStorage(userId),
    fileStore.deleteAccountFiles(userId),
    localNotifier.cancelAll(),
    backgroundTask.unregister(),
  ]);
}

function describeSignOut(): string {
  const message =
    'What this phone has saved for offline use is erased. Your account stays as it is.';
  const changeCount = getAgendaChanges().length;
  if (changeCount === 0) return message;
  return `${formatCount(changeCount, "agenda change hasn't", "agenda changes haven't")} synced yet and will be lost. ${message}`;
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
      message: describeSignOut(),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return { confirmSignOut, isPending: signOut.isPending };
}
