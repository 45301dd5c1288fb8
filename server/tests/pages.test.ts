import { describe, expect, it } from 'vitest';
import { comments } from '../src/db/schema/posts.ts';
import {
  createTestEvent,
  createTestMember,
  createTestStaff,
  uploadTestImage,
} from './support/factories.ts';
import { connectTestSocket } from './support/sockets.ts';
import { clock, database } from './support/testServer.ts';

const staff = await createTestStaff();

function createPage(event, fields = {}) {
  return staff.api
    .post(`/events/${event.id}/pages`)
    .send({ kind: 'page', title: 'Welcome', ...fields });
}

async function listTitles(user, event) {
  return (await user.api.get(`/events/${event.id}/pages`)).body.items.map(({ title }) => title);
}

async function createRemoteFixture() {
  const event = await createTestEvent();
  return { event, remoteMember: await createTestMember(event, { attendanceMode: 'remote' }) };
}

describe('a remote attendee', () => {
  it.each(['map', 'attire', 'guide'])('is not sent a %s page, whatever its flag', async (kind) => {
    const { event, remoteMember } = await createRemoteFixture();
    await createPage(event, { kind, inPersonOnly: false }).expect(201);

    expect(await listTitles(remoteMember, event)).toEqual([]);
    expect(await listTitles(await createTestMember(event), event)).toEqual(['Welcome']);
  });

  it('cannot download a map image', async () => {
    const { event, remoteMember } = await createRemoteFixture();
    const imageUrl = await uploadTestImage(staff, 'page_image');
    await createPage(event, { kind: 'map', imageUrl });

    expect((await remoteMember.api.get(imageUrl)).status).toBe(404);
    expect((await (await createTestMember(event)).api.get(imageUrl)).status).toBe(200);
  });

  it('gets no socket message for an in-person page', async () => {
    const { event, remoteMember } = await createRemoteFixture();
    const client = await connectTestSocket(remoteMember, [{ type: 'event', id: event.id }]);

    await createPage(event, { kind: 'map', title: 'Floor plan' });
    await createPage(event);

    await expect.poll(() => client.messages).toMatchObject([{ payload: { title: 'Welcome' } }]);
  });

  it('is told to drop a page that becomes in-person only', async () => {
    const { event, remoteMember } = await createRemoteFixture();
    const { body: page } = await createPage(event);
    const client = await connectTestSocket(remoteMember, [{ type: 'event', id: event.id }]);

    await staff.api.patch(`/pages/${page.id}`).send({ inPersonOnly: true });

    await expect.poll(() => client.getPayloads('content.delete')).toMatchObject([{ id: page.id }]);
  });
});

it('lists pages in the order that staff set', async () => {
  const event = await createTestEvent();
  const ids = [];
  for (const title of ['A', 'B', 'C']) ids.push((await createPage(event, { title })).body.id);

  await staff.api
    .put(`/events/${event.id}/page-order`)
    .send({ pageIds: [ids[2], ids[0], ids[1]] })
    .expect(204);
  await createPage(event, { title: 'D' });

  expect(await listTitles(staff, event)).toEqual(['C', 'A', 'B', 'D']);
});

it.each([
  '[Open](javascript:alert(1))',
  '- [Open](http://example.org)',
  '![Map](file:///etc/hosts)',
  '[Open][a]\n\n[a]: data:text/html,hi',
  '| A |\n|---|\n| <ftp://example.org> |',
])('refuses the unsafe link in %j', async (body) => {
  const response = await createPage(await createTestEvent(), { body });

  expect(response.body.fieldErrors).toEqual([
    { path: 'body', message: expect.stringContaining('must start with https://') },
  ]);
});

it('accepts https, mailto and tel links', async () => {
  const body =
    '[Site](https://example.org), [mail](mailto:a@example.org), [call](tel:+13125550100)';

  expect((await createPage(await createTestEvent(), { body })).body.body).toBe(body);
});

it('refuses a stale edit', async () => {
  const { body: page } = await createPage(await createTestEvent());
  await staff.api.patch(`/pages/${page.id}`).send({ title: 'First', version: 1 }).expect(200);

  expect(
    (await staff.api.patch(`/pages/${page.id}`).send({ title: 'Second', version: 1 })).status,
  ).toBe(409);
});

it("counts a page's own comments, without the hidden ones", async () => {
  const event = await createTestEvent();
  const { body: page } = await createPage(event);
  await createPage(event);
  const comment = { eventId: event.id, pageId: page.id, body: 'Thanks', createdAt: clock.now() };
  await database.insert(comments).values([comment, comment, { ...comment, hidden: true }]);

  const { body } = await staff.api.get(`/events/${event.id}/pages`);

  expect(body.items.map(({ commentCount }) => commentCount)).toEqual([2, 0]);
});
