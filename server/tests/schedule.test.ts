import { beforeEach, describe, expect, it } from 'vitest';
import { agendaItems } from '../src/db/schema/schedule.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
  getTimeFromNow,
} from './support/factories.ts';
import { listNotificationTitles } from './support/networking.ts';
import { database } from './support/testServer.ts';

const staff = await createTestStaff();
let event;
let member;

beforeEach(async () => {
  event = await createTestEvent();
  member = await createTestMember(event);
});

const getSchedule = () => member.api.get(`/events/${event.id}/sessions`);
const listSessions = async () => (await getSchedule()).body.items;
const listAgenda = async () => (await member.api.get(`/events/${event.id}/agenda`)).body.items;

async function createSpeaker(fields, eventId = event.id) {
  return (await staff.api.post(`/events/${eventId}/speakers`).send(fields).expect(201)).body;
}

async function createStarredSession(fields = {}) {
  const session = await createTestSession(event, fields);
  await member.api.put(`/agenda-items/${session.id}`).expect(204);
  return session;
}

describe('the schedule', () => {
  it('is sorted by start', async () => {
    await createTestSession(event, { title: 'Later', startsAt: getTimeFromNow(120) });
    await createTestSession(event, { title: 'Earlier', startsAt: getTimeFromNow(30) });

    expect((await listSessions()).map(({ title }) => title)).toEqual(['Earlier', 'Later']);
  });

  it('answers 304 while it is unchanged', async () => {
    const { headers } = await getSchedule();

    expect((await getSchedule().set('If-None-Match', headers.etag)).status).toBe(304);
  });

  it('shows an edit although the previous body was cached', async () => {
    const session = await createTestSession(event);
    await getSchedule();
    await staff.api.patch(`/sessions/${session.id}`).send({ title: 'Renamed' });

    expect(await listSessions()).toMatchObject([{ title: 'Renamed' }]);
  });

  it('is sent uncompressed to a client that does not accept gzip', async () => {
    const response = await getSchedule().set('Accept-Encoding', 'identity');

    expect([response.headers['content-encoding'], response.body]).toEqual([
      undefined,
      { items: [] },
    ]);
  });

  it('withholds the stream address and the check-in code', async () => {
    await createTestSession(event, { virtualRoomUrl: 'https://stream.example.org/secret' });

    expect((await getSchedule()).text).not.toMatch(/stream\.example|CV1-/);
  });
});

describe('speakers', () => {
  it('are listed featured first', async () => {
    await createSpeaker({ name: 'Adams' });
    await createSpeaker({ name: 'Young', featured: true });

    const { body } = await member.api.get(`/events/${event.id}/speakers`);
    expect(body.items.map(({ name }) => name)).toEqual(['Young', 'Adams']);
  });

  it('keep the order in which they were assigned to a session', async () => {
    const speakers = [
      await createSpeaker({ name: 'Young' }),
      await createSpeaker({ name: 'Adams' }),
    ];
    const speakerIds = speakers.map(({ id }) => id);
    await createTestSession(event, { speakerIds });

    expect(await listSessions()).toMatchObject([{ speakerIds }]);
  });

  it('of another event cannot be assigned', async () => {
    const speaker = await createSpeaker({ name: 'Adams' }, (await createTestEvent()).id);
    const { id } = await createTestSession(event);

    const response = await staff.api.patch(`/sessions/${id}`).send({ speakerIds: [speaker.id] });

    expect(response.body.code).toBe('invalid_reference');
  });

  it('are removed from their sessions when deleted', async () => {
    const speaker = await createSpeaker({ name: 'Adams' });
    await createTestSession(event, { speakerIds: [speaker.id] });
    await staff.api.delete(`/speakers/${speaker.id}`).expect(204);

    expect(await listSessions()).toMatchObject([{ speakerIds: [] }]);
  });
});

describe('the agenda', () => {
  it('holds a session once however often it is starred', async () => {
    const session = await createStarredSession();
    await member.api.put(`/agenda-items/${session.id}`).expect(204);

    expect(await listAgenda()).toMatchObject([{ sessionId: session.id }]);
  });

  it('drops an unstarred session', async () => {
    const session = await createStarredSession();
    await member.api.delete(`/agenda-items/${session.id}`).expect(204);

    expect(await listAgenda()).toEqual([]);
  });

  it("refuses another event's session", async () => {
    const session = await createTestSession(await createTestEvent());

    expect((await member.api.put(`/agenda-items/${session.id}`)).status).toBe(403);
  });
});

describe('changing a session', () => {
  it('deletes it when nobody starred it', async () => {
    await staff.api.delete(`/sessions/${(await createTestSession(event)).id}`).expect(204);

    expect(await listSessions()).toEqual([]);
  });

  it('cancels it instead when someone starred it', async () => {
    await staff.api.delete(`/sessions/${(await createStarredSession()).id}`).expect(204);

    expect(await listSessions()).toMatchObject([{ isCancelled: true }]);
  });

  it.each([
    [{ room: 'Wabash Room' }, ['Moved: Keynote']],
    [{ startsAt: '2027-07-15T15:30:00Z' }, ['Moved: Keynote']],
    [{ isCancelled: true }, ['Cancelled: Keynote']],
    [{ description: 'Revised' }, []],
  ])('with %j notifies those who starred it of %j', async (changes, expectedTitles) => {
    const session = await createStarredSession({ title: 'Keynote' });
    await staff.api.patch(`/sessions/${session.id}`).send(changes).expect(200);

    expect(await listNotificationTitles(member)).toEqual(expectedTitles);
  });

  it('to a new start resets reminderSent', async () => {
    const session = await createTestSession(event);
    await database
      .insert(agendaItems)
      .values({ userId: member.id, sessionId: session.id, reminderSent: true });
    await staff.api.patch(`/sessions/${session.id}`).send({ startsAt: getTimeFromNow(90) });

    expect(await listAgenda()).toMatchObject([{ reminderSent: false }]);
  });
});
