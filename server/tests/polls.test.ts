import { range, sum } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { eq } from 'drizzle-orm';
import { users } from '../src/db/schema/users.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';
import { connectTestSocket } from './support/sockets.ts';
import { createApiClient, database, startTestServer } from './support/testServer.ts';

const event = await createTestEvent();
const staff = await createTestStaff();
const secondInstance = await startTestServer();

async function createTestPoll(status = 'live') {
  const session = await createTestSession(event);
  const response = await staff.api
    .post(`/sessions/${session.id}/polls`)
    .send({ question: 'Where next?', options: ['Austin', 'Boston', 'Denver'], status })
    .expect(201);
  return response.body;
}

const createMembers = (count) => Promise.all(range(count).map(() => createTestMember(event)));
const castVote = (member, poll, optionIndex) =>
  member.api.put(`/polls/${poll.id}/vote`).send({ optionIndex });
const updatePoll = (poll, changes) => staff.api.patch(`/polls/${poll.id}`).send(changes);
const getPoll = async (user, poll) =>
  (await user.api.get(`/sessions/${poll.sessionId}/polls`).expect(200)).body.items[0];
const watchPoll = (user, poll, url?) =>
  connectTestSocket(user, [{ type: 'session', id: poll.sessionId }], url);
const getLatestCounts = (client) => client.getPayloads('poll.update').at(-1)?.voteCounts;

describe('voting', () => {
  it('counts a changed vote once', async () => {
    const poll = await createTestPoll();
    const member = await createTestMember(event);

    await castVote(member, poll, 0).expect(200);
    const response = await castVote(member, poll, 2).expect(200);

    expect(response.body).toMatchObject({ voteCounts: [0, 0, 1], votedOptionIndex: 2 });
  });

  it("counts one of a member's simultaneous votes", async () => {
    const poll = await createTestPoll();
    const member = await createTestMember(event);

    await Promise.all(range(9).map((index) => castVote(member, poll, index % 3).expect(200)));

    expect(sum((await getPoll(staff, poll)).voteCounts)).toBe(1);
  });

  it('keeps simultaneous votes on two polls apart', async () => {
    const [first, second] = [await createTestPoll(), await createTestPoll()];
    const members = await createMembers(5);

    await Promise.all(
      members.flatMap((member) => [castVote(member, first, 0), castVote(member, second, 1)]),
    );

    expect((await getPoll(staff, first)).voteCounts).toEqual([5, 0, 0]);
    expect((await getPoll(staff, second)).voteCounts).toEqual([0, 5, 0]);
  });

  it.each(['draft', 'closed'])('refuses a vote on a %s poll', async (status) => {
    const response = await castVote(await createTestMember(event), await createTestPoll(status), 0);

    expect(response.body.code).toBe('poll_not_live');
  });

  it.each([-1, 3, 0.5, '1'])('refuses optionIndex %j', async (optionIndex) => {
    const response = await castVote(
      await createTestMember(event),
      await createTestPoll(),
      optionIndex,
    );

    expect(response.body.fieldErrors).toMatchObject([{ path: 'optionIndex' }]);
  });

  it('either counts or refuses each vote that races a close', async () => {
    const poll = await createTestPoll();
    const members = await createMembers(60);
    const sendVote = ({ accessToken }, index) => {
      const api = createApiClient(accessToken, index % 2 ? secondInstance.url : undefined);
      return castVote({ api }, poll, 0).then(({ status }) => status);
    };

    const earlyVotes = members.slice(0, 30).map(sendVote);
    await Promise.race(earlyVotes);
    const [closed, ...statuses] = await Promise.all([
      updatePoll(poll, { status: 'closed' }),
      ...earlyVotes,
      ...members.slice(30).map(sendVote),
    ]);

    const acceptedCount = statuses.filter((status) => status === 200).length;
    expect(statuses.filter((status) => status === 409)).toHaveLength(60 - acceptedCount);
    expect(closed.body.voteCounts).toEqual([acceptedCount, 0, 0]);
    expect((await getPoll(staff, poll)).voteCounts).toEqual([acceptedCount, 0, 0]);
  });

  it("drops a deleted account's vote from the counts", async () => {
    const poll = await createTestPoll();
    const member = await createTestMember(event);
    await castVote(member, poll, 1);

    await database.delete(users).where(eq(users.id, member.id));

    expect((await getPoll(staff, poll)).voteCounts).toEqual([0, 0, 0]);
  });
});

describe('visibility', () => {
  it('lists no counts for a member who has not voted', async () => {
    const poll = await createTestPoll();
    const [voter, viewer] = await createMembers(2);
    await castVote(voter, poll, 0);

    expect(await getPoll(viewer, poll)).toMatchObject({ voteCounts: null, votedOptionIndex: null });
  });

  it('sends no counts to the socket of a member who has not voted', async () => {
    const poll = await createTestPoll('draft');
    const [voter, viewer] = await createMembers(2);
    const voterClient = await watchPoll(voter, poll);
    const viewerClient = await watchPoll(viewer, poll);

    await updatePoll(poll, { status: 'live' });
    await castVote(voter, poll, 0);
    await expect.poll(() => getLatestCounts(voterClient), { timeout: 5000 }).toEqual([1, 0, 0]);
    await viewerClient.flushMessages();

    expect(viewerClient.getPayloads('poll.update')).toMatchObject([
      { status: 'live', voteCounts: null },
    ]);
  });

  it('sends the final counts to every viewer when the poll closes', async () => {
    const poll = await createTestPoll();
    const [voter, viewer] = await createMembers(2);
    const client = await watchPoll(viewer, poll, secondInstance.url);
    await castVote(voter, poll, 1);

    await updatePoll(poll, { status: 'closed' });

    await expect.poll(() => getLatestCounts(client), { timeout: 5000 }).toEqual([0, 1, 0]);
  });

  it('does not list a draft for an attendee', async () => {
    const poll = await createTestPoll('draft');

    expect(await getPoll(await createTestMember(event), poll)).toBeUndefined();
  });

  it("sends a draft's edits to staff only", async () => {
    const poll = await createTestPoll('draft');
    const memberClient = await watchPoll(await createTestMember(event), poll);
    const staffClient = await watchPoll(staff, poll);

    await updatePoll(poll, { question: 'Secret' });
    await expect.poll(() => staffClient.getPayloads('poll.update').at(-1)?.question).toBe('Secret');
    await memberClient.flushMessages();

    expect(memberClient.messages).toEqual([]);
  });

  it('coalesces votes into a few snapshots that end with the total, on another instance', async () => {
    const poll = await createTestPoll();
    const members = await createMembers(40);
    const client = await watchPoll(members[0], poll, secondInstance.url);

    await Promise.all(members.map((member) => castVote(member, poll, 1)));

    await expect.poll(() => getLatestCounts(client), { timeout: 5000 }).toEqual([0, 40, 0]);
    expect(client.getPayloads('poll.update').length).toBeLessThan(10);
  });
});

describe('editing', () => {
  it.each([{ options: ['Yes', 'No'] }, { question: 'Reworded' }, { status: 'draft' }])(
    'refuses %j once the poll is live',
    async (changes) => {
      const response = await updatePoll(await createTestPoll(), changes);

      expect(response.body.code).toBe('poll_frozen');
    },
  );

  it('keeps the votes of a reopened poll', async () => {
    const poll = await createTestPoll();
    await castVote(await createTestMember(event), poll, 0);

    await updatePoll(poll, { status: 'closed' });
    const response = await updatePoll(poll, { status: 'live' });

    expect(response.body).toMatchObject({ status: 'live', voteCounts: [1, 0, 0] });
  });

  it('refuses an edit of an outdated version', async () => {
    const poll = await createTestPoll('draft');
    await updatePoll(poll, { question: 'First edit' });

    const response = await updatePoll(poll, { question: 'Second edit', version: poll.version });

    expect(response.body.code).toBe('stale_version');
  });

  it.each([[['Only']], [['Same', ' Same ']], [['Yes', ' ']]])(
    'refuses options %j',
    async (options) => {
      const response = await updatePoll(await createTestPoll('draft'), { options });

      expect(response.body.code).toBe('validation_failed');
    },
  );

  it('tells viewers that a poll was deleted', async () => {
    const poll = await createTestPoll();
    const client = await watchPoll(await createTestMember(event), poll);

    await staff.api.delete(`/polls/${poll.id}`).expect(204);

    await expect.poll(() => client.getPayloads('poll.delete')).toMatchObject([{ id: poll.id }]);
  });
});
