import { act, screen } from '@testing-library/react-native';
import { EVENT, FIXTURE_TIME, REGISTRATION, SESSIONS, STAFF_PROFILE } from '@/dev/fixtures/core';
import { createConnectionFixture, EVENT_MEMBER } from '@/dev/fixtures/networking';
import { FakeCamera } from '@/dev/standIns/FakeCamera';
import { createProblem, TIMEOUT_FAILURE } from '@/dev/standIns/inMemoryApi';
import { fillField, pressControl, renderScreen, renderTab } from '../support/renderApp';

const CODE = 'CV1-ANDRE00000';
const registration = { ...EVENT_MEMBER.registration, checkedInAt: '2027-07-16T13:05:00.000Z' };
const CHECK_IN = {
  outcome: 'event_check_in',
  isRepeat: false,
  member: { ...EVENT_MEMBER, registration },
};
const CHALLENGE = {
  outcome: 'challenge',
  isRepeat: false,
  title: 'Sponsor hall',
  points: 50,
  totalPoints: 170,
  isQualified: true,
};
const SESSION_CHECK_IN = {
  ...CHECK_IN,
  outcome: 'session_check_in',
  sessionId: SESSIONS.live.id,
  sessionTitle: 'Opening',
  checkedInAt: FIXTURE_TIME,
};

function createConnectionResult(connectionStatus, isRepeat = false) {
  return { outcome: 'connection', isRepeat, connection: createConnectionFixture(connectionStatus) };
}

async function presentCode({ adapters }, code = CODE) {
  await screen.findByTestId('camera-preview');
  await act(async () => adapters.camera.detectCode(code));
}

function renderWithPermission(permission, permissionAnswer = 'granted') {
  const camera = Object.assign(new FakeCamera(), { permission, permissionAnswer });
  return renderTab('Scan', { adapters: { camera }, fixtures: { scanCode: CHALLENGE } });
}

describe('attendee scanner', () => {
  it.each([
    ['Request sent', createConnectionResult('requested')],
    ['Already requested', createConnectionResult('requested', true)],
    ["You're connected", createConnectionResult('connected')],
    ['Already connected', createConnectionResult('connected', true)],
    ['+50 points', CHALLENGE],
    ['Already completed', { ...CHALLENGE, isRepeat: true }],
    ['Checked in', CHECK_IN],
    ['Open session', SESSION_CHECK_IN],
    ['Code not found', createProblem(404, 'scan_code_not_found')],
    ['This code belongs to a different event.', createProblem(409, 'different_event')],
    ['Badge scanning is for in-person attendees.', createProblem(403, 'badge_scan_not_allowed')],
  ])('shows "%s"', async (expectedText, scanCode) => {
    await presentCode(await renderTab('Scan', { fixtures: { scanCode } }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the request when the other member accepts it', async () => {
    const app = await renderTab('Scan', {
      fixtures: { scanCode: createConnectionResult('requested') },
    });
    await presentCode(app);
    await screen.findByText('Request sent');

    await app.emitMessage('connection.update', createConnectionFixture('connected'));

    expect(await screen.findByText("You're connected")).toBeOnTheScreen();
  });

  it('sends the same code again after a timeout', async () => {
    const app = await renderTab('Scan', { fixtures: { scanCode: TIMEOUT_FAILURE } });
    await presentCode(app);

    await pressControl('Try again');

    expect(app.api.getRequests('scanCode').map(({ body }) => body.code)).toEqual([CODE, CODE]);
  });

  it('stops the camera while offline', async () => {
    const { setOnline } = await renderTab('Scan');
    await screen.findByTestId('camera-preview');

    await setOnline(false);

    expect(screen.getByText('Scanning needs a connection')).toBeVisible();
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  it('stops the camera on another tab', async () => {
    await renderTab('Scan');
    await screen.findByTestId('camera-preview');

    await pressControl('People', 'tab');

    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  it('refuses a remote attendee', async () => {
    const event = { ...EVENT, registration: { ...REGISTRATION, attendanceMode: 'remote' } };
    await renderTab('Scan', { fixtures: { listEvents: { items: [event] } } });

    expect(await screen.findByText('Badge scanning is for in-person attendees.')).toBeVisible();
  });
});

describe('camera access', () => {
  it('asks on first use', async () => {
    await renderWithPermission('undetermined');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('takes a typed code after a denial', async () => {
    const { api } = await renderWithPermission('undetermined', 'denied');

    await fillField('Code', 'andre-00000');
    await pressControl('Submit code');

    expect(api.getRequests('scanCode')[0].body).toEqual({ eventId: EVENT.id, code: 'andre-00000' });
  });

  it('opens Settings when the system will not ask again', async () => {
    const { adapters } = await renderWithPermission('blocked');

    await pressControl('Open Settings');

    expect(adapters.camera.settingsOpenCount).toBe(1);
  });

  it('offers typed entry when the camera fails to start', async () => {
    const { adapters } = await renderWithPermission('granted');
    await screen.findByTestId('camera-preview');

    await act(async () => adapters.camera.failToStart());

    expect(screen.getByLabelText('Code')).toBeVisible();
  });
});

describe('staff scanner', () => {
  const renderDesk = (fixtures) =>
    renderScreen('CheckInScanner', {
      fixtures: { getProfile: STAFF_PROFILE, scanCode: CHECK_IN, ...fixtures },
    });

  it('submits each badge once while it stays in view', async () => {
    const app = await renderDesk();

    for (const code of ['FIRST', 'FIRST', 'FIRST', 'SECOND', 'SECOND']) {
      await presentCode(app, code);
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }

    expect(app.api.getRequests('scanCode').map(({ body }) => body.code)).toEqual([
      'FIRST',
      'SECOND',
    ]);
  });

  it('shows the name and first time on a repeat, without Undo', async () => {
    await presentCode(await renderDesk({ scanCode: { ...CHECK_IN, isRepeat: true } }));

    expect(await screen.findByText('Today, 8:05 AM')).toBeVisible();
    expect(screen.getByText('Andre Bell')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('undoes the last check-in', async () => {
    const app = await renderDesk({ undoCheckIn: EVENT_MEMBER.registration });
    await presentCode(app);

    await pressControl('Undo');

    expect(app.api.getRequests('undoCheckIn')[0].params).toEqual({
      registrationId: registration.id,
    });
  });

  it("undoes a check-in at a session's door", async () => {
    const app = await renderDesk({ scanCode: SESSION_CHECK_IN });
    await presentCode(app);

    await pressControl('Undo');

    expect(app.api.getRequests('undoSessionCheckIn')[0].params).toEqual({
      sessionId: SESSIONS.live.id,
      userId: EVENT_MEMBER.id,
    });
  });

  it("scans at the chosen session's door", async () => {
    const app = await renderDesk({ scanCode: SESSION_CHECK_IN });
    await pressControl('Checking in at: Event desk');
    await pressControl(/^Opening Business Session/, 'radio');

    await presentCode(app);

    expect(app.api.getRequests('scanCode')[0].body).toMatchObject({
      intent: 'check_in',
      sessionId: SESSIONS.live.id,
    });
  });

  it("displays the event's check-in code", async () => {
    await renderDesk({ getEventScanCode: { code: 'CV1-EVENT12345' } });

    await pressControl('Show the check-in code');

    expect(await screen.findByText('EVENT-12345')).toBeVisible();
  });
});

describe('my badge', () => {
  it('shows the code while offline', async () => {
    const { setOnline } = await renderScreen('MyBadge');
    await screen.findByText('Marcus Reed');

    await setOnline(false);

    expect(screen.getByText('7K2M9-XQ4TD')).toBeVisible();
  });

  it('shows a reissued code at once', async () => {
    const { emitMessage } = await renderScreen('MyBadge');
    await screen.findByText('7K2M9-XQ4TD');

    await emitMessage('registration.update', { ...REGISTRATION, badgeCode: 'CV1-AAAAABBBBB' });

    expect(await screen.findByText('AAAAA-BBBBB')).toBeVisible();
  });
});
