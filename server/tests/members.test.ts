import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestEvent, createTestMember, createTestStaff } from './support/factories.ts';
import {
  connectMembers,
  createOnSiteMembers,
  createTestChallenge,
  getEventResource,
  submitScan,
} from './support/networking.ts';
import { connectTestSocket } from './support/sockets.ts';

const staff = await createTestStaff();
let event;
let member;

beforeEach(async () => {
  event = await createTestEvent({ drawingThreshold: 50 });
  [member] = await createOnSiteMembers(event, 1, { displayName: 'Marcus Reed' });
  await createTestMember(event, { displayName: 'Andre Bell' });
  await createTestMember(event, { displayName: 'José Martínez', attendanceMode: 'remote' });
});

describe('members', () => {
  it.each([
    ['', ['Andre Bell', 'José Martínez', 'Marcus Reed']],
    ['search=jose', ['José Martínez']],
    ['filter=checked_in', ['Marcus Reed']],
    ['filter=not_checked_in', ['Andre Bell']],
    ['filter=remote', ['José Martínez']],
  ])('lists members for "%s"', async (query, expectedNames) => {
    const { body } = await staff.api.get(`/events/${event.id}/members?${query}`);

    expect(body.items.map(({ displayName }) => displayName)).toEqual(expectedNames);
  });

  it('undoes a check-in', async () => {
    const path = `/registrations/${member.registration.id}`;

    await staff.api.delete(`${path}/check-in`).expect(200);

    expect((await staff.api.get(path)).body.registration.checkedInAt).toBeNull();
  });

  it('invalidates the old badge when it reissues one', async () => {
    const { id, badgeCode } = member.registration;

    const { body } = await staff.api.post(`/registrations/${id}/code-rotations`);

    const fields = { intent: 'check_in' };
    expect((await submitScan(staff, event, badgeCode, fields)).status).toBe(404);
    expect((await submitScan(staff, event, body.badgeCode, fields)).status).toBe(200);
  });

  it("removes a member's connections and rank, and leaves his partner's points", async () => {
    const partner = await createTestMember(event);
    await createTestChallenge(event, { kind: 'meet_brothers' });
    await connectMembers(member, partner);

    await staff.api.delete(`/registrations/${member.registration.id}`).expect(204);

    expect((await getEventResource(partner, 'connections')).items).toEqual([]);
    expect((await getEventResource(partner, 'leaderboard')).items).toMatchObject([
      { totalPoints: 50, member: { id: partner.id } },
    ]);
  });
});

describe('roles', () => {
  const changeRole = ({ id }, role) => staff.api.put(`/users/${id}/role`).send({ role });

  it('grants staff access at once', async () => {
    await changeRole(member, 'staff').expect(204);

    const { body } = await member.api.get('/staff');

    expect(body.items.map(({ id }) => id)).toContain(member.id);
  });

  it("disconnects a demoted user's sockets", async () => {
    const colleague = await createTestStaff();
    const { socket } = await connectTestSocket(colleague, [{ type: 'event', id: event.id }]);

    await changeRole(colleague, 'attendee').expect(204);

    await vi.waitFor(() => expect(socket.connected).toBe(false));
  });

  it("refuses a change to the caller's own role", async () => {
    expect((await changeRole(staff, 'attendee')).body.code).toBe('own_role_locked');
  });
});

describe('overview', () => {
  it('counts check-ins, connections and qualified members', async () => {
    await connectMembers(member, await createTestMember(event));
    await submitScan(member, event, (await createTestChallenge(event)).qrSecret);

    const { body } = await staff.api.get(`/events/${event.id}/overview`);

    expect(body).toMatchObject({
      checkedInCount: 1,
      inPersonCount: 3,
      remoteCount: 1,
      connectionCount: 1,
      qualifiedCount: 1,
      challengeCount: 1,
      sessionCount: 0,
    });
  });
});
