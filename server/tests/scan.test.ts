import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { normalizeScanCode } from '../src/modules/scan/normalize.ts';
import { MINUTE_MS } from '../src/utils/time.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
  getTimeFromNow,
} from './support/factories.ts';
import {
  createOnSiteMembers,
  createTestChallenge,
  getEventResource,
  postConnection,
  submitScan,
} from './support/networking.ts';
import { connectTestSocket } from './support/sockets.ts';
import { clock, START_TIME } from './support/testServer.ts';

const event = await createTestEvent({ drawingThreshold: 50 });
const staff = await createTestStaff();

const scanBadge = (scanner, owner) => submitScan(scanner, event, owner.registration.badgeCode);
const checkInAsStaff = (member, fields = {}) =>
  submitScan(staff, event, member.registration.badgeCode, { intent: 'check_in', ...fields });

describe('codes', () => {
  it.each([
    ['7k2m9-xq4td', 'CV1-7K2M9XQ4TD'],
    [' cv1 7K2M9 XQ4TD ', 'CV1-7K2M9XQ4TD'],
    ['OIL00-11111', 'CV1-0110011111'],
    ['CV1AB-CDEFG', 'CV1-CV1ABCDEFG'],
  ])('reads "%s" as %s', (input, expectedCode) => {
    expect(normalizeScanCode(input)).toBe(expectedCode);
  });

  it("refuses another event's code", async () => {
    const { checkInCode } = await createTestEvent();

    const { body } = await submitScan(await createTestMember(event), event, checkInCode);

    expect(body.code).toBe('different_event');
  });

  it('refuses a caller who is not a member', async () => {
    const outsider = await createTestMember(await createTestEvent());

    const { body } = await submitScan(outsider, event, event.checkInCode);

    expect(body.code).toBe('membership_required');
  });

  it('limits unknown codes to 30 per member', async () => {
    const member = await createTestMember(event);
    for (const _ of range(30)) await submitScan(member, event, 'https://example.org').expect(404);

    expect((await submitScan(member, event, event.checkInCode)).status).toBe(429);
  });
});

describe('badges', () => {
  it('sends a request', async () => {
    const [scanner, owner] = await createOnSiteMembers(event, 2);

    const { body } = await scanBadge(scanner, owner);

    expect(body).toMatchObject({
      outcome: 'connection',
      isRepeat: false,
      connection: { status: 'pending', method: 'badge', attendee: { id: owner.id } },
    });
  });

  it("accepts the owner's pending request", async () => {
    const [scanner, owner] = await createOnSiteMembers(event, 2);
    await postConnection(owner, scanner);

    expect((await scanBadge(scanner, owner)).body.connection.status).toBe('accepted');
  });

  it('ends with one accepted connection when two members scan each other at once', async () => {
    const [first, second] = await createOnSiteMembers(event, 2);

    await Promise.all([scanBadge(first, second).expect(200), scanBadge(second, first).expect(200)]);

    const { items } = await getEventResource(first, 'connections');
    expect(items).toMatchObject([{ status: 'accepted' }]);
  });

  it.each([{ attendanceMode: 'remote' }, { checkedInAt: null }])(
    'refuses a scanner or an owner with %o',
    async (options) => {
      const [onSiteMember] = await createOnSiteMembers(event, 1);
      const otherMember = await createTestMember(event, options);

      expect((await scanBadge(otherMember, onSiteMember)).body.code).toBe('badge_scan_not_allowed');
      expect((await scanBadge(onSiteMember, otherMember)).body.code).toBe(
        'badge_owner_not_on_site',
      );
    },
  );
});

describe('challenge codes', () => {
  it('credits 20 simultaneous scans once', async () => {
    const member = await createTestMember(event);
    const { qrSecret } = await createTestChallenge(event);

    const responses = await Promise.all(
      range(20).map(() => submitScan(member, event, qrSecret).expect(200)),
    );

    expect(responses.filter(({ body }) => !body.isRepeat)).toHaveLength(1);
    expect(await getEventResource(member, 'points')).toEqual({
      totalPoints: 50,
      isQualified: true,
    });
  });

  it('refuses a remote attendee', async () => {
    const member = await createTestMember(event, { attendanceMode: 'remote' });
    const { qrSecret } = await createTestChallenge(event);

    expect((await submitScan(member, event, qrSecret)).body.code).toBe('in_person_required');
  });
});

describe('event check-in', () => {
  it("checks in the attendee who scans the event's code", async () => {
    const { body } = await submitScan(await createTestMember(event), event, event.checkInCode);

    expect(body.member.registration.checkedInAt).toBe(START_TIME.toISOString());
  });

  it("tells the member's socket when staff scan his badge", async () => {
    const member = await createTestMember(event);
    const { getPayloads, flushMessages } = await connectTestSocket(member);

    await checkInAsStaff(member);
    await flushMessages();

    expect(getPayloads('registration.update')).toMatchObject([
      { checkedInAt: START_TIME.toISOString() },
    ]);
  });

  it('keeps the first time on a repeat', async () => {
    const member = await createTestMember(event);
    await checkInAsStaff(member);
    clock.advanceBy(MINUTE_MS);

    const { body } = await checkInAsStaff(member);

    expect(body).toMatchObject({
      isRepeat: true,
      member: {
        displayName: 'Test Member',
        registration: { checkedInAt: START_TIME.toISOString() },
      },
    });
  });

  it('reports one of 20 simultaneous scans as the first', async () => {
    const member = await createTestMember(event);

    const responses = await Promise.all(range(20).map(() => checkInAsStaff(member).expect(200)));

    expect(responses.filter(({ body }) => !body.isRepeat)).toHaveLength(1);
  });

  it('refuses to check in a remote member', async () => {
    const member = await createTestMember(event, { attendanceMode: 'remote' });

    expect((await checkInAsStaff(member)).body.code).toBe('member_is_remote');
  });

  it('refuses the check_in intent from an attendee', async () => {
    const member = await createTestMember(event);
    const { badgeCode } = member.registration;

    const { body } = await submitScan(member, event, badgeCode, { intent: 'check_in' });

    expect(body.code).toBe('staff_required');
  });

  it('refuses a code other than a badge at the desk', async () => {
    const { body } = await submitScan(staff, event, event.checkInCode, { intent: 'check_in' });

    expect(body.code).toBe('badge_code_required');
  });
});

describe('session check-in', () => {
  it.each([
    [16, 409],
    [15, 200],
    [-60, 200],
    [-61, 409],
  ])('answers %i minutes before a one-hour session with %i', async (minuteCount, status) => {
    const session = await createTestSession(event, { startsAt: getTimeFromNow(minuteCount) });

    const response = await submitScan(await createTestMember(event), event, session.checkInCode);

    expect(response.status).toBe(status);
  });

  it('completes the attend challenge when staff scan at the door', async () => {
    const member = await createTestMember(event);
    const { id: sessionId } = await createTestSession(event);
    await createTestChallenge(event, { kind: 'attend_session', sessionId, points: 20 });

    await checkInAsStaff(member, { sessionId }).expect(200);

    expect((await getEventResource(member, 'points')).totalPoints).toBe(20);
  });

  it('keeps the first time on a repeat', async () => {
    const member = await createTestMember(event);
    const { id: sessionId } = await createTestSession(event);
    await checkInAsStaff(member, { sessionId });
    clock.advanceBy(MINUTE_MS);

    const { body } = await checkInAsStaff(member, { sessionId });

    expect(body).toMatchObject({ isRepeat: true, checkedInAt: START_TIME.toISOString() });
  });

  it('stops counting toward a challenge once undone', async () => {
    const member = await createTestMember(event);
    const { id: sessionId } = await createTestSession(event);
    const { id } = await createTestChallenge(event, { kind: 'attend_session', targetCount: 2 });
    await checkInAsStaff(member, { sessionId }).expect(200);

    await staff.api.delete(`/sessions/${sessionId}/check-ins/${member.id}`).expect(204);

    const { items } = await getEventResource(member, 'challenges');
    expect(items.find((challenge) => challenge.id === id).count).toBe(0);
  });

  it("refuses another event's session", async () => {
    const { id: sessionId } = await createTestSession(await createTestEvent());

    const { body } = await checkInAsStaff(await createTestMember(event), { sessionId });

    expect(body.code).toBe('invalid_reference');
  });
});

describe('reissuing', () => {
  it.each([
    ['events', () => createTestEvent()],
    ['sessions', () => createTestSession(event, { startsAt: START_TIME })],
    ['challenges', () => createTestChallenge(event)],
  ])('replaces the code of %s', async (collection, createRecord) => {
    const record = await createRecord();
    const recordEvent = collection === 'events' ? record : event;
    const member = await createTestMember(recordEvent);
    const path = `/${collection}/${record.id}/scan-code`;
    const oldCode = (await staff.api.get(path).expect(200)).body.code;

    const newCode = (await staff.api.post(path).expect(200)).body.code;

    expect((await submitScan(member, recordEvent, oldCode)).status).toBe(404);
    expect((await submitScan(member, recordEvent, newCode)).status).toBe(200);
  });
});
