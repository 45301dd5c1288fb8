import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { users } from '../src/db/schema/users.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';
import { connectTestSocket } from './support/sockets.ts';
import { clock, database, startTestServer } from './support/testServer.ts';

const event = await createTestEvent();
const staff = await createTestStaff();
const secondInstance = await startTestServer();
let session, author, viewer;

beforeEach(async () => {
  session = await createTestSession(event);
  author = await createTestMember(event, { displayName: 'Marcus Reed' });
  viewer = await createTestMember(event);
});

const postQuestion = (input) => author.api.post(`/sessions/${session.id}/questions`).send(input);
const askQuestion = async (body = 'Why?') => (await postQuestion({ body }).expect(201)).body;
const listQuestions = async (user) =>
  (await user.api.get(`/sessions/${session.id}/questions`).expect(200)).body.items;
const setStatus = ({ id }, status) =>
  staff.api.patch(`/questions/${id}`).send({ status }).expect(200);
const watchSession = (user, url?) =>
  connectTestSocket(user, [{ type: 'session', id: session.id }], url);

describe('asking', () => {
  it('accepts 300 code points after trimming', async () => {
    expect((await askQuestion(` ${'🎓'.repeat(300)} `)).body).toBe('🎓'.repeat(300));
  });

  it.each(['   ', 'x'.repeat(301)])('refuses empty or over-limit text %#', async (body) => {
    expect((await postQuestion({ body })).body.fieldErrors).toMatchObject([{ path: 'body' }]);
  });

  it('posts once when a request is retried', async () => {
    const input = { body: 'Once?', idempotencyKey: randomUUID() };

    const [first, second] = await Promise.all([postQuestion(input), postQuestion(input)]);

    expect(second.body.id).toBe(first.body.id);
    expect(await listQuestions(viewer)).toHaveLength(1);
  });

  it('limits a member to 20 posts in five minutes', async () => {
    for (const index of range(20)) await askQuestion(`Question ${index}`);

    const response = await postQuestion({ body: 'One more' });

    expect(response.body.code).toBe('rate_limited');
  });

  it('sends a new question to viewers on another instance', async () => {
    const client = await watchSession(viewer, secondInstance.url);

    await askQuestion('Live?');

    await expect
      .poll(() => client.getPayloads('question.new'))
      .toMatchObject([{ body: 'Live?', author: { displayName: 'Marcus Reed' } }]);
  });
});

describe('upvotes', () => {
  it('counts a repeated upvote once', async () => {
    const { id } = await askQuestion();

    await Promise.all(range(3).map(() => viewer.api.put(`/questions/${id}/upvote`).expect(200)));

    expect(await listQuestions(viewer)).toMatchObject([{ upvotes: 1, isUpvoted: true }]);
  });

  it('withdraws an upvote', async () => {
    const { id } = await askQuestion();
    await viewer.api.put(`/questions/${id}/upvote`);

    const response = await viewer.api.delete(`/questions/${id}/upvote`);

    expect(response.body).toMatchObject({ upvotes: 0, isUpvoted: false });
  });

  it('sorts by upvotes, then oldest first', async () => {
    await askQuestion('Oldest');
    clock.advanceBy(1000);
    await askQuestion('Newer');
    await viewer.api.put(`/questions/${(await askQuestion('Upvoted')).id}/upvote`);

    const bodies = (await listQuestions(viewer)).map(({ body }) => body);

    expect(bodies).toEqual(['Upvoted', 'Oldest', 'Newer']);
  });

  it('sends the count to viewers on another instance', async () => {
    const { id } = await askQuestion();
    const client = await watchSession(author, secondInstance.url);

    await viewer.api.put(`/questions/${id}/upvote`);

    await expect
      .poll(() => client.getPayloads('question.update').at(-1)?.items, { timeout: 5000 })
      .toMatchObject([{ id, upvotes: 1 }]);
  });
});

describe('a hidden question', () => {
  it('is listed for staff and its author only', async () => {
    await setStatus(await askQuestion(), 'hidden');

    expect(await listQuestions(staff)).toMatchObject([{ status: 'hidden' }]);
    expect(await listQuestions(author)).toMatchObject([{ status: 'hidden' }]);
    expect(await listQuestions(viewer)).toEqual([]);
  });

  it('is an update for its author and a removal for other viewers', async () => {
    const question = await askQuestion();
    const authorClient = await watchSession(author);
    const viewerClient = await watchSession(viewer);

    await setStatus(question, 'hidden');

    const removal = { id: question.id, sessionId: session.id };
    await expect
      .poll(() => viewerClient.messages)
      .toEqual([{ name: 'question.delete', payload: removal }]);
    await expect
      .poll(() => authorClient.messages)
      .toMatchObject([{ name: 'question.update', payload: { items: [{ status: 'hidden' }] } }]);
  });

  it('cannot be read by upvoting it', async () => {
    const question = await askQuestion();
    await setStatus(question, 'hidden');

    const response = await viewer.api.put(`/questions/${question.id}/upvote`);

    expect(response.body.code).toBe('not_found');
  });

  it('returns to viewers when restored', async () => {
    const question = await askQuestion();
    await setStatus(question, 'hidden');
    const client = await watchSession(viewer);

    await setStatus(question, 'open');

    await expect
      .poll(() => client.getPayloads('question.new'))
      .toMatchObject([{ id: question.id }]);
  });
});

describe('deleting and blocking', () => {
  it('lets the author delete a question', async () => {
    await author.api.delete(`/questions/${(await askQuestion()).id}`).expect(204);

    expect(await listQuestions(staff)).toEqual([]);
  });

  it("refuses to delete another member's question", async () => {
    const response = await viewer.api.delete(`/questions/${(await askQuestion()).id}`);

    expect(response.body.code).toBe('staff_required');
  });

  it("keeps a deleted account's question without its author or its upvote", async () => {
    await author.api.put(`/questions/${(await askQuestion()).id}/upvote`);

    await database.delete(users).where(eq(users.id, author.id));

    expect(await listQuestions(viewer)).toMatchObject([{ author: null, upvotes: 0 }]);
  });

  it("does not list a blocked member's question", async () => {
    await askQuestion();

    await viewer.api.put(`/blocks/${author.id}`).expect(204);

    expect(await listQuestions(viewer)).toEqual([]);
  });

  it("does not send a blocked member's question to the blocker's socket", async () => {
    await viewer.api.put(`/blocks/${author.id}`);
    const blockerClient = await watchSession(viewer);
    const staffClient = await watchSession(staff);

    await askQuestion();
    await expect.poll(() => staffClient.getPayloads('question.new')).toHaveLength(1);
    await blockerClient.flushMessages();

    expect(blockerClient.messages).toEqual([]);
  });
});
