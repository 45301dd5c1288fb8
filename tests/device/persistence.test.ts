import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createQueryClient } from '@/context/queryClient';
import { createPersistOptions } from '@/context/queryPersistence';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryCache';
import { createAccountStorage } from '@/store/accountStorage';
import { enqueueAgendaChange, getAgendaChanges, useAgendaQueueStore } from '@/store/agendaQueue';
import { useCredentialsStore } from '@/store/credentials';
import { DAY_MS } from '@/utils/time';

const PROFILE_KEY = ['profile'];
const SESSIONS_KEY = ['event', 'event-1', 'sessions'];
const AGENDA_KEY = ['event', 'event-1', 'agenda'];
const AGENDA_CHANGE = { eventId: 'event-1', sessionId: 'session-1', isStarred: true };

const writeRows = AsyncStorage.multiSet.getMockImplementation();

const signIn = (userId) => useCredentialsStore.setState({ credentials: { userId } });

/** A new process: restores the stored cache. */
async function openCache() {
  const queryClient = createQueryClient();
  const options = { queryClient, ...createPersistOptions('marcus') };
  await persistQueryClientRestore(options);

  async function saveCache() {
    await Promise.all([persistQueryClientSave(options), jest.advanceTimersByTimeAsync(1000)]);
  }
  async function storeData(queryKey, data) {
    await queryClient.fetchQuery({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey,
      queryFn: () => data,
      staleTime: 0,
    });
    await saveCache();
  }
  return { queryClient, storeData, saveCache };
}

async function listStoredQueryKeys() {
  const { queryClient } = await openCache();
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

async function findRowKey(text) {
  return (await AsyncStorage.getAllKeys()).find((key) => key.includes(text) && key.endsWith('.0'));
}

function limitStorage(maxLength) {
  AsyncStorage.multiSet.mockImplementation(async (rows) => {
    const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const values = [...new Map([...storedRows, ...rows]).values()];
    if (values.join('').length > maxLength) throw new Error('database or disk is full');
    await writeRows(rows);
  });
}

beforeEach(() => signIn('marcus'));

afterEach(() => AsyncStorage.multiSet.mockImplementation(writeRows));

describe('the query cache', () => {
  it('does not rewrite the schedule when the agenda changes', async () => {
    await (await openCache()).storeData(SESSIONS_KEY, ['Keynote']);
    const { storeData } = await openCache();
    AsyncStorage.multiSet.mockClear();

    await storeData(AGENDA_KEY, ['session-1']);

    const writtenText = JSON.stringify(AsyncStorage.multiSet.mock.calls);
    expect(writtenText).toContain('session-1');
    expect(writtenText).not.toContain('Keynote');
  });

  it('gives up the oldest event data when storage is full', async () => {
    limitStorage(25_000);
    const { storeData } = await openCache();

    for (const queryKey of [PROFILE_KEY, SESSIONS_KEY, AGENDA_KEY]) {
      await storeData(queryKey, 'x'.repeat(10_000));
    }

    expect(await listStoredQueryKeys()).toEqual([PROFILE_KEY, AGENDA_KEY]);
  });

  it('loses only the query whose row is corrupt', async () => {
    const { storeData } = await openCache();
    await storeData(PROFILE_KEY, { id: 'marcus' });
    await storeData(SESSIONS_KEY, ['Keynote']);
    await AsyncStorage.setItem(await findRowKey('sessions'), '["Key');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    expect(await listStoredQueryKeys()).toEqual([PROFILE_KEY]);
  });

  it('deletes the rows of a removed query', async () => {
    const { queryClient, storeData, saveCache } = await openCache();
    await storeData(SESSIONS_KEY, ['Keynote']);

    queryClient.removeQueries({ queryKey: SESSIONS_KEY });
    await saveCache();

    expect(await findRowKey('sessions')).toBeUndefined();
  });

  it('keeps restored data that no screen uses', async () => {
    await (await openCache()).storeData(SESSIONS_KEY, ['Keynote']);
    const { queryClient } = await openCache();

    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(queryClient.getQueryData(SESSIONS_KEY)).toEqual(['Keynote']);
  });

  it('frees unused data that is not kept for offline use', async () => {
    const { queryClient } = await openCache();
    queryClient.setQueryData(['search'], ['Marcus']);

    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(queryClient.getQueryData(['search'])).toBeUndefined();
  });
});

describe('account storage', () => {
  it('keeps an emoji at the end of a row intact', async () => {
    const text = `x${'🎉'.repeat(250_000)}`;
    const encodeRow = ([key, value]) => [key, Buffer.from(value).toString()];
    AsyncStorage.multiSet.mockImplementation((rows) => writeRows(rows.map(encodeRow)));
    const storage = createAccountStorage('marcus');

    await storage.setItem('text', text);

    expect((await storage.getItem('text')).slice(-4)).toBe('🎉🎉');
  });

  it("does not save one account's queue under the next account", async () => {
    await useAgendaQueueStore.persist.rehydrate();
    signIn('andre');

    enqueueAgendaChange(AGENDA_CHANGE);
    await jest.advanceTimersByTimeAsync(0);
    await useAgendaQueueStore.persist.rehydrate();

    expect(getAgendaChanges()).toEqual([]);
  });

  it("drops the previous account's queue when the stored one is corrupt", async () => {
    await useAgendaQueueStore.persist.rehydrate();
    enqueueAgendaChange(AGENDA_CHANGE);
    signIn('andre');
    await createAccountStorage('andre').setItem('agendaQueue', '{"trunc');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await useAgendaQueueStore.persist.rehydrate();

    expect(getAgendaChanges()).toEqual([]);
  });
});
