import { createEvent, createMember, createStaff } from './support/api';
import { expect, fillField, getVisibleText, openScreen, pressControl, test } from './support/app';
import { installCamera, showToCamera } from './support/camera';

const MARCUS = {
  displayName: 'Marcus Reed',
  socialLinks: [{ type: 'website', url: 'example.org/marcus' }],
};
const ANDRE = {
  displayName: 'Andre Bell',
  socialLinks: [{ type: 'website', url: 'example.org/andre' }],
};

let staff;
let event;

test.beforeEach(async () => {
  staff = await createStaff();
  event = await createEvent(staff, { drawingThreshold: 50 });
});

async function createOnSiteMember(profile) {
  const member = await createMember(event, profile);
  const code = member.registration.badgeCode;
  await staff.call('POST', '/scan', { eventId: event.id, code, intent: 'check_in' });
  return member;
}

async function openEvent(openApp, user) {
  const page = await openApp(user);
  await pressControl(page, /^Spring Conclave/);
  return page;
}

async function openScanner(page) {
  await installCamera(page);
  await pressControl(page, 'Scan', 'tab');
}

async function openProfile(page, displayName) {
  await pressControl(page, /^People/, 'tab');
  await pressControl(page, new RegExp(`^${displayName}`));
}

test('check 5: links are hidden until a request is accepted, then visible to both', async ({
  openApp,
}) => {
  const marcusPage = await openEvent(openApp, await createMember(event, MARCUS));
  const andrePage = await openEvent(openApp, await createMember(event, ANDRE));
  await openProfile(andrePage, 'Marcus Reed');
  await openProfile(marcusPage, 'Andre Bell');
  await expect(getVisibleText(marcusPage, 'Links are private')).toBeVisible();
  await expect(marcusPage.getByText('example.org/andre')).toHaveCount(0);

  await pressControl(marcusPage, 'Connect');
  await pressControl(andrePage, 'Accept');

  await expect(getVisibleText(marcusPage, 'example.org/andre')).toBeVisible();
  await expect(getVisibleText(andrePage, 'example.org/marcus')).toBeVisible();
});

test("check 6: scanning the requester's badge accepts his request at once", async ({ openApp }) => {
  const marcusPage = await openEvent(openApp, await createOnSiteMember(MARCUS));
  const andrePage = await openEvent(openApp, await createOnSiteMember(ANDRE));
  await openProfile(marcusPage, 'Andre Bell');
  await pressControl(marcusPage, 'Connect');
  await expect(marcusPage.getByRole('button', { name: 'Withdraw request' })).toBeVisible();
  await openScreen(marcusPage, 'MyBadge', { eventId: event.id });

  await openScanner(andrePage);
  await showToCamera(andrePage, marcusPage);

  await expect(andrePage.getByRole('heading', { name: "You're connected" })).toBeVisible();
  await pressControl(marcusPage, 'Back');
  await expect(getVisibleText(marcusPage, 'example.org/andre')).toBeVisible();
});

test('a scanned member accepts with one tap, and the scanner sees it', async ({ openApp }) => {
  const marcusPage = await openEvent(openApp, await createOnSiteMember(MARCUS));
  const andrePage = await openEvent(openApp, await createOnSiteMember(ANDRE));
  await pressControl(marcusPage, 'My badge');
  await openScanner(andrePage);
  await showToCamera(andrePage, marcusPage);
  await expect(andrePage.getByRole('heading', { name: 'Request sent' })).toBeVisible();

  await pressControl(marcusPage, 'Accept');

  await expect(andrePage.getByRole('heading', { name: "You're connected" })).toBeVisible();
});

test('check 7: badge scanning is refused by and of a remote attendee', async ({ openApp }) => {
  const refusal = 'Badge scanning is for in-person attendees.';
  const remoteMember = await createMember(event, { ...ANDRE, attendanceMode: 'remote' });
  const remotePage = await openEvent(openApp, remoteMember);
  const onSitePage = await openEvent(openApp, await createOnSiteMember(MARCUS));

  await pressControl(remotePage, 'Scan', 'tab');
  await pressControl(onSitePage, 'Scan', 'tab');
  await fillField(onSitePage, 'Code', remoteMember.registration.badgeCode);
  await pressControl(onSitePage, 'Submit code');

  await expect(getVisibleText(remotePage, refusal)).toBeVisible();
  await expect(getVisibleText(onSitePage, refusal)).toBeVisible();
});

test('check 8: a QR challenge qualifies the member, and a second scan adds nothing', async ({
  openApp,
}) => {
  const staffPage = await openApp(staff);
  await openScreen(staffPage, 'ConsoleChallenges', { eventId: event.id });
  await pressControl(staffPage, 'Add challenge');
  await fillField(staffPage, 'Title', 'Find the charter');
  await fillField(staffPage, 'Points', '50');
  await pressControl(staffPage, 'Save');
  await pressControl(staffPage, /^Find the charter/);
  await pressControl(staffPage, /^QR code/);
  const page = await openEvent(openApp, await createOnSiteMember(MARCUS));

  await openScanner(page);
  await showToCamera(page, staffPage);
  await expect(getVisibleText(page, '+50 points')).toBeVisible();
  await pressControl(page, 'Close');
  await pressControl(page, 'Enter code');
  await fillField(page, 'Code', await getVisibleText(staffPage, /^\w{5}-\w{5}$/).innerText());
  await pressControl(page, 'Submit code');
  await expect(page.getByRole('heading', { name: 'Already completed' })).toBeVisible();
  await pressControl(page, 'See challenges');

  await expect(page.getByLabel('Your points: 50')).toBeVisible();
  await expect(getVisibleText(page, "You're qualified for the drawing")).toBeVisible();
});

test("staff scan a badge and undo it, and the member's chip follows", async ({ openApp }) => {
  const page = await openEvent(openApp, await createMember(event, MARCUS));
  const staffPage = await openApp(staff);
  await pressControl(page, 'My badge');
  await installCamera(staffPage);
  await openScreen(staffPage, 'Console', { eventId: event.id });
  await pressControl(staffPage, 'Check in');

  await showToCamera(staffPage, page);
  await expect(getVisibleText(staffPage, 'Marcus Reed')).toBeVisible();
  await pressControl(page, 'Back');
  await expect(getVisibleText(page, 'Checked in')).toBeVisible();
  await pressControl(staffPage, 'Undo');

  await expect(getVisibleText(page, 'Checked in')).toHaveCount(0);
});

test('staff run a drawing, and the winner sees it', async ({ openApp }) => {
  await staff.call('PATCH', `/events/${event.id}`, { drawingThreshold: 0 });
  const page = await openEvent(openApp, await createMember(event, MARCUS));
  await pressControl(page, 'Challenges');
  const staffPage = await openApp(staff);
  await openScreen(staffPage, 'ConsoleDrawings', { eventId: event.id });
  await pressControl(staffPage, 'Add drawing');
  await fillField(staffPage, 'Prize', 'Chapter banner');
  await pressControl(staffPage, 'Save');
  await pressControl(staffPage, /^Chapter banner/);

  await pressControl(staffPage, 'Draw the winner');

  await expect(getVisibleText(staffPage, 'Marcus Reed')).toBeVisible();
  await expect(getVisibleText(page, 'You won')).toBeVisible();
});
