import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { comments, questions } from '../src/db/schema/posts.ts';
import { countOpenReports } from '../src/modules/moderation/service.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';
import { createTestComment, createTestPage } from './support/posts.ts';
import { clock, context, database } from './support/testServer.ts';

const staff = await createTestStaff();
let event, author, reporter, comment, question;

beforeEach(async () => {
  event = await createTestEvent();
  author = await createTestMember(event, { displayName: 'Eli Park' });
  reporter = await createTestMember(event);
  comment = await createTestComment(author, await createTestPage(event));
  clock.advanceBy(1000);
  const { id } = await createTestSession(event);
  question = (await author.api.post(`/sessions/${id}/questions`).send({ body: 'Why?' })).body;
});

const reportPost = (member, path, reason = 'spam') =>
  member.api.post(`${path}/reports`).send({ reason }).expect(204);
const getQueue = async (query = {}) =>
  (await staff.api.get(`/events/${event.id}/moderation-queue`).query(query).expect(200)).body;

describe('the queue', () => {
  it('lists recent questions and comments together, newest first', async () => {
    expect((await getQueue({ filter: 'recent' })).items).toMatchObject([
      { kind: 'question', parentTitle: 'Test Session', status: 'open', reportCount: 0 },
      { kind: 'comment', parentTitle: 'Welcome', author: { displayName: 'Eli Park' } },
    ]);
  });

  it('pages through both kinds without loss or repetition', async () => {
    const values = { eventId: event.id, body: 'Hello', createdAt: clock.now() };
    await database
      .insert(comments)
      .values(range(39).map(() => ({ ...values, pageId: comment.pageId })));
    await database
      .insert(questions)
      .values(range(39).map(() => ({ ...values, sessionId: question.sessionId })));

    const firstPage = await getQueue({ filter: 'recent' });
    const secondPage = await getQueue({ filter: 'recent', cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([80, 80]);
  });

  it('lists a reported post once, with one report per member', async () => {
    await reportPost(reporter, `/comments/${comment.id}`);
    await reportPost(reporter, `/comments/${comment.id}`);
    await reportPost(await createTestMember(event), `/comments/${comment.id}`);

    expect((await getQueue()).items).toMatchObject([{ reportCount: 2, reportReasons: ['spam'] }]);
    expect(await countOpenReports(context, event.id)).toBe(1);
  });

  it('resolves the reports of posts that staff hide', async () => {
    await reportPost(reporter, `/comments/${comment.id}`);
    await reportPost(reporter, `/questions/${question.id}`);

    await staff.api.patch(`/comments/${comment.id}`).send({ hidden: true });
    await staff.api.patch(`/questions/${question.id}`).send({ status: 'hidden' });

    expect((await getQueue()).items).toEqual([]);
  });

  it('does not reopen a dismissed report when its reporter repeats it', async () => {
    await reportPost(reporter, `/questions/${question.id}`);
    await staff.api.delete(`/questions/${question.id}/reports`).expect(204);

    await reportPost(reporter, `/questions/${question.id}`);

    expect(await countOpenReports(context, event.id)).toBe(0);
  });
});

describe('blocks', () => {
  it('lists a member once after he is blocked twice', async () => {
    await reporter.api.put(`/blocks/${author.id}`).expect(204);
    await reporter.api.put(`/blocks/${author.id}`).expect(204);

    expect((await reporter.api.get('/blocks')).body.items).toMatchObject([{ id: author.id }]);
  });

  it('refuses to block oneself', async () => {
    const response = await reporter.api.put(`/blocks/${reporter.id}`);

    expect(response.body.code).toBe('validation_failed');
  });

  it('refuses to block a member of another event, whose name the list would reveal', async () => {
    const outsider = await createTestMember(await createTestEvent());

    const response = await reporter.api.put(`/blocks/${outsider.id}`);

    expect(response.body.code).toBe('not_found');
  });
});
