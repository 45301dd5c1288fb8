import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryCache';
import { type AccountStorage, createAccountStorage } from '@/store/accountStorage';

/** Change it when the shape of persisted data changes: caches of another version are discarded. */
const CACHE_VERSION = '1';
/** Short, because Android pauses timers in the background, where a pending save may never run. */
const SAVE_THROTTLE_MS = 200;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const getDataKey = (queryHash: string) => `queryData.${queryHash}`;

function replaceQueries(client: PersistedClient, queries: PersistedQuery[]): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

/** Lists a query as a success to be refetched, whatever its last request did. */
function createIndexEntry({ state, ...query }: PersistedQuery): PersistedQuery {
  return {
    ...query,
    dehydratedAt: state.dataUpdatedAt,
    state: {
      ...state,
      data: undefined,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/**
 * Stores each query's data under a key of its own, and gives the persister only an index. A star
 * then rewrites the agenda and not the schedule, and an unreadable value costs one query.
 */
function createSplitSerializer(storage: AccountStorage) {
  /** Query data is immutable, so identity tells whether it has changed. */
  const savedDataByHash = new Map<string, unknown>();

  async function serializeClient(client: PersistedClient): Promise<string> {
    const { queries } = client.clientState;
    for (const savedHash of [...savedDataByHash.keys()]) {
      if (queries.some(({ queryHash }) => queryHash === savedHash)) continue;
      await storage.removeItem(getDataKey(savedHash));
      savedDataByHash.delete(savedHash);
    }
    for (const { queryHash, state } of queries) {
      if (savedDataByHash.get(queryHash) === state.data) continue;
      await storage.setItem(getDataKey(queryHash), JSON.stringify(state.data));
      savedDataByHash.set(queryHash, state.data);
    }
    // A constant timestamp makes equal indexes serialize equally. `maxAge` does not use it.
    const index = replaceQueries({ ...client, timestamp: 1 }, queries.map(createIndexEntry));
    return JSON.stringify(index);
  }

  async function restoreQuery(entry: PersistedQuery): Promise<PersistedQuery[]> {
    const data = await storage.readJson(getDataKey(entry.queryHash));
    savedDataByHash.set(entry.queryHash, data);
    return data === undefined ? [] : [{ ...entry, state: { ...entry.state, data } }];
  }

  async function deserializeClient(text: string): Promise<PersistedClient> {
    const index: PersistedClient = JSON.parse(text);
    const queries = await Promise.all(index.clientState.queries.map(restoreQuery));
    return replaceQueries(index, queries.flat());
  }

  return { serialize: serializeClient, deserialize: deserializeClient };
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
  let savedIndex: string | undefined;
  const persister = createAsyncStoragePersister({
    ...createSplitSerializer(storage),
    key: 'queryIndex',
    throttleTime: SAVE_THROTTLE_MS,
    retry: dropOldestEventQuery,
    storage: {
      ...storage,
      // Every cache event asks for a save, also those of queries that are not persisted.
      async setItem(key, index) {
        if (index !== savedIndex) await storage.setItem(key, index);
        savedIndex = index;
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
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
  };
}
