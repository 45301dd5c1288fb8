import { act, screen } from '@testing-library/react-native';
import { EVENT, FIXTURE_TIME, SESSIONS } from '@/dev/fixtures/core';

export const STAR_LABEL = `Star ${SESSIONS.upcoming.title}`;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets the throttled cache write finish, then closes the app. Storage stays as it is. */
export async function closeApp() {
  await advanceTime(3000);
  screen.unmount();
}

export function createAgenda(...sessions) {
  return { items: sessions.map(({ id }) => ({ sessionId: id, reminderSent: false })) };
}

export function createNotification(payload = {}, fields = {}) {
  return {
    id: 'notification-1',
    eventId: EVENT.id,
    kind: 'connection',
    payload: { title: 'Andre accepted your request', body: 'You are connected.', ...payload },
    createdAt: FIXTURE_TIME,
    readAt: null,
    ...fields,
  };
}

export function createServerReminder({ id, title, startsAt, room }) {
  const reminder = { sessionId: id, startsAt, room };
  return createNotification(
    { title, link: { type: 'session', id }, reminder },
    { kind: 'reminder' },
  );
}
