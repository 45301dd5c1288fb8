import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sessionAttendances } from '../src/db/schema/attendance.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
  uploadTestImage,
} from './support/factories.ts';
import { connectTestSocket } from './support/sockets.ts';
import { clock, database, startTestServer } from './support/testServer.ts';

const staff = await createTestStaff();
const secondInstance = await startTestServer();

function sendAnnouncement(event, fields = {}) {
  return staff.api
    .post(`/events/${event.id}/announcements`)
    .send({ title: 'Doors open', body: 'Black tie.', targetType: 'all', ...fields });
}

async function listTitles(member, event) {
  const { body } = await member.api.get(`/events/${event.id}/announcements`);
  return body.items.map(({ title }) => title);
}

async function createAudienceFixture() {
  const event = await createTestEvent();
  const session = await createTestSession(event);
  const members = {
    inPerson: await createTestMember(event),
    remote: await createTestMember(event, { attendanceMode: 'remote' }),
    starred: await createTestMember(event, { attendanceMode: 'remote' }),
    attended: await createTestMember(event),
  };
  await members.starred.api.put(`/agenda-items/${session.id}`);
  await database.insert(sessionAttendances).values({
    sessionId: session.id,
    eventId: event.id,
    userId: members.attended.id,
    checkedInAt: clock.now(),
  });
  return { event, session, members };
}

describe.each([
  ['all', ['inPerson', 'remote', 'starred', 'attended']],
  ['in_person', ['inPerson', 'attended']],
  ['remote', ['remote', 'starred']],
  ['session', ['starred', 'attended']],
])('audience %s', (targetType, expectedNames) => {
  it('is listed for its members only', async () => {
    const { event, session, members } = await createAudienceFixture();
    await sendAnnouncement(event, { targetType, targetId: session.id }).expect(201);

    for (const [name, member] of Object.entries(members)) {
      expect(await listTitles(member, event)).toHaveLength(expectedNames.includes(name) ? 1 : 0);
    }
  });

  it('sends nothing to a socket outside it, on another instance', async () => {
    const { event, session, members } = await createAudienceFixture();
    const channels = [
      { type: 'event', id: event.id },
      { type: 'session', id: session.id },
    ];
    const clients = {};
    for (const [name, member] of Object.entries(members)) {
      clients[name] = await connectTestSocket(member, channels, secondInstance.url);
    }

    await sendAnnouncement(event, { targetType, targetId: session.id });
    await expect.poll(() => clients[expectedNames[0]].messages).toHaveLength(1);
    await Promise.all(Object.values(clients).map((client) => client.flushMessages()));

    const receiverNames = Object.keys(clients).filter((name) => clients[name].messages.length > 0);
    expect(receiverNames).toEqual(expectedNames);
  });

  it('is counted before sending', async () => {
    const { event, session } = await createAudienceFixture();

    const { body } = await staff.api
      .get(`/events/${event.id}/announcement-audience`)
      .query({ targetType, targetId: session.id });

    expect(body.recipientCount).toBe(expectedNames.length);
  });
});

it("does not reach another event's member", async () => {
  const outsider = await createTestMember(await createTestEvent());
  await sendAnnouncement(await createTestEvent());

  expect((await outsider.api.get('/notifications')).body.items).toEqual([]);
});

it('is in the feed of a member who joins later', async () => {
  const event = await createTestEvent();
  await sendAnnouncement(event);

  const { body } = await (await createTestMember(event)).api.get('/notifications');

  expect(body.items).toMatchObject([{ kind: 'announcement', payload: { title: 'Doors open' } }]);
});

it('is stored and sent once when the request is retried', async () => {
  const event = await createTestEvent();
  const member = await createTestMember(event);
  const client = await connectTestSocket(member);
  const idempotencyKey = randomUUID();

  await Promise.all([1, 2].map(() => sendAnnouncement(event, { idempotencyKey }).expect(201)));
  clock.advanceBy(1);
  await sendAnnouncement(event, { title: 'Next' });

  expect(await listTitles(member, event)).toEqual(['Next', 'Doors open']);
  await expect
    .poll(() => client.getPayloads('announcement').map(({ title }) => title))
    .toEqual(['Doors open', 'Next']);
});

it('leaves the feed and open apps when retracted', async () => {
  const event = await createTestEvent();
  const member = await createTestMember(event);
  const client = await connectTestSocket(member);
  const { body } = await sendAnnouncement(event);

  await staff.api.delete(`/announcements/${body.id}`).expect(204);

  expect((await member.api.get('/notifications')).body).toEqual({ items: [], unreadCount: 0 });
  await expect.poll(() => client.getPayloads('content.delete')).toMatchObject([{ id: body.id }]);
});

it('can be corrected', async () => {
  const event = await createTestEvent();
  const { body } = await sendAnnouncement(event);

  await staff.api.patch(`/announcements/${body.id}`).send({ title: 'Doors open at 7' });

  expect(await listTitles(await createTestMember(event), event)).toEqual(['Doors open at 7']);
});

it('serves its image to the audience only', async () => {
  const { event, members } = await createAudienceFixture();
  const imageUrl = await uploadTestImage(staff, 'announcement_image');
  await sendAnnouncement(event, { targetType: 'remote', imageUrl });

  expect((await members.remote.api.get(imageUrl)).status).toBe(200);
  expect((await members.inPerson.api.get(imageUrl)).status).toBe(404);
});

const otherSession = await createTestSession(await createTestEvent());

it.each([
  ['a session audience without a session', { targetType: 'session' }, 'validation_failed'],
  [
    "another event's session as audience",
    { targetType: 'session', targetId: otherSession.id },
    'invalid_reference',
  ],
  [
    "a link to another event's session",
    { link: { type: 'session', id: otherSession.id } },
    'invalid_reference',
  ],
  [
    'a javascript: link',
    { link: { type: 'url', url: 'javascript:alert(1)' } },
    'validation_failed',
  ],
  ['a blank body', { body: '  ' }, 'validation_failed'],
])('refuses %s', async (_description, fields, expectedCode) => {
  expect((await sendAnnouncement(await createTestEvent(), fields)).body.code).toBe(expectedCode);
});
