import { downloadFile } from './console/downloads';
import { createEvent, createMember, createStaff } from './support/api';
import { chooseFile, expect, getVisibleText, openScreen, pressControl, test } from './support/app';

const SCHEDULE = `Title;Date;Start;End;Room
Opening Keynote;7/15/31;9:00 AM;10:00 AM;Ballroom
Budget Clinic;7/15/31;2:00 PM;3:00 PM;Salon A
Golf Outing;7/16/31;TBD;;`;

const REVISED_SCHEDULE = `Title;Date;Start;End;Room
Opening Keynote;7/15/31;9:00 AM;10:00 AM;Ballroom
Budget Clinic;7/15/31;2:00 PM;3:00 PM;Salon B`;

let event;
let member;
let page;

test.beforeEach(async ({ openApp }) => {
  const staff = await createStaff();
  event = await createEvent(staff, {
    startsAt: '2031-07-15T13:00:00Z',
    endsAt: '2031-07-18T22:00:00Z',
  });
  member = await createMember(event);
  page = await openApp(staff);
  await openScreen(page, 'Console', { eventId: event.id });
});

async function previewSchedule(content) {
  await pressControl(page, 'Import');
  await chooseFile(page, 'Choose a file', 'schedule.csv', content);
}

test('staff import a schedule, and a revised one moves a starred session', async ({ openApp }) => {
  await pressControl(page, 'Sessions');
  await previewSchedule(SCHEDULE);
  await expect(getVisibleText(page, 'Row 4 · Golf Outing')).toBeVisible();
  await pressControl(page, 'Import 2 changes');
  await expect(
    page.getByRole('button', { name: /^Budget Clinic.*2:00.*3:00.PM · Salon A/ }),
  ).toBeVisible();

  const memberPage = await openApp(member);
  await pressControl(memberPage, /^Spring Conclave/);
  await pressControl(memberPage, 'Schedule', 'tab');
  const starResponse = memberPage.waitForResponse(
    (response) =>
      response.request().method() === 'PUT' && response.url().includes('/agenda-items/'),
  );
  await pressControl(memberPage, 'Star Budget Clinic', 'checkbox');
  await starResponse;
  await pressControl(memberPage, 'My agenda · 1');

  await previewSchedule(REVISED_SCHEDULE);
  await expect(page.getByLabel('1 unchanged')).toBeVisible();
  await pressControl(page, 'Import 1 change');

  await expect(memberPage.getByRole('button', { name: /^Budget Clinic.*Salon B/ })).toBeVisible();
});

test('staff download the badge sheets', async () => {
  await pressControl(page, 'Print');

  expect(await downloadFile(page, /^Badge sheets, 1 badge/)).toEqual({
    name: 'Badge sheets.pdf',
    text: expect.stringMatching(/^%PDF-.*%%EOF\s*$/s),
  });
});

test('staff export the registrations', async () => {
  await pressControl(page, 'Export reports');

  expect(await downloadFile(page, /^Registrations/)).toEqual({
    name: 'Registrations.csv',
    text: expect.stringContaining('Marcus Reed,Gamma Delta'),
  });
});
