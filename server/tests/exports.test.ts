import Papa from 'papaparse';
import { beforeEach, expect, it } from 'vitest';
import { sessionAttendances } from '../src/db/schema/attendance.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';
import { createTestChallenge, submitScan } from './support/networking.ts';
import { database, START_TIME } from './support/testServer.ts';

const staff = await createTestStaff();
let event;

beforeEach(async () => {
  event = await createTestEvent({ drawingThreshold: 50 });
});

async function downloadRows(path) {
  const { text } = await staff.api.get(path).expect(200);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

const downloadEventRows = (name) => downloadRows(`/events/${event.id}/exports/${name}`);

it('starts with a byte-order mark', async () => {
  const { body } = await staff.api.get(`/events/${event.id}/exports/points`).responseType('blob');

  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('keeps a name that looks like a formula as text', async () => {
  await createTestMember(event, { displayName: '=SUM(A1)' });

  expect(await downloadEventRows('registrations')).toMatchObject([{ Name: "'=SUM(A1)" }]);
});

it("gives check-in times in the event's zone", async () => {
  await createTestMember(event, { checkedInAt: START_TIME });

  expect(await downloadEventRows('registrations')).toMatchObject([
    { 'Checked in (America/Chicago)': '2027-07-15 09:00' },
  ]);
});

it('exports minutes spent in the virtual room', async () => {
  const [member, session] = [await createTestMember(event), await createTestSession(event)];
  await database
    .insert(sessionAttendances)
    .values({ eventId: event.id, sessionId: session.id, userId: member.id, virtualSeconds: 750 });

  expect(await downloadEventRows('attendance')).toMatchObject([
    { Session: session.title, 'Minutes online': '12' },
  ]);
});

it('exports points, highest first', async () => {
  await createTestMember(event, { displayName: 'Abe' });
  const member = await createTestMember(event, { displayName: 'Zed', checkedInAt: START_TIME });
  await submitScan(member, event, (await createTestChallenge(event)).qrSecret);

  expect(await downloadEventRows('points')).toMatchObject([
    { Name: 'Zed', Points: '50', 'Qualified for drawings': 'Yes' },
    { Name: 'Abe', Points: '0', 'Qualified for drawings': 'No' },
  ]);
});

it('exports survey answers without names', async () => {
  const questions = [{ id: 'comments', type: 'text', prompt: 'Comments?' }];
  const { body: survey } = await staff.api
    .post(`/events/${event.id}/surveys`)
    .send({ title: 'Survey', questions })
    .expect(201);
  const answers = [{ questionId: survey.questions[0].id, value: 'Great,\nthanks' }];
  await (
    await createTestMember(event)
  ).api
    .post(`/surveys/${survey.id}/responses`)
    .send({ answers });

  expect(await downloadRows(`/surveys/${survey.id}/exports/answers`)).toEqual([
    { 'Comments?': 'Great,\nthanks' },
  ]);
});
