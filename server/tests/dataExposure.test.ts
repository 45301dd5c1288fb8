import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { convention, listConventionIds, queryValues, signInDemoUser } from './support/demo.ts';
import { createTestMember, getTimeFromNow } from './support/factories.ts';
import { fillPath, operations } from './support/openApi.ts';
import { connectTestSocket } from './support/sockets.ts';
import { database } from './support/testServer.ts';

const staff = await signInDemoUser('staff');
await database.execute(sql`update users set email = auth_subject || '@mail.example.org'`);
await staff.api.put('/me/device').send({ pushToken: 'push-token-of-staff' }).expect(204);

/** Every stored value that `viewer` must never receive. */
function listSecrets(viewer) {
  return queryValues(sql`
    select code from events union select check_in_code from events
    union select check_in_code from sessions
    union select qr_secret from challenges where qr_secret is not null
    union select url from virtual_rooms
    union select badge_code from registrations where user_id <> ${viewer.id}
    union select '"' || auth_subject || '"' from users
    union select email from users where email is not null
    union select push_token from devices
    union select question from polls where status = 'draft'
    union select body from questions where status = 'hidden' and user_id <> ${viewer.id}
    union select body from comments where hidden and user_id <> ${viewer.id}
    union select '"' || (link ->> 'url') || '"' from users, jsonb_array_elements(social_links) link
      where users.id <> ${viewer.id} and not exists (
        select from connections where status = 'accepted'
          and array[requester_id, addressee_id] @> array[users.id, ${viewer.id}::uuid])`);
}

async function findSecrets(viewer, text) {
  return (await listSecrets(viewer)).filter((secret) => text.includes(secret));
}

/** Every path of the route: each id of its last parameter, and the convention for `eventId`. */
async function listPaths({ path, pathParameterNames }) {
  const name = pathParameterNames.at(-1);
  if (!name) return [path];
  return (await listConventionIds(name)).map((id) =>
    fillPath(path, { eventId: convention.id, [name]: id }),
  );
}

async function readAllPages(viewer, path, cursor?) {
  const { text = '', body } = await viewer.api.get(path).query({ cursor });
  return body.nextCursor ? text + (await readAllPages(viewer, path, body.nextCursor)) : text;
}

/** Has staff and another member touch everything that is broadcast. */
async function triggerBroadcasts(viewer, sessionId) {
  const eventPath = `/events/${convention.id}`;
  const other = await createTestMember(convention, {
    socialLinks: [{ type: 'website', url: `https://example.org/${viewer.id}` }],
  });
  const postAsStaff = async (path, body?) =>
    (
      await staff.api
        .post(path)
        .send(body)
        .expect(({ ok }) => expect(ok).toBe(true))
    ).body;

  await other.api.post(`${eventPath}/connections`).send({ addresseeId: viewer.id }).expect(201);
  await staff.api.patch(eventPath).send({ location: 'Downtown' }).expect(200);
  await staff.api
    .patch(`/sessions/${sessionId}`)
    .send({ virtualRoomUrl: 'https://example.org/private-call', endsAt: getTimeFromNow(6000) })
    .expect(200);
  await postAsStaff(`${eventPath}/code-rotations`);
  await postAsStaff(`${eventPath}/scan-code`);
  await postAsStaff(`/sessions/${sessionId}/scan-code`);
  await postAsStaff(`/registrations/${other.registration.id}/code-rotations`);
  await postAsStaff(`${eventPath}/challenges`, { title: 'Find it', kind: 'qr_scan', points: 5 });
  await postAsStaff(
    `/drawings/${(await postAsStaff(`${eventPath}/drawings`, { prize: 'Mug' })).id}/winner`,
  );
  const draft = await postAsStaff(`/sessions/${sessionId}/polls`, {
    question: 'A draft question',
    options: ['A', 'B'],
  });
  await staff.api
    .patch(`/polls/${draft.id}`)
    .send({ options: ['C', 'D'] })
    .expect(200);
  for (const questionId of await queryValues(
    sql`select id from questions where status = 'hidden'`,
  )) {
    await staff.api.patch(`/questions/${questionId}`).send({ status: 'hidden' }).expect(200);
  }
  await postAsStaff(`${eventPath}/announcements`, {
    title: 'Last',
    body: 'Message',
    targetType: 'all',
  });
}

describe.each(['onSite', 'remote'])('the %s attendee receives no secret', async (loginName) => {
  const viewer = await signInDemoUser(loginName);
  const readOperations = operations.filter(
    ({ method, access }) => method === 'get' && (access === 'user' || access === 'member'),
  );

  it.each(readOperations)('from $name', async (operation) => {
    const texts = await Promise.all(
      (await listPaths(operation)).map((path) => readAllPages(viewer, path)),
    );

    expect(await findSecrets(viewer, texts.join())).toEqual([]);
  });

  it('over the socket', async () => {
    const sessionIds = await listConventionIds('sessionId');
    const channels = [
      { type: 'event', id: convention.id },
      ...sessionIds.map((id) => ({ type: 'session', id })),
    ];
    const client = await connectTestSocket(viewer, channels);

    await triggerBroadcasts(viewer, sessionIds[0]);
    await expect.poll(() => client.getPayloads('announcement')).toHaveLength(1);

    expect(await findSecrets(viewer, JSON.stringify(client.messages))).toEqual([]);
  });
});

it("finds a secret in staff's own responses, so the search does work", async () => {
  const [sessionId] = await listConventionIds('sessionId');

  const { text } = await staff.api.get(`/sessions/${sessionId}`);

  expect(await findSecrets(staff, text)).not.toEqual([]);
});
