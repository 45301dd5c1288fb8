import { screen, waitFor } from '@testing-library/react-native';
import { EVENT, SESSIONS, SPEAKER } from '@/dev/fixtures/core';
import { fillField, pressControl, renderScreen, renderTab } from '../support/renderApp';

const createAgenda = (...sessions) => ({
  items: sessions.map(({ id }) => ({ sessionId: id, reminderSent: false })),
});

describe('Schedule', () => {
  it("opens on today's sessions", async () => {
    await renderTab('Schedule');

    expect(await screen.findByRole('tab', { name: 'Fri 16', selected: true })).toBeOnTheScreen();
  });

  it('shows the event time as a second line in another zone', async () => {
    await renderTab('Schedule', { timeZone: 'America/New_York' });

    expect(await screen.findByText('10:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('9:00 AM event time (CDT)')).toBeOnTheScreen();
  });

  it('filters by track', async () => {
    await renderTab('Schedule');
    await pressControl('Leadership', 'radio');

    expect(await screen.findByText(SESSIONS.upcoming.title)).toBeOnTheScreen();
    expect(screen.queryByText(SESSIONS.live.title)).toBeNull();
  });

  it('searches every day', async () => {
    await renderTab('Schedule');
    await fillField('Search sessions or speakers', 'reception');

    expect(await screen.findByText(SESSIONS.yesterday.title)).toBeOnTheScreen();
  });

  it('searches speaker names without their accents', async () => {
    await renderTab('Schedule');
    await fillField('Search sessions or speakers', 'okafor jose');

    expect(await screen.findByText(SESSIONS.upcoming.title)).toBeOnTheScreen();
    expect(screen.queryByText(SESSIONS.overlapping.title)).toBeNull();
  });

  it('sends a star to the server', async () => {
    const { api } = await renderTab('Schedule');
    await pressControl(`Star ${SESSIONS.upcoming.title}`, 'checkbox');

    await waitFor(() =>
      expect(api.getRequests('addAgendaItem')).toMatchObject([
        { params: { sessionId: SESSIONS.upcoming.id } },
      ]),
    );
  });

  it("applies staff's edit without a request", async () => {
    const { api, emitMessage } = await renderTab('Schedule');
    await screen.findByText(SESSIONS.upcoming.title);
    const sessions = [{ ...SESSIONS.upcoming, title: 'Renamed' }];
    const changes = { sessions, deletedSessionIds: [], speakers: [], deletedSpeakerIds: [] };
    await emitMessage('schedule.update', { eventId: EVENT.id, changes });

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
    expect(api.getRequests('listSessions')).toHaveLength(1);
  });
});

describe('My Agenda', () => {
  it('has an empty state', async () => {
    await renderScreen('Agenda');

    expect(await screen.findByText('Star sessions to build your agenda.')).toBeOnTheScreen();
  });

  it('flags overlapping sessions but not back-to-back ones', async () => {
    const listAgendaItems = createAgenda(SESSIONS.live, SESSIONS.upcoming, SESSIONS.overlapping);
    await renderScreen('Agenda', { fixtures: { listAgendaItems } });

    const flags = await screen.findAllByText(/^Overlaps with/);
    expect(flags).toHaveLength(2);
  });
});

it("leads from a session to its speaker's biography", async () => {
  await renderScreen('SessionDetail', { params: { sessionId: SESSIONS.upcoming.id } });
  await pressControl(new RegExp(SPEAKER.name));

  expect(await screen.findByText(SPEAKER.bio)).toBeOnTheScreen();
});
