import { screen } from '@testing-library/react-native';
import { SESSIONS, SPEAKER } from '@/dev/fixtures/core';
import { STAFF_CHALLENGE } from '@/dev/fixtures/networking';
import { createProblem } from '@/dev/standIns/inMemoryApi';
import { fillField, pressControl } from '../support/renderApp';
import { renderStaffScreen } from './support';

const STAFF_SESSION = {
  ...SESSIONS.upcoming,
  virtualRoomUrl: null,
  checkInCode: 'CV1-0',
  starCount: 3,
};

async function submitStaleSpeakerEdit() {
  const app = await renderStaffScreen(
    'SpeakerForm',
    { updateSpeaker: createProblem(409, 'stale_version') },
    { speakerId: SPEAKER.id },
  );
  await fillField('Title', 'Historian');
  await pressControl('Save');
  await screen.findByText(/Someone else edited this/);
  return app;
}

it("enters a session's times in the event's zone, whatever the device's", async () => {
  const { api } = await renderStaffScreen(
    'SessionForm',
    { createSession: STAFF_SESSION },
    {},
    { timeZone: 'Asia/Tokyo' },
  );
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
  await renderStaffScreen(
    'SessionForm',
    { getStaffSession: STAFF_SESSION },
    { sessionId: STAFF_SESSION.id },
  );
  await pressControl('Cancel session');

  expect(await screen.findByText(/starred by 3 members, so it stays/)).toBeOnTheScreen();
});

it('edits the current version of a record whose cached copy is outdated', async () => {
  const { api } = await renderStaffScreen('ConsoleChallenges', {
    updateChallenge: STAFF_CHALLENGE,
  });
  await screen.findByText(STAFF_CHALLENGE.title);
  api.fixtures.listStaffChallenges = {
    items: [{ ...STAFF_CHALLENGE, version: 2 }],
    shortfalls: [],
  };

  await pressControl(new RegExp(`^${STAFF_CHALLENGE.title}`));
  await pressControl('Save');

  expect(api.getRequests('updateChallenge')[0].body.version).toBe(2);
});

it('shows a refusal in the footer when it names no field of the form', async () => {
  const fieldErrors = [{ path: 'version', message: 'must be an integer' }];
  await renderStaffScreen('DrawingForm', {
    createDrawing: createProblem(400, 'validation_failed', { fieldErrors }),
  });
  await fillField('Prize', 'Banner');
  await pressControl('Save');

  expect(await screen.findByText(/Some of that isn't valid/)).toBeOnTheScreen();
});

it("warns of a session outside the event's dates", async () => {
  await renderStaffScreen('SessionForm');
  await fillField('Start date', '2028-07-16T14:00');

  expect(await screen.findByText("This is outside the event's dates.")).toBeOnTheScreen();
});

it("keeps a session's title while a speaker is added from its picker", async () => {
  await renderStaffScreen('SessionForm', { createSpeaker: SPEAKER });
  await fillField('Title', 'Keynote');
  await pressControl(/^Speakers:/);
  await pressControl('Add a speaker');
  await fillField('Name', SPEAKER.name);
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'New session' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Keynote');
});

it('leaves cancelled sessions out of a session picker', async () => {
  const items = [SESSIONS.live, { ...SESSIONS.upcoming, isCancelled: true }];
  await renderStaffScreen('PollForm', { listSessions: { items } });
  await pressControl(/^Session:/);

  expect(await screen.findAllByRole('radio')).toHaveLength(1);
});

it('asks before a change of format that clears the check-ins', async () => {
  const { api } = await renderStaffScreen('EventForm');
  await pressControl('Virtual', 'radio');
  await pressControl('Save');

  expect(await screen.findByText('Change the format to virtual?')).toBeOnTheScreen();
  expect(api.getRequests('updateEvent')).toEqual([]);
});
