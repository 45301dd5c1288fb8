import { getAdapters } from '@/adapters/registry';
import { eraseAccountStorage } from '@/store/accountStorage';
import { clearCredentials } from '@/store/credentials';

/**
 * Removes the account's credentials, cache, agenda queue, files, images and local reminders. Read
 * `userId` before the request that revokes the token: any 401 after it clears the credentials.
 */
export async function eraseAccountFromDevice(userId: string): Promise<void> {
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
