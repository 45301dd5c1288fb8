import { describe, expect, it } from 'vitest';
import {
  createTestEvent,
  createTestMember,
  createTestStaff,
  createTestUser,
} from './support/factories.ts';
import { START_TIME } from './support/testServer.ts';

const event = await createTestEvent({ code: 'GRAND7' });
const staff = await createTestStaff();

function joinEvent(user, fields) {
  return user.api.post('/registrations').send({ attendanceMode: 'in_person', ...fields });
}

function switchToRemote(user, { registration }) {
  return user.api.patch(`/registrations/${registration.id}`).send({ attendanceMode: 'remote' });
}

describe('joining', () => {
  it('ignores case, spaces and dashes in the code', async () => {
    const { body } = await joinEvent(await createTestUser(), { code: ' gra-nd 7' });

    expect(body).toMatchObject({
      eventId: event.id,
      badgeCode: expect.stringMatching(/^CV1-\w{10}$/),
    });
  });

  it('refuses an unknown code', async () => {
    const { body } = await joinEvent(await createTestUser(), { code: 'XXXXXX' });

    expect(body).toMatchObject({ status: 404, code: 'event_code_not_found' });
  });

  it('returns one registration to simultaneous requests', async () => {
    const user = await createTestUser();

    const responses = await Promise.all([1, 2, 3].map(() => joinEvent(user, { code: event.code })));

    expect(responses.map(({ body }) => body.id)).toEqual(Array(3).fill(responses[0].body.id));
  });

  it('asks for the attendance mode in a hybrid event', async () => {
    const user = await createTestUser();

    const { body } = await joinEvent(user, { code: event.code, attendanceMode: undefined });

    expect(body).toMatchObject({ code: 'attendance_mode_required', eventName: event.name });
  });

  it('forces remote attendance in a virtual event', async () => {
    const { code } = await createTestEvent({ mode: 'virtual' });

    expect((await joinEvent(await createTestUser(), { code })).body.attendanceMode).toBe('remote');
  });

  it('refuses even a valid code after ten failed attempts', async () => {
    const user = await createTestUser();
    for (let attempt = 0; attempt < 10; attempt++) await joinEvent(user, { code: 'XXXXXX' });

    expect((await joinEvent(user, { code: event.code })).status).toBe(429);
  });

  it('does not count successful attempts against the limit', async () => {
    const user = await createTestUser();
    for (let attempt = 0; attempt < 10; attempt++) await joinEvent(user, { code: event.code });

    expect((await joinEvent(user, { code: event.code })).status).toBe(201);
  });

  it('refuses a member whom staff removed', async () => {
    const member = await createTestMember(event);
    await staff.api.delete(`/registrations/${member.registration.id}`).expect(204);

    expect((await joinEvent(member, { code: event.code })).body.code).toBe('member_removed');
  });
});

describe('changing the attendance mode', () => {
  it('is allowed before check-in', async () => {
    const member = await createTestMember(event);

    expect((await switchToRemote(member, member)).body.attendanceMode).toBe('remote');
  });

  it('is refused after check-in', async () => {
    const member = await createTestMember(event, { checkedInAt: START_TIME });

    expect((await switchToRemote(member, member)).body.code).toBe('attendance_mode_locked');
  });

  it('is allowed to staff after check-in', async () => {
    const member = await createTestMember(event, { checkedInAt: START_TIME });

    const { body } = await switchToRemote(staff, member);

    expect(body).toMatchObject({ attendanceMode: 'remote', checkedInAt: null });
  });

  it("is refused for another member's registration", async () => {
    const [member, otherMember] = [await createTestMember(event), await createTestMember(event)];

    expect((await switchToRemote(member, otherMember)).status).toBe(403);
  });
});
