import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { challenges, pointsLedger } from '../src/db/schema/challenges.ts';
import { resolvePlayback } from '../src/modules/virtualRooms/playback.ts';
import { MINUTE_MS, SECOND_MS } from '../src/utils/time.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  getTimeFromNow,
} from './support/factories.ts';
import { clock, database } from './support/testServer.ts';

const STREAM_URL = 'https://stream.example.org/live';
const CALL_URL = 'https://calls.example.com/j/123';

let event, member;

beforeEach(async () => {
  event = await createTestEvent();
  member = await createTestMember(event, { attendanceMode: 'remote' });
});

const createStreamedSession = (startMinutes = 0, virtualRoomUrl = STREAM_URL) =>
  createTestSession(event, { startsAt: getTimeFromNow(startMinutes), virtualRoomUrl });
const joinRoom = (session) => member.api.post(`/sessions/${session.id}/join`);

async function joinNewSession(startMinutes?, virtualRoomUrl?) {
  const session = await createStreamedSession(startMinutes, virtualRoomUrl);
  await joinRoom(session).expect(200);
  return session;
}

/** Moves the clock by `elapsedSeconds`, sends a heartbeat and returns the attended seconds. */
async function sendHeartbeat(session, elapsedSeconds, overrides = {}) {
  clock.advanceBy(elapsedSeconds * SECOND_MS);
  const response = await member.api
    .post(`/sessions/${session.id}/heartbeats`)
    .send({ activeSeconds: Math.ceil(elapsedSeconds), ...overrides })
    .expect(200);
  return response.body.attendedSeconds;
}

describe('joining', () => {
  it.each([10, -59])('returns the address when the start is %i minutes away', async (minutes) => {
    const response = await joinRoom(await createStreamedSession(minutes));

    expect(response.body.playback).toEqual({ type: 'page', url: STREAM_URL });
  });

  it.each([11, -60])('refuses when the start is %i minutes away', async (minutes) => {
    const response = await joinRoom(await createStreamedSession(minutes));

    expect(response.body.code).toBe('virtual_room_closed');
  });

  it('refuses a session without a stream', async () => {
    const response = await joinRoom(await createTestSession(event, { startsAt: clock.now() }));

    expect(response.body.code).toBe('not_found');
  });
});

describe('attendance', () => {
  it('completes the attend challenge at 10 minutes, without leaving', async () => {
    const session = await joinNewSession();
    const values = { title: 'Attend', kind: 'attend_session', points: 70, createdAt: clock.now() };
    await database.insert(challenges).values({ ...values, eventId: event.id });
    const getAwards = () =>
      database.select().from(pointsLedger).where(eq(pointsLedger.userId, member.id));

    for (const _index of range(19)) await sendHeartbeat(session, 30);
    expect(await getAwards()).toEqual([]);

    await sendHeartbeat(session, 30);
    expect(await getAwards()).toMatchObject([{ points: 70 }]);
  });

  it('gives forged rapid heartbeats no more than the elapsed time', async () => {
    const session = await joinNewSession();
    clock.advanceBy(5 * SECOND_MS);

    const totals = await Promise.all(
      range(30).map(() => sendHeartbeat(session, 0, { activeSeconds: 600 })),
    );

    expect(Math.max(...totals)).toBe(5);
  });

  it('neither rounds up nor drops fractions of a second', async () => {
    const session = await joinNewSession();

    for (const _index of range(9)) await sendHeartbeat(session, 0.5);

    expect(await sendHeartbeat(session, 0.5)).toBe(5);
  });

  it('loses no time when one heartbeat arrives late and the next on time', async () => {
    const session = await joinNewSession();

    await sendHeartbeat(session, 32, { activeSeconds: 30 });

    expect(await sendHeartbeat(session, 28, { activeSeconds: 30 })).toBe(60);
  });

  it('credits nothing without a join', async () => {
    const session = await createStreamedSession();

    await sendHeartbeat(session, 30);

    expect(await sendHeartbeat(session, 30)).toBe(0);
  });

  it('credits only the time that the app was active', async () => {
    const session = await joinNewSession();

    expect(await sendHeartbeat(session, 300, { activeSeconds: 20 })).toBe(20);
  });

  it('accumulates across rejoins, without the time away', async () => {
    const session = await joinNewSession();
    await sendHeartbeat(session, 20, { isLeaving: true });
    clock.advanceBy(15 * MINUTE_MS);

    await joinRoom(session);

    expect(await sendHeartbeat(session, 30, { activeSeconds: 900 })).toBe(50);
  });

  it('keeps counting a stream that runs past the end', async () => {
    const session = await joinNewSession(-59);

    expect(await sendHeartbeat(session, 120)).toBe(120);
  });

  it("counts an external call from join to return, within the session's times", async () => {
    const session = await joinNewSession(10, CALL_URL);

    expect(await sendHeartbeat(session, 2 * 3600, { activeSeconds: 0 })).toBe(3600);
  });

  it('credits an external call on rejoining, when the app was terminated during it', async () => {
    const session = await joinNewSession(0, CALL_URL);
    clock.advanceBy(5 * MINUTE_MS);

    expect((await joinRoom(session)).body.attendance.attendedSeconds).toBe(300);
  });
});

describe('resolvePlayback', () => {
  it.each([
    ['https://www.youtube.com/watch?v=abcdefghijk&t=4', 'iframe', 'youtube.com/embed/abcdefghijk?'],
    ['https://youtu.be/abcdefghijk', 'iframe', 'youtube.com/embed/abcdefghijk?'],
    ['https://youtube.com/live/abcdefghijk', 'iframe', 'youtube.com/embed/abcdefghijk?'],
    ['https://vimeo.com/123/0af9', 'iframe', 'player.vimeo.com/video/123?autoplay=1&h=0af9'],
    ['https://vimeo.com/event/123', 'iframe', 'vimeo.com/event/123/embed'],
    ['https://cdn.example.com/live.m3u8?key=1', 'video', 'live.m3u8?key=1'],
    ['https://youtube.com.example.com/watch?v=abcdefghijk', 'external', 'example.com/watch'],
    ['https://www.youtube.com/@channel', 'external', '@channel'],
    [CALL_URL, 'external', CALL_URL],
  ])('shows %s as %s', (address, type, expectedUrlPart) => {
    expect(resolvePlayback(address, [])).toEqual({
      type,
      url: expect.stringContaining(expectedUrlPart),
    });
  });
});
