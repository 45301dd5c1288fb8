import { screen } from '@testing-library/react-native';
import { EVENT, REGISTRATION, SESSIONS } from '@/dev/fixtures/core';
import { createProblem, NETWORK_FAILURE } from '@/dev/standIns/inMemoryApi';
import { fillField, pressControl, renderApp, renderScreen, renderTab } from '../support/renderApp';

async function submitCode(joinEvent) {
  const app = await renderScreen('JoinEvent', { fixtures: { joinEvent } });
  await fillField('Event code', 'GRAND7');
  await pressControl('Join event');
  return app;
}

describe('Event List', () => {
  it('shows the dates, status and mode of an event', async () => {
    await renderApp();

    const name = 'Grand Conclave 2027, Jul 15 – 18 · Chicago, Happening now, Hybrid';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('loads after a failure is retried', async () => {
    const { api } = await renderApp({ fixtures: { listEvents: NETWORK_FAILURE } });
    await screen.findByText("That didn't load");
    api.fixtures.listEvents = { items: [EVENT] };
    await pressControl('Try again');

    expect(await screen.findByText(EVENT.name)).toBeOnTheScreen();
  });
});

describe('joining', () => {
  it('opens Event Home', async () => {
    await submitCode(REGISTRATION);

    expect(await screen.findByText('Welcome, Marcus')).toBeOnTheScreen();
  });

  it('shows "Code not found" for an unknown code', async () => {
    await submitCode(createProblem(404, 'event_code_not_found'));

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  it('sends the chosen attendance mode for a hybrid event', async () => {
    const { api } = await submitCode(
      createProblem(409, 'attendance_mode_required', { eventName: EVENT.name }),
    );
    await pressControl(/^Remote/, 'radio');
    await pressControl('Join event');

    expect(api.getRequests('joinEvent').at(-1).body).toEqual({
      code: 'GRAND7',
      attendanceMode: 'remote',
    });
  });
});

describe('Event Home', () => {
  it('shows the next starred session as up next', async () => {
    const items = [{ sessionId: SESSIONS.overlapping.id, reminderSent: false }];
    await renderTab('Home', { fixtures: { listAgendaItems: { items } } });

    expect(
      await screen.findByRole('button', { name: /^Up next, in 1 hr: Chapter Budgets/ }),
    ).toBeOnTheScreen();
  });

  it('lets a remote member join the live session with one tap', async () => {
    const event = { ...EVENT, registration: { ...REGISTRATION, attendanceMode: 'remote' } };
    await renderTab('Home', { fixtures: { listEvents: { items: [event] }, getEvent: event } });

    await pressControl('Join Opening Business Session');

    expect(await screen.findByText('Virtual room')).toBeOnTheScreen();
  });

  it('leads a member who has not checked in to his badge', async () => {
    const event = { ...EVENT, registration: { ...REGISTRATION, checkedInAt: null } };
    await renderTab('Home', { fixtures: { listEvents: { items: [event] }, getEvent: event } });

    await pressControl(/^Check in when you arrive/);

    expect(await screen.findByText('Badge code')).toBeOnTheScreen();
  });

  it('says so when staff delete the event', async () => {
    const { emitMessage } = await renderTab('Home');
    await screen.findByText('Checked in');
    await emitMessage('event.delete', { id: EVENT.id });

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});
