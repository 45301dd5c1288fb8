import { act, screen, waitFor } from '@testing-library/react-native';
import { ANNOUNCEMENT, SPONSOR } from '@/dev/fixtures/content';
import { createSessionFixture, EVENT, SESSIONS } from '@/dev/fixtures/core';
import { FakeLocalNotifier } from '@/dev/standIns/fakeLocalNotifier';
import { FakePushGateway } from '@/dev/standIns/fakePushGateway';
import { createSocketPushGateway } from '@/adapters/pushGateway';
import { presentUnseenNotifications } from '@/services/notificationAlerts';
import { convertToNotification } from '@/utils/notifications';
import { MINUTE_MS } from '@/utils/time';
import { pressControl, renderApp, renderScreen, renderTab } from '../support/renderApp';
import {
  advanceTime,
  closeApp,
  createAgenda,
  createNotification,
  createServerReminder,
  STAR_LABEL,
} from './support';

const createNotifier = (permission = 'granted') =>
  Object.assign(new FakeLocalNotifier(), { permission });
const createFeed = (...items) => ({ items, unreadCount: items.length });
const getTimeFromNow = (minuteCount) =>
  new Date(Date.now() + minuteCount * MINUTE_MS).toISOString();

async function renderWithAgenda(sessions) {
  const localNotifier = createNotifier();
  const fixtures = {
    listSessions: { items: sessions },
    listAgendaItems: createAgenda(...sessions),
  };
  const app = await renderTab('Schedule', { adapters: { localNotifier }, fixtures });
  await advanceTime(1000);
  return {
    ...app,
    localNotifier,
    getFireTimes: () =>
      [...localNotifier.scheduled.values()].map(({ fireAtMs }) => new Date(fireAtMs).toISOString()),
  };
}

describe('local reminders', () => {
  it('ask for permission at the first star, and are scheduled offline', async () => {
    const {
      adapters: { localNotifier },
      setOnline,
    } = await renderTab('Schedule');
    await screen.findByText(SESSIONS.upcoming.title);
    expect(localNotifier.permission).toBe('undetermined');

    await setOnline(false);
    await pressControl(STAR_LABEL, 'checkbox');

    await waitFor(() =>
      expect([...localNotifier.scheduled.values()]).toMatchObject([
        {
          body: 'Starts at 10:30 AM · Lakeshore Room',
          fireAtMs: Date.parse('2027-07-16T15:20:00Z'),
        },
      ]),
    );
  });

  it('are cancelled by unstarring', async () => {
    const { getFireTimes } = await renderWithAgenda([SESSIONS.upcoming]);
    await waitFor(() => expect(getFireTimes()).toHaveLength(1));

    await pressControl(STAR_LABEL, 'checkbox');

    await waitFor(() => expect(getFireTimes()).toEqual([]));
  });

  it.each([
    ['moved', { startsAt: '2027-07-16T16:00:00.000Z' }, ['2027-07-16T15:50:00.000Z']],
    ['cancelled', { isCancelled: true }, []],
  ])('follow a %s session', async (_description, fields, expectedTimes) => {
    const { emitMessage, getFireTimes } = await renderWithAgenda([SESSIONS.upcoming]);
    await waitFor(() => expect(getFireTimes()).toHaveLength(1));
    const changes = {
      sessions: [{ ...SESSIONS.upcoming, ...fields }],
      deletedSessionIds: [],
      speakers: [],
      deletedSpeakerIds: [],
    };

    await emitMessage('schedule.update', { eventId: EVENT.id, changes });

    await waitFor(() => expect(getFireTimes()).toEqual(expectedTimes));
  });

  it('cover the 60 soonest sessions', async () => {
    const sessions = Array.from({ length: 70 }, (_, index) =>
      createSessionFixture({ title: `${index}`, startsAt: getTimeFromNow(90 - index) }),
    );
    const { getFireTimes } = await renderWithAgenda(sessions);

    await waitFor(() => expect(getFireTimes()).toHaveLength(60));
    expect(getFireTimes()[0]).toBe('2027-07-16T14:41:00.000Z');
  });

  it("fire at once for a late star, and the server's reminder adds no banner", async () => {
    const session = { ...SESSIONS.upcoming, startsAt: getTimeFromNow(5) };
    const { adapters, localNotifier } = await renderWithAgenda([session]);
    await waitFor(() => expect(localNotifier.presented).toHaveLength(1));

    await act(async () => adapters.pushGateway.fireNotification(createServerReminder(session)));

    expect(localNotifier.presented).toHaveLength(1);
  });

  it("leave the banner to the server's reminder when none was scheduled", async () => {
    const { adapters, localNotifier } = await renderWithAgenda([]);

    await act(async () =>
      adapters.pushGateway.fireNotification(createServerReminder(SESSIONS.upcoming)),
    );

    expect(localNotifier.presented).toMatchObject([{ title: SESSIONS.upcoming.title }]);
  });
});

describe('the feed', () => {
  it('counts an announcement from the socket on the bell and shows it on Event Home', async () => {
    const { emitMessage } = await renderTab('Home', {
      adapters: { createPushGateway: createSocketPushGateway },
    });
    await screen.findByText(ANNOUNCEMENT.title);

    await emitMessage('announcement', {
      ...ANNOUNCEMENT,
      id: 'new',
      title: 'Fire drill',
      sentAt: getTimeFromNow(0),
    });

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Announcement.*Fire drill/ })).toBeOnTheScreen();
  });

  it('opens the target of an item and marks it as read', async () => {
    const { api } = await renderScreen('Notifications', {
      fixtures: { listNotifications: createFeed(convertToNotification(ANNOUNCEMENT)) },
    });
    await pressControl(/^Unread · Banquet/);

    expect(await screen.findByText(SESSIONS.upcoming.description)).toBeOnTheScreen();
    expect(api.getRequests('markNotificationsRead')).toMatchObject([
      { body: { ids: [ANNOUNCEMENT.id] } },
    ]);
  });

  it('marks everything as read', async () => {
    await renderScreen('Notifications', {
      fixtures: { listNotifications: createFeed(createNotification()) },
    });
    await pressControl('Mark all as read');

    expect(await screen.findByLabelText(/^Andre accepted/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Unread/)).toBeNull();
  });

  it('loses a retracted announcement', async () => {
    const { emitMessage } = await renderScreen('Notifications', {
      fixtures: { listNotifications: createFeed(convertToNotification(ANNOUNCEMENT)) },
    });
    await screen.findByText(ANNOUNCEMENT.title);

    await emitMessage('content.delete', {
      collection: 'announcements',
      eventId: EVENT.id,
      id: ANNOUNCEMENT.id,
    });

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  it('still receives items when permission is denied', async () => {
    const localNotifier = createNotifier('denied');
    const { adapters } = await renderScreen('Notifications', { adapters: { localNotifier } });
    await screen.findByText("You're all caught up");

    await act(async () => adapters.pushGateway.fireNotification(createNotification()));

    expect(
      await screen.findByRole('button', { name: /^Unread · Andre accepted/ }),
    ).toBeOnTheScreen();
    expect(localNotifier.presented).toEqual([]);
  });
});

it('shows no alert for a challenge completed with the app open', async () => {
  const localNotifier = createNotifier('granted');
  const { adapters } = await renderScreen('Notifications', { adapters: { localNotifier } });

  await act(async () =>
    adapters.pushGateway.fireNotification(createNotification({}, { kind: 'challenge' })),
  );

  expect(localNotifier.presented).toEqual([]);
});

it('registers the push token with the server', async () => {
  const { api, adapters } = await renderApp();

  await waitFor(() =>
    expect(api.getRequests('registerDevice')).toMatchObject([
      { body: { pushToken: adapters.pushGateway.tokens[0] } },
    ]),
  );
});

it("opens a cold start's tap after sign-in, above its event", async () => {
  const pushGateway = new FakePushGateway();
  pushGateway.tapNotification({ eventId: EVENT.id, link: { type: 'sponsor', id: SPONSOR.id } });
  await renderApp({ isSignedIn: false, adapters: { createPushGateway: () => pushGateway } });

  await pressControl('Sign in');
  expect(await screen.findByRole('heading', { name: SPONSOR.name })).toBeOnTheScreen();

  await pressControl('Back');
  expect(await screen.findByText('Welcome, Marcus')).toBeOnTheScreen();
});

it('shows a note in Settings when permission is denied', async () => {
  await renderScreen('Settings', { adapters: { localNotifier: createNotifier('denied') } });

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});

it('presents in the background only what the app has not seen, once', async () => {
  const seenItem = createNotification();
  const { api, adapters } = await renderApp({
    fixtures: { listNotifications: createFeed(seenItem) },
  });
  await waitFor(() => expect(api.getRequests('listNotifications')).toHaveLength(1));
  await closeApp();
  const unseenItem = createNotification(
    { title: 'Room change' },
    { id: 'unseen', createdAt: getTimeFromNow(0) },
  );
  api.fixtures.listNotifications = createFeed(unseenItem, seenItem);

  await presentUnseenNotifications();
  await presentUnseenNotifications();

  expect(adapters.localNotifier.presented).toMatchObject([{ title: 'Room change' }]);
});
