import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { authorizationCodes } from '../src/db/schema/auth.ts';
import { issueAccessToken } from '../src/modules/auth/service.ts';
import { upsertUserFromIdentity } from '../src/modules/users/service.ts';
import { convention, dumpTables, queryValues } from './support/demo.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
  uploadTestImage,
} from './support/factories.ts';
import {
  connectMembers,
  createTestChallenge,
  getEventResource,
  postConnection,
} from './support/networking.ts';
import { createTestComment, createTestPage } from './support/posts.ts';
import { connectTestSocket } from './support/sockets.ts';
import { context, createApiClient, database, START_TIME } from './support/testServer.ts';

const staff = await createTestStaff();
const deleteAccount = (member) => member.api.delete('/me').expect(204);

/** Every column that references users, according to the database catalog. */
async function listUserReferences() {
  const { rows } = await database.execute(sql`
    select conrelid::regclass::text as "table", attname as "column"
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'users'::regclass`);
  return rows;
}

async function listReferencesTo(userId) {
  const names = [];
  for (const { table, column } of await listUserReferences()) {
    const rows = await queryValues(
      sql`select 1 from ${sql.identifier(table)} where ${sql.identifier(column)} = ${userId}`,
    );
    if (rows.length > 0) names.push(`${table}.${column}`);
  }
  return names;
}

/** A member of the demo convention with a row in every table that references users. */
async function createMemberWithEverything() {
  const member = await createTestMember(convention, {
    displayName: 'Quillon Deletable',
    email: 'quillon@example.org',
    socialLinks: [{ type: 'website', url: 'https://quillon.example.org' }],
  });
  const [partner, requester] = [
    await createTestMember(convention),
    await createTestMember(convention),
  ];
  await createTestChallenge(convention, { kind: 'meet_brothers', targetCount: 1 });
  await connectMembers(member, partner);
  await postConnection(requester, member);
  await member.api.put(`/blocks/${requester.id}`);
  await requester.api.put(`/blocks/${member.id}`);
  await member.api.put('/me/device').send({ pushToken: 'quillon-push-token' });
  await member.api.post('/notification-reads').send({ eventId: convention.id });
  await uploadTestImage(member, 'profile_photo');
  await createTestComment(member, await createTestPage(convention));
  await database
    .insert(authorizationCodes)
    .values({ codeHash: 'hash', userId: member.id, appCodeChallenge: '', expiresAt: START_TIME });

  // The demo has rows in the remaining tables; one row of each is handed over to the member.
  const referenceNames = await listReferencesTo(member.id);
  for (const { table, column } of await listUserReferences()) {
    if (referenceNames.includes(`${table}.${column}`)) continue;
    const tableName = sql.identifier(table);
    await database.execute(sql`
      update ${tableName} set ${sql.identifier(column)} = ${member.id}
      where ctid = (select ctid from ${tableName} limit 1)`);
  }
  return member;
}

it('leaves nothing in any table that identifies the member', async () => {
  const member = await createMemberWithEverything();
  // A new table that this setup does not fill fails here, so it cannot be missed.
  const allReferences = (await listUserReferences()).map(
    ({ table, column }) => `${table}.${column}`,
  );
  expect(await listReferencesTo(member.id)).toEqual(allReferences);

  await deleteAccount(member);

  const { users: userRows, ...otherTables } = await dumpTables();
  const identifiers = new RegExp(
    `quillon|${member.authSubject}|${member.registration.badgeCode}`,
    'i',
  );
  const tablesWithTraces = Object.keys(otherTables).filter(
    (name) => identifiers.test(otherTables[name]) || otherTables[name].includes(member.id),
  );
  expect(tablesWithTraces).toEqual([]);
  expect(userRows).not.toMatch(identifiers);
});

describe('after deletion', async () => {
  const event = await createTestEvent({ drawingThreshold: 0 });

  it('deletedAt is set', async () => {
    const member = await createTestMember(event);
    await deleteAccount(member);

    expect(
      await queryValues(sql`select deleted_at is not null from users where id = ${member.id}`),
    ).toEqual([true]);
  });

  it('the token fails', async () => {
    const member = await createTestMember(event);
    await deleteAccount(member);

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it('signing in again creates a new, empty profile', async () => {
    const member = await createTestMember(event);
    await deleteAccount(member);

    const user = await upsertUserFromIdentity(context, { subject: member.authSubject });

    expect(user).toMatchObject({
      id: expect.not.stringMatching(member.id),
      chapter: '',
      isProfileComplete: false,
    });
  });

  it('comments stay, without an author', async () => {
    const [member, page] = [await createTestMember(event), await createTestPage(event)];
    await createTestComment(member, page, 'Still here');
    await deleteAccount(member);

    const { body } = await staff.api.get(`/pages/${page.id}/comments`);
    expect(body.items).toMatchObject([{ body: 'Still here', author: null }]);
  });

  it('the photo file is gone', async () => {
    const member = await createTestMember(event);
    const mediaId = (await uploadTestImage(member, 'profile_photo')).split('/').pop();
    await deleteAccount(member);

    await expect.poll(() => existsSync(context.mediaStore.getFilePath(mediaId))).toBe(false);
  });

  it("open apps receive a poll's counts without his vote", async () => {
    const [member, session] = [await createTestMember(event), await createTestSession(event)];
    const pollInput = { question: 'Yes?', options: ['Yes', 'No'], status: 'live' };
    const { body: poll } = await staff.api.post(`/sessions/${session.id}/polls`).send(pollInput);
    await member.api.put(`/polls/${poll.id}/vote`).send({ optionIndex: 0 }).expect(200);
    const viewer = await connectTestSocket(staff, [{ type: 'session', id: session.id }]);
    await deleteAccount(member);

    await expect.poll(() => viewer.getPayloads('poll.update').at(-1)?.voteCounts).toEqual([0, 0]);
  });

  it('a partner keeps the points that their connection earned', async () => {
    await createTestChallenge(event, { kind: 'meet_brothers', targetCount: 1, points: 40 });
    const [member, partner] = [await createTestMember(event), await createTestMember(event)];
    await connectMembers(member, partner);
    await deleteAccount(member);

    expect((await getEventResource(partner, 'points')).totalPoints).toBe(40);
  });

  it('a removal from an event still holds', async () => {
    const member = await createTestMember(event);
    await staff.api.delete(`/registrations/${member.registration.id}`).expect(204);
    await deleteAccount(member);
    const user = await upsertUserFromIdentity(context, { subject: member.authSubject });
    const api = createApiClient(await issueAccessToken(context, user.id));

    const response = await api
      .post('/registrations')
      .send({ code: event.code, attendanceMode: 'remote' });

    expect(response.body.code).toBe('member_removed');
  });
});
