import { screen, waitFor } from '@testing-library/react-native';
import { getSessionTags } from '@/components/schedule/SessionTags';
import { createSessionFixture, SESSIONS } from '@/dev/fixtures/core';
import { useSessionStar } from '@/services/agenda';
import { advanceTime } from '../content/support';
import { fillField, pressControl, renderTab } from '../support/renderApp';

// Each session card calls the first once per render, and each star the second.
jest.mock('@/components/schedule/SessionTags', () => {
  const module = jest.requireActual('@/components/schedule/SessionTags');
  return { ...module, getSessionTags: jest.fn(module.getSessionTags) };
});
jest.mock('@/services/agenda', () => {
  const module = jest.requireActual('@/services/agenda');
  return { ...module, useSessionStar: jest.fn(module.useSessionStar) };
});

const { startsAt, endsAt } = SESSIONS.upcoming;
const items = Array.from({ length: 1500 }, (_, index) =>
  createSessionFixture({ title: `Workshop ${index}`, startsAt, endsAt }),
);

async function renderLargeSchedule() {
  const app = await renderTab('Schedule', { fixtures: { listSessions: { items } } });
  await screen.findByLabelText('Star Workshop 1');
  await advanceTime(2000);
  return app;
}

it('mounts only the sessions near the screen', async () => {
  await renderLargeSchedule();

  expect(screen.getAllByLabelText(/^Star /).length).toBeLessThan(50);
});

it('re-renders one row for a star, from the tap until the server has confirmed it', async () => {
  const { api } = await renderLargeSchedule();
  getSessionTags.mockClear();
  useSessionStar.mockClear();

  await pressControl('Star Workshop 1', 'checkbox');
  await waitFor(() => expect(api.getRequests('addAgendaItem')).toHaveLength(1));
  await advanceTime(2000);

  const renderedIds = new Set([
    ...getSessionTags.mock.calls.map(([session]) => session.id),
    ...useSessionStar.mock.calls.map(([, sessionId]) => sessionId),
  ]);
  expect([...renderedIds]).toEqual([items[1].id]);
});

it('does not re-render the rows that a further keystroke leaves in place', async () => {
  await renderLargeSchedule();
  await fillField('Search sessions or speakers', 'work');
  await advanceTime(2000);
  getSessionTags.mockClear();

  await fillField('Search sessions or speakers', 'works');

  expect(getSessionTags).not.toHaveBeenCalled();
});
