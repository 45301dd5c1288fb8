// Real server processes on loopback, with their periodic jobs and the system clock.
import { and, eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { pointsLedger } from '../src/db/schema/challenges.ts';
import { notifications } from '../src/db/schema/notifications.ts';
import { pollVotes } from '../src/db/schema/polls.ts';
import { agendaItems } from '../src/db/schema/schedule.ts';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
  getTimeFromNow,
} from './support/factories.ts';
import { createOnSiteMembers, createTestChallenge } from './support/networking.ts';
import { startServerProcess } from './support/serverProcess.ts';
import { connectTestSocket } from './support/sockets.ts';
import { startDatabaseProxy } from './support/tcpProxy.ts';
import {
  clock,
  createApiClient,
  database,
  databaseUrl,
  mediaDirectory,
} from './support/testServer.ts';

vi.setConfig({ testTimeout: 120_000 });
const POLL_OPTIONS = { timeout: 30_000, interval: 200 };

let event;
let staff;

beforeEach(async () => {
  clock.advanceBy(Date.now() - clock.now().getTime());
  event = await createTestEvent();
  staff = await createTestStaff();
});

function startInstances(count, url = databaseUrl) {
  return Promise.all(
    range(count).map(async () => {
      const instance = await startServerProcess(url, mediaDirectory);
      onTestFinished(() => instance.stop('SIGKILL'));
      return instance;
    }),
  );
}

const callInstance = (instance, user) => createApiClient(user.accessToken, instance.url);

describe('when an instance is killed during writes', () => {
  /** Sends one write per member, and kills the instance once a third of them are acknowledged. */
  async function writeUntilKilled(members, sendWrite) {
    const [instance] = await startInstances(1);
    const pendingMembers = [...members];
    const acknowledgedIds = [];
    const runWorker = async () => {
      for (let member; (member = pendingMembers.shift());) {
        const response = await sendWrite(callInstance(instance, member)).catch(() => undefined);
        if (response?.ok) acknowledgedIds.push(member.id);
        if (acknowledgedIds.length >= members.length / 3) instance.child.kill('SIGKILL');
      }
    };
    await Promise.all(range(20).map(runWorker));
    expect(acknowledgedIds.length).toBeLessThan(members.length);
    return acknowledgedIds;
  }

  async function createVoteCase() {
    const session = await createTestSession(event);
    const pollInput = { question: 'Yes?', options: ['Yes', 'No'], status: 'live' };
    const { body: poll } = await staff.api.post(`/sessions/${session.id}/polls`).send(pollInput);
    return {
      sendWrite: (api) => api.put(`/polls/${poll.id}/vote`).send({ optionIndex: 1 }),
      listRows: () => database.select().from(pollVotes).where(eq(pollVotes.pollId, poll.id)),
    };
  }

  async function createScanCase() {
    const { id, qrSecret } = await createTestChallenge(event);
    return {
      sendWrite: (api) => api.post('/scan').send({ eventId: event.id, code: qrSecret }),
      listRows: () => database.select().from(pointsLedger).where(eq(pointsLedger.challengeId, id)),
    };
  }

  it.each([
    ['vote', createVoteCase],
    ['scan', createScanCase],
  ])(
    'every acknowledged %s is stored, and a retry stores none twice',
    async (_name, createCase) => {
      const members = await createOnSiteMembers(event, 120);
      const { sendWrite, listRows } = await createCase();
      const listUserIds = async () => (await listRows()).map(({ userId }) => userId).sort();

      const acknowledgedIds = await writeUntilKilled(members, sendWrite);
      expect(await listUserIds()).toEqual(expect.arrayContaining(acknowledgedIds));

      await Promise.all(members.map((member) => sendWrite(member.api).expect(200)));
      expect(await listUserIds()).toEqual(members.map(({ id }) => id).sort());
    },
  );
});

describe('when PostgreSQL goes away and returns', () => {
  async function startInstancesBehindProxy(count) {
    const proxy = await startDatabaseProxy(databaseUrl);
    const instances = await startInstances(count, `${proxy.databaseUrl}?application_name=proxied`);
    async function interruptDatabase() {
      await database.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'proxied'`);
      proxy.cutConnections();
    }
    return { instances, interruptDatabase, restoreDatabase: proxy.restore };
  }

  it('requests get 503, then succeed again on the same process', async () => {
    const { instances, interruptDatabase, restoreDatabase } = await startInstancesBehindProxy(1);
    const api = callInstance(instances[0], staff);
    const getStatuses = async () => {
      const requests = [
        api.get('/ready'),
        api.get('/me'),
        api.patch(`/events/${event.id}`).send({ name: 'Renamed' }),
      ];
      return (await Promise.all(requests)).map(({ status }) => status);
    };
    await getStatuses();

    await interruptDatabase();
    expect(await getStatuses()).toEqual([503, 503, 503]);

    await restoreDatabase();
    expect(await getStatuses()).toEqual([204, 200, 200]);
  });

  it('broadcasts between instances resume, after each of three outages', async () => {
    const { instances, interruptDatabase, restoreDatabase } = await startInstancesBehindProxy(2);
    const member = await createTestMember(event);
    const connectMember = () =>
      connectTestSocket(member, [{ type: 'event', id: event.id }], instances[1].url);
    let client = await connectMember();

    for (const name of ['First', 'Second', 'Third']) {
      await interruptDatabase();
      // The instance drops its sockets, which makes the apps reconnect and refetch.
      await expect.poll(() => client.socket.connected).toBe(false);
      await restoreDatabase();
      client = await vi.waitFor(connectMember, POLL_OPTIONS);

      await callInstance(instances[0], staff)
        .patch(`/events/${event.id}`)
        .send({ name })
        .expect(200);
      await expect.poll(() => client.getPayloads('event.update')).toMatchObject([{ name }]);
    }
  });
});

it('two instances send each reminder exactly once, also across a restart', async () => {
  const members = await createOnSiteMembers(event, 100);
  const isReminder = and(eq(notifications.eventId, event.id), eq(notifications.kind, 'reminder'));
  const countReminders = () => database.$count(notifications, isReminder);
  async function addDueSession() {
    const { id: sessionId } = await createTestSession(event, { startsAt: getTimeFromNow(9) });
    await database
      .insert(agendaItems)
      .values(members.map(({ id: userId }) => ({ userId, sessionId })));
  }
  const instances = await startInstances(2);
  const client = await connectTestSocket(members[0]);

  await addDueSession();
  await expect.poll(() => client.getPayloads('notification'), POLL_OPTIONS).toHaveLength(1);
  await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  await addDueSession();
  await startInstances(2);

  await expect.poll(() => client.getPayloads('notification'), POLL_OPTIONS).toHaveLength(2);
  expect(await countReminders()).toBe(2 * members.length);
});

describe("a member's sockets on every instance", () => {
  async function connectToEachInstance(user) {
    const instances = await startInstances(2);
    const channels = [{ type: 'event', id: event.id }];
    const clients = await Promise.all(
      instances.map(({ url }) => connectTestSocket(user, channels, url)),
    );
    const waitUntilDisconnected = () =>
      expect.poll(() => clients.map(({ socket }) => socket.connected)).toEqual([false, false]);
    return { instances, waitUntilDisconnected };
  }

  async function expectJoinRefused(user, instances) {
    for (const { url } of instances) {
      const client = await connectTestSocket(user, [], url);
      expect(await client.joinChannel({ type: 'event', id: event.id })).toEqual({
        errorCode: 'membership_required',
      });
    }
  }

  it('lose access when he is removed', async () => {
    const member = await createTestMember(event);
    const { instances, waitUntilDisconnected } = await connectToEachInstance(member);

    await callInstance(instances[0], staff)
      .delete(`/registrations/${member.registration.id}`)
      .expect(204);

    await waitUntilDisconnected();
    await expectJoinRefused(member, instances);
  });

  it('lose access when he is demoted', async () => {
    const otherStaff = await createTestStaff();
    const { instances, waitUntilDisconnected } = await connectToEachInstance(otherStaff);

    await callInstance(instances[0], staff)
      .put(`/users/${otherStaff.id}/role`)
      .send({ role: 'attendee' });

    await waitUntilDisconnected();
    await expectJoinRefused(otherStaff, instances);
  });

  it('lose access when he deletes his account', async () => {
    const member = await createTestMember(event);
    const { instances, waitUntilDisconnected } = await connectToEachInstance(member);

    await callInstance(instances[0], member).delete('/me').expect(204);

    await waitUntilDisconnected();
    await expect(connectTestSocket(member, [], instances[1].url)).rejects.toThrow(
      'unauthenticated',
    );
  });
});
