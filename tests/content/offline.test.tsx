import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { ANNOUNCEMENT, PAGES, SPONSOR } from '@/dev/fixtures/content';
import { createSessionFixture, SESSIONS, SPEAKER } from '@/dev/fixtures/core';
import { createProblem, NETWORK_FAILURE, TIMEOUT_FAILURE } from '@/dev/standIns/inMemoryApi';
import { DAY_MS } from '@/utils/time';
import {
  confirmDialog,
  pressControl,
  renderApp,
  renderScreen,
  renderTab,
} from '../support/renderApp';
import { advanceTime, closeApp, STAR_LABEL } from './support';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const ANDROID_TOTAL_LIMIT_BYTES = 6 * 1024 * 1024;

async function loadAndClose(options) {
  await renderApp(options);
  await advanceTime(3000);
  await closeApp();
}

async function starOffline() {
  const app = await renderTab('Schedule');
  await screen.findByText(SESSIONS.upcoming.title);
  await app.setOnline(false);
  await pressControl(STAR_LABEL, 'checkbox');
  return app;
}

async function listAccountKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('conclave.account.'));
}

describe('a cold start with no network', () => {
  it.each([
    ['EventTabs', ANNOUNCEMENT.title],
    ['Speakers', SPEAKER.name],
    ['Sponsors', SPONSOR.name],
    ['Pages', PAGES.welcome.title],
    ['Guides', PAGES.attire.title],
  ])('opens %s, which was never visited', async (name, expectedText) => {
    await loadAndClose();
    await renderScreen(name, { isOnline: false });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says when the data was saved, also after 40 days', async () => {
    await loadAndClose();
    jest.setSystemTime(Date.now() + 40 * DAY_MS);
    await renderScreen('Sponsors', { isOnline: false });

    expect(await screen.findByText(/Showing what was saved on Jul 16/)).toBeOnTheScreen();
  });

  it('still has the schedule after a failed refetch', async () => {
    await loadAndClose();
    const { api } = await renderApp({ fixtures: { listSessions: NETWORK_FAILURE } });
    await advanceTime(10_000);
    await advanceTime(10_000);
    expect(api.getRequests('listSessions').length).toBeGreaterThanOrEqual(3);
    await closeApp();
    await renderTab('Schedule', { isOnline: false });

    expect(await screen.findByText(SESSIONS.upcoming.title)).toBeOnTheScreen();
  });

  it("restores 1,500 sessions within Android's storage limits", async () => {
    // With these descriptions the schedule exceeds one row and has to be split.
    const items = Array.from({ length: 1500 }, (_, index) =>
      createSessionFixture({
        title: `Workshop ${index}`,
        description: 'x'.repeat(1600),
      }),
    );
    await loadAndClose({ fixtures: { listSessions: { items } } });
    const rowSizes = (await AsyncStorage.multiGet(await listAccountKeys())).map(([, value]) =>
      Buffer.byteLength(value),
    );
    const totalSize = rowSizes.reduce((sum, size) => sum + size);

    await renderScreen('SessionDetail', { isOnline: false, params: { sessionId: items[1499].id } });

    expect(await screen.findByText('Workshop 1499')).toBeOnTheScreen();
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
    expect(totalSize).toBeGreaterThan(ANDROID_ROW_LIMIT_BYTES);
    expect(totalSize).toBeLessThan(ANDROID_TOTAL_LIMIT_BYTES);
  });

  it('loads from the server when the stored cache is corrupt', async () => {
    await loadAndClose();
    await AsyncStorage.setItem(
      (await listAccountKeys()).find((key) => key.endsWith('queryIndex.0')),
      '{"trunc',
    );
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderScreen('Sponsors');

    expect(await screen.findByText(SPONSOR.name)).toBeOnTheScreen();
  });
});

describe('the agenda queue', () => {
  it('sends an offline star on reconnect', async () => {
    const { api, setOnline } = await starOffline();
    expect(api.getRequests('addAgendaItem')).toEqual([]);

    await setOnline(true);

    await waitFor(() => expect(api.getRequests('addAgendaItem')).toHaveLength(1));
  });

  it('sends only the last state of a session', async () => {
    const { api, setOnline } = await starOffline();
    await pressControl(STAR_LABEL, 'checkbox');
    await setOnline(true);

    await waitFor(() => expect(api.getRequests('removeAgendaItem')).toHaveLength(1));
    expect(api.getRequests('addAgendaItem')).toEqual([]);
  });

  it('survives a restart', async () => {
    await starOffline();
    await closeApp();
    await renderScreen('Agenda', { isOnline: false });

    expect(await screen.findByText(SESSIONS.upcoming.title)).toBeOnTheScreen();
    expect(screen.getByText('1 change saved here, waiting to sync')).toBeOnTheScreen();
  });

  it('retries after a timeout', async () => {
    const { api } = await renderTab('Schedule', { fixtures: { addAgendaItem: TIMEOUT_FAILURE } });
    await pressControl(STAR_LABEL, 'checkbox');

    await waitFor(() => expect(api.getRequests('addAgendaItem').length).toBeGreaterThan(1));
    expect(screen.getByRole('checkbox', { name: STAR_LABEL })).toBeChecked();
  });

  it('sends a toggle made while the first request is in flight', async () => {
    let finishRequest;
    const addAgendaItem = () => new Promise((resolve) => (finishRequest = resolve));
    const { api } = await renderTab('Schedule', { fixtures: { addAgendaItem } });
    await pressControl(STAR_LABEL, 'checkbox');
    await pressControl(STAR_LABEL, 'checkbox');

    finishRequest();

    await waitFor(() => expect(api.getRequests('removeAgendaItem')).toHaveLength(1));
    expect(screen.getByRole('checkbox', { name: STAR_LABEL })).not.toBeChecked();
  });

  it.each([
    [404, 'not_found'],
    [403, 'membership_required'],
  ])('drops and explains a change refused with %i', async (status, code) => {
    await renderTab('Schedule', { fixtures: { addAgendaItem: createProblem(status, code) } });
    await pressControl(STAR_LABEL, 'checkbox');

    expect(
      await screen.findByText(`${SESSIONS.upcoming.title} wasn't added to your agenda`),
    ).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: STAR_LABEL })).not.toBeChecked();
  });

  it('is replayed when the same account returns after a 401', async () => {
    const { api } = await renderTab('Schedule', {
      fixtures: { addAgendaItem: createProblem(401, 'unauthenticated') },
    });
    await pressControl(STAR_LABEL, 'checkbox');
    await screen.findByRole('button', { name: 'Sign in' });
    delete api.fixtures.addAgendaItem;

    await pressControl('Sign in');

    await waitFor(() => expect(api.getRequests('addAgendaItem')).toHaveLength(2));
  });

  it('is not replayed for another account', async () => {
    await starOffline();
    await closeApp();
    const otherToken = [{}, { sub: 'user-andre', exp: 4e9 }]
      .map((part) => `${btoa(JSON.stringify(part))}.`)
      .join('');
    const signInGateway = { startSignIn: async () => otherToken, completeSignIn: async () => {} };
    const { api } = await renderApp({ isSignedIn: false, adapters: { signInGateway } });

    await pressControl('Sign in');
    await screen.findByText('My events');
    await advanceTime(6000);

    expect(api.getRequests('addAgendaItem')).toEqual([]);
  });
});

describe('signing out', () => {
  it('warns about agenda changes that have not synced', async () => {
    await starOffline();
    await closeApp();
    await renderScreen('Settings', { isOnline: false });
    await pressControl('Sign out');

    expect(await screen.findByText(/1 agenda change hasn't synced yet/)).toBeOnTheScreen();
  });

  it('erases the cache, files and reminders', async () => {
    const { adapters } = await renderScreen('Settings');
    await adapters.localNotifier.schedule({ id: 'reminder', target: {} }, Infinity);
    await waitFor(() => expect(adapters.fileStore.uriByPath.size).toBe(1));
    expect(await listAccountKeys()).not.toEqual([]);

    await pressControl('Sign out');
    await confirmDialog('Sign out');
    await advanceTime(5000);

    expect(await listAccountKeys()).toEqual([]);
    expect(adapters.fileStore.uriByPath.size).toBe(0);
    expect(adapters.localNotifier.scheduled.size).toBe(0);
  });
});
