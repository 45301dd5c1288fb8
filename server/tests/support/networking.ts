import { eq } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.ts';
import { createChallenge } from '../../src/modules/challenges/service.ts';
import { createTestMember } from './factories.ts';
import { context, database, START_TIME } from './testServer.ts';

/** In-person members who are checked in. */
export function createOnSiteMembers(event, memberCount, overrides = {}) {
  const options = { checkedInAt: START_TIME, ...overrides };
  return Promise.all(Array.from({ length: memberCount }, () => createTestMember(event, options)));
}

/** A QR challenge worth 50 points unless stated. */
export function createTestChallenge(event, overrides = {}) {
  const input = { title: 'Test Challenge', kind: 'qr_scan', points: 50, ...overrides };
  return createChallenge(context, event.id, input);
}

export function submitScan(user, event, code, fields = {}) {
  return user.api.post('/scan').send({ eventId: event.id, code, ...fields });
}

export function postConnection(requester, addressee) {
  return requester.api
    .post(`/events/${requester.registration.eventId}/connections`)
    .send({ addresseeId: addressee.id });
}

export function patchConnection(addressee, connection, status) {
  return addressee.api.patch(`/connections/${connection.id}`).send({ status });
}

export async function connectMembers(requester, addressee) {
  const { body } = await postConnection(requester, addressee).expect(201);
  return (await patchConnection(addressee, body, 'accepted').expect(200)).body;
}

/** Reads `path` under the member's event. */
export async function getEventResource(member, path) {
  return (await member.api.get(`/events/${member.registration.eventId}/${path}`).expect(200)).body;
}

export async function listNotificationTitles(user) {
  const rows = await database.select().from(notifications).where(eq(notifications.userId, user.id));
  return rows.map(({ payload }) => payload.title);
}
