import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getCredentials } from './credentials';

/** At most 3 UTF-8 bytes per code unit keeps a row under Android's limit of about 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;

const getKeyPrefix = (userId: string) => `conclave.account.${userId}.`;

const listChunkKeys = (key: string, chunkCount: number) =>
  Array.from({ length: chunkCount }, (_, index) => `${key}.${index}`);

async function removeKeys(isMatch: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isMatch);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** One account's key-value storage. A value is split over as many rows as it needs. */
export function createAccountStorage(userId: string) {
  const prefix = getKeyPrefix(userId);
  return {
    async getItem(name: string): Promise<string | null> {
      const chunkCount = Number(await AsyncStorage.getItem(prefix + name));
      if (chunkCount === 0) return null;
      const chunks = await Promise.all(
        listChunkKeys(prefix + name, chunkCount).map((key) => AsyncStorage.getItem(key)),
      );
      return chunks.join('');
    },

    async setItem(name: string, value: string): Promise<void> {
      // A write that was queued before the sign-out must not bring erased data back.
      if (getCredentials()?.userId !== userId) return;
      const key = prefix + name;
      const chunkKeys = listChunkKeys(key, Math.ceil(value.length / MAX_CHUNK_LENGTH));
      const rows = chunkKeys.map((chunkKey, index): [string, string] => [
        chunkKey,
        value.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH),
      ]);
      await AsyncStorage.multiSet([...rows, [key, String(rows.length)]]);
      await removeKeys(
        (storedKey) => storedKey.startsWith(`${key}.`) && !chunkKeys.includes(storedKey),
      );
    },

    removeItem: (name: string) => removeKeys((key) => `${key}.`.startsWith(`${prefix}${name}.`)),
  };
}

export function eraseAccountStorage(userId: string): Promise<void> {
  return removeKeys((key) => key.startsWith(getKeyPrefix(userId)));
}

function getCurrentStorage() {
  const userId = getCredentials()?.userId;
  return userId ? createAccountStorage(userId) : undefined;
}

/** A store that is saved per account. `persist.rehydrate()` loads the signed-in account's state. */
export function createAccountStore<State extends object>(name: string, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      name,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) =>
          getCurrentStorage()
            ?.getItem(key)
            .catch(() => null) ?? null,
        setItem: (key, value) => getCurrentStorage()?.setItem(key, value),
        removeItem: (key) => getCurrentStorage()?.removeItem(key),
      })),
      // The default would keep the previous account's state when this one has none stored.
      merge: (storedState) => (storedState as State | undefined) ?? initialState,
    }),
  );
}
