import { useMutation } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { eraseAccountFromDevice } from '@/services/accountErasure';
import { getAgendaChanges } from '@/store/agendaQueue';
import { requestConfirmation } from '@/store/confirmation';
import { getSignedInUserId } from '@/store/credentials';
import { formatCount } from '@/utils/text';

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
      const userId = getSignedInUserId();
      // Signing out must work offline. The token is then erased here and expires on the server.
      await requestApi('delete', '/auth/session', { timeout: 5000 }).catch(() => undefined);
      await eraseAccountFromDevice(userId);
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
