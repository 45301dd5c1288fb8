import { requestApi } from '@/api/client';
import { getSignedInUserId } from '@/store/credentials';
import { showToast } from '@/utils/toast';
import { eraseAccountFromDevice } from './accountErasure';

export const ACCOUNT_DELETION = {
  label: 'Delete my account',
  title: 'Delete your account?',
  message:
    "Your profile, photo, registrations, agenda, connections, points and votes are removed for good. Your comments, questions and prizes stay as “Deleted member”, and your survey answers stay without your name. This can't be undone.",
  async onDelete() {
    const userId = getSignedInUserId();
    await requestApi('delete', '/me', {});
    await eraseAccountFromDevice(userId);
    showToast('success', 'Your account was deleted');
  },
  // The account gate replaces the screen once the credentials are gone.
  onDeleted: () => undefined,
};
