import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { SESSIONS } from '@/dev/fixtures/core';
import { VIRTUAL_ROOM } from '@/dev/fixtures/live';
import { createProblem, NETWORK_FAILURE } from '@/dev/standIns/inMemoryApi';
import { pressControl } from '../support/renderApp';
import { advanceSeconds, createSequence, renderSession } from './support';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const listHeartbeats = (api) => api.getRequests('recordHeartbeat').map(({ body }) => body);
const renderSessionAt = (times) =>
  renderSession({ listSessions: { items: [{ ...SESSIONS.live, ...times }] } });

async function renderRoom(fixtures = {}) {
  const app = await renderSession(fixtures, 'VirtualRoom');
  await screen.findByText('10 min more to count as attended');
  return app;
}

function changeAppState(state) {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(state)));
}

beforeEach(() => jest.clearAllMocks());

describe('Join', () => {
  it('says when it opens, and switches on by itself', async () => {
    await renderSessionAt({ startsAt: '2027-07-16T14:42:00.000Z' });
    await screen.findByText('Opens today, 9:32 AM');
    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();

    await advanceSeconds(120);

    expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  });

  it('is disabled after the end', async () => {
    await renderSessionAt({ endsAt: '2027-07-16T14:30:00.000Z' });

    expect(await screen.findByRole('button', { name: 'Join' })).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const { setOnline } = await renderSession();
    await screen.findByRole('button', { name: 'Join' });

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  });
});

describe('the player', () => {
  it('offers a retry when the stream fails', async () => {
    await renderRoom();

    fireEvent(screen.getByTestId('stream'), 'error');
    await pressControl('Try again');

    expect(screen.getByText('Connecting to the stream')).toBeOnTheScreen();
  });

  it('opens an external call in its own app, and keeps Q&A here', async () => {
    const playback = { type: 'external', url: 'https://calls.example.com/1' };

    await renderRoom({ joinVirtualRoom: { ...VIRTUAL_ROOM, playback } });

    expect(Linking.openURL.mock.calls).toEqual([[playback.url]]);
    expect(await screen.findByText('When is the budget posted?')).toBeOnTheScreen();
  });

  it('explains a refusal outside the join window', async () => {
    await renderSession(
      { joinVirtualRoom: createProblem(409, 'virtual_room_closed') },
      'VirtualRoom',
    );

    expect(await screen.findByText(/The room is open from 10 minutes before/)).toBeOnTheScreen();
  });

  it('does not join again after a reconnect', async () => {
    const { api, adapters } = await renderRoom();

    await act(async () => adapters.socket.disconnect());
    await advanceSeconds(20);

    expect(api.getRequests('joinVirtualRoom')).toHaveLength(1);
  });
});

describe('attendance', () => {
  it('sends a heartbeat every 30 seconds and on leaving', async () => {
    const { api } = await renderRoom();

    await advanceSeconds(70);
    await pressControl('Back');

    expect(listHeartbeats(api)).toEqual([
      { activeSeconds: 30, isLeaving: false },
      { activeSeconds: 30, isLeaving: false },
      { activeSeconds: 10, isLeaving: true },
    ]);
  });

  it("adds a failed heartbeat's time to the next", async () => {
    const { api } = await renderRoom({
      recordHeartbeat: createSequence(NETWORK_FAILURE, VIRTUAL_ROOM.attendance),
    });

    await advanceSeconds(60);

    expect(listHeartbeats(api)[1].activeSeconds).toBe(60);
  });

  it('reports no time spent in the background', async () => {
    const { api } = await renderRoom();
    await advanceSeconds(10);

    await changeAppState('background');
    await advanceSeconds(15);
    await changeAppState('active');
    await advanceSeconds(5);

    expect(listHeartbeats(api).map(({ activeSeconds }) => activeSeconds)).toEqual([10, 0, 5]);
  });

  it('completes without waiting for the next full interval', async () => {
    const attendances = [596, 601].map((attendedSeconds) => ({
      attendedSeconds,
      requiredSeconds: 600,
    }));
    await renderRoom({ recordHeartbeat: createSequence(...attendances) });

    await advanceSeconds(36);

    expect(screen.getByText('Attendance recorded')).toBeOnTheScreen();
  });
});
