import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { createAccountStorage } from '@/store/accountStorage';

/** Change it when the shape of persisted data changes: caches of another version are discarded. */
const CACHE_VERSION = '1';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Query data is immutable, so a save compresses only the queries that changed. */
const compressedDataCache = new WeakMap<object, string>();

function compressData(data: unknown): string {
  const isObject = typeof data === 'object' && data !== null;
  const cachedText = isObject && compressedDataCache.get(data);
  if (cachedText) return cachedText;
  const text = btoa(strFromU8(deflateSync(strToU8(JSON.stringify(data)), { level: 1 }), true));
  if (isObject) compressedDataCache.set(data, text);
  return text;
}

function decompressData(text: unknown): unknown {
  const data = JSON.parse(strFromU8(inflateSync(strToU8(atob(text as string), true))));
  if (typeof data === 'object' && data !== null) compressedDataCache.set(data, text as string);
  return data;
}

function replaceQueries(client: PersistedClient, queries: PersistedQuery[]): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

/** Stores each query as a success to be refetched, whatever its last request did. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map(({ state, ...query }): PersistedQuery => ({
    ...query,
    dehydratedAt: state.dataUpdatedAt,
    state: {
      ...state,
      data: compressData(state.data),
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  // A constant timestamp makes equal snapshots serialize equally. `maxAge` does not use it.
  return JSON.stringify({ ...replaceQueries(client, queries), timestamp: 1 });
}

/** When storage is full, gives up the event data fetched longest ago, never the profile or events. */
function dropOldestEventQuery({ persistedClient }: { persistedClient: PersistedClient }) {
  const { queries } = persistedClient.clientState;
  const [oldestQuery] = queries
    .filter(({ queryKey }) => queryKey[0] === 'event')
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt);
  return (
    oldestQuery &&
    replaceQueries(
      persistedClient,
      queries.filter((query) => query !== oldestQuery),
    )
  );
}

/** The default keeps successful queries only, so one failed refetch would erase the offline copy. */
function isPersistedQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined;
}

/** When the newest of the data that is kept for offline use arrived. */
export function getLastSavedTime(queryClient: QueryClient): number | undefined {
  const queries = queryClient.getQueryCache().findAll({ predicate: isPersistedQuery });
  return queries.length > 0
    ? Math.max(...queries.map(({ state }) => state.dataUpdatedAt))
    : undefined;
}

export function createPersistOptions(
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  const storage = createAccountStorage(userId);
  let savedSnapshot: string | undefined;
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    serialize: serializeClient,
    retry: dropOldestEventQuery,
    storage: {
      ...storage,
      // Every cache event asks for a save, also those of queries that are not persisted.
      async setItem(key, snapshot) {
        if (snapshot !== savedSnapshot) await storage.setItem(key, snapshot);
        savedSnapshot = snapshot;
      },
    },
  });
  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: isPersistedQuery,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { deserializeData: decompressData } },
  };
}
