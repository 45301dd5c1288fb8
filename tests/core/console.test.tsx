import { screen } from '@testing-library/react-native';
import { SESSIONS, SPEAKER, STAFF_PROFILE } from '@/dev/fixtures/core';
import { createProblem } from '@/dev/standIns/inMemoryApi';
import { fillField, pressControl, renderScreen } from '../support/renderApp';

const STAFF_SESSION = {
  ...SESSIONS.upcoming,
  virtualRoomUrl: null,
  checkInCode: 'CV1-0',
  starCount: 3,
};

function renderStaffScreen(name, { fixtures, ...options }) {
  return renderScreen(name, { ...options, fixtures: { getProfile: STAFF_PROFILE, ...fixtures } });
}

async function submitStaleSpeakerEdit() {
  const app = await renderStaffScreen('SpeakerForm', {
    params: { speakerId: SPEAKER.id },
    fixtures: { updateSpeaker: createProblem(409, 'stale_version') },
  });
  await fillField('Title', 'Historian');
  await pressControl('Save');
  await screen.findByText(/Someone else edited this/);
  return app;
}

it("enters a session's times in the event's zone, whatever the device's", async () => {
  const { api } = await renderStaffScreen('SessionForm', {
    timeZone: 'Asia/Tokyo',
    fixtures: { createSession: STAFF_SESSION },
  });
  await fillField('Title', 'Keynote');
  await fillField('Start time', '2027-07-16T14:00');
  await pressControl('Save');

  expect(api.getRequests('createSession')[0].body).toMatchObject({
    startsAt: '2027-07-16T19:00:00.000Z',
    endsAt: '2027-07-16T20:00:00.000Z',
  });
});

it('keeps what was typed after a stale edit', async () => {
  await submitStaleSpeakerEdit();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Historian');
});

it('overwrites the other edit only on a second save', async () => {
  const { api } = await submitStaleSpeakerEdit();
  await pressControl('Save');

  expect(api.getRequests('updateSpeaker').map(({ body }) => body.version)).toEqual([1, undefined]);
});

it('says that a starred session is cancelled and not deleted', async () => {
  await renderStaffScreen('SessionForm', {
    params: { sessionId: STAFF_SESSION.id },
    fixtures: { getStaffSession: STAFF_SESSION },
  });
  await pressControl('Cancel session');

  expect(await screen.findByText(/starred by 3 members, so it stays/)).toBeOnTheScreen();
});
