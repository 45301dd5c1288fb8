import { createEvent, createMember, signInAs } from '../support/api';
import { expect, fillField, openScreen, pressControl, test } from '../support/app';
import { installCamera } from '../support/camera';
import { defineScreenshots } from '../support/screenshots';

function getAttendeeParams(connectionStatus) {
  return async ({ list }) => {
    const connections = await list('connections');
    const { attendee } = connections.find(({ attendee }) => attendee.connectionStatus === connectionStatus);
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

const temporaryEventIds = [];

/** An event for one screenshot, so that the demo convention stays unchanged for the others. */
async function createTemporaryEvent() {
  const staff = await signInAs('demo-theo');
  const event = await createEvent(staff, { drawingThreshold: 50 });
  temporaryEventIds.push(event.id);
  return { event, staff };
}

test.afterEach(async () => {
  const staff = await signInAs('demo-theo');
  for (const eventId of temporaryEventIds.splice(0)) await staff.call('DELETE', `/events/${eventId}`);
});

/** Shows the scanner's answer to a badge, a challenge code or an unknown code. */
function showScanResult(codeType, screen?: string) {
  return async (page, { user }) => {
    const { event, staff } = await createTemporaryEvent();
    const member = await createMember(event, { displayName: 'Christopher Abernathy-Montgomery III', position: 'Treasurer' });
    const { qrSecret } = await staff.call('POST', `/events/${event.id}/challenges`, { title: "Find the founders' exhibit", kind: 'qr_scan', points: 50 });
    const { badgeCode } = await user.call('POST', '/registrations', { code: event.code, attendanceMode: 'in_person' });
    for (const code of screen ? [] : [badgeCode, member.registration.badgeCode]) {
      await staff.call('POST', '/scan', { eventId: event.id, code, intent: 'check_in' });
    }
    const codes = { badge: member.registration.badgeCode, challenge: qrSecret, unknown: 'XXXXX' };
    await page.reload();
    await openCamera(page, { event }, screen);
    await pressControl(page, 'Enter code');
    await fillField(page, 'Code', codes[codeType]);
    await pressControl(page, 'Submit code');
  };
}

defineScreenshots([
  { name: 'people', tab: 'People' },
  { name: 'connections', screen: 'Connections' },
  { name: 'attendee-incoming', screen: 'AttendeeProfile', getParams: getAttendeeParams('incoming') },
  { name: 'attendee-connected', screen: 'AttendeeProfile', getParams: getAttendeeParams('connected') },
  { name: 'my-badge', screen: 'MyBadge' },
  { name: 'challenges', screen: 'Challenges' },
  { name: 'challenges-rules', screen: 'Challenges', interact: (page) => pressControl(page, 'Drawing rules') },
  { name: 'leaderboard', screen: 'Leaderboard' },
  { name: 'scan', interact: openCamera },
  { name: 'scan-denied', tab: 'Scan' },
  { name: 'scan-remote', login: 'jose', tab: 'Scan' },
  { name: 'scan-badge', login: 'andre', interact: showScanResult('badge') },
  { name: 'scan-challenge', login: 'andre', interact: showScanResult('challenge') },
  { name: 'scan-not-found', login: 'andre', interact: showScanResult('unknown') },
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
  { name: 'console-check-in-code', login: 'theo', screen: 'CheckInScanner', interact: (page) => pressControl(page, 'Show the check-in code') },
  { name: 'console-members', login: 'theo', screen: 'ConsoleMembers' },
  { name: 'console-member', login: 'theo', screen: 'ConsoleMembers', interact: (page) => pressControl(page, /^Andre Bell/) },
  { name: 'console-staff', login: 'theo', screen: 'ConsoleStaff' },
  { name: 'console-challenges', login: 'theo', screen: 'ConsoleChallenges' },
  { name: 'console-challenge-form', login: 'theo', screen: 'ChallengeForm', interact: (page) => pressControl(page, 'Attend sessions', 'radio') },
  { name: 'console-drawings', login: 'theo', screen: 'ConsoleDrawings' },
  { name: 'console-drawing', login: 'theo', screen: 'DrawingRunner', getParams: getOpenDrawingParams },
  { name: 'console-drawing-winner', login: 'theo', screen: 'ConsoleDrawings', interact: (page) => pressControl(page, /^Chapter banner set/) },
]);
