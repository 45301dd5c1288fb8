import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import { getCredentials } from './credentials';

/** At most 3 UTF-8 bytes per code unit keeps a row under Android's limit of about 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;

export type AccountStorage = ReturnType<typeof createAccountStorage>;

const getKeyPrefix = (userId: string) => `conclave.account.${userId}.`;

/** Never splits a surrogate pair: rows are stored as UTF-8, which cannot hold half of one. */
function splitIntoChunks(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end--;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

async function removeKeys(isMatch: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isMatch);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** One account's key-value storage. A value is split over as many rows as it needs. */
export function createAccountStorage(userId: string) {
  const prefix = getKeyPrefix(userId);

  async function getItem(name: string): Promise<string | null> {
    const key = prefix + name;
    const length = Number(await AsyncStorage.getItem(key));
    if (length === 0) return null;
    const chunks = await Promise.all(
      Array.from({ length }, (_, index) => AsyncStorage.getItem(`${key}.${index}`)),
    );
    return chunks.join('');
  }

  async function setItem(name: string, value: string): Promise<void> {
    // A write that was queued before the sign-out must not bring erased data back.
    if (getCredentials()?.userId !== userId) return;
    const key = prefix + name;
    const rows = splitIntoChunks(value).map((chunk, index): [string, string] => [
      `${key}.${index}`,
      chunk,
    ]);
    await AsyncStorage.multiSet([...rows, [key, String(rows.length)]]);
    await removeKeys(
      (storedKey) =>
        storedKey.startsWith(`${key}.`) && !rows.some(([rowKey]) => rowKey === storedKey),
    );
  }

  function removeItem(name: string): Promise<void> {
    return removeKeys((key) => `${key}.`.startsWith(`${prefix}${name}.`));
  }

  /** Resolves to undefined when the value is missing, unreadable or corrupt. */
  async function readJson(name: string): Promise<unknown> {
    try {
      const text = await getItem(name);
      return text === null ? undefined : JSON.parse(text);
    } catch (error) {
      console.warn(`The stored value ${name} could not be read`, error);
      return undefined;
    }
  }

  return { getItem, setItem, removeItem, readJson };
}

export function eraseAccountStorage(userId: string): Promise<void> {
  return removeKeys((key) => key.startsWith(getKeyPrefix(userId)));
}

/** Writes to the account that it last read, so that one account's state is never another's. */
function createStoreStorage<State>(): PersistStorage<State> {
  let loadedStorage: AccountStorage | undefined;
  return {
    async getItem(name) {
      const userId = getCredentials()?.userId;
      const storage = userId ? createAccountStorage(userId) : undefined;
      const value = await storage?.readJson(name);
      loadedStorage = storage;
      return (value as StorageValue<State> | undefined) ?? null;
    },
    // The state stays in memory, and the next change writes all of it again.
    setItem: (name, value) =>
      loadedStorage
        ?.setItem(name, JSON.stringify(value))
        .catch((error: unknown) => console.warn(`The store ${name} could not be saved`, error)),
    removeItem: (name) => loadedStorage?.removeItem(name),
  };
}

/** A store that is saved per account. `persist.rehydrate()` loads the signed-in account's state. */
export function createAccountStore<State extends object>(name: string, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      name,
      skipHydration: true,
      storage: createStoreStorage<State>(),
      // The default would keep the previous account's state when this one has none stored.
      merge: (storedState) => (storedState as State | undefined) ?? initialState,
    }),
  );
}
