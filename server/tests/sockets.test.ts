import { expect, it } from 'vitest';
import { runTransaction } from '../src/context.ts';
import { updateSession } from '../src/modules/schedule/sessionService.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';
import { connectTestSocket } from './support/sockets.ts';
import { context, startTestServer } from './support/testServer.ts';

const event = await createTestEvent();
const eventChannel = { type: 'event', id: event.id };
const staff = await createTestStaff();
const secondInstance = await startTestServer();

it('refuses a connection without a valid token', async () => {
  await expect(connectTestSocket({ accessToken: 'invalid' })).rejects.toThrow('unauthenticated');
});

it("refuses to join another event's channel", async () => {
  const client = await connectTestSocket(await createTestMember(await createTestEvent()));

  expect(await client.joinChannel(eventChannel)).toEqual({ errorCode: 'membership_required' });
});

it.each([10, 9000])(
  'sends a schedule edit with a %i-character description to a socket on another instance',
  async (length) => {
    const session = await createTestSession(event);
    const member = await createTestMember(event);
    const client = await connectTestSocket(member, [eventChannel], secondInstance.url);
    const description = 'x'.repeat(length);

    await staff.api.patch(`/sessions/${session.id}`).send({ description });

    await expect
      .poll(() => client.getPayloads('schedule.update').at(-1)?.changes.sessions)
      .toMatchObject([{ id: session.id, description }]);
  },
);

it('sends nothing for a transaction that rolls back', async () => {
  const session = await createTestSession(event);
  const client = await connectTestSocket(await createTestMember(event), [eventChannel]);

  await runTransaction(context, async (context) => {
    await updateSession(context, event, session.id, { title: 'Rolled back' });
    throw new Error('rollback');
  }).catch(() => {});
  await staff.api.patch(`/sessions/${session.id}`).send({ title: 'Committed' });

  await expect
    .poll(() =>
      client.getPayloads('schedule.update').map(({ changes }) => changes.sessions[0].title),
    )
    .toEqual(['Committed']);
});

it('disconnects a socket when its token is revoked', async () => {
  const member = await createTestMember(event);
  const client = await connectTestSocket(member, [], secondInstance.url);

  await member.api.delete('/auth/session');

  await expect.poll(() => client.socket.connected).toBe(false);
});
