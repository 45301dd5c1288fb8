import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';
import { comments } from '../src/db/schema/posts.ts';
import { createTestEvent, createTestMember, createTestStaff } from './support/factories.ts';
import { createTestComment, createTestPage } from './support/posts.ts';
import { clock, database } from './support/testServer.ts';

const event = await createTestEvent();
const staff = await createTestStaff();
let page, author, viewer;

beforeEach(async () => {
  page = await createTestPage(event);
  author = await createTestMember(event);
  viewer = await createTestMember(event);
});

const postComment = (input) => author.api.post(`/pages/${page.id}/comments`).send(input);
const listComments = async (user, query = {}) =>
  (await user.api.get(`/pages/${page.id}/comments`).query(query).expect(200)).body;

it.each(['\n', 'x'.repeat(1001)])('refuses empty or over-limit text %#', async (body) => {
  expect((await postComment({ body })).body.fieldErrors).toMatchObject([{ path: 'body' }]);
});

it('posts once when a request is retried', async () => {
  const input = { body: 'Once', idempotencyKey: randomUUID() };

  await postComment(input).expect(201);
  await postComment(input).expect(201);

  expect((await listComments(viewer)).items).toMatchObject([{ body: 'Once' }]);
});

it('pages through comments that share a timestamp without loss or repetition', async () => {
  const values = { eventId: event.id, pageId: page.id, body: 'Hello', createdAt: clock.now() };
  await database.insert(comments).values(range(70).map(() => values));

  const firstPage = await listComments(viewer);
  const secondPage = await listComments(viewer, { cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, secondPage.nextCursor]).toEqual([70, 70, undefined]);
});

it('lists a hidden comment for staff and its author only', async () => {
  const { id } = await createTestComment(author, page);

  await staff.api.patch(`/comments/${id}`).send({ hidden: true }).expect(200);

  expect((await listComments(staff)).items).toMatchObject([{ hidden: true }]);
  expect((await listComments(author)).items).toMatchObject([{ hidden: true }]);
  expect((await listComments(viewer)).items).toEqual([]);
});

it('withholds the thread of an in-person page from a remote attendee', async () => {
  const inPersonPage = await createTestPage(event, { inPersonOnly: true });
  const comment = await createTestComment(author, inPersonPage);
  const { api } = await createTestMember(event, { attendanceMode: 'remote' });

  const responses = await Promise.all([
    api.get(`/pages/${inPersonPage.id}/comments`),
    api.post(`/pages/${inPersonPage.id}/comments`).send({ body: 'Hello' }),
    api.post(`/comments/${comment.id}/reports`).send({ reason: 'spam' }),
  ]);

  expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('in_person_required'));
});

it('lets the author delete a comment', async () => {
  await author.api.delete(`/comments/${(await createTestComment(author, page)).id}`).expect(204);

  expect((await listComments(staff)).items).toEqual([]);
});

it("refuses to delete another member's comment", async () => {
  const response = await viewer.api.delete(
    `/comments/${(await createTestComment(author, page)).id}`,
  );

  expect(response.body.code).toBe('staff_required');
});

it("hides a member's comments while he is blocked", async () => {
  await createTestComment(author, page);

  await viewer.api.put(`/blocks/${author.id}`).expect(204);
  expect((await listComments(viewer)).items).toEqual([]);

  await viewer.api.delete(`/blocks/${author.id}`).expect(204);
  expect((await listComments(viewer)).items).toHaveLength(1);
});
