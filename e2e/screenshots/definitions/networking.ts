import { createMember } from '../../support/api';
import { expect, fillField, openScreen, pressControl } from '../../support/app';
import { installCamera } from '../../support/camera';
import { NEW_MEMBER } from '../support/screenDefinition';
import { createTemporaryEvent } from '../support/temporaryEvents';

function getAttendeeParams(connectionStatus) {
  return async ({ list }) => {
    const connections = await list('connections');
    const { attendee } = connections.find(
      ({ attendee }) => attendee.connectionStatus === connectionStatus,
    );
    return { userId: attendee.id };
  };
}

async function getOpenDrawingParams({ list }) {
  return { drawingId: (await list('drawings')).find(({ drawnAt }) => !drawnAt).id };
}

async function openCamera(page, { event }, screen = 'EventTabs') {
  await installCamera(page);
  await openScreen(page, screen, { eventId: event.id, screen: 'Scan' });
  await expect(page.getByRole('button', { name: 'Enter code' })).toBeVisible();
}

/** Puts `user` and one other member in a temporary event, both checked in unless stated. */
async function joinTemporaryEvent(user, isCheckedIn = true) {
  const { event, staff } = await createTemporaryEvent();
  const member = await createMember(event, {
    displayName: 'Christopher Abernathy-Montgomery III',
    position: 'Treasurer',
  });
  const { badgeCode } = await user.call('POST', '/registrations', {
    code: event.code,
    attendanceMode: 'in_person',
  });
  for (const code of isCheckedIn ? [badgeCode, member.registration.badgeCode] : []) {
    await staff.call('POST', '/scan', { eventId: event.id, code, intent: 'check_in' });
  }
  return { event, staff, member, badgeCode };
}

/** Another member scans the user's badge. Accepting him completes a challenge. */
async function showBadgeRequest(page, { user }) {
  const { event, staff, member, badgeCode } = await joinTemporaryEvent(user);
  await staff.call('POST', `/events/${event.id}/challenges`, {
    title: 'Meet your first brother',
    kind: 'meet_brothers',
    targetCount: 1,
    points: 50,
  });
  await page.reload();
  await openScreen(page, 'EventTabs', { eventId: event.id });
  await page.getByText('Checked in').waitFor();
  await member.call('POST', '/scan', { eventId: event.id, code: badgeCode });
  await page.getByRole('dialog', { name: 'Your badge was scanned' }).waitFor();
}

/** Runs in the page. The celebration would otherwise close before its last profile is captured. */
function ignoreCelebrationTimeout() {
  const celebrationDurationMs = 3000;
  const originalSetTimeout = window.setTimeout;
  window.setTimeout = (handler, delayMs, ...rest) =>
    delayMs === celebrationDurationMs ? 0 : originalSetTimeout(handler, delayMs, ...rest);
}

/** Shows the scanner's answer to a badge, a challenge code or an unknown code. */
function showScanResult(codeType, screen?: string) {
  return async (page, { user }) => {
    const { event, staff, member } = await joinTemporaryEvent(user, screen !== 'CheckInScanner');
    const { qrSecret } = await staff.call('POST', `/events/${event.id}/challenges`, {
      title: "Find the founders' exhibit",
      kind: 'qr_scan',
      points: 50,
    });
    const codes = { badge: member.registration.badgeCode, challenge: qrSecret, unknown: 'XXXXX' };
    await page.reload();
    await openCamera(page, { event }, screen);
    await pressControl(page, 'Enter code');
    await fillField(page, 'Code', codes[codeType]);
    await pressControl(page, 'Submit code');
  };
}

export const networkingDefinitions = [
  { name: 'people', tab: 'People' },
  { name: 'connections', screen: 'Connections' },
  {
    name: 'attendee-incoming',
    screen: 'AttendeeProfile',
    getParams: getAttendeeParams('incoming'),
  },
  {
    name: 'attendee-connected',
    screen: 'AttendeeProfile',
    getParams: getAttendeeParams('connected'),
  },
  { name: 'my-badge', screen: 'MyBadge' },
  { name: 'challenges', screen: 'Challenges' },
  {
    name: 'challenges-rules',
    screen: 'Challenges',
    interact: (page) => pressControl(page, 'Drawing rules'),
  },
  { name: 'challenges-remote', login: 'jose', screen: 'Challenges' },
  { name: 'leaderboard', screen: 'Leaderboard' },
  { name: 'scan', interact: openCamera },
  { name: 'scan-denied', tab: 'Scan' },
  { name: 'scan-remote', login: 'jose', tab: 'Scan' },
  { name: 'scan-badge', login: NEW_MEMBER, interact: showScanResult('badge') },
  { name: 'scan-challenge', login: NEW_MEMBER, interact: showScanResult('challenge') },
  { name: 'scan-not-found', login: NEW_MEMBER, interact: showScanResult('unknown') },
  {
    name: 'event-home-before-check-in',
    login: NEW_MEMBER,
    async interact(page, { user }) {
      const { event } = await joinTemporaryEvent(user, false);
      await page.reload();
      await openScreen(page, 'EventTabs', { eventId: event.id });
      await page.getByText('Not checked in').waitFor();
    },
  },
  { name: 'badge-request', login: NEW_MEMBER, interact: showBadgeRequest },
  {
    name: 'challenge-celebration',
    login: NEW_MEMBER,
    async interact(page, demo) {
      await showBadgeRequest(page, demo);
      await page.evaluate(ignoreCelebrationTimeout);
      await pressControl(page, 'Accept');
      await page.getByText('+50 points').waitFor();
    },
  },
  { name: 'console-home', login: 'theo', screen: 'Console' },
  {
    name: 'console-setup',
    login: 'theo',
    async interact(page) {
      const { event } = await createTemporaryEvent();
      await page.reload();
      await openScreen(page, 'Console', { eventId: event.id });
    },
  },
  { name: 'console-check-in', login: 'theo', interact: showScanResult('badge', 'CheckInScanner') },
  { name: 'console-check-in-denied', login: 'theo', screen: 'CheckInScanner' },
  { name: 'console-members', login: 'theo', screen: 'ConsoleMembers' },
  {
    name: 'console-member',
    login: 'theo',
    screen: 'ConsoleMember',
    getParams: async ({ list }) => ({ registrationId: (await list('members'))[0].registration.id }),
  },
  { name: 'console-drawing-form', login: 'theo', screen: 'DrawingForm' },
  {
    name: 'console-check-in-code',
    login: 'theo',
    screen: 'ScanCode',
    getParams: ({ event }) => ({ type: 'event', id: event.id, name: event.name }),
  },
  { name: 'console-staff', login: 'theo', screen: 'ConsoleStaff' },
  { name: 'console-challenges', login: 'theo', screen: 'ConsoleChallenges' },
  {
    name: 'console-challenge-form',
    login: 'theo',
    screen: 'ChallengeForm',
    interact: (page) => pressControl(page, 'Attend sessions', 'radio'),
  },
  { name: 'console-drawings', login: 'theo', screen: 'ConsoleDrawings' },
  {
    name: 'console-drawing',
    login: 'theo',
    screen: 'DrawingRunner',
    getParams: getOpenDrawingParams,
  },
  {
    name: 'console-drawing-winner',
    login: 'theo',
    screen: 'ConsoleDrawings',
    interact: (page) => pressControl(page, /^Chapter banner set/),
  },
];
