import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { FakePushGateway } from '../dev/fakePushGateway.ts';
import { notifications } from '../src/db/schema/notifications.ts';
import { agendaItems } from '../src/db/schema/schedule.ts';
import { users } from '../src/db/schema/users.ts';
import { sendDueReminders } from '../src/modules/agenda/reminders.ts';
import { MINUTE_MS } from '../src/utils/time.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
  getTimeFromNow,
} from './support/factories.ts';
import { connectTestSocket } from './support/sockets.ts';
import { clock, context, database, startTestServer } from './support/testServer.ts';

const event = await createTestEvent();
const staff = await createTestStaff();

async function starSession(minutesUntilStart) {
  const member = await createTestMember(event);
  const session = await createTestSession(event, {
    startsAt: getTimeFromNow(minutesUntilStart),
    room: 'Wabash',
  });
  await member.api.put(`/agenda-items/${session.id}`).expect(204);
  return { member, session };
}

async function listReminders(member) {
  const { body } = await member.api.get('/notifications');
  return body.items.filter(({ kind }) => kind === 'reminder');
}

async function runJobAfter(minuteCount) {
  clock.advanceBy(minuteCount * MINUTE_MS);
  await sendDueReminders(context);
}

it('sends nothing more than 10 minutes ahead', async () => {
  const { member } = await starSession(12);
  await runJobAfter(1.9);

  expect(await listReminders(member)).toEqual([]);
});

it('pushes the reminder 10 minutes ahead', async () => {
  const { member, session } = await starSession(12);
  const client = await connectTestSocket(member);
  await runJobAfter(2);

  await expect
    .poll(() => client.getPayloads('notification'))
    .toMatchObject([
      { payload: { body: 'Starts at 9:12 AM CDT · Wabash', link: { id: session.id } } },
    ]);
});

it("sends the reminder to the member's push token through the gateway", async () => {
  const pushGateway = new FakePushGateway();
  const instance = await startTestServer({ pushGateway });
  const { member } = await starSession(12);
  await member.api.put('/me/device').send({ pushToken: 'phone' });
  clock.advanceBy(2 * MINUTE_MS);

  await sendDueReminders(instance.context);

  await expect
    .poll(() => pushGateway.deliveries)
    .toMatchObject([{ pushToken: 'phone', notification: { kind: 'reminder' } }]);
});

it('reminds once however often the job runs', async () => {
  const { member } = await starSession(12);
  await runJobAfter(2);
  await runJobAfter(1);

  expect(await listReminders(member)).toHaveLength(1);
});

it('sends none for an unstarred session', async () => {
  const { member, session } = await starSession(12);
  await member.api.delete(`/agenda-items/${session.id}`);
  await runJobAfter(2);

  expect(await listReminders(member)).toEqual([]);
});

it('sends none for a cancelled session', async () => {
  const { member, session } = await starSession(12);
  await staff.api.delete(`/sessions/${session.id}`);
  await runJobAfter(2);

  expect(await listReminders(member)).toEqual([]);
});

it('reminds at once for a late star', async () => {
  const { member } = await starSession(5);

  expect(await listReminders(member)).toHaveLength(1);
});

it('does not remind again when the session is unstarred and starred', async () => {
  const { member, session } = await starSession(5);
  await member.api.delete(`/agenda-items/${session.id}`);
  await member.api.put(`/agenda-items/${session.id}`);

  expect(await listReminders(member)).toHaveLength(1);
});

it('never reminds after the start', async () => {
  const { member } = await starSession(0);
  await runJobAfter(0);

  expect(await listReminders(member)).toEqual([]);
});

it('reminds again for a session that moved', async () => {
  const { member, session } = await starSession(5);
  await staff.api.patch(`/sessions/${session.id}`).send({ startsAt: getTimeFromNow(30) });
  await runJobAfter(20);

  expect(await listReminders(member)).toHaveLength(2);
});

it('sends each of 2,500 reminders once from two instances', async () => {
  const secondInstance = await startTestServer();
  const largeEvent = await createTestEvent();
  const session = await createTestSession(largeEvent, { startsAt: getTimeFromNow(9) });
  const userRows = await database
    .insert(users)
    .values(range(2500).map(() => ({})))
    .returning();
  await database
    .insert(agendaItems)
    .values(userRows.map(({ id }) => ({ userId: id, sessionId: session.id })));

  await Promise.all([sendDueReminders(context), sendDueReminders(secondInstance.context)]);

  expect(await database.$count(notifications, eq(notifications.eventId, largeEvent.id))).toBe(2500);
});
