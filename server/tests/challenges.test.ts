import { beforeEach, describe, expect, it } from 'vitest';
import { sessionAttendances } from '../src/db/schema/attendance.ts';
import { awardChallengePoints } from '../src/modules/challenges/awards.ts';
import { updateChallengeProgress } from '../src/modules/challenges/progress.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';
import {
  connectMembers,
  createOnSiteMembers,
  createTestChallenge,
  getEventResource,
  listNotificationTitles,
  patchConnection,
  postConnection,
  submitScan,
} from './support/networking.ts';
import { context, database } from './support/testServer.ts';

const staff = await createTestStaff();
let event;
let member;
let partner;

beforeEach(async () => {
  event = await createTestEvent({ drawingThreshold: 60 });
  [member, partner] = await createOnSiteMembers(event, 2);
});

const getTotal = async (user) => (await getEventResource(user, 'points')).totalPoints;
const listChallenges = async (user) => (await getEventResource(user, 'challenges')).items;
const createMeetChallenge = (targetCount) =>
  createTestChallenge(event, { kind: 'meet_brothers', targetCount });

async function watchSession({ id: sessionId }, virtualSeconds) {
  const eventId = event.id;
  await database
    .insert(sessionAttendances)
    .values({ sessionId, eventId, userId: member.id, virtualSeconds });
  await updateChallengeProgress(context, { eventId, userIds: [member.id] });
}

describe('meeting brothers', () => {
  it('shows partial progress from accepted connections only', async () => {
    await createMeetChallenge(3);
    await connectMembers(member, partner);
    await postConnection(member, await createTestMember(event));

    expect(await listChallenges(member)).toMatchObject([{ count: 1, completedAt: null }]);
  });

  it('credits and notifies both sides', async () => {
    await createMeetChallenge(1);

    await connectMembers(member, partner);

    expect([await getTotal(member), await getTotal(partner)]).toEqual([50, 50]);
    expect(await listNotificationTitles(partner)).toContain('Challenge complete: +50');
  });

  it('counts both of two simultaneous acceptances', async () => {
    await createMeetChallenge(2);
    const otherPartner = await createTestMember(event);
    const firstRequest = (await postConnection(member, partner)).body;
    const secondRequest = (await postConnection(member, otherPartner)).body;

    await Promise.all([
      patchConnection(partner, firstRequest, 'accepted').expect(200),
      patchConnection(otherPartner, secondRequest, 'accepted').expect(200),
    ]);

    expect(await getTotal(member)).toBe(50);
  });

  it('neither revokes points on a disconnect nor repeats them on a reconnect', async () => {
    await createMeetChallenge(1);
    await member.api.delete(`/connections/${(await connectMembers(member, partner)).id}`);
    expect(await getTotal(member)).toBe(50);

    await connectMembers(member, partner);

    expect(await getTotal(member)).toBe(50);
  });

  it('counts connections made before the challenge existed', async () => {
    await connectMembers(member, partner);

    await createMeetChallenge(1);

    expect(await getTotal(member)).toBe(50);
  });
});

describe('attending sessions', () => {
  it.each([
    [599, 0],
    [600, 50],
  ])('credits %i seconds in the virtual room with %i points', async (seconds, expectedTotal) => {
    const session = await createTestSession(event);
    await createTestChallenge(event, { kind: 'attend_session', sessionId: session.id });

    await watchSession(session, seconds);

    expect(await getTotal(member)).toBe(expectedTotal);
  });

  it('counts any sessions when the challenge names none', async () => {
    await createTestChallenge(event, { kind: 'attend_session', targetCount: 2 });

    await watchSession(await createTestSession(event), 600);
    await watchSession(await createTestSession(event), 600);

    expect(await getTotal(member)).toBe(50);
  });

  it('keeps the points when the session is deleted', async () => {
    const session = await createTestSession(event);
    await createTestChallenge(event, { kind: 'attend_session', sessionId: session.id });
    await watchSession(session, 600);

    await staff.api.delete(`/sessions/${session.id}`).expect(204);

    expect(await getTotal(member)).toBe(50);
  });

  it('withdraws the challenge of a deleted session instead of counting other sessions', async () => {
    const session = await createTestSession(event);
    await createTestChallenge(event, { kind: 'attend_session', sessionId: session.id });
    await staff.api.delete(`/sessions/${session.id}`).expect(204);

    await watchSession(await createTestSession(event), 600);

    expect([await getTotal(member), await listChallenges(member)]).toEqual([0, []]);
  });
});

describe('visibility', () => {
  it('never sends the QR secret to a member', async () => {
    const { qrSecret } = await createTestChallenge(event);

    expect(JSON.stringify(await listChallenges(member))).not.toContain(qrSecret);
  });

  it('neither lists nor credits an in-person challenge for a remote attendee', async () => {
    const remoteMember = await createTestMember(event, { attendanceMode: 'remote' });
    await createTestChallenge(event, { kind: 'meet_brothers', inPersonOnly: true });

    await connectMembers(remoteMember, member);

    expect([await getTotal(remoteMember), await listChallenges(remoteMember)]).toEqual([0, []]);
  });
});

describe('editing', () => {
  it('leaves credited points unchanged when the points are edited', async () => {
    const challenge = await createTestChallenge(event);
    await submitScan(member, event, challenge.qrSecret);

    await staff.api.patch(`/challenges/${challenge.id}`).send({ points: 5 }).expect(200);

    expect(await listChallenges(member)).toMatchObject([{ points: 50 }]);
    expect(await getTotal(member)).toBe(50);
  });

  it('leaves credited points unchanged when the challenge is deleted', async () => {
    const challenge = await createTestChallenge(event);
    await submitScan(member, event, challenge.qrSecret);

    await staff.api.delete(`/challenges/${challenge.id}`).expect(204);

    expect(await getTotal(member)).toBe(50);
  });

  it('credits members who meet a lowered target', async () => {
    const challenge = await createMeetChallenge(5);
    await connectMembers(member, partner);

    const { body } = await staff.api.patch(`/challenges/${challenge.id}`).send({ targetCount: 1 });

    expect(body.completionCount).toBe(2);
  });

  it('refuses a stale edit', async () => {
    const { id, version } = await createTestChallenge(event);
    await staff.api.patch(`/challenges/${id}`).send({ title: 'First', version });

    const { body } = await staff.api.patch(`/challenges/${id}`).send({ title: 'Second', version });

    expect(body.code).toBe('stale_version');
  });

  it('reports that remote attendees cannot reach the threshold', async () => {
    const { id: sessionId } = await createTestSession(event);
    await createTestChallenge(event, { kind: 'attend_session', sessionId });
    await createTestChallenge(event);
    await createMeetChallenge(1);

    const { body } = await staff.api.get(`/events/${event.id}/staff-challenges`);

    expect(body.shortfalls).toEqual([{ attendanceMode: 'remote', maxPoints: 50 }]);
  });
});

describe('leaderboard', () => {
  it("lists the top 20 with shared ranks, and the caller's own rank below them", async () => {
    const challenge = await createTestChallenge(event);
    const awards = (await createOnSiteMembers(event, 21)).map(({ id }) => ({
      userId: id,
      challenge,
    }));
    await awardChallengePoints(context, event.id, awards);
    await submitScan(member, event, (await createTestChallenge(event, { points: 10 })).qrSecret);

    const { items, ownEntry } = await getEventResource(member, 'leaderboard');

    expect(items.map(({ rank }) => rank)).toEqual(Array(20).fill(1));
    expect(ownEntry).toMatchObject({ rank: 22, totalPoints: 10 });
  });
});
